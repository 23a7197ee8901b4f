import type { Essay } from '../essay';

export function getFailureMessageKey(reason: Essay['failureReason']) {
  switch (reason) {
    case 'timeout':
      return 'failure.timeout';
    case 'invalid_output':
    case 'unsafe_content':
      return 'failure.unusable';
    default:
      return 'failure.unavailable';
  }
}
