import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, Row } from '../../components';
import { languageNames, languages, useLanguage } from '../../locales';
import { uiLanguagePreference, usePreference } from '../../session';

const options = languages.map((language) => ({ value: language, label: languageNames[language], language }));

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [, setLanguage] = usePreference(uiLanguagePreference);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={Globe} label={t('language')} value={languageNames[language]} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={t('language')}
        options={options}
        value={language}
        onChange={(choice) => void setLanguage(choice)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
