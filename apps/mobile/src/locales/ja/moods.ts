import type { moods as source } from '../en/moods';

export const moods = {
  title: 'きもち',
  child: {
    choose: 'だれの気持ちを見ますか？',
    current: 'お子さま：{{name}}',
  },
  period: {
    label: '期間',
    week: {
      name: '週',
      previous: '前の週',
      next: '次の週',
      currentStories: '今週のお話',
      pastStories: 'この週のお話',
    },
    month: {
      name: '月',
      previous: '前の月',
      next: '次の月',
      currentStories: '今月のお話',
      pastStories: 'この月のお話',
    },
  },
  summary: {
    top: {
      happy: 'うれしい日が多めでした',
      calm: 'おだやかな日が多めでした',
      sad: 'かなしい日が多めでした',
      angry: 'ぷんぷんの日が多めでした',
      excited: 'わくわくの日が多めでした',
      scared: 'こわい日が多めでした',
    },
    tie: '{{moods}}が同じくらい',
    separator: '・',
    name: {
      happy: 'うれしい',
      calm: 'おだやか',
      sad: 'かなしい',
      angry: 'ぷんぷん',
      excited: 'わくわく',
      scared: 'こわい',
    },
    stories_one: 'お話{{count}}話',
    stories_other: 'お話{{count}}話',
    streak: '{{days}}日連続',
  },
  chart: {
    count: '{{mood}}：{{total}}回',
  },
  moodStreak: {
    happy: '{{days}}日続けて「うれしい」でした',
    calm: '{{days}}日続けて「おだやか」でした',
    sad: '{{days}}日続けて「かなしい」でした',
    angry: '{{days}}日続けて「ぷんぷん」でした',
    excited: '{{days}}日続けて「わくわく」でした',
    scared: '{{days}}日続けて「こわい」でした',
  },
  question: {
    title: 'いっしょに話してみましょう',
    happy: '「いちばん にこにこしたのは いつ？ また やってみようか」',
    calm: '「どこに いると いちばん ほっとする？ どんな ところが すき？」',
    sad: '「かなしい とき、どうして ほしい？」',
    angry: '「いやな ことが あった？ ほんとうは なんて いいたかった？」',
    excited: '「いま いちばん たのしみな ことは なあに？」',
    scared: '「こわい とき、なにが あると あんしんする？」',
  },
  notEnough: {
    title: '気持ちの記録がまだ足りません',
    current: 'お話をつくると、その日の気持ちが記録されます。2話からレポートが見られます。',
    past: 'この期間のお話は2話未満です。',
    noChild: 'お子さまとお話をつくると、気持ちの記録がここに集まります。',
    action: 'お話をつくる',
  },
} satisfies typeof source;
