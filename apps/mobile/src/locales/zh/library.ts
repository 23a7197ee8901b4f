import type { library as source } from '../en/library';

export const library = {} satisfies typeof source;
