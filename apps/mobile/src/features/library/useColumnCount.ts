import { useWindowDimensions } from 'react-native';

import { layout, useIsWide } from '../../theme';

/** Returns how many tiles fit the content column. Larger system text asks for wider tiles. */
export function useColumnCount(minTileWidth: number, wideColumnCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  if (isWide) return wideColumnCount;
  const contentWidth = Math.min(width, layout.maxContentWidth) - 2 * layout.gutter;
  return Math.max(Math.floor(contentWidth / (minTileWidth * Math.sqrt(fontScale))), 1);
}
