import { StyleSheet } from 'react-native';

/** Five controls share one row, also on a 320-point screen. */
export const MAX_LABEL_FONT_SCALE = 1.2;

export const controlStyles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', minHeight: 52, minWidth: 52 },
});
