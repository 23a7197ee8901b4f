import type { home as source } from '../en/home';

export const home = {
  greeting: {
    morning: 'おはようございます',
    afternoon: 'こんにちは',
    evening: 'こんばんは',
  },
  title: '何を作りましょう？',
  kids: {
    title: 'キッズ',
    description: 'お子さまが\n主人公の絵本',
  },
  senior: {
    title: 'シニア',
    description: '人生の思い出を語る',
  },
  fairyTales: {
    title: '昔ばなし',
    description: 'いっしょに聞こう',
  },
  library: {
    title: 'わが家の本だな',
    seeAll: 'すべて見る',
  },
  firstBook: {
    action: 'はじめての本を作る',
    message: '名前と今日のきもちから始められます。',
  },
} satisfies typeof source;
