import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { sceneSvgs, type SceneName } from './sceneSvgs';

const alignments = { top: 'xMidYMin', center: 'xMidYMid', bottom: 'xMidYMax' };

interface SceneProps {
  name: SceneName;
  /** The part that stays in view when the scene is cropped. */
  align?: keyof typeof alignments;
  style?: StyleProp<ViewStyle>;
}

/** A decorative painting that covers its parent. */
export function Scene({ name, align = 'center', style }: SceneProps) {
  // Every scene names its gradient "sky", and an SVG id must be unique among all mounted scenes.
  const xml = sceneSvgs[name].replaceAll('sky', useId());
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, style]}>
      <SvgXml xml={xml} width="100%" height="100%" preserveAspectRatio={`${alignments[align]} slice`} />
    </View>
  );
}
