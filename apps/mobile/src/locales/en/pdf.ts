export const pdf = {
  preparing: 'Binding the pages…',
  failed: 'The PDF isn’t ready',
  previewLabel: 'PDF preview: {{title}}',
  position: 'Sheet {{number}} of {{total}}',
  exportFailed: 'That didn’t work. The PDF is still here, so you can try again.',
  offlineReason: 'Connect to the internet to share or save.',
  openExternally: 'Open in another app',
  noViewer: 'This phone has no other app that opens PDFs.',
  viewerFailed: {
    title: 'The preview won’t open',
    message: 'The PDF is safe. You can still share it or open it in another app.',
  },
};
