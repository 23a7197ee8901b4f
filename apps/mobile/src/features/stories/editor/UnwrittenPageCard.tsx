import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { Mascot } from '../../../sprites';
import { spacing, surfaces } from '../../../theme';

/** Stands in for a page that the reader has reached before the writer. */
export function UnwrittenPageCard({ message }: { message: string }) {
  return (
    <View style={styles.card}>
      <Mascot scale={4} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.raised,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
