import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureCover, Section, Text, Touchable } from '../../components';
import { formatDate, useLanguage } from '../../locales';
import { useAppNavigation } from '../../routes';
import { colors, spacing } from '../../theme';
import type { PeriodUnit } from './period';
import type { MoodEntry } from './report';

interface PeriodStoriesProps {
  title: string;
  unit: PeriodUnit;
  /** Oldest first. An entry outlives its story, so some have none. */
  entries: MoodEntry[];
}

export function PeriodStories({ title, unit, entries }: PeriodStoriesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const stories = entries.flatMap(({ story, date, mood }) => (story ? [{ ...story, date, mood }] : [])).reverse();
  if (stories.length === 0) return null;

  return (
    <Section title={title}>
      {stories.map((story) => (
        <Touchable
          key={story.id}
          onPress={() => navigation.navigate('Story', { storyId: story.id })}
          style={styles.row}
        >
          <PictureCover imageKey={story.coverKey} seed={story.id} style={styles.cover} />
          <View style={styles.texts}>
            <Text variant="label" language={story.language} numberOfLines={2}>
              {story.title || t('untitled')}
            </Text>
            <Text variant="caption" color="textMuted">
              {`${formatDate(story.date, language, unit === 'week' ? 'weekday' : 'short')} · ${t(`mood.${story.mood}`)}`}
            </Text>
          </View>
          <ChevronRight color={colors.text} size={18} />
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  cover: { width: 58 },
  texts: { flex: 1 },
});
