import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '../../../device';
import { colors, radius, spacing } from '../../../theme';

const BAR_COUNT = 32;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 48;

/** Draws the latest input levels, newest on the right. They turn gray during a pause. */
export function LevelMeter({ recording }: { recording: Recording | null }) {
  const [levels, setLevels] = useState<number[]>([]);
  const [isPaused, setIsPaused] = useState(false);

  useEffect(() => {
    const unsubscribe = recording?.subscribe(({ state, level }) => {
      setIsPaused(state === 'paused');
      if (state === 'recording') setLevels((previous) => [...previous, level].slice(-BAR_COUNT));
    });
    return () => {
      unsubscribe?.();
      setLevels([]);
      setIsPaused(false);
    };
  }, [recording]);

  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels[index];
        const height = MIN_BAR_HEIGHT + (level ?? 0) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        return (
          <View key={index} style={[styles.bar, { height }, level !== undefined && !isPaused && styles.activeBar]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, height: MAX_BAR_HEIGHT },
  bar: { backgroundColor: colors.hairline, borderRadius: radius.pill, width: spacing.xs },
  activeBar: { backgroundColor: colors.accent },
});
