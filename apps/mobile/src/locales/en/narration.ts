export const narration = {
  "player": {
    "play": "Play",
    "pause": "Pause",
    "replay": "Play again",
    "previousPage": "Previous page",
    "nextPage": "Next page",
    "pageOf": "Page {{page}} of {{pageCount}}",
    "readByMyself": "Read by myself",
    "readToMe": "Read to me",
    "preparingVoice": "One moment…",
    "deviceVoice": "Phone’s voice",
    "readingLanguage": "Reading language",
    "illustration": "Illustration for page {{page}}"
  },
  "speed": {
    "title": "Reading speed",
    "button": "Reading speed, {{rate}}",
    "slow": "Slow and sleepy",
    "normal": "Normal",
    "brisk": "A little faster",
    "fast": "Fast"
  },
  "sleepTimer": {
    "title": "Sleep timer",
    "running": "Sleep timer, {{minutes}} min left",
    "remaining": "{{minutes}} min",
    "duration": "{{minutes}} minutes",
    "off": "Off",
    "message": "When the time is up, the voice finishes its page and stops.",
    "playlistMessage": "One tale follows another. When the time is up, the voice finishes its page and stops."
  },
  "end": {
    "title": "The end",
    "bedtimeMessage": "Sweet dreams.",
    "essayMessage": "Thank you for listening.",
    "nextBook": "Next: {{title}}"
  },
  "empty": {
    "title": "Nothing to read yet",
    "message": "Once there are words on the page, you can listen to them here.",
    "action": "Go back"
  },
  "engineFailed": {
    "title": "The voice has stopped",
    "message": "The phone could not read this page aloud. Your place in the book is kept."
  },
  "installHint": {
    "title": "This phone has no {{languageName}} voice",
    "ios": "To add one, open Settings › Accessibility › Spoken Content › Voices, and download a voice for {{languageName}}.",
    "android": "To add one, search the phone’s Settings for “Text-to-speech”, and install the voice data for {{languageName}}."
  },
  "languageNames": {
    "ko": "Korean",
    "en": "English",
    "zh": "Chinese",
    "ja": "Japanese"
  },
  "voices": {
    "title": "Narration voice",
    "heading": "Who reads tonight?",
    "introduction": "Each language has its own voice. Tap one to choose it and hear a sample.",
    "bookLanguage": "Language of the book",
    "storyteller": "Storyteller {{number}}",
    "serverTitle": "Dotori storytellers",
    "serverFooter": "Natural voices that play on with the screen off. A page needs the internet only the first time.",
    "serverOffline": "Dotori’s storytellers will appear when you are back online.",
    "deviceTitle": "On this phone",
    "deviceFooter": "The phone’s voice also takes over whenever a storyteller can’t be reached.",
    "playingSample": "Playing a sample…",
    "sampleFailed": "The sample can’t be played right now. Your choice is saved.",
    "sample": "Are you snuggled up? Then let me tell you a story."
  }
};
