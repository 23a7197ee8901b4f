import type { PrintRequest } from '../../device';
import type { Language } from '../../locales';
import { colors } from '../../theme';
import { Html, html } from './html';

export type PdfDocument = Omit<PrintRequest, 'outputPath'>;

/** In points. */
export const A4_PAPER = { width: 595, height: 842 };

const REMS_PER_PRINTABLE_WIDTH = 60;
const LATIN_FONTS = "'Iowan Old Style', 'Noto Serif', Georgia";

// System fonts only: both platforms print without waiting for a web font. Chinese leads with its own font, because
// Latin fonts would supply narrow quotation marks.
const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${colors.text}; overflow-wrap: break-word; }
  [lang='en'] { font-family: ${LATIN_FONTS}, 'Noto Serif CJK KR', serif; word-break: normal; }
  [lang='ko'] { font-family: ${LATIN_FONTS}, 'Noto Serif CJK KR', 'Apple SD Gothic Neo', serif; word-break: keep-all; }
  [lang='ja'] { font-family: 'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif; word-break: normal; line-break: strict; }
  [lang='zh-Hans'] { font-family: 'Noto Serif CJK SC', 'Songti SC', 'PingFang SC', serif; word-break: normal; }
  .sheet + .sheet { page-break-before: always; }
`;

/** Returns the `lang` attribute value, which selects the font, the glyph forms and the line breaking. */
export function getHtmlLanguage(language: Language): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

interface PdfContent {
  language: Language;
  title: string;
  /** CSS, which must hold no user text. `1rem` is a sixtieth of the printable width. */
  styles: string;
  /** Each top-level element of class `sheet` starts a new sheet. */
  body: Html;
  /** In points. */
  paper: { width: number; height: number; margin: number };
}

export function createPdfDocument({ language, title, styles, body, paper }: PdfContent): PdfDocument {
  const { width, height, margin } = paper;
  const rootFontSize = (width - 2 * margin) / REMS_PER_PRINTABLE_WIDTH;
  const styleElement = new Html(
    `<style>html { font-size: ${rootFontSize.toFixed(3)}pt; }${BASE_STYLES}${styles}</style>`,
  );
  const { markup } = html`<!doctype html>
    <html lang="${getHtmlLanguage(language)}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: markup, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}
