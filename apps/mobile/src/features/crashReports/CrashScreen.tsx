import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { useDevice } from '../../device';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('crashReports');
  const { splashScreen } = useDevice();
  // A crash during start-up would otherwise stay hidden behind the splash screen.
  useEffect(() => splashScreen.hide(), [splashScreen]);
  return (
    <Screen header={null} offlineBanner={false}>
      <EmptyState
        failed
        title={t('title')}
        message={t('message')}
        action={{ label: t('restart'), icon: RotateCw, onPress: onRestart }}
      />
    </Screen>
  );
}
