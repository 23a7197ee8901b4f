import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDevice, type Recording, type RecordingStatus } from '../../../device';
import { useMicrophonePermission } from './useMicrophonePermission';
import { useRecordingJournal } from './useRecordingJournal';

export const MAX_RECORDING_SECONDS = 600;

/** Ten minutes take about 5 MB. The rest keeps the system from running out during the recording. */
const REQUIRED_FREE_BYTES = 50 * 1024 * 1024;

export type RecordingOutcome = 'saved' | 'limitReached' | 'interrupted' | 'empty' | 'diskFull' | 'failed' | 'cancelled';

function waitForEnd(recording: Recording): Promise<RecordingStatus> {
  return new Promise((resolve) => {
    const unsubscribe = recording.subscribe((status) => {
      if (status.state !== 'finished' && status.state !== 'failed') return;
      unsubscribe();
      resolve(status);
    });
  });
}

/** Records one clip at a time. However a recording ends, by leaving the screen too, its audio goes to the queue. */
export function useClipRecorder(essayId: string) {
  const { audioRecorder, crypto, fileSystem, haptics } = useDevice();
  const journal = useRecordingJournal();
  const microphone = useMicrophonePermission();
  const [recording, setRecording] = useState<Recording | null>(null);
  const isMounted = useRef(false);

  async function recordClip(question: string | null): Promise<RecordingOutcome> {
    if (fileSystem.getAvailableBytes() < REQUIRED_FREE_BYTES) return 'diskFull';
    if (!(await microphone.requestPermission())) return 'cancelled';
    // The journal has one entry, which a recording that could not be queued still occupies.
    if (journal.entry) await journal.saveRecording(journal.entry);

    const newRecording = await audioRecorder.prepare();
    const entry = { essayId, clipId: crypto.createUuid(), question, path: newRecording.path };
    const end = waitForEnd(newRecording);
    try {
      await journal.openEntry(entry);
      if (isMounted.current) {
        newRecording.start(MAX_RECORDING_SECONDS);
        setRecording(newRecording);
        haptics.play('selection');
        await end;
      }
    } finally {
      setRecording(null);
      await newRecording.stop();
    }

    const { state, durationSeconds } = await end;
    if ((await journal.saveRecording(entry, Math.round(durationSeconds))) === 'empty') return 'empty';
    haptics.play('success');
    if (state === 'failed') return 'interrupted';
    return durationSeconds >= MAX_RECORDING_SECONDS - 1 ? 'limitReached' : 'saved';
  }

  const session = useMutation({ mutationFn: recordClip });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  useEffect(() => () => void recording?.stop(), [recording]);

  return {
    /** The open recording, or null. */
    recording,
    /** True from the tap on Record until the clip is queued. */
    isBusy: session.isPending,
    outcome: session.isError ? 'failed' : session.data,
    isMicrophoneDenied: microphone.isDenied,
    startRecording: (question: string | null) => session.mutate(question),
  };
}
