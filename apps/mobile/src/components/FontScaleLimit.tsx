import { createContext, use, type ReactNode } from 'react';

const MAX_PINNED_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the system text size in a header or footer: it does not scroll, so it would crowd out the content. */
export function FontScaleLimit({ enabled = true, children }: { enabled?: boolean; children: ReactNode }) {
  return <MaxFontScaleContext value={enabled ? MAX_PINNED_FONT_SCALE : undefined}>{children}</MaxFontScaleContext>;
}

/** Returns undefined outside a `FontScaleLimit`. */
export function useMaxFontScale(): number | undefined {
  return use(MaxFontScaleContext);
}
