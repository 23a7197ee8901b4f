import type { crashReports as source } from '../en/crashReports';

export const crashReports = {
  title: '앗, 문제가 생겼어요',
  message: '이 화면을 보여 드리지 못했어요.\n책과 녹음은 안전하게 남아 있어요.',
  restart: '다시 시작',
} satisfies typeof source;
