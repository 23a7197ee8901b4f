export const accountExport = {
  title: 'Export everything',
  heading: 'Your family’s stories are yours',
  message: 'Get all your books and photos in one ZIP file. It opens on any computer, without Dotori.',
  contents: {
    stories: { title: 'Picture books', detail: 'Every page and picture' },
    essays: { title: 'Essays and recordings', detail: 'With the original voices' },
    pdfs: { title: 'PDFs', detail: 'Finished books, ready to print' },
    index: { title: 'A page to browse it all', detail: 'Open index.html in any browser' },
  },
  start: 'Create export',
  progress: { title: 'Packing your books…', message: 'Keep this screen open.' },
  ready: {
    title: 'Your export is ready ({{size}})',
    message: 'Save it before you leave, and keep it somewhere private.',
  },
};
