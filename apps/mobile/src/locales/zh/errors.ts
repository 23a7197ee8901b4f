import type { errors as source } from '../en/errors';

export const errors = {} satisfies typeof source;
