import type { dictation as source } from '../en/dictation';

export const dictation = {
  start: '语音输入',
  stop: '结束语音输入',
  listening: '正在听…',
  denied: '麦克风权限未开启。',
  failed: '语音输入中断了，请再试一次。',
} satisfies typeof source;
