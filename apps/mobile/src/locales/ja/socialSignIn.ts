import type { socialSignIn as source } from '../en/socialSignIn';

export const socialSignIn = {
  divider: 'ほかの方法で続ける',
  continueWith: '{{provider}}で続ける',
} satisfies typeof source;
