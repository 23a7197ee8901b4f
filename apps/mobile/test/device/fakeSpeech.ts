import type {
  AudioRecorder,
  RecognitionRequest,
  SpeechRecognizer,
  SpeechSynthesizer,
  Utterance,
} from '../../src/device';
import { startAudioActivity, type AudioActivity } from '../../src/device/audioActivity';
import type { AudioFocus } from '../../src/device/audioFocus';
import type { Language } from '../../src/locales';

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  utterances: Utterance[];
  missingLanguages: Language[];
  isSpeaking: boolean;
  /** Speaks the current utterance to its end. */
  finish: () => void;
}

export function createFakeSpeechSynthesizer(audioFocus: AudioFocus): FakeSpeechSynthesizer {
  let activity: AudioActivity | undefined;
  const synthesizer: FakeSpeechSynthesizer = {
    utterances: [],
    missingLanguages: [],
    isSpeaking: false,
    getVoices: async (language) =>
      synthesizer.missingLanguages.includes(language) ? [] : [{ id: `voice-${language}`, name: `Voice ${language}` }],
    async speak(utterance) {
      if (synthesizer.missingLanguages.includes(utterance.language)) {
        throw new Error(`No voice is installed for language "${utterance.language}".`);
      }
      activity = startAudioActivity(audioFocus, () => {
        synthesizer.isSpeaking = false;
      });
      synthesizer.isSpeaking = true;
      synthesizer.utterances.push(utterance);
      return activity.result;
    },
    stop: () => activity?.stop(),
    finish: () => activity?.finish(),
  };
  return synthesizer;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** False by default, as on most phones. */
  isInstalled: boolean;
  fileTranscript: string;
  /** The open request, or null while not listening. */
  request: RecognitionRequest | null;
  emitSegment: (text: string, options?: { isFinal: boolean }) => void;
  fail: () => void;
}

export function createFakeSpeechRecognizer(audioFocus: AudioFocus, recorder: AudioRecorder): FakeSpeechRecognizer {
  let activity: AudioActivity | undefined;
  const recognizer: FakeSpeechRecognizer = {
    isInstalled: false,
    fileTranscript: '',
    request: null,
    transcribeFile: async () => recognizer.fileTranscript,
    isAvailable: async () => recognizer.isInstalled,
    async listen(request) {
      if ((await recorder.requestPermission()) !== 'granted') return 'denied';
      activity = startAudioActivity(audioFocus, () => {
        recognizer.request = null;
      });
      recognizer.request = request;
      await activity.result;
      return 'finished';
    },
    stop: () => activity?.finish(),
    fail: () => activity?.fail(new Error('Speech recognition failed.')),
    emitSegment(text, { isFinal } = { isFinal: true }) {
      if (recognizer.request === null) throw new Error('The speech recognizer is not listening.');
      recognizer.request.onSegment({ text, isFinal });
    },
  };
  return recognizer;
}
