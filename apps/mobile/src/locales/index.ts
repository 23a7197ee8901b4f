export { createI18n } from './createI18n';
export { formatDate, formatDuration, toLocalDate } from './dates';
export { DEFAULT_LANGUAGE, isLanguage, languageNames, languages, languageTags, type Language } from './languages';
export { resources } from './resources';
export { useLanguage } from './useLanguage';
