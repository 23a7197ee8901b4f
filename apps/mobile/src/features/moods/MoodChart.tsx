import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card, Text } from '../../components';
import { MoodFace } from '../../sprites';
import { colors, layout, moodColors, radius, spacing, useIsCompact, useIsWide } from '../../theme';
import type { MoodReport } from './report';

const PHONE_SIZES = { plotHeight: 96, barWidth: 32, faceScale: 2 };
const WIDE_SIZES = { plotHeight: 160, barWidth: 52, faceScale: 3 };
const COUNT_LABEL_HEIGHT = 28;
const EMPTY_BAR_HEIGHT = 4;

export function MoodChart({ counts }: { counts: MoodReport['counts'] }) {
  const { t } = useTranslation(['moods', 'common']);
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const { plotHeight, barWidth, faceScale } = isWide ? WIDE_SIZES : PHONE_SIZES;
  const [width, setWidth] = useState(0);
  const barSpacing = width / counts.length - barWidth;

  const bars = counts.map(({ mood, count }) => ({
    value: count,
    frontColor: count > 0 ? moodColors[mood] : colors.hairline,
    barBorderWidth: count > 0 ? layout.outlineWidth : 0,
    topLabelComponent: () => (
      <Text variant="label" color={count > 0 ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.15}>
        {count}
      </Text>
    ),
  }));

  return (
    <Card style={styles.card}>
      {/* The bars have no accessibility support, so the legend under them carries the counts. */}
      <View
        aria-hidden
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.plot, { height: plotHeight + COUNT_LABEL_HEIGHT, paddingLeft: Math.max(barSpacing / 2, 0) }]}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={plotHeight}
            yAxisExtraHeight={COUNT_LABEL_HEIGHT}
            maxValue={Math.max(...counts.map(({ count }) => count))}
            noOfSections={1}
            minHeight={EMPTY_BAR_HEIGHT}
            barWidth={barWidth}
            spacing={barSpacing}
            initialSpacing={0}
            endSpacing={0}
            barBorderColor={colors.outline}
            barBorderTopLeftRadius={radius.sm}
            barBorderTopRightRadius={radius.sm}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.legend}>
        {counts.map(({ mood, count }) => (
          <View
            key={mood}
            accessible
            role="img"
            aria-label={t('chart.count', { mood: t(`common:mood.${mood}`), total: count })}
            style={styles.legendItem}
          >
            <MoodFace mood={mood} scale={faceScale} />
            {!isCompact && (
              <Text variant="caption" align="center" allowFontScaling={false} style={!isWide && styles.moodName}>
                {t(`common:mood.${mood}`)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  plot: { overflow: 'hidden' },
  legend: { flexDirection: 'row' },
  legendItem: { alignItems: 'center', flex: 1 },
  moodName: { fontSize: 12 },
});
