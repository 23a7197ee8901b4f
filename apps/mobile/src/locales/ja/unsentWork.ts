import type { unsentWork as source } from '../en/unsentWork';

export const unsentWork = {
  title: '未送信の内容',
  introduction: 'どれも端末に残っています。\nどうするかをお選びください。',
  banner: {
    title_one: '送れなかった内容が{{count}}件あります。',
    title_other: '送れなかった内容が{{count}}件あります。',
    message: '内容は消えていません。',
    action: '確認する',
  },
  empty: {
    title: '確認が必要なものはありません',
    message: 'オフラインで作ったものは、つながったときに送られます。',
  },
  storyText: '絵本の文章',
  essayText: 'エッセイの文章',
  emptyText: '（文章なし）',
  recording: '録音',
  play: '再生',
  pause: '一時停止',
  fileName: 'Dotoriで保存した内容',
  conflict: {
    title: 'この文章は、ほかの端末でも変更されています。',
    message: 'どちらも残っています。残すほうをお選びください。',
    choose: '残す文章を選ぶ',
    local: {
      title: 'この端末の文章',
      keep: 'この端末のほうを残す',
    },
    remote: {
      title: 'ほかの端末の文章',
      keep: 'ほかの端末のほうを残す',
    },
  },
  orphaned: {
    title: '元の作品は、ほかの端末で削除されました。',
    message: 'ここで加えた内容は、端末に残っています。',
  },
  keepInNewEssay: '新しいエッセイに残す',
  sendAgain: 'もう一度送る',
  discard: {
    action: '破棄する',
    title: 'この内容を破棄しますか？',
    message: 'この端末にしかないため、元に戻せません。',
  },
} satisfies typeof source;
