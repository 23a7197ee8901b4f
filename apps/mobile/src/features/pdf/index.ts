export { acornMarkHtml } from './acornMark';
export { type Html, html } from './html';
export { A4_PAPER, createPdfDocument, getHtmlLanguage, type PdfDocument } from './pdfDocument';
export { PdfPreview } from './PdfPreview';
export { pdfUpload } from './pdfUpload';
