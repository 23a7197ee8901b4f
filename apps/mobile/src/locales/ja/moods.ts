import type { moods as source } from '../en/moods';

export const moods = {
  title: 'きもち',
  child: {
    choose: 'だれのきもちを見ますか？',
    current: 'お子さま：{{name}}',
  },
  period: {
    label: '期間',
    week: {
      name: '週',
      previous: '前の週',
      next: '次の週',
      currentStories: '今週のおはなし',
      pastStories: 'この週のおはなし',
    },
    month: {
      name: '月',
      previous: '前の月',
      next: '次の月',
      currentStories: '今月のおはなし',
      pastStories: 'この月のおはなし',
    },
  },
  summary: {
    top: {
      happy: '「うれしい」が多めでした',
      calm: '「おだやか」が多めでした',
      sad: '「かなしい」が多めでした',
      angry: '「ぷんぷん」が多めでした',
      excited: '「わくわく」が多めでした',
      scared: '「こわい」が多めでした',
    },
    tie: '「{{moods}}」が同じくらい',
    separator: '・',
    name: {
      happy: 'うれしい',
      calm: 'おだやか',
      sad: 'かなしい',
      angry: 'ぷんぷん',
      excited: 'わくわく',
      scared: 'こわい',
    },
    stories_one: 'おはなし{{count}}話',
    stories_other: 'おはなし{{count}}話',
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
    title: 'きもちの記録がまだ足りません',
    current: 'おはなしを作ると、きもちが記録されます。\nレポートは2話から見られます。',
    past: 'レポートは、おはなしが2話以上ある期間に表示されます。',
    noChild: 'お子さまとおはなしを作ると、\nきもちの記録がここに集まります。',
    action: 'おはなしを作る',
  },
} satisfies typeof source;
