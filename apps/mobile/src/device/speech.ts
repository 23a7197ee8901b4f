import type { Language } from '../locales';
import type { OutputResult } from './audio';
import type { FilePath } from './filePath';

export interface DeviceVoice {
  id: string;
  /** Null on Android, whose voices have only an id such as `ko-kr-x-ism-local`. */
  name: string | null;
}

export interface Utterance {
  /** One sentence: Android cannot pause, so a pause is `stop` followed by the same sentence again. */
  text: string;
  language: Language;
  /** An id that is not installed falls back to the language's first voice. */
  voiceId?: string;
  rate: number;
}

export interface SpeechSynthesizer {
  /** Resolves to the installed voices for `language`, best first. */
  getVoices: (language: Language) => Promise<DeviceVoice[]>;
  /** Replaces the current utterance. Rejects when `language` has no voice or the engine does not start. */
  speak: (utterance: Utterance) => Promise<OutputResult>;
  stop: () => void;
}

export interface RecognizedSegment {
  text: string;
  isFinal: boolean;
}

export interface RecognitionRequest {
  language: Language;
  /** Each final segment arrives once; an interim segment replaces the previous interim one. */
  onSegment: (segment: RecognizedSegment) => void;
}

export interface FileTranscriptionRequest {
  /** A recording made by this app. */
  path: FilePath;
  language: Language;
  signal: AbortSignal;
}

/** Recognition on the device only: audio never leaves the phone. */
export interface SpeechRecognizer {
  isAvailable: (language: Language) => Promise<boolean>;
  /**
   * Asks for the microphone permission and resolves when listening ends, at the latest when the app leaves the
   * foreground. Rejects while a recording is open.
   */
  listen: (request: RecognitionRequest) => Promise<'finished' | 'denied'>;
  stop: () => void;
  /** Resolves to the text so far when `signal` or another audio activity ends it early. */
  transcribeFile: (request: FileTranscriptionRequest) => Promise<string>;
}

/** Joins recognized `segment` to `text`, with a space in the languages that separate words. */
export function appendSegment(text: string, segment: string, language: Language): string {
  const needsSpace = (language === 'en' || language === 'ko') && /\S$/.test(text);
  return `${text}${needsSpace ? ' ' : ''}${segment.trim()}`;
}
