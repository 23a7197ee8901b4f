import type { settings as source } from '../en/settings';

export const settings = {
  title: '设置',
  family: {
    title: '家庭',
    children: '孩子档案',
    voice: '朗读声音',
  },
  guardian: {
    title: '监护人',
    verify: '监护人验证',
    verifyDescription: '为心情报告和照片授权设置密码',
    changePin: '修改监护人密码',
    photos: '照片与授权',
    consentGiven: '已授权',
    consentNotGiven: '未授权',
  },
  about: {
    title: '关于',
    version: '版本',
  },
  account: {
    title: '账号',
    unnamed: '我的家庭',
    since: '{{month}}加入',
    export: '导出全部内容',
  },
  signOut: {
    action: '退出登录',
    title: '要退出登录吗？',
    message: '书仍会保存在账号里，这部手机上的副本将被清除。',
    unsentTitle: '还有内容尚未上传',
    unsentMessage_one: '有{{count}}项录音或修改只保存在这部手机上，退出后将会丢失。请先联网上传。',
    unsentMessage_other: '有{{count}}项录音或修改只保存在这部手机上，退出后将会丢失。请先联网上传。',
    unsentAction: '清除并退出',
  },
  deleteAccount: {
    title: '注销账号',
    heading: '注销前请确认',
    introduction: '注销后所有设备都会退出登录，且无法恢复。已另存或分享的 PDF 不受影响。',
    listTitle: '将被删除的内容',
    books: '绘本和插画',
    essays: '文章、人生之书和录音',
    children: '孩子档案和心情记录',
    photos: '照片、授权记录和密码',
    exportFirst: '先保存一份副本',
    exportDescription: '所有书和录音打包成一个文件',
    action: '注销我的账号',
    confirmTitle: '确定永久删除全部内容？',
    confirmMessage: '所有绘本、文章、录音和照片都将被删除，无法恢复。',
    confirmAction: '全部删除',
  },
  licenses: {
    title: '开源许可',
    introduction: 'Dotori 使用了以下开源库和字体，在此向每一位作者致谢。',
  },
  privacy: {
    title: '隐私说明',
    heading: '家里的故事，只属于家人',
    introduction: 'Dotori 没有广告，不做追踪，也没有公开主页。以下是我们保存的内容及原因。',
    storage: {
      title: '我们保存什么',
      body: '您的邮箱地址、填写的孩子档案和创作的书；完成监护人验证后，还有您的出生年份。其他账号都无法查看。',
    },
    generation: {
      title: 'AI 如何参与',
      body: '为了写作、绘图、转写和朗读，Dotori 服务器会把档案、心情、文字、照片或录音交给 AI 模型处理。AI 写的故事文字会经过安全检查，但仍可能出错，请陪孩子一起阅读。',
    },
    photos: {
      title: '照片',
      body: '照片为可选项，需监护人同意，仅用于绘制角色，并会去除位置信息。撤回授权后，照片立即隐藏，并在24小时内删除。已画好的插画会保留。',
    },
    recordings: {
      title: '录音',
      body: '麦克风只在录音或语音输入时开启。录音会和文章一起保存，方便日后重听，直到您将其删除。',
    },
    moods: {
      title: '心情记录',
      body: '孩子选择的心情会融入当天的故事，并出现在受密码保护的报告中。它只是亲子聊天的话题，不能作为诊断依据。',
    },
    crashReports: {
      title: '诊断信息',
      body: '应用崩溃时，账号 ID 以及设备和错误的技术信息可能会发送至 Firebase Crashlytics，绝不包含姓名、故事、录音或照片。人脸数量由 Google ML Kit 在手机上检测，它会向 Google 发送使用情况和性能数据，但不发送照片。',
    },
    deletion: {
      title: '导出与删除',
      body: '您可以随时在设置中导出全部内容或注销账号。删除书、孩子档案或账号时，相关文件也会一并删除。',
    },
  },
} satisfies typeof source;
