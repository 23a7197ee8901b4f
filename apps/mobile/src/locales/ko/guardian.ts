import type { guardian as source } from '../en/guardian';

export const guardian = {} satisfies typeof source;
