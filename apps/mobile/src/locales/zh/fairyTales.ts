import type { fairyTales as source } from '../en/fairyTales';

export const fairyTales = {} satisfies typeof source;
