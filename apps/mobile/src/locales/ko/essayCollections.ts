import type { essayCollections as source } from '../en/essayCollections';

export const essayCollections = {} satisfies typeof source;
