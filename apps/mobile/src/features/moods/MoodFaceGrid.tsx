import { moodValues } from '@dotori/api-types';
import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../sprites';
import { spacing, useIsWide } from '../../theme';

/** In sprite pixels: three faces and their gaps. */
const ROW_WIDTH = 66;

/** All six faces, as the picture of an empty report. */
export function MoodFaceGrid() {
  const scale = useIsWide() ? 5 : 3;
  return (
    <View style={[styles.faces, { width: ROW_WIDTH * scale }]}>
      {moodValues.map((mood) => (
        <MoodFace key={mood} mood={mood} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, justifyContent: 'center' },
});
