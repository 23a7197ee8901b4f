import { clsx } from 'clsx';

import type { Language } from '../../../locales';
import { colors } from '../../../theme';
import {
  A4_PAPER,
  acornMarkHtml,
  createPdfDocument,
  getHtmlLanguage,
  html,
  type Html,
  type PdfDocument,
} from '../../pdf';
import { splitParagraphs } from '../essay';

const PAPER = { ...A4_PAPER, margin: 72 };

// With this paper, 1rem is 7.5 pt, so the prose is 14 pt. Nothing has a fixed height: print engines differ in scale.
// A print engine without page-margin boxes ignores the `@page` rules, and prints the same sheets without numbers.
const STYLES = `
  @page { @bottom-center { content: counter(page); font: 11pt Georgia, serif; color: ${colors.textMuted}; } }
  @page unnumbered { @bottom-center { content: none; } }
  .unnumbered { page: unnumbered; }
  .cover { margin-top: 6rem; border: 0.25rem solid ${colors.primary}; padding: 0.6rem; text-align: center; page-break-inside: avoid; }
  .cover-frame { border: 0.08rem solid ${colors.accent}; background: ${colors.background}; padding: 3rem 4rem; }
  .cover-content { display: flex; flex-direction: column; align-items: center; justify-content: center; min-height: 68rem; }
  .cover-content > * { max-width: 100%; }
  .cover .acorn { width: 6.6rem; height: 7.2rem; margin-bottom: 4rem; }
  .cover h1 { font-size: 4.6rem; line-height: 1.3; text-wrap: balance; }
  .cover h1.long { font-size: 3rem; }
  .cover .storyteller { font-size: 2.6rem; line-height: 1.4; }
  .eyebrow { color: ${colors.link}; font-size: 1.75rem; letter-spacing: 0.08em; margin-bottom: 1.4rem; }
  .rule { width: 6rem; border-top: 0.16rem solid ${colors.accent}; margin: 3rem auto; }
  .chapter-heading { text-align: center; padding-top: 4rem; page-break-inside: avoid; page-break-after: avoid; }
  .chapter-heading h2 { font-size: 3.1rem; line-height: 1.35; text-wrap: balance; }
  .prose p { font-size: 1.87rem; line-height: 1.75; orphans: 2; widows: 2; }
  .prose p + p { margin-top: 1.6rem; }
  .prose:not([lang='en']) p { line-height: 1.95; }
  .prose[lang='ja'] p, .prose[lang='zh-Hans'] p { text-align: justify; }
  .prose[lang='ja'] p { text-indent: 1em; }
  .prose[lang='zh-Hans'] p { text-indent: 2em; }
  .closing { color: ${colors.textMuted}; font-size: 1.75rem; padding-top: 3rem; text-align: right; page-break-before: avoid; }
`;

/** From this length, a title at full size could push the cover onto a second sheet. */
const LONG_TITLE_LENGTH = 36;

export function renderTitleSheet(cover: { eyebrow: string; title: string; storytellerName: string }): Html {
  return html`<section class="sheet cover unnumbered">
    <div class="cover-frame">
      <div class="cover-content">
        ${acornMarkHtml}
        <p class="eyebrow">${cover.eyebrow}</p>
        <h1 class="${clsx({ long: cover.title.length >= LONG_TITLE_LENGTH })}">${cover.title}</h1>
        <div class="rule"></div>
        <p class="storyteller">${cover.storytellerName}</p>
      </div>
    </div>
  </section>`;
}

interface Chapter {
  /** The target of a link from the table of contents. */
  anchor?: string;
  eyebrow?: string;
  title: string;
  body: string;
  language: Language;
  /** A line after the last paragraph, such as a date. */
  closing?: string;
}

/** Renders one essay, starting on a new sheet. */
export function renderChapter({ anchor = 'chapter', eyebrow, title, body, language, closing }: Chapter): Html {
  const htmlLanguage = getHtmlLanguage(language);
  return html`<section class="sheet" id="${anchor}">
    <header class="chapter-heading">
      ${eyebrow !== undefined && html`<p class="eyebrow">${eyebrow}</p>`}
      <h2 lang="${htmlLanguage}">${title}</h2>
      <div class="rule"></div>
    </header>
    <div class="prose" lang="${htmlLanguage}">
      ${splitParagraphs(body).map((paragraph) => html`<p>${paragraph}</p>`)}
    </div>
    ${closing !== undefined && html`<p class="closing">${closing}</p>`}
  </section>`;
}

/** The paper and typography that an essay and a life book share. */
export function createKeepsakeDocument(content: {
  language: Language;
  title: string;
  sheets: Html[];
  styles?: string;
}): PdfDocument {
  const { language, title, sheets, styles = '' } = content;
  return createPdfDocument({ language, title, styles: STYLES + styles, body: html`${sheets}`, paper: PAPER });
}
