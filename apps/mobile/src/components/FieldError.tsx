import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, useTextStyle } from '../theme';
import { useCaptionIconSize, useFontScale } from './FontScaleLimit';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Says what is wrong with the input above it. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }) {
  const iconSize = useCaptionIconSize();
  const lineHeight = useTextStyle('caption').lineHeight * useFontScale();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.container}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <CircleAlert color={colors.danger} size={iconSize} />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
