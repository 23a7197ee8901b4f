import type { accountExport as source } from '../en/accountExport';

export const accountExport = {
  title: 'すべて書き出す',
  heading: '家族の物語は、家族のものです',
  message: 'すべての本と写真を、ひとつのZIPファイルにまとめます。Dotoriがなくても、どのパソコンでも開けます。',
  contents: {
    stories: { title: '絵本', detail: 'すべての文章と絵' },
    essays: { title: 'エッセイと録音', detail: '語り手の声もそのまま' },
    pdfs: { title: 'PDF', detail: 'そのまま印刷できる完成版' },
    index: { title: 'すべてを見渡せる目次', detail: 'ブラウザでindex.htmlを開きます' },
  },
  start: '書き出しを始める',
  progress: { title: 'まとめています…', message: 'この画面を開いたままお待ちください。' },
  ready: { title: '書き出しが完了しました（{{size}}）', message: '画面を閉じる前に、安全な場所に保存してください。' },
} satisfies typeof source;
