import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { GowunDodum_400Regular } from '@expo-google-fonts/gowun-dodum/400Regular';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

import type { Language } from '../locales';

export const fontAssets = {
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  GowunDodum_400Regular,
  NotoSansJP_400Regular,
  NotoSansSC_400Regular,
  Nunito_500Medium,
  Nunito_700Bold,
};

export type FontRole = 'display' | 'book' | 'regular' | 'bold';

type FontFamily = keyof typeof fontAssets;

const latinFamilies: Record<FontRole, FontFamily> = {
  display: 'Fraunces_600SemiBold',
  book: 'Fraunces_400Regular',
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
};

// One weight each: a second would add 6 to 11 MB a language, so size and color carry the hierarchy.
const cjkFamilies: Record<Exclude<Language, 'en'>, FontFamily> = {
  ko: 'GowunDodum_400Regular',
  zh: 'NotoSansSC_400Regular',
  ja: 'NotoSansJP_400Regular',
};

/** The system would shape Han characters by the device language, so the text's own language picks the font. */
export function getFontFamily(language: Language, role: FontRole): FontFamily {
  return language === 'en' ? latinFamilies[role] : cjkFamilies[language];
}
