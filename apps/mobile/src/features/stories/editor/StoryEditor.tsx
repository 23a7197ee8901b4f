import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, FontScaleLimit, Screen, useAnnouncement } from '../../../components';
import { spacing } from '../../../theme';
import { listPageSlots, type Story } from '../story';
import { BookMenu } from './BookMenu';
import { ChangeSheet } from './ChangeSheet';
import { EditorActions } from './EditorActions';
import { EditorNotices } from './EditorNotices';
import { FinishSheet } from './FinishSheet';
import { PageCard } from './PageCard';
import { PageCarousel } from './PageCarousel';
import { ThumbnailStrip } from './ThumbnailStrip';
import { UnwrittenPageCard } from './UnwrittenPageCard';
import { useCurrentPage } from './useCurrentPage';

/** The open book. It is editable only while the story is `ready`. */
export function StoryEditor({ story, initialPageIndex }: { story: Story; initialPageIndex: number }) {
  const { t } = useTranslation(['stories', 'common']);
  const [currentIndex, setCurrentIndex] = useCurrentPage(story, initialPageIndex);
  const [openSheet, setOpenSheet] = useState<'continue' | 'rewrite' | 'finish' | 'menu' | null>(null);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && openSheet === null;
  const openRewriteSheet = useCallback(() => setOpenSheet('rewrite'), []);
  const closeSheet = () => setOpenSheet(null);

  const { language, storytellerName } = story;
  const slots = listPageSlots(story);
  const isEditable = story.status === 'ready';
  useAnnouncement(t('page.position', { number: currentIndex + 1, total: slots.length }));

  function renderPage(index: number) {
    const page = slots[index];
    if (!page) {
      const message = story.status === 'failed' ? t('failure.title') : t('page.unwritten');
      return <UnwrittenPageCard message={message} />;
    }
    const hasCredit = storytellerName !== null && index === slots.length - 1;
    return (
      <PageCard
        storyId={story.id}
        language={language}
        translation={story.translation}
        page={page}
        credit={hasCredit ? t('fromEssay.credit', { name: storytellerName, lng: language }) : null}
        isCurrent={index === currentIndex}
        isEditable={isEditable && index === currentIndex}
        canRewrite={story.activeChange?.status !== 'pending'}
        isTyping={isTyping}
        onRewrite={openRewriteSheet}
      />
    );
  }

  const headerAction = isTyping
    ? { label: t('common:done'), onPress: () => Keyboard.dismiss() }
    : { label: t('editor.finish'), onPress: () => setOpenSheet('finish') };

  return (
    <Screen
      title={story.title}
      titleLanguage={language}
      scroll={false}
      padded={false}
      headerRight={isEditable && <Button variant="text" size="small" {...headerAction} />}
      footer={
        !isTyping && (
          <>
            <ThumbnailStrip slots={slots} currentIndex={currentIndex} onSelect={setCurrentIndex} />
            <EditorActions
              story={story}
              onContinue={() => setOpenSheet('continue')}
              onOpenMenu={() => setOpenSheet('menu')}
            />
          </>
        )
      }
    >
      <View style={styles.book}>
        {!isTyping && (
          <FontScaleLimit>
            <EditorNotices story={story} currentIndex={currentIndex} />
          </FontScaleLimit>
        )}
        <PageCarousel
          pageCount={slots.length}
          currentIndex={currentIndex}
          isSwipeEnabled={!isTyping}
          onChangeIndex={setCurrentIndex}
          renderPage={renderPage}
        />
      </View>
      <ChangeSheet
        story={story}
        kind="continue"
        pageIndex={currentIndex}
        visible={openSheet === 'continue'}
        onClose={closeSheet}
      />
      <ChangeSheet
        story={story}
        kind="rewrite"
        pageIndex={currentIndex}
        visible={openSheet === 'rewrite'}
        onClose={closeSheet}
      />
      <FinishSheet story={story} visible={openSheet === 'finish'} onClose={closeSheet} />
      <BookMenu story={story} visible={openSheet === 'menu'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ book: { flex: 1, gap: spacing.sm } });
