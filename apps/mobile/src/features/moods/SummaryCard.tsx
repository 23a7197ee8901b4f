import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import { MoodFace } from '../../sprites';
import { colors, moodTints, spacing, useIsRowStacked } from '../../theme';
import type { MoodReport } from './report';

export function SummaryCard({ report }: { report: MoodReport }) {
  const { t } = useTranslation('moods');
  const isStacked = useIsRowStacked();
  const { topMoods, entryCount, streakDayCount } = report;
  const isTie = topMoods.length > 1;
  const title = isTie
    ? t('summary.tie', { moods: topMoods.map((mood) => t(`summary.name.${mood}`)).join(t('summary.separator')) })
    : t(`summary.top.${topMoods[0]}`);
  const facts = [t('summary.stories', { count: entryCount })];
  if (streakDayCount > 1) facts.push(t('summary.streak', { days: streakDayCount }));

  return (
    <Card
      variant="raised"
      backgroundColor={isTie ? colors.surface : moodTints[topMoods[0]]}
      style={[styles.card, !isStacked && topMoods.length <= 2 && styles.row]}
    >
      <View style={styles.faces}>
        {topMoods.map((mood) => (
          <MoodFace key={mood} mood={mood} scale={isTie ? 2 : 3} />
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {facts.join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  faces: { flexDirection: 'row', gap: spacing.xs },
  texts: { flexShrink: 1 },
});
