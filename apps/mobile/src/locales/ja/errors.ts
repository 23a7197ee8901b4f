import type { errors as source } from '../en/errors';

export const errors = {
  retryAfter: {
    seconds_one: '{{count}}秒後にもう一度お試しください。',
    seconds_other: '{{count}}秒後にもう一度お試しください。',
    minutes_one: '{{count}}分後にもう一度お試しください。',
    minutes_other: '{{count}}分後にもう一度お試しください。',
  },
  offline: {
    message: 'インターネットにつながっていません。',
    hint: '作ったものは残っています。\n接続してから、もう一度お試しください。',
  },
  unreachable: {
    message: 'Dotoriにつながりません。',
    hint: '作ったものは残っています。\n少し待ってからお試しください。',
  },
  timeout: { message: '応答に時間がかかっています。', hint: '作ったものは残っています。もう一度お試しください。' },
  device_storage_full: {
    message: '端末の空き容量が足りません。',
    hint: '写真や動画、アプリを少し削除してから、もう一度お試しください。',
  },
  unexpected: { message: '問題が起きました。', hint: '作ったものは残っています。もう一度お試しください。' },
  internal_error: {
    message: 'Dotori側で問題が起きました。',
    hint: '作ったものは残っています。\n少し待ってからお試しください。',
  },
  service_unavailable: {
    message: 'いまはDotoriをご利用いただけません。',
    hint: '作ったものは残っています。\n少し待ってからお試しください。',
  },
  generation_busy: {
    message: 'ただいま、たくさんの本を作っています。',
    hint: '作ったものは残っています。\n少し待ってからお試しください。',
  },
  mail_unavailable: {
    message: 'メールを送れませんでした。',
    hint: 'アドレスを確かめて、少し待ってからお試しください。',
  },
  storage_unavailable: {
    message: 'いまはファイルを保存できません。',
    hint: '作ったものは残っています。\n少し待ってからお試しください。',
  },
  speech_unavailable: { message: '読み手につながりません。', hint: '端末の声で聞くことができます。' },
  job_cancelled: { message: '作成が取り消されました。', hint: '作ったものは残っています。もう一度お試しください。' },
  invalid_request: {
    message: '入力内容に使えないものがあります。',
    hint: '空欄や長すぎるところがないか、お確かめください。',
  },
  payload_too_large: { message: '大きすぎて送れません。', hint: '文章を短くするか、小さいファイルをお選びください。' },
  unauthorized: {
    message: 'ログインが解除されました。',
    hint: 'もう一度ログインしてください。未送信の内容は端末に残っています。',
  },
  not_found: { message: '見つかりませんでした。', hint: 'ほかの端末で削除された可能性があります。' },
  media_not_found: { message: 'ファイルが届きませんでした。', hint: 'もう一度お送りください。' },
  media_in_use: {
    message: 'このファイルは使用中です。',
    hint: '先に、このファイルを使っている絵本やエッセイを削除してください。',
  },
  edit_conflict: {
    message: 'ほかの端末で変更されています。',
    hint: '最新の内容を確かめてから、もう一度お試しください。',
  },
  invalid_state: { message: 'いまは変更できません。', hint: 'すでに完成しているか、作成中の可能性があります。' },
  rate_limited: { message: '操作の回数が多すぎます。', hint: 'しばらく待ってからお試しください。' },
  daily_limit_reached: {
    message: '今日作れる回数の上限に達しました。',
    hint: '作ったものは残っています。続きは明日どうぞ。',
  },
  too_many_generations: {
    message: 'すでに何冊か作っているところです。',
    hint: 'どれかができあがってから、お試しください。',
  },
  storage_limit_reached: { message: '本だながいっぱいです。', hint: '不要になった絵本やエッセイを削除してください。' },
  child_limit_reached: {
    message: 'これ以上プロフィールを追加できません。',
    hint: '使っていないプロフィールを削除してください。',
  },
  regeneration_limit_reached: { message: 'この絵はもう描き直せません。', hint: '前に描いた絵から選べます。' },
  invalid_code: { message: 'コードが違います。', hint: 'Dotoriからの最新のメールをご確認ください。' },
  code_expired: { message: 'コードの有効期限が切れました。', hint: '新しいコードを受け取ってください。' },
  sign_in_failed: {
    message: 'ログインできませんでした。',
    hint: 'もう一度試すか、メールアドレスでログインしてください。',
  },
  wrong_answer: { message: '答えが違います。', hint: 'もう一度計算してみてください。' },
  challenge_expired: { message: '問題の有効期限が切れました。', hint: '新しい問題にお答えください。' },
  guardian_too_young: { message: '保護者は18歳以上の方に限ります。', hint: 'おとなの ひとに わたしてください。' },
  verification_required: { message: '先に保護者確認が必要です。', hint: '「設定」から行えます。' },
  consent_required: {
    message: '写真を使うには保護者の同意が必要です。',
    hint: '「設定」で同意するか、写真なしで続けてください。',
  },
  unlock_required: { message: '保護者の暗証番号が必要です。', hint: 'もう一度試して、暗証番号を入力してください。' },
  wrong_pin: { message: '暗証番号が違います。', hint: 'もう一度入力してください。' },
  pin_locked: { message: '暗証番号を続けて間違えました。', hint: 'しばらく待ってからお試しください。' },
  pin_reset_required: {
    message: '暗証番号がロックされました。',
    hint: 'メールで届くコードで、新しい番号を設定してください。',
  },
  pin_already_set: { message: '保護者の暗証番号は設定済みです。', hint: '「設定」から変更できます。' },
  face_count_invalid: {
    message: '顔がひとつだけ写った写真をお使いください。',
    hint: '明るい場所で正面から撮った写真がおすすめです。',
  },
  image_too_large: { message: '写真が大きすぎます。', hint: '別の写真をお選びください。' },
  invalid_media: { message: 'ファイルが空か、壊れています。', hint: '録音し直すか、選び直してください。' },
  unsupported_media_type: { message: 'この形式のファイルは使えません。', hint: '録音し直すか、選び直してください。' },
  audio_empty: {
    message: '何も録音されていません。',
    hint: 'ほかの録音は残っています。この分だけ録音し直してください。',
  },
  audio_unreadable: {
    message: 'この録音を読み取れません。',
    hint: 'ほかの録音は残っています。この分だけ録音し直してください。',
  },
  audio_too_long: {
    message: '録音が10分を超えています。',
    hint: '再生や共有はできます。短く分けて、もう一度お話しください。',
  },
  too_many_clips: {
    message: 'このエッセイには、これ以上お話を追加できません。',
    hint: '新しいエッセイで続けられます。',
  },
  transcript_too_short: { message: 'もう少しお話しください。', hint: '1〜2分ほどで十分です。' },
  transcript_too_long: {
    message: 'ひとつのエッセイには長すぎます。',
    hint: '少し短くして、続きは新しいエッセイでお話しください。',
  },
  transcription_pending: {
    message: '録音を文字に起こしているところです。',
    hint: '作ったものは残っています。\n少し待ってからお試しください。',
  },
} satisfies typeof source;
