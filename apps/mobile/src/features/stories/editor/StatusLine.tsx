import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, Text, useAnnouncement } from '../../../components';
import { colors, radius, spacing } from '../../../theme';

interface StatusLineProps {
  message: string;
  isBusy?: boolean;
  action?: ButtonProps;
}

/** One line above the page, slim enough to stay while the user reads. */
export function StatusLine({ message, isBusy = false, action }: StatusLineProps) {
  useAnnouncement(message);
  return (
    <View style={styles.line}>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.link} /> : <Sparkles size={20} color={colors.link} />}
      <Text role="status" variant="captionLabel" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.primaryTint,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
});
