import type { pdf as source } from '../en/pdf';

export const pdf = {
  preparing: '本に仕上げています…',
  failed: 'PDFを用意できませんでした',
  previewLabel: 'PDFプレビュー：{{title}}',
  position: '{{number}} / {{total}}ページ',
  exportFailed: '書き出せませんでした。PDFは残っていますので、もう一度お試しください。',
  offlineReason: '共有や保存には、インターネット接続が必要です。',
  openExternally: 'ほかのアプリで開く',
  noViewer: 'この端末には、PDFを開けるほかのアプリがありません。',
  viewerFailed: {
    title: 'プレビューを表示できません',
    message: 'PDFは保存されています。共有したり、ほかのアプリで開いたりできます。',
  },
} satisfies typeof source;
