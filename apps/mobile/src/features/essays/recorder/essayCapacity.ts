import { limits } from '@dotori/api-types';

/** About what a fast talker says in one clip of ten minutes. */
const CLIP_WORD_COUNT = 1_800;

/** Tells whether one more clip fits, so that the next essay can be offered before a recording is refused. */
export function getEssayCapacity(wordCount: number, clipCount: number): 'available' | 'nearlyFull' | 'full' {
  if (wordCount >= limits.essayMaxWords || clipCount >= limits.clipMaxCount) return 'full';
  const isLastClip = wordCount + CLIP_WORD_COUNT > limits.essayMaxWords || clipCount + 1 === limits.clipMaxCount;
  return isLastClip ? 'nearlyFull' : 'available';
}
