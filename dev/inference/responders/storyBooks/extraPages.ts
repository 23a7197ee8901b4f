import type { CannedPage, Passage } from './book.ts';

/** In pairs: an episode, then a new ending. */
export const continuationPages: CannedPage[] = [
  {
    scene: 'A little rocket delivers a letter to the astonished child.',
    text: {
      en: 'But wait! Something rustled under the pillow. It was a letter, sealed with stardust. “Dear {child},” it said, “there is time for one more adventure.”',
      ko: '그런데 잠깐! 베개 밑에서 바스락 소리가 났어요. 별가루가 묻은 편지였지요. “{child}에게. 모험을 하나 더 할 시간이야.”',
      zh: '等一等！枕头下面沙沙响，是一封沾着星光的信：“亲爱的{child}，还来得及再冒一次险。”',
      ja: 'あれれ？ まくらの したで かさかさ。ほしの こなが ついた おてがみです。「{child}へ。もう ひとつ ぼうけんを しよう」',
    },
  },
  {
    scene: 'All the friends doze on a picnic blanket in a meadow.',
    text: {
      en: 'So all the friends had a picnic under the stars, in their pajamas. One by one they nodded off, and {child} was the last to whisper good night.',
      ko: '친구들은 잠옷을 입고 별빛 아래 소풍을 갔어요. 하나둘 꾸벅꾸벅 잠이 들고, {child}가 마지막으로 속삭였어요. “잘 자.”',
      zh: '朋友们穿着睡衣，在星空下野餐。大家一个接一个睡着了，{child}最后一个轻轻说：“晚安。”',
      ja: 'みんなで パジャマの まま、ほしぞらの ピクニック。ひとり、また ひとり ねむって、さいごに {child}が「おやすみ」と いいました。',
    },
  },
  {
    scene: 'A rabbit leads a parade of dreams through the moonlit grass.',
    text: {
      en: 'In the dream, a parade came by with acorn drums and dandelion flags. “We need a leader!” they called, and {child} marched right to the front.',
      ko: '꿈속에서 도토리 북을 치는 행렬이 지나갔어요. “대장이 필요해!” {child}는 씩씩하게 맨 앞으로 나섰어요.',
      zh: '梦里来了一支敲着橡果鼓的队伍。“我们需要一个队长！”{child}大步走到了最前面。',
      ja: 'ゆめの なかで、どんぐりの たいこの パレードです。「たいちょうは だあれ？」 {child}は いちばん まえに でました。',
    },
  },
  {
    scene: 'The parade tiptoes past a cottage as the sky turns pale.',
    text: {
      en: 'The drums grew softer and softer, until they sounded just like a heartbeat. {child} turned over, smiled, and slept until morning.',
      ko: '북소리는 점점 작아져 콩닥콩닥 심장 소리가 되었어요. {child}는 빙그레 웃으며 아침까지 푹 잤어요.',
      zh: '鼓声越来越轻，最后变得像心跳一样。{child}翻了个身，微笑着一觉睡到天亮。',
      ja: 'たいこの おとは だんだん ちいさく なりました。{child}は にっこり わらって、あさまで ぐっすり ねむりました。',
    },
  },
];

export const rewrittenPages: CannedPage[] = [
  {
    scene: 'The child dances in a meadow under a shower of petals.',
    text: {
      en: 'Just then, a warm breeze swept by, full of petals. {child} spun around and around, until even the clouds wanted to join the dance.',
      ko: '바로 그때, 꽃잎을 가득 실은 바람이 불어왔어요. {child}가 빙글빙글 돌자 구름도 덩실덩실 춤을 추었어요.',
      zh: '就在这时，一阵暖风带着花瓣吹来。{child}转呀转，连云朵也跟着跳起舞来。',
      ja: 'そのとき、はなびらの かぜが ふいてきました。{child}が くるくる まわると、くもも いっしょに おどりだしました。',
    },
  },
  {
    scene: 'A rabbit in a tiny hat bows to the laughing child.',
    text: {
      en: 'Out popped a rabbit in a very small hat. He bowed so low that it fell off, and {child} caught it just in time.',
      ko: '아주 작은 모자를 쓴 토끼가 쏙 나타났어요. 꾸벅 인사하다 모자가 톡 떨어지자 {child}가 얼른 받아 주었어요.',
      zh: '一只戴着小帽子的兔子跳了出来。他一鞠躬，帽子掉了，{child}正好接住。',
      ja: 'ちいさな ぼうしの うさぎが ぴょこん。おじぎを したら ぼうしが ぽろり。{child}が じょうずに うけとめました。',
    },
  },
];

/** Stands in for the translation of a text that the family has edited. */
export const editedPassage: Passage = {
  en: 'Here the story goes the way {child} tells it.',
  ko: '여기서부터는 {child}가 들려주는 이야기예요.',
  zh: '这里是{child}自己讲的故事。',
  ja: 'ここは {child}が かんがえた おはなしです。',
};
