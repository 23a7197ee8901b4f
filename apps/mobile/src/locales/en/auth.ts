export const auth = {
  tagline: 'Bedtime stories and family memories,\nkept as books.',
  sessionExpired: 'Please sign in again. Your books and unsent work are safe.',
  email: {
    label: 'Your email',
    invalid: 'Enter an address like name@example.com.',
    submit: 'Send me a code',
  },
  code: {
    title: 'Check your inbox',
    sentTo: 'We sent a 6-digit code to',
    label: 'Sign-in code',
    incomplete: 'Enter all 6 digits.',
    help: 'The code expires in 10 minutes.\nCan’t find it? Check your spam folder.',
    submit: 'Sign in',
    resent: 'A new code is on its way.',
  },
};
