import type { Language } from '../../apps/mobile/src/locales/languages.ts';

export interface Family {
  childName: string;
  siblingName: string;
  storytellerName: string;
  /** What the children call the storyteller. */
  grandmotherName: string;
  /** Long enough to wrap or be truncated. */
  longChildName: string;
  longStorytellerName: string;
  pet: { name: string; description: string };
  customInterest: string;
  storyIdea: string;
  essayTitles: string[];
  /** Occurs in no title. */
  unmatchedSearchTerm: string;
}

/** What a family types, by its language. */
export const FAMILIES: Record<Language, Family> = {
  en: {
    childName: 'Mina',
    siblingName: 'Leo',
    storytellerName: 'Soonja Kim',
    grandmotherName: 'Grandma',
    longChildName: 'Maximiliana Wolfeschlegelstein',
    longStorytellerName: 'Great-grandmother Wilhelmina',
    pet: { name: 'Bori', description: 'A small white dog with one black ear' },
    customInterest: 'paper airplanes',
    storyIdea: 'A dinosaur who wants to visit the moon',
    essayTitles: ['The Persimmon Tree', 'My First Pay', 'The Night Train to Seoul, and Who Was Waiting There'],
    unmatchedSearchTerm: 'zebra',
  },
  ko: {
    childName: '서윤',
    siblingName: '지호',
    storytellerName: '김순자',
    grandmotherName: '할머니',
    longChildName: '박하늘별님구름햇님보다사랑스러우리',
    longStorytellerName: '강원도 정선에 사시는 증조할머니',
    pet: { name: '보리', description: '한쪽 귀만 까만 흰 강아지' },
    customInterest: '종이비행기',
    storyIdea: '달에 가고 싶은 공룡',
    essayTitles: ['대문 옆 감나무', '첫 월급날', '서울 가는 밤 기차와 그곳에서 기다리던 사람'],
    unmatchedSearchTerm: '얼룩말',
  },
  zh: {
    childName: '朵朵',
    siblingName: '乐乐',
    storytellerName: '王秀兰',
    grandmotherName: '奶奶',
    longChildName: '阿依古丽·阿卜杜热合曼·买买提',
    longStorytellerName: '住在哈尔滨松花江边的太姥姥',
    pet: { name: '豆豆', description: '有一只黑耳朵的小白狗' },
    customInterest: '纸飞机',
    storyIdea: '想去月亮上看看的恐龙',
    essayTitles: ['门口的柿子树', '第一个月的工资', '开往省城的夜车，和在站台上等我的人'],
    unmatchedSearchTerm: '斑马',
  },
  ja: {
    childName: 'ひな',
    siblingName: 'はると',
    storytellerName: '山田 和子',
    grandmotherName: 'おばあちゃん',
    longChildName: '勅使河原 アレクサンドラ さくらこ',
    longStorytellerName: '北海道の函館に住むひいおばあちゃん',
    pet: { name: 'こむぎ', description: '片耳だけ黒い、小さな白い犬' },
    customInterest: '紙ひこうき',
    storyIdea: 'つきへ いきたい きょうりゅう',
    essayTitles: ['門のそばの柿の木', '初任給', '東京行きの夜汽車と、ホームで待っていた人'],
    unmatchedSearchTerm: 'しまうま',
  },
};
