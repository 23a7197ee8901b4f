import { colors } from '../../../theme';
import { LINE_HEIGHT, TRANSLATION_SCALE } from './pageLayout';

// Heights follow from widths and stay under the sheet's, because a block as tall as the sheet spills a blank one.
export const BOOK_STYLES = `
  .sheet { text-align: center; }
  .text { white-space: pre-line; }
  .text.spaced-kana { word-break: keep-all; }
  .picture { display: block; margin: 0 auto; aspect-ratio: 1; object-fit: cover; border-radius: 1.4rem; }
  .acorn { display: block; margin: 0 auto; width: 5.5rem; height: 6rem; }
  .rule { width: 5rem; margin: 2rem auto; border-top: 0.16rem solid ${colors.accent}; }

  .cover-panel { border-radius: 1.8rem; overflow: hidden; background: ${colors.night}; color: ${colors.nightText}; }
  .cover .picture { width: 100%; border-radius: 0; }
  .cover .acorn { width: 22rem; height: 24rem; margin: 22rem auto 14rem; }
  .cover-text { display: flex; flex-direction: column; justify-content: center; gap: 1rem; aspect-ratio: 12 / 5; padding: 2rem 4rem; }
  .cover h1 { font-size: 1em; font-weight: 700; line-height: 1.25; text-wrap: balance; }
  .cover .translated-title { font-size: 0.6em; line-height: 1.3; color: ${colors.nightTextMuted}; }
  .starring { font-size: 1.8rem; letter-spacing: 0.04em; color: ${colors.highlight}; }

  .dedication { padding: 26rem 8rem 0; }
  .dedication p { font-size: 2rem; line-height: 1.7; }
  .dedication [lang='en'] { font-style: italic; }

  .page-content { aspect-ratio: 3 / 4; text-align: left; }
  .page-content.centered { text-align: center; }
  .ornament { display: flex; align-items: flex-end; margin: 0 auto; aspect-ratio: 2; }
  .words { margin-top: 3rem; line-height: ${LINE_HEIGHT}; }
  .words.translation { margin-top: 1em; font-size: ${TRANSLATION_SCALE}em; color: ${colors.link}; }
  .page-number { margin-top: 1.8rem; font-size: 1.3rem; color: ${colors.textMuted}; page-break-before: avoid; }

  .closing { padding: 22rem 6rem 0; }
  .closing h2 { margin-top: 3rem; font-size: 4.4rem; font-weight: 700; }
  .closing .credit { margin-bottom: 1.6rem; font-size: 2rem; line-height: 1.5; }
  .closing .colophon { font-size: 1.5rem; line-height: 1.7; color: ${colors.textMuted}; }
`;
