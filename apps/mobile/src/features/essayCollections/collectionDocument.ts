import type { i18n as I18n } from 'i18next';

import { colors } from '../../theme';
import { createKeepsakeDocument, renderChapter, renderTitleSheet } from '../essays';
import { getHtmlLanguage, html, type PdfDocument } from '../pdf';
import type { EssayCollection } from './collection';

// The contents list chapter numbers only: the phones' print engines cannot resolve a reference to a page number.
const STYLES = `
  .dedication { font-size: 2.1rem; line-height: 1.8; padding: 22rem 7rem 0; text-align: center; white-space: pre-line; }
  .dedication[lang='en'] { font-style: italic; }
  .contents { list-style: none; padding: 0 3rem; }
  .contents li { border-bottom: 0.08rem solid ${colors.hairline}; display: flex; font-size: 1.95rem; line-height: 1.45; }
  .contents li { padding: 1rem 0; page-break-inside: avoid; }
  .contents .number { color: ${colors.link}; flex: 0 0 5rem; }
  .contents a { color: inherit; min-width: 0; text-decoration: none; }
`;

export function buildCollectionDocument(collection: EssayCollection, i18n: I18n): PdfDocument {
  const { title, dedication, storytellerName, language, chapters } = collection;
  const t = i18n.getFixedT(language, 'essayCollections');

  const dedicationSheet = html`<section class="sheet dedication unnumbered" lang="${getHtmlLanguage(language)}">
    ${dedication}
  </section>`;
  const contentsSheet = html`<section class="sheet">
    <header class="chapter-heading">
      <h2>${t('pdf.contents')}</h2>
      <div class="rule"></div>
    </header>
    <ol class="contents">
      ${chapters.map(
        (chapter, index) =>
          html`<li>
            <span class="number">${index + 1}</span>
            <a href="#chapter-${index + 1}" lang="${getHtmlLanguage(chapter.language)}">${chapter.title}</a>
          </li>`,
      )}
    </ol>
  </section>`;
  const chapterSheets = chapters.map((chapter, index) =>
    renderChapter({
      ...chapter,
      anchor: `chapter-${index + 1}`,
      eyebrow: t('chapterNumber', { number: index + 1 }),
      closing:
        chapter.storytellerName === storytellerName ? undefined : t('pdf.toldBy', { name: chapter.storytellerName }),
    }),
  );

  return createKeepsakeDocument({
    language,
    title,
    styles: STYLES,
    sheets: [
      renderTitleSheet({ eyebrow: t('pdf.eyebrow'), title, storytellerName }),
      ...(dedication === '' ? [] : [dedicationSheet]),
      contentsSheet,
      ...chapterSheets,
    ],
  });
}
