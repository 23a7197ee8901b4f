import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../routes';
import { FormSkeleton } from './FormSkeleton';
import { PhotoConsentRequest } from './PhotoConsentRequest';
import { useGuardian } from './queries';
import { VerificationWizard } from './VerificationWizard';

function VerificationOrConsent({ isVerified, onDone }: { isVerified: boolean; onDone: () => void }) {
  // The wizard stays mounted when it succeeds, until the screen has left.
  const [wasVerified] = useState(isVerified);
  return wasVerified ? <PhotoConsentRequest onConsented={onDone} /> : <VerificationWizard onVerified={onDone} />;
}

/** Verifies a guardian. Once a PIN exists, passing the gate must not replace it, so only the consent is asked for. */
export function GuardianVerificationScreen({ navigation }: ScreenProps<'GuardianVerification'>) {
  const { t } = useTranslation('guardian');
  const guardian = useGuardian();

  // The stored status may predate a verification on another device.
  const status = guardian.isFetchedAfterMount ? guardian.data : undefined;
  if (status) return <VerificationOrConsent isVerified={status.isVerified} onDone={() => navigation.goBack()} />;
  return (
    <Screen narrow title={t('verification.title')}>
      <QueryState query={{ ...guardian, data: undefined }} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
