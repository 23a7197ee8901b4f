import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressRing, Screen, Text } from '../../../components';
import { spacing, useIsCompact } from '../../../theme';
import { getProgress, type Story } from '../story';
import { PageGrid } from './PageGrid';

/** The ring never looks empty, since work starts before the first page arrives. */
const MIN_SHOWN_RATIO = 0.04;

export function StoryProgress({ story, onOpenPage }: { story: Story; onOpenPage: (index: number) => void }) {
  const { t } = useTranslation('stories');
  const isCompact = useIsCompact();
  const { ratio, step, pageNumber } = getProgress(story);
  const stepLabel = t(`progress.${step}`, { number: pageNumber, total: story.pageCount });

  return (
    <Screen
      narrow
      footer={
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t('progress.canLeave')}
          </Text>
          <Button
            icon={BookOpen}
            label={t('progress.startReading')}
            disabled={story.pages.length === 0}
            onPress={() => onOpenPage(0)}
          />
        </>
      }
    >
      <ProgressRing progress={Math.max(ratio, MIN_SHOWN_RATIO)} label={stepLabel} />
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <Text variant={isCompact ? 'heading' : 'title'} align="center" language={story.language} numberOfLines={3}>
          {story.title || t('book.starring', { name: story.childName, lng: story.language })}
        </Text>
        <Text color="textMuted" align="center" aria-hidden>
          {stepLabel}
        </Text>
      </View>
      <PageGrid story={story} onOpenPage={onOpenPage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xl, marginBottom: spacing.sm },
  compactTexts: { marginVertical: -spacing.xs },
});
