import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Layout is rounded to device pixels, so content that fills the viewport can measure slightly taller. */
const TOLERANCE = 1;

/** Reports whether the content of the scroll view that takes `scrollProps` is taller than its viewport. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + TOLERANCE,
    scrollProps: {
      onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
