import type { essayCollections as source } from '../en/essayCollections';

export const essayCollections = {
  title: '人生の本',
  defaultTitle: 'わたしの歩んだ道',
  description: '表紙と目次のついた、一冊の本に仕上げます。',
  chapterCount_one: '全{{count}}章',
  chapterCount_other: '全{{count}}章',
  chapterNumber: '第{{number}}章',
  fields: {
    title: '本の題名',
    storytellerName: '表紙に入れるお名前',
    dedication: 'メッセージ（任意）',
    language: '表紙と目次の言語',
  },
  dedicationExample: '例：孫たちへ',
  chapters: {
    title: '章の順番',
    empty: '下の一覧からエッセイを加えてください。',
    add: 'エッセイを加える',
    moveUp: '「{{title}}」を前へ',
    moveDown: '「{{title}}」を後ろへ',
    remove: '「{{title}}」を外す',
  },
  errors: {
    required: '入力してください。',
    tooLong: '{{limit}}文字までです。',
    summary: '赤くなっている欄をご確認ください。',
    essays: {
      required: 'エッセイをひとつ以上加えてください。',
      tooLong: '一冊に入るのは{{limit}}編までです。',
    },
  },
  create: '本にする',
  update: '保存する',
  empty: {
    title: '人生の本は、\nひとつのエッセイから',
    message: '完成したエッセイが、\n本の一章になります。',
    action: '思い出を話す',
  },
  pdf: {
    eyebrow: '人生の本',
    contents: '目次',
    toldBy: '語り　{{name}}',
  },
} satisfies typeof source;
