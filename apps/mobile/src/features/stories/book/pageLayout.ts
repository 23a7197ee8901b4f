import { A4_PAPER } from '../../pdf';

export const BOOK_PAPER = { ...A4_PAPER, margin: 40 };
export const LINE_HEIGHT = 1.6;
/** The second language is set this much smaller. */
export const TRANSLATION_SCALE = 0.86;

export interface PageLayout {
  /** The square illustration's share of the printable width. */
  pictureRatio: number;
  /** In points. */
  fontSize: number;
}

const SMALLEST_LAYOUT: PageLayout = { pictureRatio: 0.36, fontSize: 11 };

/** From the largest to the smallest. */
const LAYOUTS: PageLayout[] = [
  { pictureRatio: 1, fontSize: 19 },
  { pictureRatio: 1, fontSize: 17 },
  { pictureRatio: 0.9, fontSize: 16 },
  { pictureRatio: 0.8, fontSize: 15 },
  { pictureRatio: 0.7, fontSize: 14 },
  { pictureRatio: 0.6, fontSize: 13 },
  { pictureRatio: 0.48, fontSize: 12 },
  SMALLEST_LAYOUT,
];

/** One long page shrinks the whole book only down to this layout. */
const SMALLEST_SHARED_INDEX = 3;

const PRINTABLE_WIDTH = BOOK_PAPER.width - 2 * BOOK_PAPER.margin;
const PRINTABLE_HEIGHT = BOOK_PAPER.height - 2 * BOOK_PAPER.margin;
/** In points: the space above the text, and the page number with the space above it. */
const FIXED_HEIGHT = 64;
/** Printing runs no script, so text is estimated, not measured. This allows for other fonts and for iOS's larger points. */
const SAFETY_FACTOR = 1.1;
const FIRST_WIDE_CODE_POINT = 0x1100;
const NARROW_GLYPH_EMS = 0.53;

function countLines(text: string, fontSize: number): number {
  const emsPerLine = PRINTABLE_WIDTH / (fontSize * SAFETY_FACTOR);
  return text.split('\n').reduce((lineCount, paragraph) => {
    const widths = Array.from(paragraph, (glyph) =>
      (glyph.codePointAt(0) ?? 0) < FIRST_WIDE_CODE_POINT ? NARROW_GLYPH_EMS : 1,
    );
    const ems = widths.reduce((sum, width) => sum + width, 0);
    return lineCount + Math.max(Math.ceil(ems / emsPerLine), 1);
  }, 0);
}

function estimateTextHeight(text: string, fontSize: number): number {
  return countLines(text, fontSize) * fontSize * LINE_HEIGHT * SAFETY_FACTOR;
}

export interface PageTexts {
  text: string;
  translation: string | null;
}

function findLayoutIndex({ text, translation }: PageTexts): number {
  const index = LAYOUTS.findIndex(({ pictureRatio, fontSize }) => {
    const translationHeight = translation
      ? fontSize + estimateTextHeight(translation, fontSize * TRANSLATION_SCALE)
      : 0;
    const textHeight = estimateTextHeight(text, fontSize) + translationHeight;
    return pictureRatio * PRINTABLE_WIDTH + textHeight + FIXED_HEIGHT <= PRINTABLE_HEIGHT;
  });
  return index === -1 ? LAYOUTS.length - 1 : index;
}

/**
 * Returns the largest layout at which `page` fits on one sheet, and the same one across `book` where possible.
 * A page too long for any layout gets the smallest and runs on to the next sheet; it is never clipped.
 */
export function choosePageLayout(page: PageTexts, book: PageTexts[]): PageLayout {
  const sharedIndex = Math.min(Math.max(...book.map(findLayoutIndex)), SMALLEST_SHARED_INDEX);
  return LAYOUTS[Math.max(findLayoutIndex(page), sharedIndex)] ?? SMALLEST_LAYOUT;
}
