import { usePreventRemove } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../api';
import { Button, ErrorNotice, QueryState, Screen } from '../../components';
import { useIsCompact } from '../../theme';
import { FormIntro } from './FormIntro';
import { FormSkeleton } from './FormSkeleton';
import { GateFields } from './GateFields';
import { GuardianEmblem } from './GuardianEmblem';
import { NewPinForm } from './NewPinForm';
import { PhotoConsentForm } from './PhotoConsentForm';
import { StepIndicator } from './StepIndicator';
import { useVerificationForm, VERIFICATION_STEPS } from './useVerificationForm';

export function VerificationWizard({ onVerified }: { onVerified: () => void }) {
  const { t } = useTranslation(['guardian', 'common']);
  const offlineReason = useOfflineReason();
  const isCompact = useIsCompact();
  const form = useVerificationForm();
  const { step, isVerified } = form;

  // The header's button, Android's back button and the iOS swipe all go back one step.
  usePreventRemove(step !== 'gate' && !isVerified, form.goToPreviousStep);

  // Leaving waits for the render in which that guard turns off.
  const notifyVerified = useEffectEvent(onVerified);
  useEffect(() => {
    if (isVerified) notifyVerified();
  }, [isVerified]);

  const footers = {
    gate: form.challenge.data && <Button label={t('common:continue')} onPress={form.submitGate} />,
    pin: null,
    consent: (
      <>
        <ErrorNotice error={form.error} />
        <Button
          label={t(form.photoConsent ? 'consent.agree' : 'consent.skip')}
          variant={form.photoConsent ? 'primary' : 'secondary'}
          loading={form.isPending}
          disabledReason={offlineReason}
          onPress={form.submitVerification}
        />
      </>
    ),
  };

  return (
    <Screen narrow title={t('verification.title')} footer={footers[step]}>
      <StepIndicator stepIndex={VERIFICATION_STEPS.indexOf(step)} stepCount={VERIFICATION_STEPS.length} />
      {step === 'gate' && (
        <QueryState query={form.challenge} skeleton={<FormSkeleton />}>
          {(challenge) => (
            <>
              {!isCompact && <GuardianEmblem icon={ShieldCheck} />}
              <FormIntro title={t('gate.title')} message={t('gate.message')} />
              <GateFields
                challenge={challenge}
                answers={form.answers}
                errors={form.gateErrors}
                onChange={form.changeAnswer}
                onSubmit={form.submitGate}
              />
            </>
          )}
        </QueryState>
      )}
      {step === 'pin' && (
        <>
          <GuardianEmblem icon={Lock} />
          <NewPinForm title={t('newPin.title')} message={t('newPin.message')} onChosen={form.choosePin} />
        </>
      )}
      {step === 'consent' && <PhotoConsentForm isChecked={form.photoConsent} onChange={form.setPhotoConsent} />}
    </Screen>
  );
}
