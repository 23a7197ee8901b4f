import type { narration as source } from '../en/narration';

export const narration = {
  "player": {
    "play": "播放",
    "pause": "暂停",
    "replay": "再听一遍",
    "previousPage": "上一页",
    "nextPage": "下一页",
    "pageOf": "第 {{page}} 页，共 {{pageCount}} 页",
    "readByMyself": "我自己读",
    "readToMe": "读给我听",
    "preparingVoice": "请稍等…",
    "deviceVoice": "手机语音",
    "readingLanguage": "朗读语言",
    "illustration": "第 {{page}} 页的插图"
  },
  "speed": {
    "title": "朗读速度",
    "button": "朗读速度，{{rate}}",
    "slow": "慢慢读",
    "normal": "正常",
    "brisk": "稍快",
    "fast": "快速"
  },
  "sleepTimer": {
    "title": "睡眠定时",
    "running": "睡眠定时，还剩 {{minutes}} 分钟",
    "remaining": "{{minutes}}分钟",
    "duration": "{{minutes}} 分钟",
    "off": "关闭",
    "message": "时间到了，会读完当前这一页再停下。",
    "playlistMessage": "故事会一个接一个地播放。时间到了，会读完当前这一页再停下。"
  },
  "end": {
    "title": "故事讲完啦",
    "bedtimeMessage": "做个好梦。",
    "essayMessage": "感谢您的聆听。",
    "nextBook": "下一个：{{title}}"
  },
  "empty": {
    "title": "还没有可以朗读的内容",
    "message": "写好之后，就可以在这里收听了。",
    "action": "返回上一页"
  },
  "engineFailed": {
    "title": "朗读中断了",
    "message": "手机没能朗读这一页。阅读进度已保留。"
  },
  "installHint": {
    "title": "这部手机没有{{languageName}}语音",
    "ios": "请打开“设置 › 辅助功能 › 朗读内容 › 声音”，下载{{languageName}}语音。",
    "android": "请在手机设置中搜索“文字转语音”，安装{{languageName}}语音数据。"
  },
  "languageNames": {
    "ko": "韩语",
    "en": "英语",
    "zh": "中文",
    "ja": "日语"
  },
  "voices": {
    "title": "朗读声音",
    "heading": "今晚谁来讲故事？",
    "introduction": "每种语言都可以选一个声音。点一下即可选择并试听。",
    "bookLanguage": "书的语言",
    "storyteller": "讲述人 {{number}}",
    "serverTitle": "Dotori 讲述人",
    "serverFooter": "声音自然，锁屏后也能继续播放。每一页只在第一次收听时需要联网。",
    "serverOffline": "恢复联网后，就能看到 Dotori 讲述人。",
    "deviceTitle": "手机语音",
    "deviceFooter": "连不上讲述人时，也会由手机语音接着读。",
    "playingSample": "正在试听…",
    "sampleFailed": "暂时无法试听，你的选择已保存。",
    "sample": "盖好被子了吗？那我们开始讲故事吧。"
  }
} satisfies typeof source;
