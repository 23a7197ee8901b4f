import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import { spacing } from '../../theme';

interface AppearanceOptionsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  renderPreview: (value: Value) => ReactNode;
  onSelect: (value: Value) => void;
}

/** One row of the avatar builder. */
export function AppearanceOptions<Value extends string | boolean>({
  label,
  values,
  selectedValue,
  getLabel,
  renderPreview,
  onSelect,
}: AppearanceOptionsProps<Value>) {
  return (
    <View style={styles.container}>
      <Text variant="captionLabel">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {values.map((value) => (
          <Card
            key={String(value)}
            role="radio"
            aria-label={getLabel(value)}
            padded={false}
            selected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            {renderPreview(value)}
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  options: { flexDirection: 'row', columnGap: '3%' },
  // A fifth of the row, so that a row with fewer options keeps the same columns.
  option: { width: '17.6%', height: 56, alignItems: 'center', justifyContent: 'center' },
});
