import type { auth as source } from '../en/auth';

export const auth = {
  tagline: '잠자리 이야기와 가족의 추억을\n한 권의 책으로 간직해요.',
  sessionExpired: '다시 로그인해 주세요. 책과 아직 보내지 못한 내용은 그대로 있어요.',
  email: {
    label: '이메일 주소',
    invalid: 'name@example.com 형식으로 입력해 주세요.',
    submit: '인증번호 받기',
  },
  code: {
    title: '메일함을 확인해 주세요',
    sentTo: '아래 주소로 6자리 인증번호를 보냈어요.',
    label: '인증번호',
    incomplete: '6자리를 모두 입력해 주세요.',
    help: '인증번호는 10분 동안 쓸 수 있어요.\n메일이 오지 않으면 스팸함을 확인해 주세요.',
    submit: '로그인',
    resent: '새 인증번호를 보냈어요.',
  },
} satisfies typeof source;
