import type { StoreApi } from 'zustand';

import type { Device, FilePath, OutputResult } from '../../../device';
import type { AudioRequest, AudioStore } from '../audio/audioStore';
import type { NarratedPage } from '../book';
import { splitSentences } from '../text/splitSentences';
import { getVoiceChoice, type VoiceChoices } from '../voices/voiceChoice';
import { selectBook, selectPage, type NarratorState } from './narratorState';

export interface PageReaderOptions {
  device: Pick<Device, 'audioPlayer' | 'speechSynthesizer' | 'fileSystem'>;
  audioStore: AudioStore;
  voiceChoices: VoiceChoices;
  /** Shown under the book's title on the lock screen. */
  artist: string;
}

export interface PageReader {
  /** Reads the current page from its current sentence. Once `signal` aborts, it no longer touches the state. */
  read: (signal: AbortSignal) => Promise<OutputResult>;
  /** After a failed request only stored audio is used, so that no later page waits for a timeout. This undoes that. */
  retryServer: () => void;
  cancelRequests: () => void;
}

/** Reads one page: with server audio where there is any, and otherwise with the device voice. */
export function createPageReader(store: StoreApi<NarratorState>, options: PageReaderOptions): PageReader {
  const { audioStore, voiceChoices, artist } = options;
  const { audioPlayer, speechSynthesizer, fileSystem } = options.device;
  let hasServerFailed = false;
  let requestController = new AbortController();

  /** Returns undefined for a page that the server voice does not read. */
  function createAudioRequest(pageIndex: number): AudioRequest | undefined {
    const book = selectBook(store.getState());
    const page = book.pages[pageIndex];
    if (page === undefined || page.text.trim() === '') return undefined;
    const voice = getVoiceChoice(voiceChoices, page.language);
    return voice.source === 'server'
      ? { book, text: page.text, language: page.language, voiceId: voice.id }
      : undefined;
  }

  async function loadAudio(request: AudioRequest): Promise<FilePath | undefined> {
    if (hasServerFailed) return audioStore.findInAnyVoice(request);
    const { signal } = requestController;
    try {
      return await audioStore.load(request, signal);
    } catch {
      hasServerFailed = !signal.aborted;
      return audioStore.findInAnyVoice(request);
    }
  }

  function prefetchNextPage(): void {
    const request = createAudioRequest(store.getState().pageIndex + 1);
    if (request === undefined || hasServerFailed) return;
    // A failure here is met again, and handled, when the page is due.
    audioStore.load(request, requestController.signal).catch(() => undefined);
  }

  /** Resolves to undefined when the page has no playable audio. */
  async function playAudio(request: AudioRequest, signal: AbortSignal): Promise<OutputResult | undefined> {
    store.setState({ phase: 'loading' });
    const path = await loadAudio(request);
    if (signal.aborted) return 'stopped';
    if (path === undefined) return undefined;

    store.setState({ phase: 'playing', source: 'server' });
    prefetchNextPage();
    // A call, unplugged headphones and the lock screen pause and resume the player directly.
    const unsubscribe = audioPlayer.subscribe(({ state, positionSeconds, durationSeconds }) => {
      if (signal.aborted || state === 'idle') return;
      store.setState({ phase: state, pageProgress: durationSeconds > 0 ? positionSeconds / durationSeconds : 0 });
    });
    try {
      const { rate } = store.getState();
      return await audioPlayer.play({ path, rate, lockScreen: { title: selectBook(store.getState()).title, artist } });
    } catch {
      await fileSystem.remove(path);
      return undefined;
    } finally {
      unsubscribe();
    }
  }

  async function speakSentences({ text, language }: NarratedPage, signal: AbortSignal): Promise<OutputResult> {
    const voice = getVoiceChoice(voiceChoices, language);
    const voiceId = voice.source === 'device' ? voice.id : undefined;
    const sentences = splitSentences(text);
    const firstIndex = store.getState().sentenceIndex;
    for (const [sentenceIndex, sentence] of sentences.entries()) {
      if (sentenceIndex < firstIndex) continue;
      store.setState({
        phase: 'playing',
        source: 'device',
        sentenceIndex,
        pageProgress: (sentenceIndex + 0.5) / sentences.length,
      });
      const result = await speechSynthesizer.speak({
        text: sentence.trim(),
        language,
        voiceId,
        rate: store.getState().rate,
      });
      if (signal.aborted || result === 'stopped') return 'stopped';
    }
    return 'finished';
  }

  async function speakPage(page: NarratedPage, signal: AbortSignal): Promise<OutputResult> {
    // Removes the lock-screen controls, which cannot control the device voice.
    audioPlayer.stop();
    try {
      return await speakSentences(page, signal);
    } catch {
      const voices = await speechSynthesizer.getVoices(page.language).catch(() => []);
      if (!signal.aborted)
        store.setState({ source: null, failure: voices.length === 0 ? 'missingVoice' : 'engineFailed' });
      return 'stopped';
    }
  }

  return {
    async read(signal) {
      const state = store.getState();
      const page = selectPage(state);
      if (page === undefined || page.text.trim() === '') return 'finished';
      const request = state.source === 'device' ? undefined : createAudioRequest(state.pageIndex);
      const result = request && (await playAudio(request, signal));
      if (signal.aborted) return 'stopped';
      return result ?? speakPage(page, signal);
    },
    retryServer() {
      hasServerFailed = false;
    },
    cancelRequests() {
      requestController.abort();
      requestController = new AbortController();
    },
  };
}
