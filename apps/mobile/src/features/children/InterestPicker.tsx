import { limits } from '@dotori/api-types';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, IconButton, Section, Text, TextField, useAnnouncement } from '../../components';
import { checkLength, type FieldError } from './childDraft';
import { addTypedInterests, isPresetInterest, PRESET_INTERESTS } from './interests';
import { useDescribeFieldError } from './useDescribeFieldError';
import { useInterestLabel } from './useInterestLabel';

interface InterestPickerProps {
  interests: string[];
  /** Text in the field that is not a chip yet. The form saves it too. */
  typedText: string;
  error: FieldError | undefined;
  onChange: (interests: string[]) => void;
  onChangeTypedText: (text: string) => void;
}

export function InterestPicker({ interests, typedText, error, onChange, onChangeTypedText }: InterestPickerProps) {
  const { t } = useTranslation('children');
  const getInterestLabel = useInterestLabel();
  const describeError = useDescribeFieldError();
  const [fieldKey, setFieldKey] = useState(0);

  const isFull = interests.length >= limits.interestMaxCount;
  const ownInterests = interests.filter((interest) => !isPresetInterest(interest));
  const typedError = addTypedInterests([], typedText)
    .map((interest) => checkLength(interest, limits.interestMaxLength))
    .find(Boolean);

  function toggleInterest(interest: string) {
    onChange(interests.includes(interest) ? interests.filter((other) => other !== interest) : [...interests, interest]);
  }

  function addTypedText() {
    if (typedError) return;
    onChange(addTypedInterests(interests, typedText));
    onChangeTypedText('');
    setFieldKey(fieldKey + 1);
  }

  const chipError = error?.key === 'tooLong' ? undefined : describeError(error);
  useAnnouncement(chipError);
  return (
    <Section title={t('form.interests')}>
      <Text variant="caption" color={chipError ? 'danger' : 'textMuted'} role={chipError ? 'alert' : undefined}>
        {chipError ?? t('form.interestsHint', { limit: limits.interestMaxCount })}
      </Text>
      <ChipGroup label={t('form.interests')} role="group">
        {[...PRESET_INTERESTS, ...ownInterests].map((interest) => (
          <Chip
            key={interest}
            role="checkbox"
            label={getInterestLabel(interest)}
            trailingIcon={isPresetInterest(interest) ? undefined : X}
            selected={interests.includes(interest)}
            disabled={isFull && !interests.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </ChipGroup>
      {(!isFull || typedText !== '') && (
        <TextField
          key={fieldKey}
          label={t('form.ownInterest')}
          labelHidden
          placeholder={t('form.ownInterest')}
          defaultValue=""
          error={describeError(typedError)}
          returnKeyType="done"
          onChangeText={onChangeTypedText}
          onSubmitEditing={addTypedText}
          accessory={<IconButton icon={Plus} label={t('form.addInterest')} color="link" onPress={addTypedText} />}
        />
      )}
    </Section>
  );
}
