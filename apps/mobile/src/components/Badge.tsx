import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LARGE_FONT_SCALE, colors, radius, spacing, tones, type Tone } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, style }: BadgeProps) {
  const { text, background } = tone ? tones[tone] : ({ text: 'text', background: 'surface' } as const);
  return (
    <View style={[styles.badge, { backgroundColor: colors[background], borderColor: colors[text] }, style]}>
      <Text variant="captionLabel" color={text} numberOfLines={1} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', borderRadius: radius.sm, borderWidth: 1, paddingHorizontal: spacing.sm },
});
