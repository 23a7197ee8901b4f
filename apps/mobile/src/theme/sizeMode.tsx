import { createContext, use, type ReactNode } from 'react';

export const textSizes = ['standard', 'large', 'extraLarge'] as const;

export type TextSize = (typeof textSizes)[number];

const textScales: Record<TextSize, number> = { standard: 1, large: 1.15, extraLarge: 1.3 };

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
  return { isSenior, touchTarget: isSenior ? 60 : 48, textScale: isSenior ? textScales[textSize] : 1 };
}
