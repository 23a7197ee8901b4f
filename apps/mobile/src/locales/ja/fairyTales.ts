import type { fairyTales as source } from '../en/fairyTales';

export const fairyTales = {
  title: '昔ばなし',
  tonight: '今夜のおはなし',
  continueListening: 'つづきから聞く',
  length: '約{{minutes}}分・{{pageCount}}ページ',
  traditions: {
    korea: '韓国のおはなし',
    china: '中国のおはなし',
    japan: '日本のおはなし',
    europe: 'ヨーロッパのおはなし',
  },
  download: {
    start: '「{{title}}」をダウンロード',
    running: '「{{title}}」をダウンロード中',
    finished: '「{{title}}」は、オフラインでも聞けます。',
    failed: 'ダウンロードが止まりました。',
    offline: 'ダウンロードにはインターネット接続が必要です。いまは端末の声で聞けます。',
    remove: '「{{title}}」のダウンロードを削除',
    removeTitle: 'ダウンロードを削除しますか？',
    removeMessage: '「{{title}}」は一覧に残ります。オフラインでは端末の声で読みます。',
  },
} satisfies typeof source;
