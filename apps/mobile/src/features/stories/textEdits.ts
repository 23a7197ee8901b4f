import type { ApiClient } from '../../api';
import { defineTextEdit } from '../../sync';
import { fetchStory, getStoryKey } from './queries';
import type { Story } from './story';

interface PageTarget {
  storyId: string;
  index: number;
}

export type DetailField = 'title' | 'dedication' | 'translatedTitle';

const storyAccess = {
  getQueryKey: ({ storyId }: { storyId: string }) => getStoryKey(storyId),
  fetchRecord: (api: ApiClient, { storyId }: { storyId: string }) => fetchStory(api, storyId),
};

export const pageTextEdit = defineTextEdit<PageTarget, Story>({
  ...storyAccess,
  kind: 'story.pageText',
  selectField: (story, { index }) => story.pages[index],
  save: (api, { storyId, index }, text, baseRevision) =>
    api.put('/stories/{id}/pages/{index}', { path: { id: storyId, index }, body: { text, baseRevision } }),
});

export const pageTranslationEdit = defineTextEdit<PageTarget, Story>({
  ...storyAccess,
  kind: 'story.pageTranslation',
  selectField: (story, { index }) => story.pages[index]?.translation ?? undefined,
  save: (api, { storyId, index }, text, baseRevision) =>
    api.put('/stories/{id}/pages/{index}/translation', { path: { id: storyId, index }, body: { text, baseRevision } }),
});

export function selectDetail(story: Story, field: DetailField) {
  const text = field === 'translatedTitle' ? (story.translation?.title ?? '') : story[field];
  return { text, revision: story.revision };
}

export const detailEdit = defineTextEdit<{ storyId: string; field: DetailField }, Story>({
  ...storyAccess,
  kind: 'story.detail',
  selectField: (story, { field }) => selectDetail(story, field),
  save: (api, { storyId, field }, text, baseRevision) =>
    api.patch('/stories/{id}', { path: { id: storyId }, body: { [field]: text, baseRevision } }),
});

export const storyOperations = [pageTextEdit, pageTranslationEdit, detailEdit];
