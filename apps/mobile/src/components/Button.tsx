import { ActivityIndicator, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LARGE_FONT_SCALE, colors, layout, spacing, useIsSmallPhone, useSizeMode, type ColorName } from '../theme';
import { useButtonRowItemStyle } from './ButtonRow';
import { useFontScale } from './FontScaleLimit';
import type { Icon } from './Icon';
import { keycapStyles } from './keycap';
import { Text } from './Text';

const variants = {
  primary: { backgroundColor: colors.primary, labelColor: 'onPrimary' },
  secondary: { backgroundColor: colors.surface, labelColor: 'text' },
  danger: { backgroundColor: colors.danger, labelColor: 'onPrimary' },
  text: { backgroundColor: 'transparent', labelColor: 'link' },
} satisfies Record<string, { backgroundColor: string; labelColor: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: Icon;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: LeadingIcon,
  loading = false,
  disabled = false,
  disabledReason,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const { touchTarget, isSenior } = useSizeMode();
  const isSmallPhone = useIsSmallPhone();
  // With very large text, the label needs the button's whole width.
  const isIconVisible = useFontScale() <= LARGE_FONT_SCALE;
  const rowItemStyle = useButtonRowItemStyle();
  const isDisabled = disabled || Boolean(disabledReason);
  const isText = variant === 'text';
  const isPill = size === 'small' && !isText;
  const isKeycap = size === 'regular' && !isText;
  const labelColor = isDisabled ? 'textMuted' : variants[variant].labelColor;

  return (
    <View style={[styles.container, rowItemStyle, style]}>
      {disabledReason ? (
        <Text variant="caption" color="textMuted" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Pressable
        role="button"
        aria-label={ariaLabel ?? label}
        aria-busy={loading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled || loading}
        hitSlop={isPill ? spacing.xs : undefined}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: variants[variant].backgroundColor, minHeight: touchTarget },
          isKeycap && [keycapStyles.resting, { minHeight: touchTarget + spacing.xs }],
          isPill && [styles.pill, { borderRadius: touchTarget / 2, minHeight: touchTarget - spacing.sm }],
          (isText || (isKeycap && isSmallPhone)) && styles.tight,
          isDisabled && !isText && keycapStyles.disabled,
          pressed && (isKeycap ? keycapStyles.pressed : styles.pressed),
        ]}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {!loading && isIconVisible && LeadingIcon && (
          <LeadingIcon color={colors[labelColor]} size={isPill && !isSenior ? 16 : 20} />
        )}
        <Text variant={isPill ? 'captionLabel' : 'label'} color={labelColor} align="center" style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  pill: { borderColor: colors.outline, borderWidth: layout.outlineWidth },
  tight: { paddingHorizontal: spacing.sm },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
