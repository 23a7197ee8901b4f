export const dictation = {
  start: 'Dictate',
  stop: 'Stop dictating',
  listening: 'Listening…',
  denied: 'The microphone is turned off.',
  failed: 'Dictation stopped. Please try again.',
};
