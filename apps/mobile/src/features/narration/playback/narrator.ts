import { createStore, type StoreApi } from 'zustand';

import type { Playlist } from '../book';
import {
  clampPageIndex,
  getStateAfterPage,
  PAGE_START,
  selectBook,
  selectIsActive,
  selectPage,
  type NarratorState,
} from './narratorState';
import { createPageReader, type PageReaderOptions } from './pageReader';

export interface NarratorOptions extends PageReaderOptions {
  playlist: Playlist;
  pageIndex: number;
  rate: number;
}

/** Reads a playlist aloud. It runs outside React, so that pages keep turning while the screen is off. */
export interface Narrator {
  store: StoreApi<NarratorState>;
  /** Resumes, or starts a finished book again. */
  play: () => void;
  pause: () => void;
  /** From the last page, finishes the book. */
  goToNextPage: () => void;
  goToPreviousPage: () => void;
  /** Opens the first page of a book of the playlist, paused. */
  openBook: (bookIndex: number) => void;
  /** Replaces the books' text. The current page starts again only if it has changed. */
  setPlaylist: (playlist: Playlist) => void;
  setRate: (rate: number) => void;
  /** Null turns the timer off. */
  setSleepTimer: (minutes: number | null) => void;
  dismissFailure: () => void;
  /** Ends playback and pending requests, and removes the lock-screen controls. */
  stop: () => void;
}

export function createNarrator({ playlist, pageIndex, rate, ...readerOptions }: NarratorOptions): Narrator {
  const { audioPlayer, speechSynthesizer } = readerOptions.device;
  const store = createStore<NarratorState>(() => ({
    ...PAGE_START,
    playlist,
    bookIndex: 0,
    pageIndex: clampPageIndex(playlist[0], pageIndex),
    phase: 'paused',
    rate,
    sleepTimer: null,
  }));
  const { getState, setState } = store;
  const pageReader = createPageReader(store, readerOptions);
  let readingController = new AbortController();

  function cancelReading(): void {
    readingController.abort();
    speechSynthesizer.stop();
    // Pausing keeps the lock-screen controls, and with them Android's foreground service, for the next page.
    audioPlayer.pause();
  }

  function stopReading(change: Partial<NarratorState>): void {
    cancelReading();
    audioPlayer.stop();
    // The device voice resumes at its sentence; a closed file starts again.
    setState({ source: getState().source === 'device' ? 'device' : null, ...change });
  }

  async function readPages(signal: AbortSignal): Promise<void> {
    while (selectIsActive(getState())) {
      const result = await pageReader.read(signal);
      if (signal.aborted) return;
      setState(result === 'finished' ? getStateAfterPage(getState(), Date.now()) : { phase: 'paused' });
    }
    stopReading({});
  }

  function startReading(change: Partial<NarratorState> = {}): void {
    cancelReading();
    readingController = new AbortController();
    setState({ ...change, phase: 'playing', failure: null });
    void readPages(readingController.signal);
  }

  function openPage(index: number): void {
    const change = { ...PAGE_START, pageIndex: clampPageIndex(selectBook(getState()), index) };
    if (selectIsActive(getState())) startReading(change);
    else stopReading({ ...change, phase: 'paused' });
  }

  return {
    store,
    play() {
      const state = getState();
      if (selectIsActive(state)) return;
      // Pressing play after the deadline means that the listener is still awake.
      if (state.sleepTimer !== null && state.sleepTimer.deadlineMs <= Date.now()) setState({ sleepTimer: null });
      pageReader.retryServer();
      if (state.source === 'server') audioPlayer.resume();
      else startReading(state.phase === 'finished' ? { pageIndex: 0 } : {});
    },
    pause() {
      if (getState().source === 'server') audioPlayer.pause();
      else if (selectIsActive(getState())) stopReading({ phase: 'paused' });
    },
    goToNextPage() {
      const state = getState();
      if (state.pageIndex + 1 < selectBook(state).pages.length) openPage(state.pageIndex + 1);
      else stopReading({ ...PAGE_START, phase: 'finished' });
    },
    goToPreviousPage() {
      const state = getState();
      openPage(state.phase === 'finished' ? state.pageIndex : state.pageIndex - 1);
    },
    openBook: (bookIndex) => stopReading({ ...PAGE_START, bookIndex, pageIndex: 0, phase: 'paused' }),
    setPlaylist(nextPlaylist) {
      const previousPage = selectPage(getState());
      setState({ playlist: nextPlaylist });
      const page = selectPage(getState());
      if (page?.text !== previousPage?.text || page?.language !== previousPage?.language)
        openPage(getState().pageIndex);
    },
    setRate(nextRate) {
      setState({ rate: nextRate });
      const { source, phase } = getState();
      if (source === 'server') audioPlayer.setRate(nextRate);
      else if (source === 'device' && phase === 'playing') startReading();
    },
    setSleepTimer: (minutes) =>
      setState({ sleepTimer: minutes === null ? null : { minutes, deadlineMs: Date.now() + minutes * 60_000 } }),
    dismissFailure: () => setState({ failure: null }),
    stop() {
      stopReading(selectIsActive(getState()) ? { phase: 'paused' } : {});
      pageReader.cancelRequests();
    },
  };
}
