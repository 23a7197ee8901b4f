import type { essays as source } from '../en/essays';

export const essays = {} satisfies typeof source;
