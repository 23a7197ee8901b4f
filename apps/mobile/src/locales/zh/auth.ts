import type { auth as source } from '../en/auth';

export const auth = {} satisfies typeof source;
