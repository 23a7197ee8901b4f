import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Equal columns. A row that is not full keeps its tiles at the same width. */
export function TileRow({
  columnCount,
  renderTile,
}: {
  columnCount: number;
  renderTile: (index: number) => ReactNode;
}) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          {renderTile(index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  cell: { flex: 1 },
});
