import { artStyleValues, type Schemas } from '@dotori/api-types';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, LanguagePicker, Row, Sheet, Text } from '../../../components';
import { type Language, languageNames } from '../../../locales';
import { spacing } from '../../../theme';
import { ArtStyleSample } from './ArtStyleSample';

interface StyleRowProps {
  artStyle: Schemas['ArtStyle'];
  language: Language;
  onChangeArtStyle: (artStyle: Schemas['ArtStyle']) => void;
  onChangeLanguage: (language: Language) => void;
}

export function StyleRow({ artStyle, language, onChangeArtStyle, onChangeLanguage }: StyleRowProps) {
  const { t } = useTranslation(['stories', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Row
        icon={Palette}
        label={t('form.style')}
        value={`${t(`artStyle.${artStyle}`)} · ${languageNames[language]}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('form.styleTitle')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <View role="radiogroup" aria-label={t('form.style')} style={styles.grid}>
          {artStyleValues.map((value) => (
            <Card
              key={value}
              padded={false}
              selected={value === artStyle}
              onPress={() => onChangeArtStyle(value)}
              style={styles.option}
            >
              <View aria-hidden style={styles.sample}>
                <ArtStyleSample artStyle={value} />
              </View>
              <Text variant="captionLabel" align="center" style={styles.optionLabel}>
                {t(`artStyle.${value}`)}
              </Text>
            </Card>
          ))}
        </View>
        <View style={styles.language}>
          <Text variant="label">{t('form.language')}</Text>
          <LanguagePicker label={t('form.language')} value={language} onChange={onChangeLanguage} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  option: { width: '48%' },
  sample: { aspectRatio: 4 / 3 },
  optionLabel: { padding: spacing.sm },
  language: { gap: spacing.sm },
});
