import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import { formatDate, useLanguage } from '../../locales';
import { MoodFace } from '../../sprites';
import { colors, radius, spacing } from '../../theme';
import { getCalendarWeeks, getPeriod, type Period } from './period';
import type { Mood, MoodEntry, MoodReport } from './report';

const FACE_SIZE = 36;

interface MoodCalendarProps {
  period: Period;
  /** Oldest first. */
  entries: MoodEntry[];
  moodStreak: MoodReport['moodStreak'];
}

/** A week as one strip of days, or a month as a calendar. A day with several entries shows its last mood. */
export function MoodCalendar({ period, entries, moodStreak }: MoodCalendarProps) {
  const { t } = useTranslation('moods');
  const language = useLanguage();
  const [firstWeek = []] = getCalendarWeeks(getPeriod('week', period.from));
  const getMoods = (date: string) => entries.filter((entry) => entry.date === date).map((entry) => entry.mood);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {firstWeek.map((date) => (
          <Text key={date} variant="caption" color="textMuted" align="center" style={styles.column}>
            {date && formatDate(date, language, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {getCalendarWeeks(period).map((week) => (
        <View key={week.join()} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date && <Day date={date} moods={getMoods(date)} />}
            </View>
          ))}
        </View>
      ))}
      {moodStreak.dayCount > 1 && (
        <Text variant="caption" color="textMuted" align="center">
          {t(`moodStreak.${moodStreak.mood}`, { days: moodStreak.dayCount })}
        </Text>
      )}
    </Card>
  );
}

function Day({ date, moods }: { date: string; moods: Mood[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastMood = moods.at(-1);

  if (!lastMood) {
    return (
      <View aria-hidden style={styles.emptyDay}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {dayjs(date).date()}
        </Text>
      </View>
    );
  }
  const moodNames = moods.map((mood) => t(`mood.${mood}`)).join(t('listSeparator'));
  return (
    <View accessible role="img" aria-label={`${formatDate(date, language, 'short')}: ${moodNames}`}>
      <MoodFace mood={lastMood} scale={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  week: { flexDirection: 'row' },
  column: { alignItems: 'center', flex: 1 },
  emptyDay: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    borderStyle: 'dashed',
    borderWidth: 1,
    height: FACE_SIZE,
    justifyContent: 'center',
    width: FACE_SIZE,
  },
});
