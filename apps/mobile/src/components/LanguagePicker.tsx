import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { languages as allLanguages, languageNames, type Language } from '../locales';
import { spacing } from '../theme';
import { Chip, ChipGroup } from './Chip';

interface LanguagePickerProps {
  value: Language | null;
  onChange: (language: Language) => void;
  /** Read by screen readers. */
  label?: string;
  languages?: readonly Language[];
}

/** The chips wrap in pairs, so that four of them form one row or two even rows. */
export function LanguagePicker({ value, onChange, label, languages = allLanguages }: LanguagePickerProps) {
  const { t } = useTranslation();
  const renderChip = (language: Language) => (
    <Chip
      key={language}
      role="radio"
      label={languageNames[language]}
      language={language}
      selected={language === value}
      onPress={() => onChange(language)}
      style={styles.chip}
    />
  );
  return (
    <ChipGroup role="radiogroup" label={label ?? t('language')}>
      {[languages.slice(0, 2), languages.slice(2)].map((pair) => (
        <View key={pair.join()} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair.map(renderChip)}
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
