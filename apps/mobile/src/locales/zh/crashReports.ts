import type { crashReports as source } from '../en/crashReports';

export const crashReports = {
  title: '哎呀，出了点问题',
  message: '这个页面没能正常显示。\n您的书和录音都还在。',
  restart: '重新打开',
} satisfies typeof source;
