import type { accountExport as source } from '../en/accountExport';

export const accountExport = {
  title: '导出全部内容',
  heading: '家人的故事，属于家人',
  message: '把所有书和照片打包成一个 ZIP 文件。即使没有 Dotori，也能在任何电脑上打开。',
  contents: {
    stories: { title: '绘本', detail: '每一页的文字和插画' },
    essays: { title: '文章和录音', detail: '保留讲述人的原声' },
    pdfs: { title: 'PDF', detail: '可直接打印的成书' },
    index: { title: '总目录页', detail: '用浏览器打开 index.html 即可' },
  },
  start: '开始导出',
  progress: { title: '正在打包…', message: '请不要离开此页面。' },
  ready: { title: '导出完成（{{size}}）', message: '离开前请先保存，并妥善保管。' },
} satisfies typeof source;
