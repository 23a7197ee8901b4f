import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LARGE_FONT_SCALE, colors, layout, radius, spacing, useSizeMode } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({ label, options, value, onChange, style }: SegmentedControlProps<Value>) {
  const { touchTarget } = useSizeMode();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minHeight: touchTarget }, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.mutedFill, borderRadius: radius.md, flexDirection: 'row' },
  segment: {
    borderColor: 'transparent',
    borderRadius: radius.md,
    borderWidth: layout.outlineWidth,
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.outline },
});
