import type { narration as source } from '../en/narration';

export const narration = {} satisfies typeof source;
