import type { settings as source } from '../en/settings';

export const settings = {
  title: '設定',
  family: {
    title: '家族',
    children: 'お子さま',
    voice: '読み聞かせの声',
  },
  guardian: {
    title: '保護者',
    verify: '保護者確認',
    verifyDescription: 'レポートや写真用の暗証番号を決めます',
    changePin: '暗証番号の変更',
    photos: '写真と同意',
    consentGiven: '同意済み',
    consentNotGiven: '未同意',
  },
  about: {
    title: 'アプリについて',
    version: 'バージョン',
  },
  account: {
    title: 'アカウント',
    unnamed: 'わが家',
    since: '{{month}}から利用中',
    export: 'すべて書き出す',
  },
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message: '本はアカウントに残ります。この端末に保存したコピーは削除されます。',
    unsentTitle: '未送信の内容があります',
    unsentMessage_one:
      '録音や編集{{count}}件がこの端末にしかなく、ログアウトすると消えてしまいます。先にインターネットに接続して送信してください。',
    unsentMessage_other:
      '録音や編集{{count}}件がこの端末にしかなく、ログアウトすると消えてしまいます。先にインターネットに接続して送信してください。',
    unsentAction: '消去してログアウト',
  },
  deleteAccount: {
    title: 'アカウントを削除',
    heading: '削除の前にご確認ください',
    introduction: '削除するとすべての端末からログアウトされ、元に戻せません。保存や共有をしたPDFはそのまま残ります。',
    listTitle: '削除されるもの',
    books: '絵本とその絵',
    essays: 'エッセイ、人生の本、録音',
    children: 'お子さまのプロフィール、きもちの記録',
    photos: '写真、同意の記録、暗証番号',
    exportFirst: '先にコピーを保存する',
    exportDescription: 'すべての本と録音をひとつのファイルに',
    action: 'アカウントを削除する',
    confirmTitle: 'すべて完全に削除しますか？',
    confirmMessage: '絵本、エッセイ、録音、写真がすべて消去されます。元には戻せません。',
    confirmAction: 'すべて削除',
  },
  licenses: {
    title: 'オープンソースライセンス',
    introduction: 'Dotoriは次のライブラリとフォントを使用しています。作者のみなさまに感謝します。',
  },
  privacy: {
    title: 'プライバシー',
    heading: '家族の物語は、家族だけのもの',
    introduction: 'Dotoriには広告も、追跡も、公開プロフィールもありません。何をなぜ保存するのかをご説明します。',
    storage: {
      title: '保存するもの',
      body: 'メールアドレス、お子さまのプロフィール、作った本を保存します。保護者確認をすると生まれた年も保存します。ほかのアカウントからは見られません。',
    },
    generation: {
      title: 'AIの使い方',
      body: '文章や絵の作成、文字起こし、読み上げのために、Dotoriのサーバーがプロフィール、きもち、文章、写真、録音をAIモデルに渡します。AIが書いたおはなしは安全確認をしますが、間違いもありえます。お子さまといっしょにお読みください。',
    },
    photos: {
      title: '写真',
      body: '写真は任意で、保護者の同意が必要です。登場人物を描くためだけに使い、位置情報は取り除きます。同意を取り消すとすぐ非表示になり、24時間以内に消去されます。完成した絵は残ります。',
    },
    recordings: {
      title: '録音',
      body: 'マイクは録音中と音声入力中だけ使います。あとで声を聞けるよう、録音は削除するまでエッセイといっしょに保存します。',
    },
    moods: {
      title: 'きもちの記録',
      body: 'お子さまが選んだきもちはその日のおはなしに生かされ、暗証番号で守られたレポートに表示されます。会話のきっかけであり、診断ではありません。',
    },
    crashReports: {
      title: '診断情報',
      body: 'アプリが停止した場合、アカウントIDと端末・エラーの技術情報がFirebase Crashlyticsに送られることがあります。名前、おはなし、録音、写真は送りません。顔の数は端末内のGoogle ML Kitで確認します。ML Kitは利用状況と性能の情報をGoogleに送りますが、写真は送りません。',
    },
    deletion: {
      title: '書き出しと削除',
      body: '「設定」からいつでも、データの書き出しやアカウントの削除ができます。本、プロフィール、アカウントを削除すると、関連するファイルも消去されます。',
    },
  },
} satisfies typeof source;
