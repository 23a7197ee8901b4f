export const languages = ['ko', 'en', 'zh', 'ja'] as const;

export type Language = (typeof languages)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own script, so that it can be found whatever the UI language is. */
export const languageNames: Record<Language, string> = { ko: '한국어', en: 'English', zh: '中文', ja: '日本語' };

/** BCP 47 tags, for date formats and voices. */
export const languageTags: Record<Language, string> = { ko: 'ko-KR', en: 'en-US', zh: 'zh-CN', ja: 'ja-JP' };

export function isLanguage(value: unknown): value is Language {
  return languages.some((language) => language === value);
}
