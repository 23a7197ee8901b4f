import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '../../components';
import { colors, radius, spacing } from '../../theme';

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { t } = useTranslation('guardian');
  const label = t('verification.step', { step: stepIndex + 1, total: stepCount });
  useChangeAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  segment: { backgroundColor: colors.hairline, borderRadius: radius.pill, flex: 1, height: 6 },
  reachedSegment: { backgroundColor: colors.accent },
});
