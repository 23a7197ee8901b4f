import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '../theme';

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the system text size in a header, footer or toolbar, which would otherwise crowd out the content. */
export function FontScaleLimit({ enabled = true, children }: { enabled?: boolean; children: ReactNode }) {
  return <MaxFontScaleContext value={enabled ? LARGE_FONT_SCALE : undefined}>{children}</MaxFontScaleContext>;
}

/** Returns undefined outside a `FontScaleLimit`. */
export function useMaxFontScale(): number | undefined {
  return use(MaxFontScaleContext);
}

/** Returns the factor by which the system scales body text at this position in the tree. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale() ?? Infinity);
}

/** Returns the size of a small icon beside a caption. It grows with the text, up to `LARGE_FONT_SCALE`. */
export function useCaptionIconSize(): number {
  return Math.round(16 * Math.min(useFontScale(), LARGE_FONT_SCALE));
}
