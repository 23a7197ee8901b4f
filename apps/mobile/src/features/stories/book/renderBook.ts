import { clsx } from 'clsx';
import type { TFunction } from 'i18next';

import { formatDate, type Language } from '../../../locales';
import { countCharacters, isSpacedKana } from '../../../text';
import { acornMarkHtml, createPdfDocument, getHtmlLanguage, type Html, html, type PdfDocument } from '../../pdf';
import type { Story } from '../story';
import { BOOK_STYLES } from './bookStyles';
import { BOOK_PAPER, choosePageLayout, type PageTexts } from './pageLayout';

/** Text up to this many characters is centered, like a caption. */
const SHORT_TEXT_LENGTH = 30;

interface BookContent {
  story: Story;
  /** A `data:` URI per page, or null for a page without an illustration. */
  pictures: (string | null)[];
  /** Fixed to the story's language. */
  t: TFunction<'stories'>;
}

function getTitleRems({ title, translation }: Story): number {
  const characterCount = countCharacters(title) + countCharacters(translation?.title ?? '') / 2;
  if (characterCount <= 32) return 4.4;
  if (characterCount <= 64) return 3;
  return characterCount <= 120 ? 2.2 : 1.7;
}

function renderText(text: string, language: Language): Html {
  const className = clsx('text', { 'spaced-kana': isSpacedKana(text) });
  return html`<span class="${className}" lang="${getHtmlLanguage(language)}">${text}</span>`;
}

function renderCover({ story, pictures, t }: BookContent): Html {
  const { title, language, translation } = story;
  const picture = pictures.find((candidate) => candidate !== null);
  const translatedTitle = translation?.title ? renderText(translation.title, translation.language) : null;
  return html`<section class="sheet cover">
    <div class="cover-panel">
      ${picture ? html`<img class="picture" alt="" src="${picture}" />` : acornMarkHtml}
      <div class="cover-text" style="font-size: ${getTitleRems(story)}rem">
        <h1>${renderText(title, language)}</h1>
        ${translatedTitle && html`<p class="translated-title">${translatedTitle}</p>`}
        <p class="starring">${t('book.starring', { name: story.childName })}</p>
      </div>
    </div>
  </section>`;
}

function renderDedication({ story }: BookContent): Html | null {
  if (story.dedication === '') return null;
  return html`<section class="sheet dedication">
    <div class="rule"></div>
    <p>${renderText(story.dedication, story.language)}</p>
    <div class="rule"></div>
  </section>`;
}

function renderPicture(picture: string | null, widthRatio: number, alt: string): Html {
  const style = `width: ${Math.round(widthRatio * 100)}%`;
  if (picture === null) return html`<div class="ornament" style="${style}">${acornMarkHtml}</div>`;
  return html`<img class="picture" style="${style}" alt="${alt}" src="${picture}" />`;
}

function renderPages({ story, pictures, t }: BookContent): Html[] {
  const book: PageTexts[] = story.pages.map((page) => ({
    text: page.text,
    translation: page.translation?.text ?? null,
  }));

  return book.map((page, index) => {
    const { pictureRatio, fontSize } = choosePageLayout(page, book);
    const translation =
      story.translation && page.translation ? renderText(page.translation, story.translation.language) : null;
    const className = clsx('page-content', { centered: countCharacters(page.text) <= SHORT_TEXT_LENGTH });
    return html`<section class="sheet page">
      <div class="${className}" style="font-size: ${fontSize}pt">
        ${renderPicture(pictures[index] ?? null, pictureRatio, t('picture.alt', { number: index + 1 }))}
        <p class="words">${renderText(page.text, story.language)}</p>
        ${translation && html`<p class="words translation">${translation}</p>`}
      </div>
      <p class="page-number">${index + 1}</p>
    </section>`;
  });
}

function renderClosing({ story, t }: BookContent): Html {
  const { storytellerName, createdAt, language } = story;
  return html`<section class="sheet closing">
    ${acornMarkHtml}
    <h2>${t('book.end')}</h2>
    <div class="rule"></div>
    ${storytellerName !== null && html`<p class="credit">${t('fromEssay.credit', { name: storytellerName })}</p>`}
    <p class="colophon">${formatDate(createdAt, language, 'long')}<br />${t('book.madeWith')}</p>
  </section>`;
}

/** A cover, the dedication if there is one, a sheet per page, and a closing sheet. */
export function renderBook(content: BookContent): PdfDocument {
  return createPdfDocument({
    language: content.story.language,
    title: content.story.title,
    styles: BOOK_STYLES,
    paper: BOOK_PAPER,
    body: html`${[renderCover(content), renderDedication(content), renderPages(content), renderClosing(content)]}`,
  });
}
