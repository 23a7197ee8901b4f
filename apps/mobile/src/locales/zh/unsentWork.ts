import type { unsentWork as source } from '../en/unsentWork';

export const unsentWork = {
  title: '未上传的内容',
  introduction: '这些内容都安全地保存在手机里，请逐一选择如何处理。',
  banner: {
    title_one: '有{{count}}项内容未能上传。',
    title_other: '有{{count}}项内容未能上传。',
    message: '内容没有丢失。',
    action: '查看',
  },
  empty: {
    title: '没有需要处理的内容',
    message: '离线时创作的内容，\n联网后会自动上传。',
  },
  storyText: '绘本中的文字',
  essayText: '文章中的文字',
  emptyText: '（没有文字）',
  recording: '录音',
  play: '播放',
  pause: '暂停',
  fileName: 'Dotori 保存的内容',
  conflict: {
    title: '这段文字在其他设备上也被修改过。',
    message: '两个版本都还在。',
    choose: '选择版本',
    local: {
      title: '这部手机上的版本',
      keep: '保留这部手机的版本',
    },
    remote: {
      title: '其他设备上的版本',
      keep: '保留其他设备的版本',
    },
  },
  orphaned: {
    title: '原内容已在其他设备上删除。',
    message: '您添加的内容还在手机里。',
  },
  keepInNewEssay: '存入新文章',
  sendAgain: '重新上传',
  discard: {
    action: '丢弃',
    title: '要丢弃这项内容吗？',
    message: '它只保存在这部手机上，丢弃后无法恢复。',
  },
} satisfies typeof source;
