export const fairyTales = {
  title: 'Fairy Tales',
  tonight: 'Tonight’s tale',
  continueListening: 'Continue listening',
  length: '{{minutes}} min · {{pageCount}} pages',
  traditions: {
    korea: 'From Korea',
    china: 'From China',
    japan: 'From Japan',
    europe: 'From Europe',
  },
  download: {
    start: 'Download {{title}}',
    running: 'Downloading {{title}}',
    finished: '“{{title}}” now plays offline.',
    failed: 'The download stopped.',
    offline: 'Connect to the internet to download. The phone’s voice can read it now.',
    remove: 'Remove the download of {{title}}',
    removeTitle: 'Remove this download?',
    removeMessage: '“{{title}}” stays in the list. Offline, the phone’s voice will read it.',
  },
};
