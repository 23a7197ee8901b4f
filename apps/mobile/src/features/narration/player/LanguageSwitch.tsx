import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { languageNames, languageTags, type Language } from '../../../locales';
import { colors, radius, spacing } from '../../../theme';

interface LanguageSwitchProps {
  languages: readonly Language[];
  value: Language;
  onChange: (language: Language) => void;
}

/** Chooses which language of a bilingual book is read. */
export function LanguageSwitch({ languages, value, onChange }: LanguageSwitchProps) {
  const { t } = useTranslation('narration');
  return (
    <View role="radiogroup" aria-label={t('player.readingLanguage')} style={styles.track}>
      {languages.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === value}
          accessibilityLanguage={languageTags[language]}
          hitSlop={{ bottom: spacing.sm, top: spacing.sm }}
          onPress={() => onChange(language)}
          style={[styles.option, language === value && styles.selected]}
        >
          <Text
            variant="captionLabel"
            color={language === value ? 'night' : 'nightText'}
            language={language}
            maxFontSizeMultiplier={1.3}
          >
            {languageNames[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'center',
    backgroundColor: colors.nightSurface,
    borderRadius: radius.pill,
    flexDirection: 'row',
    marginBottom: spacing.xs,
    padding: spacing.xs,
  },
  option: { borderRadius: radius.pill, justifyContent: 'center', minHeight: 36, paddingHorizontal: spacing.lg },
  selected: { backgroundColor: colors.nightText },
});
