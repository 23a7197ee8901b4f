import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../api';
import { Button, ErrorNotice, Screen } from '../../components';
import { PhotoConsentForm } from './PhotoConsentForm';
import { useSetPhotoConsent } from './queries';
import { useGuardianAction } from './useGuardianAction';

/** The consent step alone, for a guardian who is already verified. */
export function PhotoConsentRequest({ onConsented }: { onConsented: () => void }) {
  const { t } = useTranslation('guardian');
  const offlineReason = useOfflineReason();
  const runGuardianAction = useGuardianAction();
  const setPhotoConsent = useSetPhotoConsent();
  const [isChecked, setIsChecked] = useState(false);
  const uncheckedReason = isChecked ? undefined : t('consent.unchecked');

  return (
    <Screen
      narrow
      title={t('consent.screenTitle')}
      footer={
        <>
          <ErrorNotice error={setPhotoConsent.error} />
          <Button
            label={t('consent.agree')}
            loading={setPhotoConsent.isPending}
            disabledReason={offlineReason ?? uncheckedReason}
            onPress={() => runGuardianAction('unlock', () => setPhotoConsent.mutate(true, { onSuccess: onConsented }))}
          />
        </>
      }
    >
      <PhotoConsentForm isChecked={isChecked} onChange={setIsChecked} />
    </Screen>
  );
}
