import type { accountExport as source } from '../en/accountExport';

export const accountExport = {} satisfies typeof source;
