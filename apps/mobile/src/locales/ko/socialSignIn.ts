import type { socialSignIn as source } from '../en/socialSignIn';

export const socialSignIn = {} satisfies typeof source;
