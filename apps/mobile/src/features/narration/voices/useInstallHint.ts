import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Language } from '../../../locales';

/** Says where the system settings install a voice. Neither platform lets an app link to that page. */
export function useInstallHint(language: Language): { title: string; message: string } {
  const { t } = useTranslation('narration');
  const languageName = t(`languageNames.${language}`);
  return {
    title: t('installHint.title', { languageName }),
    message: t(Platform.OS === 'ios' ? 'installHint.ios' : 'installHint.android', { languageName }),
  };
}
