import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { EmptyState, ErrorNotice, QueryState, Screen, useToast } from '../../components';
import type { ScreenProps } from '../../routes';
import { FormSkeleton } from './FormSkeleton';
import { GuardianEmblem } from './GuardianEmblem';
import { NewPinForm } from './NewPinForm';
import { useGuardian, useReplacePin } from './queries';
import { UnlockForm } from './UnlockForm';
import { VerificationInvitation } from './VerificationInvitation';

function ChangePinSteps({ onChanged }: { onChanged: () => void }) {
  const { t } = useTranslation('guardian');
  const replacePin = useReplacePin();
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const submitChange = (change: NonNullable<typeof replacePin.variables>) =>
    replacePin.mutate(change, { onSuccess: onChanged });

  return (
    <>
      <GuardianEmblem icon={KeyRound} />
      {currentPin === null ? (
        <UnlockForm
          title={t('change.currentTitle')}
          message={t('change.currentMessage')}
          onUnlocked={setCurrentPin}
          onPinReset={onChanged}
        />
      ) : (
        <NewPinForm
          title={t('change.newTitle')}
          message={t('newPin.message')}
          onChosen={(newPin) => submitChange({ currentPin, newPin })}
        />
      )}
      {replacePin.isError && (
        <ErrorNotice error={replacePin.error} onRetry={() => submitChange(replacePin.variables)} />
      )}
    </>
  );
}

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation(['guardian', 'common']);
  const showToast = useToast();
  const isOnline = useIsOnline();
  const guardian = useGuardian();

  const handleChanged = () => {
    showToast(t('change.done'), { tone: 'success' });
    navigation.goBack();
  };

  return (
    <Screen narrow title={t('change.title')}>
      <QueryState query={guardian} skeleton={<FormSkeleton />}>
        {({ isVerified }) => {
          if (!isVerified)
            return <VerificationInvitation onAccept={() => navigation.replace('GuardianVerification')} />;
          if (isOnline) return <ChangePinSteps onChanged={handleChanged} />;
          return (
            <EmptyState
              art={<GuardianEmblem icon={KeyRound} />}
              title={t('common:offline.reason')}
              message={t('change.offline')}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
