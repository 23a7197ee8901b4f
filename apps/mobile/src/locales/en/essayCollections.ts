export const essayCollections = {
  title: 'Life book',
  defaultTitle: 'The Story of My Life',
  description: 'One book to print and pass on, with a cover and a table of contents.',
  chapterCount_one: '{{count}} chapter',
  chapterCount_other: '{{count}} chapters',
  chapterNumber: 'Chapter {{number}}',
  fields: {
    title: 'Book title',
    storytellerName: 'Name on the cover',
    dedication: 'Dedication (optional)',
    language: 'Language of the cover and contents',
  },
  dedicationExample: 'For my grandchildren',
  chapters: {
    title: 'Chapters',
    empty: 'Add essays from the list below.',
    add: 'Add an essay',
    moveUp: 'Move “{{title}}” earlier',
    moveDown: 'Move “{{title}}” later',
    remove: 'Take “{{title}}” out',
  },
  errors: {
    required: 'Please fill this in.',
    tooLong: 'This can have up to {{limit}} characters.',
    summary: 'Please check the fields marked in red.',
    essays: {
      required: 'Add at least one essay.',
      tooLong: 'One book holds up to {{limit}} essays.',
    },
  },
  create: 'Make the book',
  update: 'Save the book',
  empty: {
    title: 'A life book starts with one essay',
    message: 'Every essay you finish can become a chapter.',
    action: 'Tell a memory',
  },
  pdf: {
    eyebrow: 'A life in stories',
    contents: 'Contents',
    toldBy: 'Told by {{name}}',
  },
};
