import { limits } from '@dotori/api-types';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Section, Text } from '../../../components';
import { Avatar } from '../../../sprites';
import { COMPANION_ICONS } from '../../children';
import type { Guest } from './guests';

interface GuestPickerProps {
  guests: Guest[];
  selectedKeys: string[];
  onChange: (selectedKeys: string[]) => void;
}

export function GuestPicker({ guests, selectedKeys, onChange }: GuestPickerProps) {
  const { t } = useTranslation('stories');
  if (guests.length === 0) return null;
  const isFull = selectedKeys.length >= limits.storyGuestMaxCount;

  return (
    <Section title={t('form.guests')}>
      <ChipGroup label={t('form.guests')} role="group">
        {guests.map((guest) => {
          const isSelected = selectedKeys.includes(guest.key);
          return (
            <Chip
              key={guest.key}
              role="checkbox"
              label={guest.name}
              icon={guest.type === 'companion' ? COMPANION_ICONS[guest.kind] : undefined}
              leading={guest.type === 'child' && <Avatar appearance={guest.appearance} scale={1} />}
              selected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() =>
                onChange(isSelected ? selectedKeys.filter((key) => key !== guest.key) : [...selectedKeys, guest.key])
              }
            />
          );
        })}
      </ChipGroup>
      {isFull && guests.length > selectedKeys.length && (
        <Text variant="caption" color="textMuted">
          {t('form.guestLimit', { limit: limits.storyGuestMaxCount })}
        </Text>
      )}
    </Section>
  );
}
