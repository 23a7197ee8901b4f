import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildSpritePaths, getGridSize, type Sprite } from './grid';

interface PixelSpriteProps extends Sprite {
  /** Points per pixel. A whole number keeps the edges sharp. */
  scale: number;
}

/** Sprites are decorative: the text or control beside one carries its meaning. */
export function PixelSprite({ grid, palette, scale }: PixelSpriteProps) {
  const paths = useMemo(() => buildSpritePaths({ grid, palette }), [grid, palette]);
  const { width, height } = getGridSize(grid);
  return (
    <View aria-hidden>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {paths.map(({ color, pathData }) => (
          <Path key={color} d={pathData} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
