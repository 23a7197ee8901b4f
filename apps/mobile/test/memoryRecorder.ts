import type { Schemas } from '@dotori/api-types';
import { act, screen } from '@testing-library/react-native';

import { MemoryRecorderScreen } from '../src/features/essays';
import { clipCreation } from '../src/features/essays/operations';
import { mockApi } from './api';
import { createFakeDevice, type FakeDevice } from './device';
import { buildClip, buildUnwrittenEssay, ESSAY_ID } from './records/essays';
import { pressButton, renderScreen } from './render';
import { startSyncQueue } from './sync';

/** Answers as a server that holds `initialEssay` and adds each new clip to it. */
export function mockEssayApi(initialEssay: Schemas['Essay']) {
  const server = mockApi();
  let essay = initialEssay;
  server.on('get', '/essays/{id}', () => essay);
  server.on('put', '/media/{key}', ({ path }) => ({ key: path.key, contentType: 'audio/aac', sizeBytes: 1 }));
  server.on('post', '/essays/{id}/clips', ({ body }) => {
    const clip = buildClip({
      id: body.id ?? '',
      audioKey: body.audioKey ?? null,
      question: body.question ?? null,
      transcript: body.transcript ?? '',
      transcriptStatus: body.audioKey ? 'pending' : 'ready',
    });
    essay = { ...essay, clips: [...essay.clips, clip] };
    return essay;
  });
  return server;
}

export async function renderRecorder(essay = buildUnwrittenEssay(), device: FakeDevice = createFakeDevice()) {
  const server = mockEssayApi(essay);
  const { user, unmount } = await renderScreen('MemoryRecorder', MemoryRecorderScreen, {
    params: { essayId: ESSAY_ID },
    device,
  });
  await screen.findByText(essay.storytellerName);

  /** Taps Record and lets `seconds` pass. The recording stays open. */
  async function startRecording(seconds: number, level?: number) {
    await pressButton('Start recording');
    await screen.findByRole('button', { name: 'Stop recording' });
    const recording = device.audioRecorder.recordings.at(-1);
    if (!recording) throw new Error('No recording was prepared.');
    await act(() => recording.advance(seconds, level));
    return recording;
  }

  return { server, device, user, unmount, startRecording };
}

/** Leaves a typed clip, "We had a tree.", in the device's queue after the server refused it with `code`. */
export async function createRefusedClip(device: FakeDevice, code: Schemas['ErrorCode']) {
  mockApi().fail('post', '/essays/{id}/clips', code);
  const { queue, stop } = await startSyncQueue(device, [clipCreation]);
  const content = { type: 'text', text: 'We had a tree.' } as const;
  await queue.enqueue(
    clipCreation,
    { type: 'essay', id: ESSAY_ID },
    { essayId: ESSAY_ID, clipId: 'a', question: null, content },
  );
  await queue.flush(ESSAY_ID);
  stop();
}
