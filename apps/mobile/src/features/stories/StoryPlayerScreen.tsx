import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '../../api';
import type { ScreenProps } from '../../routes';
import { useSyncItems } from '../../sync';
import {
  LanguageSwitch,
  NarrationPlayer,
  NightSky,
  PlayerLoader,
  type NarratedBook,
  type NarratedPage,
} from '../narration';
import { useStory } from './queries';
import type { Story, StoryPage } from './story';
import { pageTextEdit, pageTranslationEdit } from './textEdits';

export function StoryPlayerScreen({ route }: ScreenProps<'StoryPlayer'>) {
  return (
    <PlayerLoader query={useStory(route.params.storyId)} hasText={({ pages }) => pages.length > 0}>
      {(story) => <StoryPlayer story={story} />}
    </PlayerLoader>
  );
}

/** Returns a function that gives a page's unsent text, which is newer than the server's. */
function useUnsentText(operation: typeof pageTextEdit, storyId: string) {
  const items = useSyncItems(operation, storyId);
  return (page: StoryPage) => items.findLast(({ payload }) => payload.target.index === page.index)?.payload.text;
}

function StoryPlayer({ story }: { story: Story }) {
  const { t } = useTranslation('narration');
  const { id, translation } = story;
  const [language, setLanguage] = useState(story.language);
  const findUnsentText = useUnsentText(pageTextEdit, id);
  const findUnsentTranslation = useUnsentText(pageTranslationEdit, id);
  const isTranslated = language === translation?.language;

  /** A page that has no translation yet is read in the original language. */
  function toNarratedPage(page: StoryPage): NarratedPage {
    const original = { text: findUnsentText(page) ?? page.text, language: story.language };
    const translatedText = findUnsentTranslation(page) ?? page.translation?.text;
    if (translation === null || !translatedText) return original;
    const translated = { text: translatedText, language: translation.language };
    return isTranslated ? { ...translated, parallelPassage: original } : { ...original, parallelPassage: translated };
  }

  const titled = isTranslated && translation.title !== '' ? translation : story;
  const book: NarratedBook = {
    kind: 'story',
    id,
    title: titled.title,
    titleLanguage: titled.language,
    pages: story.pages.map(toNarratedPage),
  };

  return (
    <NarrationPlayer
      playlist={[book]}
      accessory={
        translation && (
          <LanguageSwitch languages={[story.language, translation.language]} value={language} onChange={setLanguage} />
        )
      }
      renderArt={(_book, pageIndex) => (
        <MediaImage
          mediaKey={story.pages[pageIndex]?.imageKey ?? null}
          alt={t('player.illustration', { page: pageIndex + 1 })}
          fallback={<NightSky />}
          style={StyleSheet.absoluteFill}
        />
      )}
    />
  );
}
