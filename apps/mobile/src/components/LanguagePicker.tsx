import { useTranslation } from 'react-i18next';

import { languages as allLanguages, languageNames, type Language } from '../locales';
import { Chip, ChipGroup } from './Chip';

interface LanguagePickerProps {
  value: Language | null;
  onChange: (language: Language) => void;
  /** Read by screen readers. */
  label?: string;
  languages?: readonly Language[];
  centered?: boolean;
}

export function LanguagePicker({ value, onChange, label, languages = allLanguages, centered }: LanguagePickerProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup" label={label ?? t('language')} centered={centered}>
      {languages.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={languageNames[language]}
          language={language}
          selected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipGroup>
  );
}
