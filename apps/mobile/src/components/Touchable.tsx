import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while it is held. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  // React Native maps `tab` to no iOS trait, so VoiceOver would present a tab as plain text.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <Pressable role={platformRole} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
