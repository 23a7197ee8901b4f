import type { photos as source } from '../en/photos';

export const photos = {
  title: '写真と同意',
  subject: { child: 'お子さま', parent: '保護者' },
  photoOf: '{{name}}の写真',
  row: { add: '写真を追加', chosen: '写真' },
  picker: {
    title: 'だれの写真ですか？',
    subjectLabel: '写真に写っている人',
    effect: {
      child: '絵本の主人公が、お子さまに似た姿になります。',
      parent: '保護者の方に似た人物が、おはなしに登場します。',
    },
    camera: '写真を撮る',
    library: 'ライブラリから選ぶ',
    checking: '写真を確認しています…',
    tip: '明るい場所で、正面からひとりで写った写真が最適です。アップロードの前に、この端末で顔の数を確認します。',
    saved: '保存した写真',
    skip: '写真なしで続ける',
  },
  denied: {
    title: 'カメラを使用できません。',
    hint: '端末の設定で許可するか、ライブラリから選べます。写真なしでも続けられます。',
  },
  unreadable: { title: 'この写真は開けません。', hint: '別の写真を選んでください。' },
  allowed: { title: '写真の利用に同意しています', message: 'ご家族の本の絵を描くためだけに使います。' },
  blocked: {
    title: '写真は使われていません',
    message: '保護者の方が同意すると、ご家族に似た登場人物を描けます。',
    action: '写真の利用に同意する',
  },
  empty: {
    title: '写真はまだありません',
    message: 'おはなしを作るときに追加した写真は、次回も使えるようにここに保存されます。',
    action: 'おはなしを作る',
  },
  retention: '削除した写真はすぐに表示されなくなり、ファイルも24時間以内に消去されます。',
  deleteOne: {
    label: '{{name}}の写真を削除',
    title: 'この写真を削除しますか？',
    message: 'この写真をもとに描いた絵は、本に残ります。',
  },
  deleteAll: {
    label: 'すべての写真を削除',
    title: 'すべての写真を削除しますか？',
    message: 'お子さまと保護者の方の写真をすべて削除します。できあがった絵は本に残ります。',
    confirm: 'すべて削除',
    done: 'すべての写真を削除しました。',
    failed: '写真を削除できませんでした。',
  },
  revoke: {
    label: '同意を取り消す',
    title: '同意を取り消しますか？',
    message: 'すべての写真が削除され、新しく追加できなくなります。本と絵、暗証番号はそのまま残ります。',
    confirm: '取り消して削除',
    done: '同意を取り消し、写真を削除しました。',
    failed: '同意を取り消せませんでした。',
  },
} satisfies typeof source;
