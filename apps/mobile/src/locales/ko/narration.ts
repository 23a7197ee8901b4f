import type { narration as source } from '../en/narration';

export const narration = {
  "player": {
    "play": "재생",
    "pause": "일시 정지",
    "replay": "처음부터 다시 듣기",
    "previousPage": "이전 쪽",
    "nextPage": "다음 쪽",
    "pageOf": "{{pageCount}}쪽 중 {{page}}쪽",
    "readByMyself": "혼자 읽기",
    "readToMe": "읽어 주세요",
    "preparingVoice": "잠깐만요…",
    "deviceVoice": "휴대폰 목소리",
    "readingLanguage": "읽어 줄 언어",
    "illustration": "{{page}}쪽 그림"
  },
  "speed": {
    "title": "읽는 속도",
    "button": "읽는 속도, {{rate}}",
    "slow": "느긋하게",
    "normal": "보통",
    "brisk": "조금 빠르게",
    "fast": "빠르게"
  },
  "sleepTimer": {
    "title": "잠자기 타이머",
    "running": "잠자기 타이머, {{minutes}}분 남음",
    "remaining": "{{minutes}}분",
    "duration": "{{minutes}}분",
    "off": "끄기",
    "message": "시간이 되면 읽던 쪽까지 읽고 멈춰요.",
    "playlistMessage": "이야기를 차례로 들려주다가, 시간이 되면 읽던 쪽까지 읽고 멈춰요."
  },
  "end": {
    "title": "끝",
    "bedtimeMessage": "좋은 꿈 꿔요.",
    "essayMessage": "끝까지 들어 주셔서 고마워요.",
    "nextBook": "다음: {{title}}"
  },
  "empty": {
    "title": "아직 읽을 글이 없어요",
    "message": "글이 준비되면 여기에서 들을 수 있어요.",
    "action": "돌아가기"
  },
  "engineFailed": {
    "title": "목소리가 멈췄어요",
    "message": "휴대폰이 이 쪽을 읽지 못했어요. 읽던 곳은 그대로 있어요."
  },
  "installHint": {
    "title": "휴대폰에 {{languageName}} 목소리가 없어요",
    "ios": "설정 › 손쉬운 사용 › 콘텐츠 말하기 › 음성에서 {{languageName}} 음성을 내려받아 주세요.",
    "android": "휴대폰 설정에서 ‘텍스트 음성 변환’을 검색해 {{languageName}} 음성 데이터를 설치해 주세요."
  },
  "languageNames": {
    "ko": "한국어",
    "en": "영어",
    "zh": "중국어",
    "ja": "일본어"
  },
  "voices": {
    "title": "읽어 주는 목소리",
    "heading": "누가 읽어 줄까요?",
    "introduction": "언어마다 목소리를 고를 수 있어요. 누르면 미리 들려줘요.",
    "bookLanguage": "책의 언어",
    "storyteller": "이야기꾼 {{number}}",
    "serverTitle": "Dotori 이야기꾼",
    "serverFooter": "화면을 꺼도 이어지는 자연스러운 목소리예요. 처음 들을 때만 인터넷이 필요해요.",
    "serverOffline": "인터넷에 연결되면 Dotori 이야기꾼이 나타나요.",
    "deviceTitle": "휴대폰 목소리",
    "deviceFooter": "이야기꾼과 연결되지 않을 때도 휴대폰 목소리가 이어서 읽어 줘요.",
    "playingSample": "미리 듣는 중…",
    "sampleFailed": "지금은 미리 들을 수 없어요. 고른 목소리는 저장했어요.",
    "sample": "이불 잘 덮었나요? 그럼 이야기를 시작할게요."
  }
} satisfies typeof source;
