import type { home as source } from '../en/home';

export const home = {
  greeting: {
    morning: '좋은 아침이에요',
    afternoon: '반가워요',
    evening: '포근한 저녁이에요',
  },
  title: '오늘은 뭘 만들까요?',
  kids: {
    title: '키즈',
    description: '우리 아이가\n주인공인 그림책',
  },
  senior: {
    title: '시니어',
    description: '살아온 이야기를 글로',
  },
  fairyTales: {
    title: '옛이야기',
    description: '함께 들어요',
  },
  library: {
    title: '우리 집 책장',
    seeAll: '모두 보기',
  },
  firstBook: {
    action: '첫 번째 책 만들기',
    message: '이름과 오늘의 기분만 있으면 돼요.',
  },
} satisfies typeof source;
