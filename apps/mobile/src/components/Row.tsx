import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { languageTags, type Language } from '../locales';
import { colors, spacing, surfaces, useIsCompact, useSizeMode } from '../theme';
import type { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: Icon;
  leading?: ReactNode;
  /** Replaces the chevron. A row is one element to a screen reader, so this must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  /** Makes the row one of several choices. */
  checked?: boolean;
  language?: Language;
  disabled?: boolean;
  /** Disables the row and replaces its description. */
  disabledReason?: string | null;
}

export function Row({
  label,
  description,
  value,
  icon: LeadingIcon,
  leading,
  trailing,
  onPress,
  destructive = false,
  checked,
  language,
  disabled = false,
  disabledReason,
}: RowProps) {
  const { touchTarget, isSenior } = useSizeMode();
  const isCompact = useIsCompact();
  const isDisabled = disabled || Boolean(disabledReason);
  const isChoice = checked !== undefined;
  const enabledColor = destructive ? 'danger' : 'text';
  const color = isDisabled ? 'textMuted' : enabledColor;
  const caption = disabledReason || description;
  const hasChevron = onPress && !trailing && !isChoice && !destructive && !isDisabled;
  const rowStyle = [styles.row, { minHeight: touchTarget + spacing.xs }];

  const content = (
    <>
      {leading}
      {LeadingIcon && <LeadingIcon color={colors[color]} size={isSenior ? 24 : 20} />}
      <View style={styles.labels}>
        <Text variant="label" color={color} language={language}>
          {label}
        </Text>
        {[isCompact && value, caption].map((text, index) =>
          text ? (
            <Text key={index} variant="caption" color="textMuted">
              {text}
            </Text>
          ) : null,
        )}
      </View>
      {value && !isCompact ? (
        <Text variant="caption" color="textMuted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {checked && <Check color={colors.primary} size={20} strokeWidth={3} />}
      {hasChevron && <ChevronRight color={colors.textMuted} size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      accessibilityLanguage={language && languageTags[language]}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

interface RowGroupProps {
  title?: string;
  footer?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RowGroup({ title, footer, style, children }: RowGroupProps) {
  return (
    <View style={[styles.group, style]}>
      {title ? (
        <Text role="heading" variant="captionLabel" color="textMuted" style={styles.note}>
          {title}
        </Text>
      ) : null}
      <View style={[surfaces.flat, styles.frame]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer ? (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
  group: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  frame: { overflow: 'hidden' },
  // Every row draws a divider above itself; the frame clips the first one.
  rows: { marginTop: -1 },
});
