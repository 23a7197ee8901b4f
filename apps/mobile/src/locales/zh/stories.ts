import type { stories as source } from '../en/stories';

export const stories = {} satisfies typeof source;
