export { SyncIssue } from './SyncIssue';
export { UnsentWorkBanner } from './UnsentWorkBanner';
export { UnsentWorkScreen } from './UnsentWorkScreen';
export { isRecoverable } from './syncIssues';
