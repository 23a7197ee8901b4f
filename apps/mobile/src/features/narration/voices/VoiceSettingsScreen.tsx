import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, LanguagePicker, Screen, Text } from '../../../components';
import { useLanguage } from '../../../locales';
import { Mascot } from '../../../sprites';
import { colors, spacing, useIsCompact } from '../../../theme';
import { VoiceList } from './VoiceList';

export function VoiceSettingsScreen() {
  const { t } = useTranslation('narration');
  const isCompact = useIsCompact();
  const [language, setLanguage] = useState(useLanguage());

  return (
    <Screen title={t('voices.title')}>
      <Card variant="raised" backgroundColor={colors.night} style={styles.introduction}>
        {!isCompact && <Mascot scale={2} />}
        <View style={styles.texts}>
          <Text variant="heading" color="nightText">
            {t('voices.heading')}
          </Text>
          <Text variant="caption" color="nightTextMuted">
            {t('voices.introduction')}
          </Text>
        </View>
      </Card>
      <LanguagePicker label={t('voices.bookLanguage')} value={language} onChange={setLanguage} />
      <VoiceList key={language} language={language} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
