export { DeleteAccountScreen } from './DeleteAccountScreen';
export { LicensesScreen } from './LicensesScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { useAccountLanguageSync } from './queries';
export { SettingsScreen } from './SettingsScreen';
