import type { essayCollections as source } from '../en/essayCollections';

export const essayCollections = {
  title: '人生之书',
  defaultTitle: '我走过的岁月',
  description: '配上封面和目录，合成一本可以打印、传家的书。',
  chapterCount_one: '共{{count}}章',
  chapterCount_other: '共{{count}}章',
  chapterNumber: '第{{number}}章',
  fields: {
    title: '书名',
    storytellerName: '封面上的名字',
    dedication: '献词（选填）',
    language: '封面和目录的语言',
  },
  dedicationExample: '献给我的孙辈',
  chapters: {
    title: '章节',
    empty: '请从下面选择文章。',
    add: '添加文章',
    moveUp: '把《{{title}}》往前移',
    moveDown: '把《{{title}}》往后移',
    remove: '移除《{{title}}》',
  },
  errors: {
    required: '请填写这一项。',
    tooLong: '最多{{limit}}个字。',
    summary: '请检查标红的地方。',
    essays: {
      required: '请至少添加一篇文章。',
      tooLong: '一本书最多收录{{limit}}篇文章。',
    },
  },
  create: '做成书',
  update: '保存',
  empty: {
    title: '人生之书，从一篇文章开始',
    message: '完成的每篇文章，\n都可以成为书中的一章。',
    action: '讲一段往事',
  },
  pdf: {
    eyebrow: '人生之书',
    contents: '目录',
    toldBy: '{{name}} 口述',
  },
} satisfies typeof source;
