import { limits, type Schemas } from '@dotori/api-types';

export type Story = Schemas['Story'];
export type StoryPage = Schemas['StoryPage'];

export function isImagePending(page: StoryPage): boolean {
  return page.imageStatus === 'pending';
}

/** True while the server is still working on any part of the story. */
export function isStoryBusy(story: Story): boolean {
  return (
    story.status === 'generating' ||
    story.pages.some(isImagePending) ||
    story.activeChange?.status === 'pending' ||
    story.translation?.status === 'pending'
  );
}

/** Returns a page for each planned position, with null where it is not written yet. */
export function listPageSlots({ pages, pageCount }: Story): (StoryPage | null)[] {
  return Array.from({ length: Math.max(pageCount, pages.length) }, (_, index) => pages[index] ?? null);
}

export function countRemainingRedraws(page: StoryPage): number {
  return Math.max(limits.illustrationMaxRegenerations - page.regenCount, 0);
}

export interface Progress {
  /** From 0 to 1. Writing and painting a page count equally. */
  ratio: number;
  step: 'writing' | 'painting';
  pageNumber: number;
}

export function getProgress({ status, pages, pageCount }: Story): Progress {
  const settledImageCount = pages.filter((page) => !isImagePending(page)).length;
  const ratio = (pages.length + settledImageCount) / (2 * Math.max(pageCount, 1));
  if (status === 'generating' && pages.length < pageCount)
    return { ratio, step: 'writing', pageNumber: pages.length + 1 };
  return { ratio, step: 'painting', pageNumber: (pages.find(isImagePending)?.index ?? pageCount - 1) + 1 };
}

export interface FinishWarning {
  kind: 'missingPictures' | 'pendingRedraws' | 'pendingChange' | 'staleTranslations';
  pageNumbers: number[];
}

/** Lists what the book would lack if it were finished now. */
export function listFinishWarnings({ pages, activeChange, translation }: Story): FinishWarning[] {
  const createWarning = (kind: FinishWarning['kind'], isAffected: (page: StoryPage) => boolean) => ({
    kind,
    pageNumbers: pages.filter(isAffected).map((page) => page.index + 1),
  });
  const warnings = [
    createWarning('missingPictures', (page) => page.imageKey === null),
    createWarning('pendingRedraws', (page) => page.imageKey !== null && isImagePending(page)),
    createWarning('staleTranslations', (page) => translation !== null && (page.translation?.isOutdated ?? true)),
  ].filter(({ pageNumbers }) => pageNumbers.length > 0);
  return activeChange?.status === 'pending' ? [...warnings, { kind: 'pendingChange', pageNumbers: [] }] : warnings;
}
