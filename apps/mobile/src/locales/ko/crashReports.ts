import type { crashReports as source } from '../en/crashReports';

export const crashReports = {} satisfies typeof source;
