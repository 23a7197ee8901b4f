import type { errors as source } from '../en/errors';

export const errors = {
  retryAfter: {
    seconds_one: '{{count}}초 후에 다시 시도해 주세요.',
    seconds_other: '{{count}}초 후에 다시 시도해 주세요.',
    minutes_one: '{{count}}분 후에 다시 시도해 주세요.',
    minutes_other: '{{count}}분 후에 다시 시도해 주세요.',
  },
  offline: {
    message: '인터넷에 연결되어 있지 않아요.',
    hint: '만든 내용은 그대로 있어요.\n인터넷에 연결한 뒤 다시 시도해 주세요.',
  },
  unreachable: {
    message: '지금은 Dotori에 연결할 수 없어요.',
    hint: '만든 내용은 그대로 있어요.\n잠시 후 다시 시도해 주세요.',
  },
  timeout: { message: '응답이 너무 늦어지고 있어요.', hint: '만든 내용은 그대로 있어요. 다시 시도해 주세요.' },
  device_storage_full: {
    message: '휴대폰 저장 공간이 부족해요.',
    hint: '사진이나 동영상, 앱을 조금 지운 뒤 다시 시도해 주세요.',
  },
  unexpected: { message: '문제가 생겼어요.', hint: '만든 내용은 그대로 있어요. 다시 시도해 주세요.' },
  internal_error: {
    message: '저희 쪽에 문제가 생겼어요.',
    hint: '만든 내용은 그대로 있어요.\n잠시 후 다시 시도해 주세요.',
  },
  service_unavailable: {
    message: '지금은 Dotori를 이용할 수 없어요.',
    hint: '만든 내용은 그대로 있어요.\n잠시 후 다시 시도해 주세요.',
  },
  generation_busy: {
    message: '지금 만들고 있는 책이 많아요.',
    hint: '만든 내용은 그대로 있어요.\n잠시 후 다시 시도해 주세요.',
  },
  mail_unavailable: { message: '이메일을 보내지 못했어요.', hint: '주소를 확인하고 잠시 후 다시 시도해 주세요.' },
  storage_unavailable: {
    message: '지금은 파일을 보관할 수 없어요.',
    hint: '만든 내용은 그대로 있어요.\n잠시 후 다시 시도해 주세요.',
  },
  speech_unavailable: { message: '이야기꾼 목소리를 불러오지 못했어요.', hint: '휴대폰 목소리로 대신 들을 수 있어요.' },
  job_cancelled: { message: '작업이 취소됐어요.', hint: '만든 내용은 그대로 있어요. 다시 시도해 주세요.' },
  invalid_request: {
    message: '입력한 내용 중에 쓸 수 없는 것이 있어요.',
    hint: '비어 있거나 너무 긴 곳이 없는지 확인해 주세요.',
  },
  payload_too_large: { message: '크기가 너무 커서 보낼 수 없어요.', hint: '글을 줄이거나 더 작은 파일을 골라 주세요.' },
  unauthorized: {
    message: '로그아웃됐어요.',
    hint: '다시 로그인해 주세요. 보내지 못한 내용은 휴대폰에 남아 있어요.',
  },
  not_found: { message: '찾을 수 없어요.', hint: '다른 기기에서 삭제됐을 수 있어요.' },
  media_not_found: { message: '파일이 도착하지 않았어요.', hint: '다시 보내 주세요.' },
  media_in_use: { message: '사용 중인 파일이에요.', hint: '이 파일이 담긴 책이나 에세이를 먼저 삭제해 주세요.' },
  edit_conflict: { message: '다른 기기에서 내용이 바뀌었어요.', hint: '최신 내용을 확인한 뒤 다시 시도해 주세요.' },
  invalid_state: { message: '지금은 바꿀 수 없어요.', hint: '이미 완성됐거나 아직 쓰는 중일 수 있어요.' },
  rate_limited: { message: '너무 여러 번 시도했어요.', hint: '잠시 기다렸다가 다시 시도해 주세요.' },
  daily_limit_reached: {
    message: '오늘 만들 수 있는 만큼 다 만들었어요.',
    hint: '만든 내용은 그대로 있어요. 내일 이어서 만들어요.',
  },
  too_many_generations: { message: '이미 여러 권을 만들고 있어요.', hint: '한 권이 끝나면 다시 시도해 주세요.' },
  storage_limit_reached: { message: '책장이 가득 찼어요.', hint: '필요 없는 책이나 에세이를 삭제해 주세요.' },
  child_limit_reached: { message: '프로필을 더 추가할 수 없어요.', hint: '쓰지 않는 프로필을 먼저 삭제해 주세요.' },
  regeneration_limit_reached: {
    message: '이 그림은 더 이상 다시 그릴 수 없어요.',
    hint: '앞서 그린 그림 중에서 고를 수 있어요.',
  },
  invalid_code: { message: '인증번호가 맞지 않아요.', hint: '가장 최근에 받은 이메일을 확인해 주세요.' },
  code_expired: { message: '인증번호가 만료됐어요.', hint: '새 인증번호를 받아 주세요.' },
  sign_in_failed: { message: '로그인하지 못했어요.', hint: '다시 시도하거나 이메일로 로그인해 주세요.' },
  wrong_answer: { message: '답이 맞지 않아요.', hint: '다시 계산해 보세요.' },
  challenge_expired: { message: '문제의 유효 시간이 지났어요.', hint: '새 문제를 풀어 주세요.' },
  guardian_too_young: { message: '보호자는 18세 이상이어야 해요.', hint: '어른에게 휴대폰을 건네주세요.' },
  verification_required: { message: '먼저 보호자 확인이 필요해요.', hint: '설정에서 할 수 있어요.' },
  consent_required: {
    message: '사진을 쓰려면 보호자 동의가 필요해요.',
    hint: '설정에서 동의하거나 사진 없이 계속해 주세요.',
  },
  unlock_required: { message: '보호자 PIN이 필요해요.', hint: '다시 시도하고 PIN을 입력해 주세요.' },
  wrong_pin: { message: 'PIN이 맞지 않아요.', hint: '다시 입력해 주세요.' },
  pin_locked: { message: 'PIN을 여러 번 틀렸어요.', hint: '잠시 기다렸다가 다시 시도해 주세요.' },
  pin_reset_required: { message: 'PIN이 잠겼어요.', hint: '이메일로 인증번호를 받아 새 PIN을 정해 주세요.' },
  pin_already_set: { message: '보호자 PIN이 이미 있어요.', hint: '설정에서 바꿀 수 있어요.' },
  face_count_invalid: {
    message: '한 사람의 얼굴만 나온 사진을 골라 주세요.',
    hint: '밝은 곳에서 정면으로 찍은 사진이 좋아요.',
  },
  image_too_large: { message: '사진이 너무 커요.', hint: '다른 사진을 골라 주세요.' },
  invalid_media: { message: '파일이 비어 있거나 손상됐어요.', hint: '다시 녹음하거나 다시 골라 주세요.' },
  unsupported_media_type: { message: '쓸 수 없는 형식의 파일이에요.', hint: '다시 녹음하거나 다시 골라 주세요.' },
  audio_empty: { message: '녹음된 소리가 없어요.', hint: '다른 녹음은 그대로 있어요. 이것만 다시 녹음해 주세요.' },
  audio_unreadable: {
    message: '이 녹음을 읽을 수 없어요.',
    hint: '다른 녹음은 그대로 있어요. 이것만 다시 녹음해 주세요.',
  },
  audio_too_long: {
    message: '녹음이 10분을 넘었어요.',
    hint: '듣거나 공유할 수는 있어요. 짧게 나누어 다시 들려주세요.',
  },
  too_many_clips: { message: '이 에세이에는 이야기를 더 담을 수 없어요.', hint: '새 에세이에서 이어 가실 수 있어요.' },
  transcript_too_short: { message: '조금만 더 들려주세요.', hint: '1~2분 정도면 충분해요.' },
  transcript_too_long: {
    message: '에세이 한 편에 담기에는 너무 길어요.',
    hint: '조금 줄이고, 나머지는 새 에세이에서 들려주세요.',
  },
  transcription_pending: {
    message: '아직 녹음을 글로 옮기고 있어요.',
    hint: '만든 내용은 그대로 있어요.\n잠시 후 다시 시도해 주세요.',
  },
} satisfies typeof source;
