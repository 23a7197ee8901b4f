import { useMemo } from 'react';

import { ErrorState, Screen } from '../../components';
import { useLanguage } from '../../locales';
import type { ScreenProps } from '../../routes';
import { NarrationPlayer, type NarratedBook, type Playlist } from '../narration';
import { findTale, listFollowingTales, toNarratedBook } from './catalog';
import { TaleScene } from './TaleScene';

function renderScene(book: NarratedBook, pageIndex: number) {
  const tale = findTale(book.id);
  return tale && <TaleScene tale={tale} pageIndex={pageIndex} framing="page" />;
}

export function FairyTalePlayerScreen({ route }: ScreenProps<'FairyTalePlayer'>) {
  const language = useLanguage();
  const tale = findTale(route.params.taleId);
  const playlist = useMemo((): Playlist | undefined => {
    if (tale === undefined) return undefined;
    const followingBooks = listFollowingTales(tale, language).map((otherTale) => toNarratedBook(otherTale, language));
    return [toNarratedBook(tale, language), ...followingBooks];
  }, [tale, language]);

  if (playlist === undefined) {
    return (
      <Screen>
        <ErrorState error="not_found" />
      </Screen>
    );
  }
  return <NarrationPlayer key={route.params.taleId} playlist={playlist} renderArt={renderScene} />;
}
