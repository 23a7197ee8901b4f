import type { Schemas } from '@dotori/api-types';

type Paragraph = Schemas['EssayComparison']['paragraphs'][number];

/**
 * Returns, for each paragraph, the clips that first appear in it. A clip plays from its beginning, so it is offered
 * where its text begins.
 */
export function findStartingClipIds(paragraphs: Paragraph[]): string[][] {
  const seenClipIds = new Set<string>();
  return paragraphs.map(({ sentences }) =>
    sentences.flatMap(({ clipId }) => {
      if (clipId === null || seenClipIds.has(clipId)) return [];
      seenClipIds.add(clipId);
      return [clipId];
    }),
  );
}

/** Rounds down, so that 100% means that no word was added. */
export function getOwnWordsPercentage(sourceOverlapRatio: number): number {
  return Math.floor(Number((sourceOverlapRatio * 100).toFixed(6)));
}
