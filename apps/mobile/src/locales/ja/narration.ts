import type { narration as source } from '../en/narration';

export const narration = {
  "player": {
    "play": "再生",
    "pause": "一時停止",
    "replay": "もう一度聞く",
    "previousPage": "前のページ",
    "nextPage": "次のページ",
    "pageOf": "{{page}} / {{pageCount}}ページ",
    "readByMyself": "じぶんで よむ",
    "readToMe": "よんで もらう",
    "preparingVoice": "ちょっと まってね…",
    "deviceVoice": "スマホの声",
    "readingLanguage": "読み上げる言語",
    "illustration": "{{page}}ページの絵"
  },
  "speed": {
    "title": "読む速さ",
    "button": "読む速さ、{{rate}}",
    "slow": "ゆっくり",
    "normal": "ふつう",
    "brisk": "少し速く",
    "fast": "速く"
  },
  "sleepTimer": {
    "title": "おやすみタイマー",
    "running": "おやすみタイマー、残り{{minutes}}分",
    "remaining": "{{minutes}}分",
    "duration": "{{minutes}}分",
    "off": "オフ",
    "message": "時間になると、そのページを読み終えてから止まります。",
    "playlistMessage": "おはなしを続けて読みます。時間になると、そのページを読み終えてから止まります。"
  },
  "end": {
    "title": "おしまい",
    "bedtimeMessage": "いい ゆめを みてね。",
    "essayMessage": "最後までお聞きいただき、ありがとうございました。",
    "nextBook": "つぎは「{{title}}」"
  },
  "empty": {
    "title": "まだ読む文章がありません",
    "message": "文章ができたら、ここで聞けます。",
    "action": "前の画面へ"
  },
  "engineFailed": {
    "title": "読み上げが止まりました",
    "message": "このページを読み上げられませんでした。読んでいた場所はそのままです。"
  },
  "installHint": {
    "title": "このスマホには{{languageName}}の声がありません",
    "ios": "「設定 › アクセシビリティ › 読み上げコンテンツ › 声」で、{{languageName}}の声をダウンロードしてください。",
    "android": "スマホの設定で「テキスト読み上げ」を検索し、{{languageName}}の音声データをインストールしてください。"
  },
  "languageNames": {
    "ko": "韓国語",
    "en": "英語",
    "zh": "中国語",
    "ja": "日本語"
  },
  "voices": {
    "title": "読み聞かせの声",
    "heading": "だれに読んでもらう？",
    "introduction": "言語ごとに声を選べます。タップするとサンプルが流れます。",
    "bookLanguage": "本の言語",
    "storyteller": "語り手 {{number}}",
    "serverTitle": "Dotori の語り手",
    "serverFooter": "画面を消しても続く、自然な声です。インターネットが必要なのは、はじめて聞くときだけです。",
    "serverOffline": "インターネットにつながると、Dotori の語り手が表示されます。",
    "deviceTitle": "スマホの声",
    "deviceFooter": "語り手につながらないときも、スマホの声が続きを読みます。",
    "playingSample": "サンプルを再生中…",
    "sampleFailed": "今はサンプルを再生できません。選んだ声は保存しました。",
    "sample": "おふとんに はいったかな？ それでは、おはなしの はじまり はじまり。"
  }
} satisfies typeof source;
