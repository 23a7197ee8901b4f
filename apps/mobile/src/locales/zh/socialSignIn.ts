import type { socialSignIn as source } from '../en/socialSignIn';

export const socialSignIn = {
  divider: '或通过以下方式登录',
  continueWith: '通过 {{provider}} 登录',
} satisfies typeof source;
