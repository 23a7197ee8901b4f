export const socialSignIn = { divider: 'or continue with', continueWith: 'Continue with {{provider}}' };
