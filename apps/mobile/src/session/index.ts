export type { AccountStorage } from './accountStorage';
export { definePreference, recordLanguagePreference, uiLanguagePreference, usePreference } from './preferences';
export { useAccountStorage, useSession } from './SessionContext';
export { SessionProvider } from './SessionProvider';
