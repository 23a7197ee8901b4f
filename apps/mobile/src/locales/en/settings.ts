export const settings = {
  title: 'Settings',
  family: {
    title: 'Family',
    children: 'Children',
    voice: 'Narration voice',
  },
  guardian: {
    title: 'Guardian',
    verify: 'Verify as guardian',
    verifyDescription: 'Set a PIN for moods and photos',
    changePin: 'Change PIN',
    photos: 'Photos and consent',
    consentGiven: 'On',
    consentNotGiven: 'Off',
  },
  about: {
    title: 'About',
    version: 'Version',
  },
  account: {
    title: 'Account',
    unnamed: 'Your family',
    since: 'Making books since {{month}}',
    export: 'Export everything',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your books stay in your account. The copies on this phone will be removed.',
    unsentTitle: 'Some work hasn’t been sent',
    unsentMessage_one:
      '{{count}} recording or edit is only on this phone, and signing out will erase it. Stay signed in and go online to send it.',
    unsentMessage_other:
      '{{count}} recordings or edits are only on this phone, and signing out will erase them. Stay signed in and go online to send them.',
    unsentAction: 'Erase and sign out',
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'Before you go',
    introduction:
      'Deleting your account signs out every device and can’t be undone. PDFs you have shared or saved elsewhere stay yours.',
    listTitle: 'What will be deleted',
    books: 'Picture books and illustrations',
    essays: 'Essays, life books and recordings',
    children: 'Child profiles and moods',
    photos: 'Photos, consent and PIN',
    exportFirst: 'Keep a copy first',
    exportDescription: 'Every book and recording in one file',
    action: 'Delete my account',
    confirmTitle: 'Delete everything for good?',
    confirmMessage: 'Every book, essay, recording and photo will be erased. This can’t be undone.',
    confirmAction: 'Delete everything',
  },
  licenses: {
    title: 'Open-source licenses',
    introduction: 'Dotori is built with these libraries and fonts. Thank you to everyone who makes them.',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your stories stay in the family',
    introduction: 'Dotori has no ads, no tracking and no public profiles. Here is what it keeps, and why.',
    storage: {
      title: 'What we keep',
      body: 'Your email address, the child profiles you write, and the books you make. If you verify as a guardian, your birth year too. Other accounts can’t open any of it.',
    },
    generation: {
      title: 'How AI is used',
      body: 'To write, draw, transcribe and read aloud, Dotori’s server passes the profile, mood, text, photo or recording to the AI models it works with. AI story text gets a safety check, but AI can make mistakes, so read along with your child.',
    },
    photos: {
      title: 'Photos',
      body: 'Photos are optional and need a guardian’s consent. They are used only to draw your characters, and their location data is removed. Withdraw consent and they are hidden at once and erased within 24 hours. Finished illustrations stay.',
    },
    recordings: {
      title: 'Recordings',
      body: 'The microphone is on only while you record or dictate. A recording is kept with its essay, so that you can hear the voice again, until you delete it.',
    },
    moods: {
      title: 'Moods',
      body: 'The mood your child picks shapes that day’s story and appears in the report, behind your PIN. It is a way to start a conversation, not a diagnosis.',
    },
    crashReports: {
      title: 'Diagnostics',
      body: 'If the app crashes, Firebase Crashlytics may receive your account’s ID and technical details of the phone and the error. It never receives a name, story, recording or photo. Google ML Kit counts faces on your phone. It sends Google usage and performance data, but no photo.',
    },
    deletion: {
      title: 'Taking it with you',
      body: 'In Settings you can export everything or delete your account at any time. Deleting a book, a child or the account also erases its files.',
    },
  },
};
