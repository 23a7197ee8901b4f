import type { library as source } from '../en/library';

export const library = {
  title: '书架',
  type: {
    label: '类型',
    all: '全部',
    stories: '绘本',
    essays: '文章',
  },
  status: {
    label: '状态',
    all: '全部状态',
    draft: '草稿',
    generating: '生成中',
    failed: '需要重试',
    finished: '已完成',
  },
  badge: {
    draft: '草稿',
    ready: '草稿',
    recording: '讲述中',
    generating: '生成中…',
    failed: '需要重试',
    lifeBook: '人生之书',
  },
  untitled: {
    story: '{{name}}的故事',
    essay: '{{name}}的回忆',
  },
  search: {
    open: '搜索',
    close: '关闭搜索',
    label: '按书名搜索',
  },
  empty: {
    title: '书架还是空的',
    message: '做好的绘本和人生故事，\n都会收藏在这里。',
    action: '创作第一本书',
  },
  noMatches: {
    title: '没有找到相关的书',
    message: '换个关键词或筛选条件试试。',
    action: '显示全部',
  },
  lifeBook: {
    title: '制作人生之书',
    description: '把完成的文章合成一本书。',
  },
  menu: {
    label: '《{{title}}》的更多操作',
    open: '打开',
    pdf: '打开 PDF',
  },
  delete: {
    title: '删除《{{title}}》？',
    message: {
      story: '文字、插画和 PDF 将被永久删除。当天的心情记录会保留。',
      essay: '录音、文字和 PDF 将被永久删除，也会从人生之书中移除。',
      essay_collection: '这本书和 PDF 将被永久删除。其中的文章仍会留在书架上。',
    },
    done: '已删除。',
    failed: '未能删除。',
  },
} satisfies typeof source;
