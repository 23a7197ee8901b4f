import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { GowunDodum_400Regular } from '@expo-google-fonts/gowun-dodum/400Regular';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { NotoSansKR_600SemiBold } from '@expo-google-fonts/noto-sans-kr/600SemiBold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

import type { Language } from '../locales';

export const fontAssets = {
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  GowunDodum_400Regular,
  NotoSansJP_400Regular,
  NotoSansJP_600SemiBold,
  NotoSansKR_600SemiBold,
  NotoSansSC_400Regular,
  NotoSansSC_600SemiBold,
  Nunito_500Medium,
  Nunito_700Bold,
};

export type FontRole = 'display' | 'book' | 'regular' | 'bold';

// Each weight is a family of its own, because iOS ignores a `fontWeight` that the family has no file for.
const fontFamilies: Record<Language, Record<FontRole, keyof typeof fontAssets>> = {
  en: {
    display: 'Fraunces_600SemiBold',
    book: 'Fraunces_400Regular',
    regular: 'Nunito_500Medium',
    bold: 'Nunito_700Bold',
  },
  // Gowun Dodum has one weight only.
  ko: {
    display: 'NotoSansKR_600SemiBold',
    book: 'GowunDodum_400Regular',
    regular: 'GowunDodum_400Regular',
    bold: 'NotoSansKR_600SemiBold',
  },
  zh: {
    display: 'NotoSansSC_600SemiBold',
    book: 'NotoSansSC_400Regular',
    regular: 'NotoSansSC_400Regular',
    bold: 'NotoSansSC_600SemiBold',
  },
  ja: {
    display: 'NotoSansJP_600SemiBold',
    book: 'NotoSansJP_400Regular',
    regular: 'NotoSansJP_400Regular',
    bold: 'NotoSansJP_600SemiBold',
  },
};

/** The system would shape Han characters by the device language, so the text's own language picks the font. */
export function getFontFamily(language: Language, role: FontRole): keyof typeof fontAssets {
  return fontFamilies[language][role];
}
