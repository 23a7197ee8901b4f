import type { crashReports as source } from '../en/crashReports';

export const crashReports = {
  title: '問題が起きました',
  message: 'この画面を表示できませんでした。\n本や録音はそのまま残っています。',
  restart: '開き直す',
} satisfies typeof source;
