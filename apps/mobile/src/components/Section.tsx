import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ title, action, style, children }: SectionProps) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  action: { marginRight: -spacing.sm, marginVertical: -spacing.md, maxWidth: '50%' },
});
