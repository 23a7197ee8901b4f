import { createInstance, type i18n } from 'i18next';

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
  return instance;
}
