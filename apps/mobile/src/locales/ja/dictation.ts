import type { dictation as source } from '../en/dictation';

export const dictation = {} satisfies typeof source;
