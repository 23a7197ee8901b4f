import type { children as source } from '../en/children';

export const children = {} satisfies typeof source;
