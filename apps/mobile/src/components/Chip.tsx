import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { languageTags, type Language } from '../locales';
import { colors, radius, spacing, useIsSmallPhone, useSizeMode } from '../theme';
import { useCaptionIconSize } from './FontScaleLimit';
import type { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: Icon;
  trailingIcon?: Icon;
  leading?: ReactNode;
  language?: Language;
  numberOfLines?: number;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
  leading,
  language,
  numberOfLines = 2,
  disabled,
  'aria-label': ariaLabel,
  style,
}: ChipProps) {
  const { touchTarget, isSenior } = useSizeMode();
  const isSmallPhone = useIsSmallPhone();
  const iconSize = useCaptionIconSize();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      accessibilityLanguage={language && languageTags[language]}
      disabled={disabled}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { minHeight: touchTarget - spacing.sm, minWidth: touchTarget },
        isSmallPhone && styles.tight,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      {LeadingIcon && <LeadingIcon color={colors[color]} size={iconSize} />}
      <Text
        variant={isSenior ? 'label' : 'captionLabel'}
        color={color}
        language={language}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon color={colors[color]} size={iconSize} />}
    </Touchable>
  );
}

interface ChipGroupProps {
  /** Read by screen readers. */
  label: string;
  role?: 'radiogroup' | 'group';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', style, children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  tight: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
