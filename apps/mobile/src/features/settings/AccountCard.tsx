import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import { formatDate, useLanguage } from '../../locales';
import { Mascot } from '../../sprites';
import { colors, spacing, useHasLargeText } from '../../theme';
import { useAccountProfile } from './queries';

export function AccountCard() {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const profile = useAccountProfile().data;
  return (
    <Card variant="raised" backgroundColor={colors.primaryTint} style={styles.card}>
      {!hasLargeText && <Mascot scale={2} />}
      <View style={styles.texts}>
        <Text variant="label" language={profile?.email ? 'en' : undefined}>
          {profile?.email ?? t('account.unnamed')}
        </Text>
        {profile && (
          <Text variant="caption" color="textMuted">
            {t('account.since', { month: formatDate(profile.createdAt, language, 'month') })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
