import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useDevice } from '../device';
import { useMediaCache } from './ApiContext';

/** Plays a stored recording, which is downloaded first if the phone lacks it. Unmounting stops it. */
export function useMediaPlayback(key: string) {
  const { audioPlayer } = useDevice();
  const mediaCache = useMediaCache();
  const path = mediaCache.getPath(key);
  const isMounted = useRef(false);
  const state = useSyncExternalStore(audioPlayer.subscribe, () => {
    const status = audioPlayer.getStatus();
    return status.path === path ? status.state : 'idle';
  });
  const playback = useMutation({
    mutationFn: async () => {
      await mediaCache.load(key);
      if (isMounted.current) await audioPlayer.play({ path });
    },
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (audioPlayer.getStatus().path === path) audioPlayer.stop();
    };
  }, [audioPlayer, path]);

  const actions = { idle: () => playback.mutate(), playing: audioPlayer.pause, paused: audioPlayer.resume };
  return {
    isPlaying: state === 'playing',
    isLoading: playback.isPending && state === 'idle',
    error: playback.error,
    toggle: actions[state],
  };
}
