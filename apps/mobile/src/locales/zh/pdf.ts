import type { pdf as source } from '../en/pdf';

export const pdf = {} satisfies typeof source;
