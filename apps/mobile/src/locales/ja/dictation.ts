import type { dictation as source } from '../en/dictation';

export const dictation = {
  start: '音声で入力',
  stop: '音声入力を終了',
  listening: '聞いています…',
  denied: 'マイクがオフになっています。',
  failed: '音声入力が止まりました。もう一度お試しください。',
} satisfies typeof source;
