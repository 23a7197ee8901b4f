import { limits, type Schemas } from '@dotori/api-types';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Section, Text } from '../../components';
import { COMPANION_ICONS } from './companionIcons';
import { CompanionSheet } from './CompanionSheet';

type Companion = Schemas['Companion'];

interface CompanionListProps {
  companions: Companion[];
  onChange: (companions: Companion[]) => void;
}

export function CompanionList({ companions, onChange }: CompanionListProps) {
  const { t } = useTranslation('children');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A new `key` resets the sheet's fields. Dismissing and reopening the same companion keeps what was typed.
  const [edited, setEdited] = useState<{ key: number; companion?: Companion; isSaved: boolean }>({
    key: 0,
    isSaved: false,
  });
  const others = companions.filter((companion) => companion !== edited.companion);

  function openSheet(companion?: Companion) {
    if (edited.isSaved || companion !== edited.companion) setEdited({ key: edited.key + 1, companion, isSaved: false });
    setIsSheetOpen(true);
  }

  function closeWith(nextCompanions: Companion[]) {
    if (edited.isSaved) return;
    onChange(nextCompanions);
    setEdited({ ...edited, isSaved: true });
    setIsSheetOpen(false);
  }

  function saveCompanion(saved: Companion) {
    closeWith(
      edited.companion
        ? companions.map((other) => (other === edited.companion ? saved : other))
        : [...companions, saved],
    );
  }

  return (
    <Section title={t('companions.title')}>
      <Text variant="caption" color="textMuted">
        {t('companions.hint')}
      </Text>
      <RowGroup>
        {companions.map((companion) => (
          <Row
            key={companion.name}
            icon={COMPANION_ICONS[companion.kind]}
            label={companion.name}
            description={companion.description || t(`companions.kind.${companion.kind}`)}
            onPress={() => openSheet(companion)}
          />
        ))}
        {companions.length < limits.companionMaxCount && (
          <Row icon={Plus} label={t('companions.add')} onPress={() => openSheet()} />
        )}
      </RowGroup>
      <CompanionSheet
        key={edited.key}
        visible={isSheetOpen}
        companion={edited.companion}
        takenNames={edited.isSaved ? [] : others.map((companion) => companion.name)}
        onSave={saveCompanion}
        onRemove={() => closeWith(others)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
