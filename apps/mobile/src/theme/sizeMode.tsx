import { createContext, use, type ReactNode } from 'react';

import { useIsWide } from './layout';

export const textSizes = ['standard', 'large', 'extraLarge'] as const;

export type TextSize = (typeof textSizes)[number];

const textScales: Record<TextSize, number> = { standard: 1, large: 1.15, extraLarge: 1.3 };

/** A tablet is held farther from the eyes than a phone. */
const WIDE_TEXT_SCALE = 1.15;

const SeniorModeContext = createContext(false);

/** The reader's choice of text size. It applies inside `SeniorMode` only. */
export const TextSizeContext = createContext<TextSize>('standard');

/** Enlarges all text and touch targets inside it. */
export function SeniorMode({ enabled = true, children }: { enabled?: boolean; children: ReactNode }) {
  const isInherited = use(SeniorModeContext);
  return <SeniorModeContext value={enabled || isInherited}>{children}</SeniorModeContext>;
}

export function useSizeMode() {
  const isSenior = use(SeniorModeContext);
  const textSize = use(TextSizeContext);
  const isWide = useIsWide();
  const textScale = (isSenior ? textScales[textSize] : 1) * (isWide ? WIDE_TEXT_SCALE : 1);
  return { isSenior, touchTarget: isSenior ? 60 : 48, textScale };
}
