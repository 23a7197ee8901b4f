import type { photos as source } from '../en/photos';

export const photos = {
  title: '사진·동의 관리',
  subject: { child: '아이', parent: '보호자' },
  photoOf: '{{name}} 사진',
  row: { add: '사진 추가', chosen: '사진' },
  picker: {
    title: '누구의 사진인가요?',
    subjectLabel: '사진 속 인물',
    effect: { child: '그림책 주인공을 아이와 닮게 그려요.', parent: '보호자를 닮은 인물이 이야기에 함께 나와요.' },
    camera: '사진 찍기',
    library: '앨범에서 고르기',
    checking: '사진을 확인하고 있어요…',
    tip: '밝은 곳에서 정면으로 찍은 한 사람의 얼굴이 좋아요. 업로드하기 전에 이 휴대폰에서 얼굴 수를 확인해요.',
    saved: '저장한 사진',
    skip: '사진 없이 계속하기',
  },
  denied: {
    title: '카메라를 사용할 수 없어요.',
    hint: '휴대폰 설정에서 허용하거나 앨범에서 골라 주세요. 사진이 없어도 돼요.',
  },
  unreadable: { title: '사진을 열 수 없어요.', hint: '다른 사진을 골라 주세요.' },
  allowed: { title: '사진 사용에 동의했어요', message: '우리 가족의 책을 그리는 데만 써요.' },
  blocked: {
    title: '사진을 사용하지 않고 있어요',
    message: '보호자가 동의하면\n우리 가족을 닮은 주인공을 그릴 수 있어요.',
    action: '사진 사용 동의하기',
  },
  empty: {
    title: '아직 사진이 없어요',
    message: '이야기를 만들 때 추가한 사진은\n여기에 보관했다가 다시 쓸 수 있어요.',
    action: '이야기 만들기',
  },
  retention: '삭제한 사진은 바로 사라지고, 파일은 24시간 안에 완전히 지워져요.',
  deleteOne: {
    label: '{{name}} 사진 삭제',
    title: '이 사진을 삭제할까요?',
    message: '이 사진으로 그린 그림은 책에 그대로 남아요.',
  },
  deleteAll: {
    label: '사진 모두 삭제',
    title: '사진을 모두 삭제할까요?',
    message: '아이와 보호자의 사진을 모두 삭제해요. 이미 그린 그림은 책에 그대로 남아요.',
    confirm: '모두 삭제',
    done: '사진을 모두 삭제했어요.',
    failed: '사진을 삭제하지 못했어요.',
  },
  revoke: {
    label: '동의 철회',
    title: '동의를 철회할까요?',
    message: '사진을 모두 삭제하고, 새 사진도 추가할 수 없게 돼요. 책과 그림, PIN은 그대로 남아요.',
    confirm: '철회하고 삭제',
    done: '동의를 철회하고 사진을 삭제했어요.',
    failed: '동의를 철회하지 못했어요.',
  },
} satisfies typeof source;
