import type { auth as source } from '../en/auth';

export const auth = {
  tagline: '把睡前故事和家人的回忆，\n珍藏成一本本书。',
  sessionExpired: '请重新登录。书和尚未上传的内容都还在。',
  email: {
    label: '电子邮箱',
    invalid: '请输入正确的邮箱，如 name@example.com。',
    submit: '获取验证码',
  },
  code: {
    title: '请查收邮件',
    sentTo: '6位验证码已发送至',
    label: '验证码',
    incomplete: '请输入完整的6位验证码。',
    help: '验证码10分钟内有效。\n没收到？请查看垃圾邮件箱。',
    submit: '登录',
    resent: '新的验证码已发送。',
  },
} satisfies typeof source;
