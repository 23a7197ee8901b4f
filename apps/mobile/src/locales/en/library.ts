export const library = {
  title: 'Library',
  type: {
    label: 'Type of book',
    all: 'All',
    stories: 'Stories',
    essays: 'Essays',
  },
  status: {
    label: 'Status',
    all: 'Any status',
    draft: 'Drafts',
    generating: 'Being written',
    failed: 'Needs a retry',
    finished: 'Finished',
  },
  badge: {
    draft: 'Draft',
    ready: 'Draft',
    recording: 'Recording',
    generating: 'Writing…',
    failed: 'Retry',
    lifeBook: 'Life book',
  },
  untitled: {
    story: 'A story for {{name}}',
    essay: '{{name}}’s memories',
  },
  search: {
    open: 'Search',
    close: 'Close search',
    label: 'Search by title',
  },
  empty: {
    title: 'No books yet',
    message: 'Every picture book and life story you make is kept here.',
    action: 'Create your first book',
  },
  noMatches: {
    title: 'No books match',
    message: 'Try another word or filter.',
    action: 'Show all books',
  },
  lifeBook: {
    title: 'Make a life book',
    description: 'Bind finished essays into one book.',
  },
  menu: {
    label: 'Options for {{title}}',
    open: 'Open',
    pdf: 'Open PDF',
  },
  delete: {
    title: 'Delete “{{title}}”?',
    message: {
      story: 'Its pages, pictures and PDF will be gone for good. The day’s mood stays in the report.',
      essay: 'Its recordings, text and PDF will be gone for good, and it will be removed from any life book.',
      essay_collection: 'The life book and its PDF will be gone for good. The essays in it stay in your Library.',
    },
    done: 'Deleted.',
    failed: 'Not deleted.',
  },
};
