import { buildClip, ESSAY_ID } from '../../../test/records/essays';
import type { SyncItem } from '../../sync';
import { mergeClips } from './clips';
import type { NewClip } from './operations';

const NO_CHANGES = { creations: [], deletedClipIds: [], clipOrder: [] };
const SERVER_CLIPS = [buildClip({ id: 'a' }), buildClip({ id: 'b' })];

function buildCreation(clipId: string): SyncItem<NewClip> {
  return {
    id: `item-${clipId}`,
    kind: 'clip.create',
    record: { type: 'essay', id: ESSAY_ID },
    payload: { essayId: ESSAY_ID, clipId, question: null, content: { type: 'text', text: 'typed' } },
    status: 'pending',
    isAttempted: false,
    errorCode: null,
    remoteText: null,
  };
}

test("an unsent clip follows the server's clips", () => {
  const clips = mergeClips(SERVER_CLIPS, { ...NO_CHANGES, creations: [buildCreation('c')] });

  expect(clips).toMatchObject([{ id: 'a' }, { id: 'b' }, { id: 'c', state: 'unsent', transcript: 'typed' }]);
});

test('a clip whose response was lost appears once', () => {
  expect(mergeClips(SERVER_CLIPS, { ...NO_CHANGES, creations: [buildCreation('b')] })).toHaveLength(2);
});

test('an unsent deletion hides its clip', () => {
  expect(mergeClips(SERVER_CLIPS, { ...NO_CHANGES, deletedClipIds: ['a'] })).toMatchObject([{ id: 'b' }]);
});

test('an unsent order ignores unknown ids and keeps unlisted clips at the end', () => {
  expect(mergeClips(SERVER_CLIPS, { ...NO_CHANGES, clipOrder: ['gone', 'b'] })).toMatchObject([
    { id: 'b' },
    { id: 'a' },
  ]);
});
