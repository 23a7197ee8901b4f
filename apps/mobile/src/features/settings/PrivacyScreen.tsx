import BookOpen from 'lucide-react-native/icons/book-open';
import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, Text } from '../../components';
import { colors, radius, spacing, surfaces } from '../../theme';

const topics = [
  { name: 'storage', icon: BookOpen },
  { name: 'generation', icon: Sparkles },
  { name: 'photos', icon: Camera },
  { name: 'recordings', icon: Mic },
  { name: 'moods', icon: Smile },
  { name: 'crashReports', icon: Bug },
  { name: 'deletion', icon: Trash2 },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')} offlineBanner={false}>
      <Text variant="title">{t('privacy.heading')}</Text>
      <Text color="textMuted">{t('privacy.introduction')}</Text>
      {topics.map(({ name, icon: TopicIcon }) => (
        // Focusable, so that a keyboard or a switch can scroll through the page.
        <View key={name} tabIndex={0} style={styles.card}>
          <View style={styles.header}>
            <View style={styles.icon}>
              <TopicIcon color={colors.link} size={20} />
            </View>
            <Text variant="heading" style={styles.title}>
              {t(`privacy.${name}.title`)}
            </Text>
          </View>
          <Text>{t(`privacy.${name}.body`)}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.flat, gap: spacing.sm, padding: spacing.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  icon: { backgroundColor: colors.primaryTint, borderRadius: radius.pill, padding: spacing.sm },
  title: { flex: 1 },
});
