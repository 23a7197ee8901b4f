import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, Text, useAnnouncement } from '../../../components';
import { layout, spacing } from '../../../theme';
import type { Narrator } from '../playback/narrator';
import { selectBook, selectNextBook } from '../playback/narratorState';

export function EndPanel({ narrator, isSilent }: { narrator: Narrator; isSilent: boolean }) {
  const { t } = useTranslation('narration');
  const isEssay = useStore(narrator.store, (state) => selectBook(state).kind === 'essay');
  const nextBook = useStore(narrator.store, selectNextBook);
  useAnnouncement(t('end.title'));

  function startNextBook() {
    narrator.openBook(narrator.store.getState().bookIndex + 1);
    if (!isSilent) narrator.play();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="title" color="nightText" align="center">
        {t('end.title')}
      </Text>
      <Text color="nightTextMuted" align="center">
        {t(isEssay ? 'end.essayMessage' : 'end.bedtimeMessage')}
      </Text>
      {nextBook && (
        <Button
          variant="secondary"
          size="small"
          label={t('end.nextBook', { title: nextBook.title })}
          onPress={startNextBook}
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: layout.gutter,
  },
  button: { marginTop: spacing.md, maxWidth: '100%' },
});
