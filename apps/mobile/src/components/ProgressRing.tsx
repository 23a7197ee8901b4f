import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { Mascot } from '../sprites';
import { colors, useSizeClassValue } from '../theme';
import { useAnnouncement } from './useAnnouncement';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers, and announced when it changes. */
  label: string;
  children?: ReactNode;
}

export function ProgressRing({ progress, label, children }: ProgressRingProps) {
  const isMotionReduced = useReducedMotion();
  const size = useSizeClassValue({ compact: 120, regular: 164, wide: 240 });
  const percentage = Math.round(progress * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <AnimatedCircularProgress
        size={size}
        width={Math.round(size / 14)}
        fill={percentage}
        prefill={percentage}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : 500}
        tintColor={colors.accent}
        backgroundColor={colors.mutedFill}
        childrenContainerStyle={styles.center}
      >
        {() => <>{children ?? <Mascot scale={Math.max(Math.floor(size / 40), 1)} />}</>}
      </AnimatedCircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  center: { backgroundColor: colors.surface },
});
