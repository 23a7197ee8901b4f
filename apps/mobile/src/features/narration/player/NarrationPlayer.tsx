import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ScreenStatusBar } from '../../../components';
import { definePreference, usePreference } from '../../../session';
import { colors, layout, spacing, useIsLandscape } from '../../../theme';
import type { NarratedBook, Playlist } from '../book';
import { selectBook } from '../playback/narratorState';
import { useNarrator } from '../playback/useNarrator';
import { EndPanel } from './EndPanel';
import { FailureDialog } from './FailureDialog';
import { PageArt } from './PageArt';
import { PageSwipe } from './PageSwipe';
import { PageText } from './PageText';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';

const silentReadingPreference = definePreference('isReadingSilently', false, 'account');

interface NarrationPlayerProps {
  playlist: Playlist;
  /** Returns a picture that fills its parent. */
  renderArt: (book: NarratedBook, pageIndex: number) => ReactNode;
  /** A control shown above the text, such as a bilingual book's language switch. */
  accessory?: ReactNode;
}

/** The whole screen of the bedtime player. */
export function NarrationPlayer({ playlist, renderArt, accessory }: NarrationPlayerProps) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [isSilent, setIsSilent] = usePreference(silentReadingPreference);
  const narrator = useNarrator(playlist, isSilent);
  const book = useStore(narrator.store, selectBook);
  const pageIndex = useStore(narrator.store, (state) => state.pageIndex);
  const isFinished = useStore(narrator.store, (state) => state.phase === 'finished');
  const pageKey = `${book.id}/${pageIndex}`;

  return (
    <View
      style={[styles.screen, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenStatusBar style="light" />
      <PlayerHeader book={book} pageIndex={pageIndex} />
      <PageSwipe
        onNext={narrator.goToNextPage}
        onPrevious={narrator.goToPreviousPage}
        style={isLandscape && [styles.spread, { marginTop: insets.top }]}
      >
        <PageArt pageKey={pageKey} isShort={Boolean(accessory)}>
          {renderArt(book, pageIndex)}
        </PageArt>
        <View style={[!isLandscape && styles.column, styles.page]}>
          {accessory}
          {isFinished ? (
            <EndPanel narrator={narrator} isSilent={isSilent} />
          ) : (
            <PageText key={pageKey} narrator={narrator} isSilent={isSilent} />
          )}
          <LinearGradient colors={[`${colors.night}00`, colors.night]} style={styles.textFade} />
        </View>
      </PageSwipe>
      <View style={styles.column}>
        <PlayerControls narrator={narrator} isSilent={isSilent} onChangeSilent={(value) => void setIsSilent(value)} />
      </View>
      <FailureDialog narrator={narrator} onReadSilently={() => void setIsSilent(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.night, flex: 1, overflow: 'hidden' },
  column: { alignSelf: 'center', maxWidth: layout.maxContentWidth, width: '100%' },
  spread: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: 48, paddingTop: 80 },
  page: { flex: 1 },
  textFade: { bottom: 0, height: spacing.xl, left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
});
