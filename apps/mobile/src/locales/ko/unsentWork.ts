import type { unsentWork as source } from '../en/unsentWork';

export const unsentWork = {
  title: '보내지 못한 내용',
  introduction: '휴대폰에 안전하게 남아 있어요. 하나씩 어떻게 할지 골라 주세요.',
  banner: {
    title_one: '보내지 못한 내용이 {{count}}개 있어요.',
    title_other: '보내지 못한 내용이 {{count}}개 있어요.',
    message: '사라진 것은 없어요.',
    action: '살펴보기',
  },
  empty: {
    title: '확인할 내용이 없어요',
    message: '오프라인에서 만든 내용은 인터넷에 연결되면 자동으로 보내요.',
  },
  storyText: '그림책에 쓴 글',
  essayText: '에세이에 쓴 글',
  emptyText: '(내용 없음)',
  recording: '녹음',
  play: '듣기',
  pause: '일시 정지',
  fileName: 'Dotori에서 보관한 내용',
  conflict: {
    title: '다른 기기에서도 이 글을 고쳤어요.',
    message: '두 글 모두 그대로 있어요.',
    choose: '남길 글 고르기',
    local: {
      title: '이 휴대폰에서 쓴 글',
      keep: '이 휴대폰의 글 남기기',
    },
    remote: {
      title: '다른 기기에서 쓴 글',
      keep: '다른 기기의 글 남기기',
    },
  },
  orphaned: {
    title: '원본이 다른 기기에서 삭제됐어요.',
    message: '여기서 더한 내용은 휴대폰에 남아 있어요.',
  },
  keepInNewEssay: '새 에세이에 담기',
  sendAgain: '다시 보내기',
  discard: {
    action: '버리기',
    title: '이 내용을 버릴까요?',
    message: '이 휴대폰에만 있는 내용이라 버리면 되찾을 수 없어요.',
  },
} satisfies typeof source;
