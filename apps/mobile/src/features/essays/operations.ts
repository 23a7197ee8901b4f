import { hasErrorCode, storeRecord, type ApiClient } from '../../api';
import { defineOperation, defineTextEdit, type SyncContent, type SyncContext, type SyncOperation } from '../../sync';
import { getEssayKey, type Essay, type EssayDetails } from './essay';

interface EssayTarget {
  essayId: string;
}

interface ClipTarget extends EssayTarget {
  clipId: string;
}

export interface NewClip extends ClipTarget {
  question: string | null;
  content: SyncContent;
}

function storeEssay({ queryClient }: SyncContext, essay: Essay): Promise<void> {
  return storeRecord(queryClient, getEssayKey(essay.id), essay);
}

export const essayCreation = defineOperation<EssayTarget & { details: EssayDetails; createdAt: string }>({
  kind: 'essay.create',
  // If it is refused, its clips become orphaned and are offered as a new essay.
  isDisposable: true,
  send: async ({ essayId, details }, context) =>
    storeEssay(context, await context.api.post('/essays', { body: { id: essayId, ...details } })),
});

export const essayDetailsUpdate = defineOperation<EssayTarget & { details: EssayDetails }>({
  kind: 'essay.details',
  isDisposable: true,
  getMergeKey: ({ essayId }) => essayId,
  async send({ essayId, details }, context) {
    const body = { ...details, topic: details.topic ?? '' };
    await storeEssay(context, await context.api.patch('/essays/{id}', { path: { id: essayId }, body }));
  },
});

export const clipCreation = defineOperation<NewClip>({
  kind: 'clip.create',
  // Recovery after a kill can queue a recording a second time.
  getMergeKey: ({ clipId }) => clipId,
  getContent: ({ content }) => content,
  async send({ essayId, clipId, question, content }, context) {
    const { api, mediaCache } = context;
    if (content.type === 'audio') await api.uploadMedia(content.mediaKey, mediaCache.getPath(content.mediaKey));
    const source = content.type === 'audio' ? { audioKey: content.mediaKey } : { transcript: content.text };
    const body = { id: clipId, question, ...source };
    await storeEssay(context, await api.post('/essays/{id}/clips', { path: { id: essayId }, body }));
  },
});

export const clipDeletion = defineOperation<ClipTarget & { audioKey: string | null }>({
  kind: 'clip.delete',
  isDisposable: true,
  async send({ essayId, clipId, audioKey }, context) {
    try {
      await storeEssay(context, await context.api.delete('/clips/{id}', { path: { id: clipId } }));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      await context.queryClient.invalidateQueries({ queryKey: getEssayKey(essayId) });
    }
    if (audioKey !== null) await context.mediaCache.remove(audioKey);
  },
});

export const clipReordering = defineOperation<EssayTarget & { clipIds: string[] }>({
  kind: 'clip.reorder',
  isDisposable: true,
  getMergeKey: ({ essayId }) => essayId,
  async send({ essayId, clipIds }, context) {
    const request = { path: { id: essayId }, body: { clipIds } };
    await storeEssay(context, await context.api.put('/essays/{id}/clip-order', request));
  },
});

const essayAccess = {
  getQueryKey: ({ essayId }: EssayTarget) => getEssayKey(essayId),
  fetchRecord: (api: ApiClient, { essayId }: EssayTarget) => api.get('/essays/{id}', { path: { id: essayId } }),
};

export const transcriptEdit = defineTextEdit<ClipTarget, Essay>({
  ...essayAccess,
  kind: 'clip.transcript',
  selectField(essay, { clipId }) {
    const clip = essay.clips.find(({ id }) => id === clipId);
    return clip && { text: clip.transcript, revision: clip.revision };
  },
  save: (api, { clipId }, transcript, baseRevision) =>
    api.patch('/clips/{id}', { path: { id: clipId }, body: { transcript, baseRevision } }),
});

export const essayTextEdit = defineTextEdit<EssayTarget & { field: 'title' | 'body' }, Essay>({
  ...essayAccess,
  kind: 'essay.text',
  selectField: (essay, { field }) => ({ text: essay[field], revision: essay.revision }),
  save: (api, { essayId, field }, text, baseRevision, { title, body }) =>
    api.put('/essays/{id}/text', { path: { id: essayId }, body: { title, body, [field]: text, baseRevision } }),
});

export const essayOperations: SyncOperation[] = [
  essayCreation,
  essayDetailsUpdate,
  essayTextEdit,
  clipCreation,
  clipDeletion,
  clipReordering,
  transcriptEdit,
];
