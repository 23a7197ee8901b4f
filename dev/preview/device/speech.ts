import type {
  AudioRecorder,
  DeviceVoice,
  SpeechRecognizer,
  SpeechSynthesizer,
  Utterance,
} from '@dotori/mobile/src/device';
import { startAudioActivity, type AudioActivity } from '@dotori/mobile/src/device/audioActivity';
import type { AudioFocus } from '@dotori/mobile/src/device/audioFocus';
import { languageTags, type Language } from '@dotori/mobile/src/locales';

import { getOptions, type PreviewLog } from '../options';

const SILENT_VOICE: DeviceVoice = { id: 'silent', name: 'Silent preview voice' };
const SILENT_MS_PER_CHARACTER = 70;

function listBrowserVoices(language: Language): SpeechSynthesisVoice[] {
  if (getOptions().utteranceMs !== undefined) return [];
  return speechSynthesis.getVoices().filter((voice) => voice.localService && voice.lang.startsWith(language));
}

function listVoices(language: Language): DeviceVoice[] {
  if (getOptions().missingVoiceLanguages?.includes(language)) return [];
  const voices = listBrowserVoices(language).map(({ voiceURI, name }) => ({ id: voiceURI, name }));
  return voices.length > 0 ? voices : [SILENT_VOICE];
}

/** Speaks with a voice of the browser, or waits in silence where it has none. Returns the cancel function. */
function startUtterance({ text, language, voiceId, rate }: Utterance, onDone: () => void): () => void {
  const voices = listBrowserVoices(language);
  const voice = voices.find(({ voiceURI }) => voiceURI === voiceId) ?? voices[0];
  if (voice === undefined) {
    const milliseconds = getOptions().utteranceMs ?? (text.length * SILENT_MS_PER_CHARACTER) / rate;
    const timer = setTimeout(onDone, milliseconds);
    return () => clearTimeout(timer);
  }
  const settings = { voice, rate, lang: languageTags[language], onend: onDone };
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), settings));
  return () => speechSynthesis.cancel();
}

export function createSpeechSynthesizer(audioFocus: AudioFocus, log: PreviewLog): SpeechSynthesizer {
  let activity: AudioActivity | undefined;
  return {
    getVoices: async (language) => listVoices(language),
    async speak(utterance) {
      const { text, language, rate } = utterance;
      if (listVoices(language).length === 0) throw new Error(`No voice is installed for language "${language}".`);
      activity = startAudioActivity(audioFocus, () => cancelUtterance());
      const cancelUtterance = startUtterance(utterance, activity.finish);
      log.utterances.push({ text, language, rate });
      return activity.result;
    },
    stop: () => activity?.stop(),
  };
}

/** Delivers the scripted `dictationSegments`. The browser's own recognizer would send audio to its vendor. */
export function createSpeechRecognizer(audioFocus: AudioFocus, recorder: AudioRecorder): SpeechRecognizer {
  let activity: AudioActivity | undefined;
  return {
    isAvailable: async () => getOptions().dictationSegments !== undefined,
    async listen({ onSegment }) {
      if ((await recorder.requestPermission()) !== 'granted') return 'denied';
      if (getOptions().isDictationFailing) throw new Error('Dictation failed because isDictationFailing is set.');
      activity = startAudioActivity(audioFocus, () => undefined);
      getOptions().dictationSegments?.forEach((text) => onSegment({ text, isFinal: true }));
      await activity.result;
      return 'finished';
    },
    stop: () => activity?.finish(),
    transcribeFile: async () => getOptions().dictationSegments?.join(' ') ?? '',
  };
}
