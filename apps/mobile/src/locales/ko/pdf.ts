import type { pdf as source } from '../en/pdf';

export const pdf = {
  preparing: '책으로 엮고 있어요…',
  failed: 'PDF를 준비하지 못했어요',
  previewLabel: 'PDF 미리보기: {{title}}',
  position: '{{number}} / {{total}}쪽',
  exportFailed: '내보내지 못했어요. PDF는 그대로 있으니 다시 시도해 주세요.',
  offlineReason: '공유하거나 저장하려면 인터넷에 연결해 주세요.',
  openExternally: '다른 앱에서 열기',
  noViewer: '이 휴대폰에는 PDF를 열 수 있는 다른 앱이 없어요.',
  viewerFailed: {
    title: '미리보기가 열리지 않아요',
    message: 'PDF는 잘 보관되어 있어요. 공유하거나 다른 앱에서 열 수 있어요.',
  },
} satisfies typeof source;
