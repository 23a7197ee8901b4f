import { moodValues } from '@dotori/api-types';
import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../sprites';
import { spacing } from '../../theme';

/** All six faces, as the picture of an empty report. */
export function MoodFaceGrid() {
  return (
    <View style={styles.faces}>
      {moodValues.map((mood) => (
        <MoodFace key={mood} mood={mood} scale={3} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, justifyContent: 'center', width: 200 },
});
