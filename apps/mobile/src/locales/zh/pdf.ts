import type { pdf as source } from '../en/pdf';

export const pdf = {
  preparing: '正在装订成册…',
  failed: 'PDF 没能生成',
  previewLabel: 'PDF 预览：{{title}}',
  position: '第{{number}}页，共{{total}}页',
  exportFailed: '导出没有成功。PDF 还在，请再试一次。',
  offlineReason: '联网后即可分享或保存。',
  openExternally: '用其他应用打开',
  noViewer: '这部手机上没有其他能打开 PDF 的应用。',
  viewerFailed: {
    title: '无法显示预览',
    message: 'PDF 已妥善保存，仍可分享或用其他应用打开。',
  },
} satisfies typeof source;
