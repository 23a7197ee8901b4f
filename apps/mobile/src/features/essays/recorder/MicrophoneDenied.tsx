import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '../../../components';
import { useDevice } from '../../../device';
import { colors, radius, spacing, useIsCompact } from '../../../theme';

export function MicrophoneDenied({ onType }: { onType: () => void }) {
  const { t } = useTranslation(['essays', 'common']);
  const { settingsLauncher } = useDevice();
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      {!isCompact && (
        <View style={styles.artFrame}>
          <MicOff color={colors.link} size={32} />
        </View>
      )}
      <Text variant="heading" align="center">
        {t('microphoneDenied.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('microphoneDenied.message')}
      </Text>
      <View style={styles.actions}>
        <Button
          icon={Settings}
          label={t('common:openSettings')}
          onPress={() => void settingsLauncher.openAppSettings()}
        />
        <Button variant="secondary" icon={Keyboard} label={t('microphoneDenied.type')} onPress={onType} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { alignSelf: 'center', gap: spacing.md, maxWidth: 400, width: '100%' },
  artFrame: {
    alignSelf: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    padding: spacing.lg,
  },
});
