import type { fairyTales as source } from '../en/fairyTales';

export const fairyTales = {
  title: '옛이야기',
  tonight: '오늘 밤 이야기',
  continueListening: '이어 듣기',
  length: '약 {{minutes}}분 · {{pageCount}}쪽',
  traditions: {
    korea: '한국 이야기',
    china: '중국 이야기',
    japan: '일본 이야기',
    europe: '유럽 이야기',
  },
  download: {
    start: '{{title}} 내려받기',
    running: '{{title}} 내려받는 중',
    finished: '이제 ‘{{title}}’ 이야기를 오프라인에서도 들을 수 있어요.',
    failed: '내려받기가 멈췄어요.',
    offline: '내려받으려면 인터넷에 연결해 주세요. 지금은 휴대폰 목소리로 들을 수 있어요.',
    remove: '{{title}} 내려받은 음성 지우기',
    removeTitle: '내려받은 음성을 지울까요?',
    removeMessage: '‘{{title}}’ 이야기는 그대로 남아요. 오프라인에서는 휴대폰 목소리로 읽어 줘요.',
  },
} satisfies typeof source;
