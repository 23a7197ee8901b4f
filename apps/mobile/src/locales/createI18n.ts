import { createInstance, type i18n } from 'i18next';

import { japaneseNameFormats } from './japaneseNames';
import { koreanNameFormats } from './koreanNames';
import { DEFAULT_LANGUAGE, type Language } from './languages';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  const nameFormats = { ...japaneseNameFormats, ...koreanNameFormats };
  for (const [name, format] of Object.entries(nameFormats)) instance.services.formatter?.add(name, format);
  return instance;
}
