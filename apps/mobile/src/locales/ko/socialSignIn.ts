import type { socialSignIn as source } from '../en/socialSignIn';

export const socialSignIn = {
  divider: '다른 방법으로 계속하기',
  continueWith: '{{provider}} 계정으로 계속하기',
} satisfies typeof source;
