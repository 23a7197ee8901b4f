import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { languageTags, type Language } from '../../locales';
import { startAudioActivity, type AudioActivity } from '../audioActivity';
import type { AudioFocus } from '../audioFocus';
import type { SpeechSynthesizer, Utterance } from '../speech';
import { PLAYBACK_MODE } from './audioModes';
import { selectVoices } from './voices';

/** iOS never reports an error, and Android reports none for text over its length limit. */
export const START_TIMEOUT_MS = 10_000;
/** The iOS rate scale is much steeper than a multiplier. */
const IOS_RATE_SLOPE = 0.35;

function getPlatformOptions({ language, rate }: Utterance): Speech.SpeechOptions {
  if (Platform.OS === 'ios') return { language: languageTags[language], rate: 1 + (rate - 1) * IOS_RATE_SLOPE };
  // Android falls back to the phone's language when the tag has a region.
  return { language, rate };
}

async function listVoices(language: Language): Promise<Speech.Voice[]> {
  return selectVoices(await Speech.getAvailableVoicesAsync(), language);
}

async function startUtterance(utterance: Utterance, activity: AudioActivity, onStart: () => void): Promise<void> {
  // Listing the voices also waits for Android's engine, before which `stop` has no effect.
  const voices = await listVoices(utterance.language);
  const voice = voices.find(({ identifier }) => identifier === utterance.voiceId) ?? voices[0];
  if (voice === undefined) throw new Error(`No voice is installed for language "${utterance.language}".`);
  if (activity.isActive()) await setAudioModeAsync(PLAYBACK_MODE);
  if (!activity.isActive()) return;
  Speech.speak(utterance.text, {
    ...getPlatformOptions(utterance),
    voice: voice.identifier,
    onStart,
    onDone: activity.finish,
    onStopped: activity.stop,
    onError: activity.fail,
  });
}

export function createSpeechSynthesizer(audioFocus: AudioFocus): SpeechSynthesizer {
  let currentActivity: AudioActivity | undefined;
  return {
    getVoices: async (language) =>
      (await listVoices(language)).map(({ identifier, name }) => ({
        id: identifier,
        name: name === identifier ? null : name,
      })),
    async speak(utterance) {
      const activity = startAudioActivity(audioFocus, (outcome) => {
        clearTimeout(startTimer);
        if (outcome !== 'finished') void Speech.stop();
      });
      const startTimer = setTimeout(
        () => activity.fail(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms.`)),
        START_TIMEOUT_MS,
      );
      currentActivity = activity;
      startUtterance(utterance, activity, () => clearTimeout(startTimer)).catch(activity.fail);
      return activity.result;
    },
    stop: () => currentActivity?.stop(),
  };
}
