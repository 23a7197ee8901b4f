import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../components';
import { useAppNavigation } from '../../routes';
import { spacing, useIsLandscape, useIsWide } from '../../theme';
import { FormSkeleton } from './FormSkeleton';
import { useGuardianLock } from './GuardianContext';
import { GuardianEmblem } from './GuardianEmblem';
import { useGuardian } from './queries';
import { UnlockForm } from './UnlockForm';
import { VerificationInvitation } from './VerificationInvitation';

/** Mounts `children` only while a verified guardian has unlocked the app. */
export function PinGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('guardian');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const isLandscape = useIsLandscape();
  const guardian = useGuardian();
  const { unlockState } = useGuardianLock();

  return (
    <QueryState query={guardian} skeleton={<FormSkeleton />}>
      {({ isVerified }) => {
        if (!isVerified) return <VerificationInvitation onAccept={() => navigation.navigate('GuardianVerification')} />;
        if (unlockState !== 'locked') return children;
        return (
          <View style={[styles.gate, isWide && !isLandscape && styles.lowered]}>
            <GuardianEmblem icon={Lock} />
            <UnlockForm title={t('unlock.title')} message={t('unlock.gateMessage')} autoFocus={isFocused} />
          </View>
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  gate: { alignSelf: 'center', gap: spacing.lg, maxWidth: 400, paddingTop: spacing.xxl, width: '100%' },
  lowered: { paddingTop: 160 },
});
