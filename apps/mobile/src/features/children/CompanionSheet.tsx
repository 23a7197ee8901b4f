import { companionKindValues, limits, type Schemas } from '@dotori/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Chip, ChipGroup, Sheet, TextField } from '../../components';
import { normalizeText } from '../../text';
import { checkLength, checkName, type FieldError } from './childDraft';
import { COMPANION_ICONS } from './companionIcons';
import { useDescribeFieldError } from './useDescribeFieldError';

type Companion = Schemas['Companion'];

interface CompanionSheetProps {
  visible: boolean;
  /** Absent for a new companion. */
  companion: Companion | undefined;
  /** A story names its companions, so their names must differ. */
  takenNames: string[];
  onSave: (companion: Companion) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function CompanionSheet({ visible, companion, takenNames, onSave, onRemove, onClose }: CompanionSheetProps) {
  const { t } = useTranslation(['children', 'common']);
  const describeError = useDescribeFieldError();
  const [kind, setKind] = useState(companion?.kind ?? 'friend');
  const [name, setName] = useState(companion?.name ?? '');
  const [description, setDescription] = useState(companion?.description ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const nameError: FieldError | undefined = takenNames.includes(normalizeText(name))
    ? { key: 'nameTaken' }
    : checkName(name, limits.companionNameMaxLength);
  const descriptionError = checkLength(description, limits.companionDescriptionMaxLength);

  function submitCompanion() {
    setIsSubmitted(true);
    if (!nameError && !descriptionError)
      onSave({ kind, name: normalizeText(name), description: normalizeText(description) });
  }

  return (
    <Sheet
      visible={visible}
      title={t(companion ? 'companions.edit' : 'companions.add')}
      onClose={onClose}
      footer={
        <ButtonRow>
          {companion && <Button variant="secondary" label={t('common:remove')} onPress={onRemove} />}
          <Button label={t('common:done')} onPress={submitCompanion} />
        </ButtonRow>
      }
    >
      <ChipGroup label={t('companions.kindLabel')} role="radiogroup">
        {companionKindValues.map((value) => (
          <Chip
            key={value}
            role="radio"
            icon={COMPANION_ICONS[value]}
            label={t(`companions.kind.${value}`)}
            selected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('form.name')}
        defaultValue={name}
        autoCapitalize="words"
        autoCorrect={false}
        error={isSubmitted ? describeError(nameError) : undefined}
        onChangeText={setName}
      />
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        label={t('companions.description')}
        placeholder={t(`companions.example.${kind}`)}
        defaultValue={description}
        characterLimit={limits.companionDescriptionMaxLength}
        error={describeError(descriptionError)}
        onChangeText={setDescription}
      />
    </Sheet>
  );
}
