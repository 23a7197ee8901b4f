import type { home as source } from '../en/home';

export const home = {
  greeting: {
    morning: '早上好',
    afternoon: '下午好',
    evening: '晚上好',
  },
  title: '今天想做本什么书？',
  kids: {
    title: '儿童绘本',
    description: '让孩子成为\n故事的主角',
  },
  senior: {
    title: '长辈回忆',
    description: '讲讲人生故事',
  },
  fairyTales: {
    title: '经典童话',
    description: '一起听故事',
  },
  library: {
    title: '我的书架',
    seeAll: '查看全部',
  },
  firstBook: {
    action: '创作第一本书',
    message: '有名字和今天的心情就够了。',
  },
} satisfies typeof source;
