import { useMemo } from 'react';

import { useApi } from '../../../api';
import { useDevice } from '../../../device';
import { useAccountStorage } from '../../../session';
import { createAudioStore, type AudioStore } from './audioStore';

export function useAudioStore(): AudioStore {
  const api = useApi();
  const device = useDevice();
  const { directory } = useAccountStorage();
  return useMemo(
    () => createAudioStore({ api, device, directory: `${directory}/narration` }),
    [api, device, directory],
  );
}
