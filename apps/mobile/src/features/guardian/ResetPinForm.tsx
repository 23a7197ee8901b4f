import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { MailedCodeForm } from './MailedCodeForm';
import { NewPinForm } from './NewPinForm';
import { useReplacePin } from './queries';

/** Replaces a forgotten PIN. The code comes last, because the server checks it together with the new PIN. */
export function ResetPinForm({ onReset, onCancel }: { onReset: (pin: string) => void; onCancel: () => void }) {
  const { t } = useTranslation(['guardian', 'common']);
  const replacePin = useReplacePin();
  const [newPin, setNewPin] = useState<string | null>(null);

  return (
    <>
      {newPin === null ? (
        <NewPinForm title={t('change.newTitle')} message={t('reset.message')} onChosen={setNewPin} />
      ) : (
        <MailedCodeForm
          title={t('reset.codeTitle')}
          submission={replacePin}
          onSubmit={(code) => replacePin.mutate({ newPin, code }, { onSuccess: () => onReset(newPin) })}
        />
      )}
      <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}
