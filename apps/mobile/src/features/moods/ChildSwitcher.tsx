import type { Schemas } from '@dotori/api-types';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, OptionSheet } from '../../components';
import { Avatar } from '../../sprites';
import { spacing } from '../../theme';

interface ChildSwitcherProps {
  profiles: Schemas['Child'][];
  child: Schemas['Child'];
  onChange: (childId: string) => void;
}

export function ChildSwitcher({ profiles, child, onChange }: ChildSwitcherProps) {
  const { t } = useTranslation(['moods', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={child.name}
        aria-label={t('child.current', { name: child.name })}
        leading={<Avatar appearance={child.appearance} scale={2} />}
        numberOfLines={1}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      <OptionSheet
        visible={isOpen}
        title={t('child.choose')}
        options={profiles.map(({ id, name, age, appearance }) => ({
          value: id,
          label: name,
          description: t('common:age', { count: age }),
          leading: <Avatar appearance={appearance} scale={2} />,
        }))}
        value={child.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, minHeight: 48, paddingLeft: spacing.sm },
});
