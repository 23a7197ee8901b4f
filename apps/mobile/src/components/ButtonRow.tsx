import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useSizeMode } from '../theme';

const ItemStyleContext = createContext<ViewStyle | null>(null);

/** Lays buttons out side by side at equal widths, and wraps them when the text size leaves no room. */
export function ButtonRow({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { fontScale } = useWindowDimensions();
  const { isSenior, textScale } = useSizeMode();
  const minButtonWidth = (isSenior ? 132 : 112) * textScale * fontScale;
  return (
    <View style={[styles.row, style]}>
      <ItemStyleContext value={{ flexBasis: minButtonWidth, flexGrow: 1, flexShrink: 1 }}>{children}</ItemStyleContext>
    </View>
  );
}

export function useButtonRowItemStyle(): ViewStyle | null {
  return use(ItemStyleContext);
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
