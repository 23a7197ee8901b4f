import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Says what is wrong with the input above it. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.container}>
      <View style={styles.icon}>
        <CircleAlert color={colors.danger} size={16} />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
