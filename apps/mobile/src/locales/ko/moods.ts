import type { moods as source } from '../en/moods';

export const moods = {} satisfies typeof source;
