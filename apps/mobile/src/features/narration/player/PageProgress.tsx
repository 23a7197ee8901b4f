import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../theme';

/** A longer book, such as an essay, gets one continuous bar. */
const MAX_SEGMENT_COUNT = 16;

export function PageProgress({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useTranslation('narration');
  const page = pageIndex + 1;
  const isSegmented = pageCount <= MAX_SEGMENT_COUNT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.pageOf', { page, pageCount })}
      aria-valuemin={0}
      aria-valuemax={pageCount}
      aria-valuenow={page}
      style={[styles.bar, !isSegmented && styles.segment]}
    >
      {isSegmented ? (
        Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.segment, styles.equalShare, index < page && styles.filled]} />
        ))
      ) : (
        <View style={[styles.segment, styles.filled, { width: `${(page / pageCount) * 100}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { backgroundColor: colors.nightSurface, borderRadius: radius.pill, height: 5 },
  equalShare: { flex: 1 },
  filled: { backgroundColor: colors.highlight },
});
