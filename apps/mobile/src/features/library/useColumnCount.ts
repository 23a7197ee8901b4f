import { useWindowDimensions } from 'react-native';

import { layout } from '../../theme';

/** Returns how many tiles fit the content column. Larger system text asks for wider tiles. */
export function useColumnCount(minTileWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, layout.maxContentWidth) - 2 * layout.gutter;
  return Math.max(Math.floor(contentWidth / (minTileWidth * Math.sqrt(fontScale))), 1);
}
