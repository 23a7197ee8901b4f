import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Mascot } from '../sprites';
import { colors, radius, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  art?: ReactNode;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ title, message, art, action, style }: EmptyStateProps) {
  return (
    <View style={[styles.container, style]}>
      {art ?? (
        <View style={styles.artFrame}>
          <Mascot scale={4} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  artFrame: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    height: 144,
    justifyContent: 'center',
    width: 144,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  action: { maxWidth: '100%', minWidth: 248 },
});
