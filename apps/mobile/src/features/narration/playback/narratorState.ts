import type { NarratedBook, NarratedPage, Playlist } from '../book';
import type { VoiceSource } from '../voices/voiceChoice';

export type SpeechFailure = 'missingVoice' | 'engineFailed';

export interface SleepTimer {
  minutes: number;
  deadlineMs: number;
}

export interface NarratorState {
  playlist: Playlist;
  bookIndex: number;
  pageIndex: number;
  phase: 'paused' | 'loading' | 'playing' | 'finished';
  /** The voice that has begun the current page. With `server`, its file is open in the audio player. */
  source: VoiceSource | null;
  /** The device voice's sentence. Server audio has no timestamps within a page. */
  sentenceIndex: number;
  /** The share of the current page that has been read, from 0 to 1. */
  pageProgress: number;
  rate: number;
  sleepTimer: SleepTimer | null;
  /** Why the device voice, the last resort, could not read. */
  failure: SpeechFailure | null;
}

export const PAGE_START = { source: null, sentenceIndex: 0, pageProgress: 0, failure: null } as const;

export function selectBook({ playlist, bookIndex }: NarratorState): NarratedBook {
  return playlist[bookIndex] ?? playlist[0];
}

export function selectNextBook({ playlist, bookIndex }: NarratorState): NarratedBook | undefined {
  return playlist[bookIndex + 1];
}

export function selectPage(state: NarratorState): NarratedPage | undefined {
  return selectBook(state).pages[state.pageIndex];
}

export function selectIsActive({ phase }: NarratorState): boolean {
  return phase === 'playing' || phase === 'loading';
}

export function clampPageIndex(book: NarratedBook, pageIndex: number): number {
  return Math.max(0, Math.min(pageIndex, book.pages.length - 1));
}

/**
 * Returns the change that follows a page read to its end. The sleep timer is checked here and not by a timeout, because
 * Android suspends timeouts in the background. While it runs, one book leads into the next.
 */
export function getStateAfterPage(state: NarratorState, nowMs: number): Partial<NarratorState> {
  const isTimerExpired = state.sleepTimer !== null && nowMs >= state.sleepTimer.deadlineMs;
  const sleepTimer = isTimerExpired ? null : state.sleepTimer;
  if (state.pageIndex + 1 < selectBook(state).pages.length) {
    return { ...PAGE_START, sleepTimer, pageIndex: state.pageIndex + 1, phase: isTimerExpired ? 'paused' : 'playing' };
  }
  if (sleepTimer !== null && selectNextBook(state) !== undefined) {
    return { ...PAGE_START, bookIndex: state.bookIndex + 1, pageIndex: 0, phase: 'playing' };
  }
  return { ...PAGE_START, sleepTimer: null, phase: 'finished' };
}
