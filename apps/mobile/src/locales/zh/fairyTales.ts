import type { fairyTales as source } from '../en/fairyTales';

export const fairyTales = {
  title: '经典童话',
  tonight: '今晚的故事',
  continueListening: '继续听',
  length: '约{{minutes}}分钟 · {{pageCount}}页',
  traditions: {
    korea: '韩国故事',
    china: '中国故事',
    japan: '日本故事',
    europe: '欧洲故事',
  },
  download: {
    start: '下载《{{title}}》',
    running: '正在下载《{{title}}》',
    finished: '《{{title}}》可以离线收听了。',
    failed: '下载中断了。',
    offline: '联网后才能下载。现在可以用手机语音朗读。',
    remove: '移除已下载的《{{title}}》',
    removeTitle: '要移除下载吗？',
    removeMessage: '《{{title}}》仍会留在列表里。离线时将由手机语音朗读。',
  },
} satisfies typeof source;
