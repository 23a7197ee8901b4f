import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 16, pill: 999 } as const;

export const layout = { gutter: 20, maxContentWidth: 720, maxFormWidth: 520, outlineWidth: 2 } as const;

export const surfaces = StyleSheet.create({
  raised: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.md,
    borderWidth: layout.outlineWidth,
    boxShadow: `3px 3px 0 ${colors.shadow}`,
  },
  flat: { backgroundColor: colors.surface, borderColor: colors.hairline, borderRadius: radius.md, borderWidth: 1 },
  dashed: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderRadius: radius.md,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});

const COMPACT_WIDTH = 340;
const WIDE_WIDTH = 600;
export const LARGE_FONT_SCALE = 1.4;

/** True when the system text is too large for half of a phone's width, or to share a row with decoration. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** True on a narrow phone or with large system text, where items that share a row should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

/** True on a narrow phone with ordinary system text, where a row still fits with less padding. */
export function useIsSmallPhone(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < COMPACT_WIDTH && fontScale <= 1;
}

/** True when art and text no longer fit one row, as they still do on a small phone with less padding. */
export function useIsRowStacked(): boolean {
  const isCompact = useIsCompact();
  const isSmallPhone = useIsSmallPhone();
  return isCompact && !isSmallPhone;
}

/** True on a tablet, where text and art are larger, unless large system text already uses the room. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= WIDE_WIDTH;
}

/** True on a tablet that is held sideways. Phones stay in portrait. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_WIDTH && width > height;
}

/** Picks the value for the window: see `useIsCompact` and `useIsWide`. */
export function useSizeClassValue<Value>(values: { compact: Value; regular: Value; wide: Value }): Value {
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  if (isCompact) return values.compact;
  return isWide ? values.wide : values.regular;
}
