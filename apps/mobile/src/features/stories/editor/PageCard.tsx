import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, Notice, Text } from '../../../components';
import type { Language } from '../../../locales';
import { spacing, surfaces, useIsWide, useSizeClassValue } from '../../../theme';
import type { Story, StoryPage } from '../story';
import { pageTextEdit } from '../textEdits';
import { PagePicture } from './PagePicture';
import { PageText } from './PageText';
import { PageTranslation } from './PageTranslation';

/** The picture is square where this share of the card's height allows, so that the first lines always show. */
const PICTURE_MAX_HEIGHT_RATIO = 0.62;
const WIDE_PICTURE_MAX_HEIGHT_RATIO = 0.74;

interface PageCardProps {
  storyId: string;
  language: Language;
  translation: Story['translation'];
  page: StoryPage;
  /** The line that says whose memory the story is, on its last page. */
  credit: string | null;
  isCurrent: boolean;
  isEditable: boolean;
  canRewrite: boolean;
  /** The picture then gives its room to the text. */
  isTyping: boolean;
  onRewrite: () => void;
}

/** Memoized: a save replaces only its own page in the cached story, so the other cards do not render. */
export const PageCard = memo(function PageCard({
  storyId,
  language,
  translation,
  page,
  credit,
  isCurrent,
  isEditable,
  canRewrite,
  isTyping,
  onRewrite,
}: PageCardProps) {
  const { t } = useTranslation('stories');
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const sidePadding = useSizeClassValue<number>({ compact: spacing.lg, regular: spacing.xl, wide: spacing.xxxl });
  const heightRatio = isWide ? WIDE_PICTURE_MAX_HEIGHT_RATIO : PICTURE_MAX_HEIGHT_RATIO;
  const [squareHeight, setSquareHeight] = useState(0);

  return (
    <View
      style={styles.card}
      onLayout={({ nativeEvent: { layout } }) => setSquareHeight(Math.min(layout.width, layout.height * heightRatio))}
    >
      <ScrollView
        scrollEnabled={isCurrent}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <PagePicture storyId={storyId} page={page} height={isTyping ? 0 : squareHeight} isEditable={isEditable} />
        <View style={[styles.words, { paddingHorizontal: sidePadding }]}>
          {isEditable && page.imageStatus === 'failed' && page.imageKey !== null && (
            <Notice tone="warning" announced={isCurrent} message={t('picture.redrawFailed')} />
          )}
          <PageText
            operation={pageTextEdit}
            storyId={storyId}
            index={page.index}
            serverField={page}
            label={t('page.textLabel', { number: page.index + 1 })}
            language={language}
            isEditable={isEditable}
          />
          {translation && (
            <PageTranslation storyId={storyId} page={page} translation={translation} isEditable={isEditable} />
          )}
          {credit !== null && (
            <Text variant="caption" color="textMuted" language={language}>
              {credit}
            </Text>
          )}
        </View>
        {isEditable && (
          <View style={[styles.tools, { paddingLeft: sidePadding, paddingRight: sidePadding - spacing.md }]}>
            <Text variant="caption" color="textMuted">
              {t('page.editHint')}
            </Text>
            <Button
              variant="text"
              size="small"
              icon={WandSparkles}
              label={t('change.rewrite.action')}
              disabled={!isOnline || !canRewrite}
              onPress={onRewrite}
            />
          </View>
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...surfaces.raised, flex: 1, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  words: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
