import type { accountExport as source } from '../en/accountExport';

export const accountExport = {
  title: '모두 내보내기',
  heading: '가족의 이야기는 가족의 것이니까요',
  message: '모든 책과 사진을 ZIP 파일 하나에 담아 드려요. Dotori가 없어도 어느 컴퓨터에서나 열 수 있어요.',
  contents: {
    stories: { title: '그림책', detail: '모든 글과 그림' },
    essays: { title: '에세이와 녹음', detail: '들려주신 목소리 그대로' },
    pdfs: { title: 'PDF', detail: '바로 인쇄할 수 있는 완성본' },
    index: { title: '한눈에 보는 목차', detail: '브라우저에서 index.html을 열어 보세요' },
  },
  start: '내보내기 시작',
  progress: { title: '책을 담고 있어요…', message: '이 화면을 열어 두세요.' },
  ready: { title: '파일이 준비됐어요 ({{size}})', message: '화면을 나가기 전에 안전한 곳에 저장해 주세요.' },
} satisfies typeof source;
