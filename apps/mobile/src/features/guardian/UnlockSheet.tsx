import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components';
import type { UnlockRequest } from './GuardianContext';
import { MailedCodeForm } from './MailedCodeForm';
import { useUnlockWithCode } from './queries';
import { UnlockForm } from './UnlockForm';

export function UnlockSheet({ request, onHidden }: { request: UnlockRequest; onHidden: () => void }) {
  const { t } = useTranslation('guardian');
  const unlockWithCode = useUnlockWithCode();
  const [outcome, setOutcome] = useState<'unlocked' | 'dismissed' | null>(null);
  const handleUnlocked = () => setOutcome('unlocked');

  const handleHidden = () => {
    onHidden();
    if (outcome === 'unlocked') request.onUnlocked();
  };

  return (
    <Sheet
      visible={outcome === null}
      title={t('unlock.title')}
      onClose={() => setOutcome('dismissed')}
      onHidden={handleHidden}
    >
      {request.method === 'pin' ? (
        <UnlockForm message={t('unlock.actionMessage')} onUnlocked={handleUnlocked} />
      ) : (
        <MailedCodeForm
          submission={unlockWithCode}
          onSubmit={(code) => unlockWithCode.mutate(code, { onSuccess: handleUnlocked })}
        />
      )}
    </Sheet>
  );
}
