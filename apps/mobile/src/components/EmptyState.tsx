import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Mascot } from '../sprites';
import { colors, radius, spacing, useIsCompact, useSizeClassValue, useSizeMode } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 320;
/** In sprite pixels. */
const FRAME_SIZE = 36;

interface EmptyStateProps {
  /** Shown without its final period, so that a sentence such as an error message can be the heading. */
  title: string;
  message?: string;
  art?: ReactNode;
  /** Whether something failed, in which case the mascot does not smile. */
  failed?: boolean;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ title, message, art, failed = false, action, style }: EmptyStateProps) {
  const { textScale } = useSizeMode();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer, style]}>
      {art ?? <FramedMascot worried={failed} />}
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * textScale }]}>
        <Text variant="heading" align="center">
          {title.replace(/[.。]$/, '')}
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

function FramedMascot({ worried }: { worried: boolean }) {
  const scale = useSizeClassValue({ compact: 3, regular: 4, wide: 6 });
  return (
    <View style={[styles.artFrame, { height: FRAME_SIZE * scale, width: FRAME_SIZE * scale }]}>
      <Mascot scale={scale} worried={worried} />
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
  compactContainer: { gap: spacing.lg, paddingVertical: spacing.sm },
  artFrame: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  texts: { gap: spacing.sm },
  action: { maxWidth: '100%', minWidth: 248 },
});
