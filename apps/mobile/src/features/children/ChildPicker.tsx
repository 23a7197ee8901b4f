import type { Schemas } from '@dotori/api-types';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import { Avatar } from '../../sprites';
import { colors, spacing, useIsSmallPhone, useIsWide } from '../../theme';

interface ChildPickerProps {
  profiles: Schemas['Child'][];
  selectedId: string;
  onSelect: (childId: string) => void;
  onAdd: () => void;
}

export function ChildPicker({ profiles, selectedId, onSelect, onAdd }: ChildPickerProps) {
  const { t } = useTranslation(['children', 'common']);
  const isSmallPhone = useIsSmallPhone();
  const isWide = useIsWide();
  return (
    <View role="group" aria-label={t('pickerLabel')} style={styles.row}>
      {profiles.map((child) => (
        <Card
          key={child.id}
          role="radio"
          padded={false}
          selected={child.id === selectedId}
          onPress={() => onSelect(child.id)}
          style={[styles.child, isSmallPhone && styles.tightChild, isWide && styles.wideChild]}
        >
          <Avatar appearance={child.appearance} scale={isWide ? 3 : 2} />
          <View style={styles.details}>
            <Text variant="label" numberOfLines={1}>
              {child.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('common:age', { count: child.age })}
            </Text>
          </View>
        </Card>
      ))}
      <Card
        variant="dashed"
        aria-label={t('add')}
        padded={false}
        onPress={onAdd}
        style={[styles.add, isSmallPhone && styles.tightAdd]}
      >
        <Plus size={22} color={colors.text} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  child: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 58,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tightChild: { paddingRight: spacing.sm },
  wideChild: { minHeight: 80 },
  details: { flexShrink: 1 },
  add: { width: 58, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  tightAdd: { width: 48 },
});
