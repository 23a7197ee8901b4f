import type { essayCollections as source } from '../en/essayCollections';

export const essayCollections = {
  title: '인생책',
  defaultTitle: '내가 살아온 이야기',
  description: '표지와 차례를 갖춘 한 권의 책으로 엮어 드려요.',
  chapterCount_one: '에세이 {{count}}편',
  chapterCount_other: '에세이 {{count}}편',
  chapterNumber: '제{{number}}장',
  fields: {
    title: '책 제목',
    storytellerName: '표지에 넣을 성함',
    dedication: '헌사 (선택)',
    language: '표지와 차례의 언어',
  },
  dedicationExample: '사랑하는 손주들에게',
  chapters: {
    title: '차례',
    empty: '아래에서 에세이를 골라 담아 주세요.',
    add: '에세이 담기',
    moveUp: '‘{{title}}’ 앞으로 옮기기',
    moveDown: '‘{{title}}’ 뒤로 옮기기',
    remove: '‘{{title}}’ 빼기',
  },
  errors: {
    required: '내용을 적어 주세요.',
    tooLong: '{{limit}}자까지 쓸 수 있어요.',
    summary: '빨갛게 표시된 칸을 확인해 주세요.',
    essays: {
      required: '에세이를 한 편 이상 담아 주세요.',
      tooLong: '한 권에 {{limit}}편까지 담을 수 있어요.',
    },
  },
  create: '책으로 엮기',
  update: '저장하기',
  empty: {
    title: '에세이 한 편으로 시작해요',
    message: '완성한 에세이를 모아\n인생책으로 엮어 드려요.',
    action: '추억 들려주기',
  },
  pdf: {
    eyebrow: '인생책',
    contents: '차례',
    toldBy: '{{name}} 구술',
  },
} satisfies typeof source;
