import type { moods as source } from '../en/moods';

export const moods = {
  title: '心情',
  child: {
    choose: '看看谁的心情？',
    current: '孩子：{{name}}',
  },
  period: {
    label: '时间范围',
    week: {
      name: '按周',
      previous: '上一周',
      next: '下一周',
      currentStories: '本周的故事',
      pastStories: '当周的故事',
    },
    month: {
      name: '按月',
      previous: '上个月',
      next: '下个月',
      currentStories: '本月的故事',
      pastStories: '当月的故事',
    },
  },
  summary: {
    top: {
      happy: '开心的时候最多',
      calm: '平静的时候最多',
      sad: '难过的时候最多',
      angry: '生气的时候最多',
      excited: '兴奋的时候最多',
      scared: '害怕的时候最多',
    },
    tie: '{{moods}}一样多',
    separator: '、',
    name: {
      happy: '开心',
      calm: '平静',
      sad: '难过',
      angry: '生气',
      excited: '兴奋',
      scared: '害怕',
    },
    stories_one: '{{count}}个故事',
    stories_other: '{{count}}个故事',
    streak: '连续{{days}}天',
  },
  chart: {
    count: '{{mood}}：{{total}}次',
  },
  moodStreak: {
    happy: '连续{{days}}天感到开心',
    calm: '连续{{days}}天感到平静',
    sad: '连续{{days}}天感到难过',
    angry: '连续{{days}}天感到生气',
    excited: '连续{{days}}天感到兴奋',
    scared: '连续{{days}}天感到害怕',
  },
  question: {
    title: '和孩子聊一聊',
    happy: '“什么事让你笑得最开心？我们再做一次好不好？”',
    calm: '“你待在哪里最舒服？为什么喜欢那里？”',
    sad: '“难过的时候，你希望我怎么陪你？”',
    angry: '“是不是有什么事让你觉得委屈？当时你想说什么？”',
    excited: '“你现在最期待的是什么？”',
    scared: '“害怕的时候，什么能让你安心？”',
  },
  notEnough: {
    title: '心情记录还不够',
    current: '每个故事都会记下当天的心情，\n有两个故事就能看到报告。',
    past: '至少要有两个故事，才能看到报告。',
    noChild: '和孩子一起创作故事，心情就会记录在这里。',
    action: '创作故事',
  },
} satisfies typeof source;
