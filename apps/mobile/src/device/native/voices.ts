import type { Voice } from 'expo-speech';

import { languageTags, type Language } from '../../locales';

const CANTONESE_LOCALE = /^zh[-_](HK|MO)/i;
/** Google's network voices send the text to its servers, and Apple's novelty voices sing or whisper it. */
const UNSUITABLE_IDENTIFIER = /network$|^com\.apple\.(eloquence|speech\.synthesis\.voice)\./;

/** Returns the `voices` that can read `language`: those of its main region first, then those of higher quality. */
export function selectVoices(voices: Voice[], language: Language): Voice[] {
  const getRank = (voice: Voice) =>
    Number(voice.language.replace('_', '-') === languageTags[language]) * 2 +
    Number(String(voice.quality) === 'Enhanced');
  return voices
    .filter((voice) => voice.language.split(/[-_]/)[0] === language)
    .filter((voice) => !CANTONESE_LOCALE.test(voice.language) && !UNSUITABLE_IDENTIFIER.test(voice.identifier))
    .sort((first, second) => getRank(second) - getRank(first));
}
