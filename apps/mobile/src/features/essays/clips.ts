import type { Schemas } from '@dotori/api-types';

import type { SyncItem } from '../../sync';
import type { NewClip } from './operations';

type ServerClip = Schemas['MemoryClip'];

export type Clip = Pick<
  ServerClip,
  'id' | 'audioKey' | 'durationSec' | 'question' | 'transcript' | 'revision' | 'failureReason' | 'followUpQuestions'
> & {
  /** `unsent` and `refused` clips exist only on this phone. */
  state: 'unsent' | 'refused' | 'transcribing' | 'failed' | 'ready';
  /** The queue's item, until the server has the clip. */
  creationItem?: SyncItem<NewClip>;
};

const SERVER_STATES = { pending: 'transcribing', failed: 'failed', ready: 'ready' } as const;

function describeUnsentClip(creationItem: SyncItem<NewClip>): Clip {
  const { clipId, question, content } = creationItem.payload;
  const source =
    content.type === 'audio'
      ? { audioKey: content.mediaKey, durationSec: content.durationSeconds, transcript: '' }
      : { audioKey: null, durationSec: 0, transcript: content.text };
  const state = creationItem.status === 'pending' ? 'unsent' : 'refused';
  return {
    id: clipId,
    question,
    ...source,
    revision: 0,
    failureReason: null,
    followUpQuestions: [],
    state,
    creationItem,
  };
}

interface UnsentClipChanges {
  creations: SyncItem<NewClip>[];
  deletedClipIds: string[];
  /** Clips that it does not list follow in their present order, as on the server. */
  clipOrder: string[];
}

/** Returns the clips as they will be once the queue is empty. */
export function mergeClips(
  serverClips: ServerClip[],
  { creations, deletedClipIds, clipOrder }: UnsentClipChanges,
): Clip[] {
  const clipsById = new Map<string, Clip>(
    serverClips.map((clip) => [clip.id, { ...clip, state: SERVER_STATES[clip.transcriptStatus] }]),
  );
  for (const clip of creations.map(describeUnsentClip)) {
    if (!clipsById.has(clip.id)) clipsById.set(clip.id, clip);
  }
  deletedClipIds.forEach((clipId) => clipsById.delete(clipId));
  return [...new Set([...clipOrder, ...clipsById.keys()])].flatMap((clipId) => clipsById.get(clipId) ?? []);
}

/** True while the clip will become ready without the user's help. */
export function isClipInProgress({ state }: Clip): boolean {
  return state === 'unsent' || state === 'transcribing';
}
