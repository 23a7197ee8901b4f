import Speech from 'lucide-react-native/icons/speech';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, Section } from '../../components';
import { useLanguage } from '../../locales';
import type { ScreenProps } from '../../routes';
import { spacing, useHasLargeText, useIsWide } from '../../theme';
import { listTales, traditionOrders } from './catalog';
import { FeaturedTale } from './FeaturedTale';
import { TaleCard } from './TaleCard';

export function FairyTalesScreen({ navigation }: ScreenProps<'FairyTales'>) {
  const { t } = useTranslation(['fairyTales', 'narration']);
  const language = useLanguage();
  const isStacked = useHasLargeText();
  const hasPairedSections = useIsWide() && !isStacked;
  const openTale = (taleId: string) => navigation.navigate('FairyTalePlayer', { taleId });

  return (
    <Screen
      title={t('title')}
      headerRight={
        <IconButton
          icon={Speech}
          label={t('narration:voices.title')}
          onPress={() => navigation.navigate('VoiceSettings')}
        />
      }
    >
      <FeaturedTale onOpen={openTale} />
      <View style={styles.sections}>
        {traditionOrders[language].map((tradition) => (
          <Section
            key={tradition}
            title={t(`traditions.${tradition}`)}
            style={hasPairedSections ? styles.half : styles.full}
          >
            <View style={styles.tales}>
              {listTales(tradition).map((tale) => (
                <TaleCard key={tale.id} tale={tale} onOpen={openTale} style={isStacked ? styles.full : styles.half} />
              ))}
            </View>
          </Section>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    rowGap: spacing.xl,
  },
  tales: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.lg },
  half: { width: '47.5%' },
  full: { width: '100%' },
});
