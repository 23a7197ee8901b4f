import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognition, type ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '../../locales';
import { startAudioActivity, type AudioActivity } from '../audioActivity';
import type { AudioFocus } from '../audioFocus';
import { appendSegment, type RecognitionRequest, type SpeechRecognizer } from '../speech';
import type { AppLifecycle } from '../system';
import { ANDROID_SAMPLE_RATE } from './audioModes';
import { getExistingFile } from './files';

const LOCALE_PATTERNS: Record<Language, RegExp> = {
  ko: /^ko\b/,
  en: /^en\b/,
  zh: /^(zh|cmn)(-Hans)?-CN$/,
  ja: /^ja\b/,
};
/** These end a running recognition without anything having gone wrong. */
const BENIGN_ERRORS = ['interrupted', 'no-speech', 'speech-timeout'];

interface Recognition extends AudioActivity {
  /** Closes the microphone. Unlike `stop`, it waits for the last words to be recognized. */
  stopListening: () => void;
}

/**
 * Returns a locale of `language` that has a model on the phone, or null. `requiresOnDeviceRecognition` is not enough:
 * without a model, iOS drops the flag and sends the audio to Apple.
 */
async function findOnDeviceLocale(language: Language): Promise<string | null> {
  if (!recognition.supportsOnDeviceRecognition()) return null;
  // Android lists none before version 13. iOS lists every locale, but has confirmed a model only for the phone's own.
  const { installedLocales } = await recognition.getSupportedLocales({}).catch(() => ({ installedLocales: [] }));
  const { languageCode, regionCode } = getLocales()[0];
  const isConfirmed = (locale: string) => Platform.OS !== 'ios' || locale === `${languageCode}-${regionCode}`;
  return installedLocales.find((locale) => LOCALE_PATTERNS[language].test(locale) && isConfirmed(locale)) ?? null;
}

async function requireOnDeviceLocale(language: Language): Promise<string> {
  const locale = await findOnDeviceLocale(language);
  if (locale === null) throw new Error(`No on-device recognition model is installed for language "${language}".`);
  return locale;
}

function startRecognition(
  audioFocus: AudioFocus,
  options: Pick<ExpoSpeechRecognitionOptions, 'lang' | 'audioSource'>,
  onSegment: RecognitionRequest['onSegment'],
): Recognition {
  let interimText = '';
  // Events carry no id. Before `start`, an `aborted` error and an `end` belong to the recognition that this one replaces.
  let hasStarted = false;
  const activity = startAudioActivity(audioFocus, (outcome) => {
    subscriptions.forEach((subscription) => subscription.remove());
    if (outcome !== 'finished') recognition.abort();
    if (interimText !== '') onSegment({ text: interimText, isFinal: true });
  });
  const subscriptions = [
    recognition.addListener('start', () => {
      hasStarted = true;
    }),
    recognition.addListener('result', ({ results, isFinal }) => {
      const text = results[0]?.transcript.trim() || interimText;
      interimText = isFinal ? '' : text;
      if (text !== '') onSegment({ text, isFinal });
    }),
    recognition.addListener('error', ({ error }) => {
      if (error === 'aborted' || (hasStarted && BENIGN_ERRORS.includes(error))) return;
      activity.fail(new Error(`Speech recognition failed with "${error}".`));
    }),
    recognition.addListener('end', () => {
      if (hasStarted) activity.finish();
    }),
  ];
  recognition.start({
    ...options,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    // The default mode, `measurement`, leaves later playback quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  });
  const stopListening = () => (hasStarted && activity.isActive() ? recognition.stop() : activity.stop());
  return { ...activity, stopListening };
}

export function createSpeechRecognizer(audioFocus: AudioFocus, appLifecycle: AppLifecycle): SpeechRecognizer {
  let dictationController: AbortController | undefined;

  return {
    isAvailable: async (language) => (await findOnDeviceLocale(language)) !== null,
    async listen({ language, onSegment }) {
      dictationController = new AbortController();
      const { signal } = dictationController;
      const lang = await requireOnDeviceLocale(language);
      if (!(await recognition.requestMicrophonePermissionsAsync()).granted) return 'denied';
      if (signal.aborted) return 'finished';

      const { result, stopListening } = startRecognition(audioFocus, { lang }, onSegment);
      signal.addEventListener('abort', stopListening);
      // The background audio mode, which recording needs, would keep the microphone open on iOS.
      const unsubscribe = appLifecycle.subscribe((isForeground) => {
        if (!isForeground) stopListening();
      });
      await result.finally(unsubscribe);
      return 'finished';
    },
    stop: () => dictationController?.abort(),
    async transcribeFile({ path, language, signal }) {
      const lang = await requireOnDeviceLocale(language);
      let transcript = '';
      if (signal.aborted) return transcript;
      // Only Android reads the format from these options, and it does not resample.
      const audioSource = { uri: getExistingFile(path).uri, audioChannels: 1, sampleRate: ANDROID_SAMPLE_RATE };
      const activity = startRecognition(audioFocus, { lang, audioSource }, ({ text, isFinal }) => {
        if (isFinal) transcript = appendSegment(transcript, text, language);
      });
      signal.addEventListener('abort', activity.stop);
      await activity.result;
      return transcript;
    },
  };
}
