import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '../../../components';
import { useDevice } from '../../../device';
import { colors, radius, spacing } from '../../../theme';

export function MicrophoneDenied({ onType }: { onType: () => void }) {
  const { t } = useTranslation(['essays', 'common']);
  const { settingsLauncher } = useDevice();
  return (
    <Card style={styles.card}>
      <View style={styles.artFrame}>
        <MicOff color={colors.link} size={32} />
      </View>
      <Text variant="heading" align="center">
        {t('microphoneDenied.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('microphoneDenied.message')}
      </Text>
      <Button
        icon={Settings}
        label={t('common:openSettings')}
        onPress={() => void settingsLauncher.openAppSettings()}
      />
      <Button variant="secondary" icon={Keyboard} label={t('microphoneDenied.type')} onPress={onType} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  artFrame: {
    alignSelf: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    padding: spacing.lg,
  },
});
