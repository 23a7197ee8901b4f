import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { FairyTale } from './catalog';

/** A cover leaves out the sky that the player's header lies over, and the ground that fades into the text. */
const viewBoxes = { page: '0 0 400 400', cover: '40 50 320 340' };

interface TaleSceneProps {
  tale: FairyTale;
  pageIndex: number;
  framing: keyof typeof viewBoxes;
}

/** Fills its parent, cropping the sides or the sky. */
export function TaleScene({ tale, pageIndex, framing }: TaleSceneProps) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={viewBoxes[framing]} preserveAspectRatio="xMidYMax slice">
        {tale.scenes[pageIndex]}
      </Svg>
    </View>
  );
}
