import type { dictation as source } from '../en/dictation';

export const dictation = {
  start: '말로 입력',
  stop: '말로 입력 끝내기',
  listening: '듣고 있어요…',
  denied: '마이크가 꺼져 있어요.',
  failed: '입력이 멈췄어요. 다시 해 보세요.',
} satisfies typeof source;
