import type { socialSignIn as source } from '../en/socialSignIn';

export const socialSignIn = {
  divider: '또는 간편 로그인',
  continueWith: '{{provider}} 계정으로 계속하기',
} satisfies typeof source;
