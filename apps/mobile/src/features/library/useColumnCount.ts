import { useWindowDimensions } from 'react-native';

import { layout, useIsWide } from '../../theme';

const WIDE_COLUMN_COUNT = 4;

/** Returns how many tiles fit the content column. Larger system text and a tablet ask for wider tiles. */
export function useColumnCount(minTileWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  if (isWide) return WIDE_COLUMN_COUNT;
  const contentWidth = Math.min(width, layout.maxContentWidth) - 2 * layout.gutter;
  return Math.max(Math.floor(contentWidth / (minTileWidth * Math.sqrt(fontScale))), 1);
}
