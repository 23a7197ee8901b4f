import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing, surfaces, useIsWide } from '../theme';

interface CardProps {
  variant?: keyof typeof surfaces;
  backgroundColor?: string;
  padded?: boolean;
  onPress?: () => void;
  /** Makes the card one of several choices. Its role then defaults to `radio`. */
  selected?: boolean;
  role?: Role;
  'aria-label'?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'flat',
  backgroundColor,
  padded = true,
  onPress,
  selected,
  role,
  'aria-label': ariaLabel,
  disabled,
  style,
  children,
}: CardProps) {
  const surface = surfaces[selected ? 'raised' : variant];
  // The padding absorbs the outline, so that selecting a card does not move its content.
  const padding = (useIsWide() ? spacing.xxl : spacing.lg) - surface.borderWidth;
  const cardStyle = [
    surface,
    { backgroundColor: backgroundColor ?? (selected ? colors.primaryTint : colors.surface) },
    padded ? { paddingHorizontal: padding, paddingVertical: padding } : styles.clipped,
    style,
  ];

  if (!onPress) {
    return (
      <View role={role} aria-label={ariaLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role={role ?? (selected === undefined ? 'button' : 'radio')}
      aria-label={ariaLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, disabled && styles.disabled, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  disabled: { opacity: 0.5 },
  pressed: { boxShadow: 'none', transform: [{ translateX: 2 }, { translateY: 2 }] },
});
