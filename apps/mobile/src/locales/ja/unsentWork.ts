import type { unsentWork as source } from '../en/unsentWork';

export const unsentWork = {} satisfies typeof source;
