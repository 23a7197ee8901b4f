import type { settings as source } from '../en/settings';

export const settings = {
  title: '설정',
  family: {
    title: '가족',
    children: '아이 프로필',
    voice: '읽어 주는 목소리',
  },
  guardian: {
    title: '보호자',
    verify: '보호자 확인',
    verifyDescription: '기분 리포트와 사진에 쓸 PIN을 정해요',
    changePin: 'PIN 변경',
    photos: '사진·동의 관리',
    consentGiven: '동의함',
    consentNotGiven: '동의 안 함',
  },
  about: {
    title: '앱 정보',
    version: '버전',
  },
  account: {
    title: '계정',
    unnamed: '우리 가족',
    since: '{{month}}부터 함께하고 있어요',
    export: '모두 내보내기',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '책은 계정에 그대로 남고, 이 휴대폰에 저장된 사본만 지워져요.',
    unsentTitle: '아직 보내지 못한 내용이 있어요',
    unsentMessage_one:
      '녹음이나 고친 글 {{count}}개가 이 휴대폰에만 있어서 로그아웃하면 사라져요. 먼저 인터넷에 연결해 보내 주세요.',
    unsentMessage_other:
      '녹음이나 고친 글 {{count}}개가 이 휴대폰에만 있어서 로그아웃하면 사라져요. 먼저 인터넷에 연결해 보내 주세요.',
    unsentAction: '지우고 로그아웃',
  },
  deleteAccount: {
    title: '계정 삭제',
    heading: '떠나기 전에 확인해 주세요',
    introduction:
      '계정을 삭제하면 모든 기기에서 로그아웃되고 되돌릴 수 없어요. 따로 저장하거나 공유한 PDF는 그대로 남아요.',
    listTitle: '삭제되는 것',
    books: '그림책과 그림',
    essays: '에세이, 인생책, 녹음',
    children: '아이 프로필과 기분 기록',
    photos: '사진, 동의 내역, PIN',
    exportFirst: '먼저 사본 받아 두기',
    exportDescription: '모든 책과 녹음을 파일 하나로 받아요',
    action: '내 계정 삭제하기',
    confirmTitle: '정말 모두 삭제할까요?',
    confirmMessage: '모든 책과 에세이, 녹음, 사진이 지워져요. 되돌릴 수 없어요.',
    confirmAction: '모두 삭제',
  },
  licenses: {
    title: '오픈소스 라이선스',
    introduction: 'Dotori는 아래 라이브러리와 글꼴로 만들었어요. 만들어 주신 모든 분께 감사드려요.',
  },
  privacy: {
    title: '개인정보 보호',
    heading: '우리 가족의 이야기는\n우리 가족만 봐요',
    introduction: 'Dotori에는 광고도, 추적도, 공개 프로필도 없어요. 무엇을 왜 보관하는지 알려 드릴게요.',
    storage: {
      title: '보관하는 정보',
      body: '이메일 주소, 입력한 아이 프로필, 만든 책을 보관해요. 보호자 확인을 하면 출생 연도도 보관해요. 다른 계정에서는 볼 수 없어요.',
    },
    generation: {
      title: 'AI를 쓰는 방식',
      body: '글과 그림을 만들고, 받아쓰고, 읽어 주기 위해 Dotori 서버가 프로필과 기분, 글, 사진, 녹음을 AI 모델에 전달해요. AI가 쓴 이야기는 안전 검사를 거치지만 실수가 있을 수 있으니 아이와 함께 읽어 주세요.',
    },
    photos: {
      title: '사진',
      body: '사진은 선택 사항이고 보호자 동의가 필요해요. 등장인물을 그리는 데에만 쓰고 위치 정보는 지워요. 동의를 철회하면 바로 숨겨지고 24시간 안에 삭제돼요. 이미 그린 그림은 남아요.',
    },
    recordings: {
      title: '녹음',
      body: '마이크는 녹음하거나 말로 입력할 때만 켜져요. 목소리를 다시 들을 수 있도록, 녹음은 직접 지울 때까지 에세이와 함께 보관해요.',
    },
    moods: {
      title: '기분 기록',
      body: '아이가 고른 기분은 그날의 이야기에 담기고, PIN으로 보호되는 리포트에 나타나요. 대화를 돕기 위한 것이지 진단이 아니에요.',
    },
    crashReports: {
      title: '진단 정보',
      body: '앱이 멈추면 계정 ID와 기기·오류에 관한 기술 정보가 Firebase Crashlytics로 전송될 수 있어요. 이름, 이야기, 녹음, 사진은 보내지 않아요. 얼굴 수는 기기 안에서 Google ML Kit로 확인해요. ML Kit는 사용 현황과 성능 정보를 Google에 보내지만 사진은 보내지 않아요.',
    },
    deletion: {
      title: '내보내기와 삭제',
      body: '설정에서 언제든 모두 내보내거나 계정을 삭제할 수 있어요. 책, 아이 프로필, 계정을 삭제하면 관련 파일도 함께 지워져요.',
    },
  },
} satisfies typeof source;
