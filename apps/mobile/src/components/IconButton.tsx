import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing, useSizeMode, type ColorName } from '../theme';
import type { Icon } from './Icon';
import { keycapStyles } from './keycap';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'tinted';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tinted' ? 'link' : 'text',
  disabled = false,
  style,
}: IconButtonProps) {
  const { touchTarget, isSenior } = useSizeMode();
  const isRaised = variant === 'raised';
  const size = isRaised ? touchTarget + spacing.xs : touchTarget;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { height: size, width: size },
        isRaised && [keycapStyles.resting, styles.raised],
        variant === 'tinted' && styles.tinted,
        disabled && (isRaised ? keycapStyles.disabled : styles.disabled),
        pressed && (isRaised ? keycapStyles.pressed : styles.pressed),
        style,
      ]}
    >
      <ButtonIcon color={colors[disabled && isRaised ? 'textMuted' : color]} size={isSenior ? 28 : 24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  raised: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.primaryTint, borderRadius: radius.pill },
  disabled: { opacity: 0.3 },
  pressed: { opacity: 0.6 },
});
