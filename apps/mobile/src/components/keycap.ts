import { StyleSheet } from 'react-native';

import { colors, layout, radius } from '../theme';

const TRAVEL = 3;

/** The outline and shadow of a button that presses down into its shadow. */
export const keycapStyles = StyleSheet.create({
  resting: {
    borderColor: colors.outline,
    borderRadius: radius.md,
    borderWidth: layout.outlineWidth,
    boxShadow: `0 ${TRAVEL}px 0 ${colors.outline}`,
    marginBottom: TRAVEL,
  },
  pressed: { boxShadow: 'none', transform: [{ translateY: TRAVEL }] },
  disabled: { backgroundColor: colors.mutedFill, borderColor: colors.hairline, boxShadow: 'none' },
});
