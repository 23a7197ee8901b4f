import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, OptionSheet } from '../../components';
import { spacing } from '../../theme';
import { statusFilters, typeFilters, type LibraryFilter } from './libraryFilter';

interface FilterBarProps {
  filter: LibraryFilter;
  onChange: (change: Partial<LibraryFilter>) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation('library');
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const hasStatus = filter.status !== 'all';

  return (
    <View style={styles.bar}>
      <ChipGroup role="radiogroup" label={t('type.label')} style={styles.types}>
        {typeFilters.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={t(`type.${type}`)}
            selected={type === filter.type}
            onPress={() => onChange({ type })}
          />
        ))}
      </ChipGroup>
      <Chip
        label={hasStatus ? t(`status.${filter.status}`) : t('status.label')}
        aria-label={`${t('status.label')}: ${t(`status.${filter.status}`)}`}
        selected={hasStatus}
        trailingIcon={ChevronDown}
        onPress={() => setIsStatusSheetOpen(true)}
      />
      <OptionSheet
        visible={isStatusSheetOpen}
        title={t('status.label')}
        options={statusFilters.map((status) => ({ value: status, label: t(`status.${status}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
        onClose={() => setIsStatusSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, justifyContent: 'space-between' },
  types: { maxWidth: '100%' },
});
