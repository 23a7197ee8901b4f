import type { library as source } from '../en/library';

export const library = {
  title: '책장',
  type: {
    label: '책 종류',
    all: '전체',
    stories: '그림책',
    essays: '에세이',
  },
  status: {
    label: '상태',
    all: '모든 상태',
    draft: '초안',
    generating: '쓰는 중',
    failed: '다시 시도 필요',
    finished: '완성',
  },
  badge: {
    draft: '초안',
    ready: '초안',
    recording: '들려주는 중',
    generating: '쓰는 중…',
    failed: '다시 시도',
    lifeBook: '인생책',
  },
  untitled: {
    story: '{{name, koreanFamiliar}}의 이야기',
    essay: '{{name, koreanHonorific}}의 추억',
  },
  search: {
    open: '검색',
    close: '검색 닫기',
    label: '제목으로 찾기',
  },
  empty: {
    title: '아직 책이 없어요',
    message: '함께 만든 그림책과 인생 이야기가\n이곳에 차곡차곡 모여요.',
    action: '첫 번째 책 만들기',
  },
  noMatches: {
    title: '찾는 책이 없어요',
    message: '다른 검색어나 조건으로 찾아보세요.',
    action: '모든 책 보기',
  },
  lifeBook: {
    title: '인생책 만들기',
    description: '완성한 에세이를 한 권으로 엮어요.',
  },
  menu: {
    label: '{{title}} 메뉴',
    open: '열기',
    pdf: 'PDF 열기',
  },
  delete: {
    title: '‘{{title}}’ 책을 삭제할까요?',
    message: {
      story: '글과 그림, PDF가 모두 지워지고 되돌릴 수 없어요. 그날의 기분 기록은 남아요.',
      essay: '녹음과 글, PDF가 모두 지워지고 되돌릴 수 없어요. 인생책에서도 빠져요.',
      essay_collection: '인생책과 PDF가 지워지고 되돌릴 수 없어요. 담겨 있던 에세이는 책장에 남아요.',
    },
    done: '삭제했어요.',
    failed: '삭제하지 못했어요.',
  },
} satisfies typeof source;
