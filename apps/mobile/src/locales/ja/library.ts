import type { library as source } from '../en/library';

export const library = {
  title: '本だな',
  type: {
    label: '本の種類',
    all: 'すべて',
    stories: '絵本',
    essays: 'エッセイ',
  },
  status: {
    label: '状態',
    all: 'すべての状態',
    draft: '下書き',
    generating: '作成中',
    failed: 'やり直しが必要',
    finished: '完成',
  },
  badge: {
    draft: '下書き',
    ready: '下書き',
    recording: '録音途中',
    generating: '作成中…',
    failed: 'やり直し',
    lifeBook: '人生の本',
  },
  untitled: {
    story: '{{name}}のおはなし',
    essay: '{{name, japaneseHonorific}}の思い出',
  },
  search: {
    open: '検索',
    close: '検索を閉じる',
    label: '題名で探す',
  },
  empty: {
    title: 'まだ本がありません',
    message: '作った絵本や人生の物語が、\nここに並びます。',
    action: 'はじめての本を作る',
  },
  noMatches: {
    title: '本が見つかりません',
    message: '別の言葉や条件でお試しください。',
    action: 'すべての本を見る',
  },
  lifeBook: {
    title: '人生の本を作る',
    description: 'エッセイを一冊にまとめます。',
  },
  menu: {
    label: '「{{title}}」のメニュー',
    open: '開く',
    pdf: 'PDFを開く',
  },
  delete: {
    title: '「{{title}}」を削除しますか？',
    message: {
      story: '文章、絵、PDFが削除され、元に戻せません。その日のきもちの記録は残ります。',
      essay: '録音、文章、PDFが削除され、元に戻せません。人生の本からも外れます。',
      essay_collection: 'この本とPDFが削除され、元に戻せません。収録したエッセイは本だなに残ります。',
    },
    done: '削除しました。',
    failed: '削除できませんでした。',
  },
} satisfies typeof source;
