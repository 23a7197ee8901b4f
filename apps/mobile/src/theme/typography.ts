import { useLanguage, type Language } from '../locales';
import { getFontFamily, type FontRole } from './fonts';
import { useIsSmallPhone } from './layout';
import { useSizeMode } from './sizeMode';

type Metrics = readonly [fontSize: number, lineHeight: number];

const textVariants = {
  title: { font: 'display', standard: [28, 34], senior: [28, 36] },
  heading: { font: 'display', standard: [20, 26], senior: [22, 30] },
  body: { font: 'regular', standard: [16, 22], senior: [19, 27] },
  label: { font: 'bold', standard: [16, 22], senior: [19, 27] },
  caption: { font: 'regular', standard: [14, 19], senior: [16, 22] },
  captionLabel: { font: 'bold', standard: [14, 19], senior: [16, 22] },
  book: { font: 'book', standard: [20, 30], senior: [20, 32] },
} as const satisfies Record<string, { font: FontRole; standard: Metrics; senior: Metrics }>;

export type TextVariant = keyof typeof textVariants;

/** On a small phone, a line of the largest variants would hold only three or four words. */
const smallPhoneMetrics: Partial<Record<TextVariant, Metrics>> = { title: [24, 30], heading: [18, 24], book: [18, 27] };

/** CJK glyphs fill the em square, so they need more leading than Latin ones. */
const CJK_LEADING_FACTOR = 1.08;

/** `language` is the language of the text, and defaults to the UI's. */
export function useTextStyle(variant: TextVariant, language?: Language) {
  const uiLanguage = useLanguage();
  const { isSenior, textScale } = useSizeMode();
  const isSmallPhone = useIsSmallPhone();
  const textLanguage = language ?? uiLanguage;
  const { font, standard, senior } = textVariants[variant];
  const regular = isSmallPhone ? (smallPhoneMetrics[variant] ?? standard) : standard;
  const [fontSize, lineHeight] = isSenior ? senior : regular;
  return {
    fontFamily: getFontFamily(textLanguage, font),
    fontSize: Math.round(fontSize * textScale),
    lineHeight: Math.round(lineHeight * textScale * (textLanguage === 'en' ? 1 : CJK_LEADING_FACTOR)),
  };
}
