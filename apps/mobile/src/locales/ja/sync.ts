import type { sync as source } from '../en/sync';

export const sync = {} satisfies typeof source;
