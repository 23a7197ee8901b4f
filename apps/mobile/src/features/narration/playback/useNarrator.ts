import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDevice } from '../../../device';
import { definePreference, usePreference } from '../../../session';
import { useAudioStore } from '../audio/useAudioStore';
import type { Playlist } from '../book';
import { useListeningPositions } from '../listeningPositions';
import { voiceChoicesPreference } from '../voices/voiceChoice';
import { createNarrator, type Narrator } from './narrator';
import { selectBook, type NarratorState } from './narratorState';

export const ratePreference = definePreference('narrationRate', 1, 'account');

/** The page at which the book opens next time. */
function selectResumeIndex({ phase, pageIndex }: NarratorState): number {
  return phase === 'finished' ? 0 : pageIndex;
}

function useSavedPosition({ store }: Narrator): void {
  const { savePosition } = useListeningPositions();
  const saveChange = useEffectEvent((state: NarratorState, previousState: NarratorState) => {
    const pageIndex = selectResumeIndex(state);
    // Moving on to the next book clears the position of the one that was left.
    if (pageIndex !== selectResumeIndex(previousState))
      void savePosition({ bookId: selectBook(previousState).id, pageIndex });
  });
  useEffect(() => store.subscribe((state, previousState) => saveChange(state, previousState)), [store]);
}

/** Creates a narrator at the saved position. It reads from the start unless `isSilent`, and stops on unmount. */
export function useNarrator(playlist: Playlist, isSilent: boolean): Narrator {
  const { t } = useTranslation();
  const device = useDevice();
  const audioStore = useAudioStore();
  const [voiceChoices] = usePreference(voiceChoicesPreference);
  const [rate] = usePreference(ratePreference);
  const { positions } = useListeningPositions();
  const [narrator] = useState(() => {
    const pageIndex = positions.find(({ bookId }) => bookId === playlist[0].id)?.pageIndex ?? 0;
    return createNarrator({ device, audioStore, voiceChoices, playlist, pageIndex, rate, artist: t('appName') });
  });

  useSavedPosition(narrator);
  useEffect(() => narrator.setPlaylist(playlist), [narrator, playlist]);
  useEffect(() => narrator.setRate(rate), [narrator, rate]);
  useEffect(() => {
    if (isSilent) return;
    narrator.play();
    return narrator.stop;
  }, [narrator, isSilent]);

  // The system may suspend the device voice once the screen locks, and a silent reader needs to see the page.
  const isSpeaking = useStore(narrator.store, ({ source, phase }) => source !== 'server' && phase === 'playing');
  const isScreenNeeded = isSilent || isSpeaking;
  useEffect(() => (isScreenNeeded ? device.wakeLock.acquire() : undefined), [device, isScreenNeeded]);

  return narrator;
}
