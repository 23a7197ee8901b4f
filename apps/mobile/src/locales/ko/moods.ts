import type { moods as source } from '../en/moods';

export const moods = {
  title: '기분',
  child: {
    choose: '누구의 기분을 볼까요?',
    current: '아이: {{name}}',
  },
  period: {
    label: '기간',
    week: {
      name: '주간',
      previous: '이전 주',
      next: '다음 주',
      currentStories: '이번 주 이야기',
      pastStories: '이 기간의 이야기',
    },
    month: {
      name: '월간',
      previous: '이전 달',
      next: '다음 달',
      currentStories: '이번 달 이야기',
      pastStories: '이 기간의 이야기',
    },
  },
  summary: {
    top: {
      happy: '기쁜 날이 많았어요',
      calm: '편안한 날이 많았어요',
      sad: '슬픈 날이 많았어요',
      angry: '화난 날이 많았어요',
      excited: '신난 날이 많았어요',
      scared: '무서운 날이 많았어요',
    },
    // Every name below ends in ㅁ, so the particle 이 fits all of them.
    tie: '{{moods}}이 똑같이 많았어요',
    separator: ', ',
    name: {
      happy: '기쁨',
      calm: '편안함',
      sad: '슬픔',
      angry: '화남',
      excited: '신남',
      scared: '무서움',
    },
    stories_one: '이야기 {{count}}편',
    stories_other: '이야기 {{count}}편',
    streak: '{{days}}일 연속',
  },
  chart: {
    count: '{{mood}}: {{total}}번',
  },
  moodStreak: {
    happy: '{{days}}일 연속 기뻤어요',
    calm: '{{days}}일 연속 편안했어요',
    sad: '{{days}}일 연속 슬펐어요',
    angry: '{{days}}일 연속 화가 났어요',
    excited: '{{days}}일 연속 신났어요',
    scared: '{{days}}일 연속 무서웠어요',
  },
  question: {
    title: '함께 이야기해 보세요',
    happy: '“언제 제일 활짝 웃었어? 우리 또 해 볼까?”',
    calm: '“어디에 있을 때 제일 포근해? 거기가 왜 좋아?”',
    sad: '“슬플 때 내가 어떻게 해 주면 좋겠어?”',
    angry: '“억울한 일이 있었어? 그때 무슨 말을 하고 싶었어?”',
    excited: '“요즘 제일 기다려지는 일이 뭐야?”',
    scared: '“무서울 때 뭐가 있으면 마음이 놓여?”',
  },
  notEnough: {
    title: '아직 기분 기록이 부족해요',
    current: '이야기를 만들면 그날의 기분이 기록돼요.\n두 편부터 리포트를 볼 수 있어요.',
    past: '이야기가 두 편 이상 있어야\n리포트를 볼 수 있어요.',
    noChild: '아이와 이야기를 만들면\n기분 기록이 이곳에 모여요.',
    action: '이야기 만들기',
  },
} satisfies typeof source;
