export const unsentWork = {
  title: 'Not sent yet',
  introduction: 'These are safe on this phone. Choose what to do with each one.',
  banner: {
    title_one: '{{count}} item couldn’t be sent.',
    title_other: '{{count}} items couldn’t be sent.',
    message: 'Nothing is lost.',
    action: 'Take a look',
  },
  empty: {
    title: 'Nothing needs your attention',
    message: 'Anything you make offline is sent once you are connected.',
  },
  storyText: 'From a picture book',
  essayText: 'From an essay',
  emptyText: '(No text)',
  recording: 'Recording',
  play: 'Play',
  pause: 'Pause',
  fileName: 'Saved from Dotori',
  conflict: {
    title: 'Also changed on another device.',
    message: 'Both versions are safe.',
    choose: 'Choose a version',
    local: {
      title: 'On this phone',
      keep: 'Keep this version',
    },
    remote: {
      title: 'On the other device',
      keep: 'Keep the other version',
    },
  },
  orphaned: {
    title: 'The original was deleted on another device.',
    message: 'What you added here is still on this phone.',
  },
  keepInNewEssay: 'Keep in a new essay',
  sendAgain: 'Send again',
  discard: {
    action: 'Discard',
    title: 'Discard this?',
    message: 'It is only on this phone, so it can’t be brought back.',
  },
};
