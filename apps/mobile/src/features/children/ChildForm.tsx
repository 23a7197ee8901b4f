import { genderValues, limits, type Schemas } from '@dotori/api-types';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOfflineReason } from '../../api';
import {
  Button,
  Chip,
  ChipGroup,
  DiscardChangesDialog,
  ErrorNotice,
  FieldError,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useDevice } from '../../device';
import { spacing, useIsCompact } from '../../theme';
import { AvatarBuilder } from './AvatarBuilder';
import { checkChildDraft, type ChildDraft, createChildDraft, toChildInput } from './childDraft';
import { CompanionList } from './CompanionList';
import { DeleteChildRow } from './DeleteChildRow';
import { InterestPicker } from './InterestPicker';
import { addTypedInterests } from './interests';
import { useSaveChild } from './queries';
import { useDescribeFieldError } from './useDescribeFieldError';

interface ChildFormProps {
  /** Absent for a new profile. */
  child?: Schemas['Child'];
  title: string;
  submitLabel: string;
  /** Called once the profile is saved or deleted. Its identity must be stable. */
  onDone?: () => void;
}

/** A whole screen. */
export function ChildForm({ child, title, submitLabel, onDone }: ChildFormProps) {
  const { t } = useTranslation(['children', 'common']);
  const { crypto } = useDevice();
  const offlineReason = useOfflineReason();
  const isCompact = useIsCompact();
  const describeError = useDescribeFieldError();
  const [id] = useState(() => child?.id ?? crypto.createUuid());
  const [initialDraft] = useState(() => createChildDraft(child));
  const [draft, setDraft] = useState(initialDraft);
  const [typedInterest, setTypedInterest] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const saveChild = useSaveChild({ id, isNew: !child });

  // Leaving waits for a render, in which the discard guard turns off.
  useEffect(() => {
    if (isDone) onDone?.();
  }, [isDone, onDone]);

  const completeDraft = { ...draft, interests: addTypedInterests(draft.interests, typedInterest) };
  const errors = checkChildDraft(completeDraft);
  const isValid = !Object.values(errors).some(Boolean);
  const shownErrors = isSubmitted ? errors : undefined;
  const updateDraft = (change: Partial<ChildDraft>) => setDraft((current) => ({ ...current, ...change }));

  function submitDraft() {
    setIsSubmitted(true);
    if (isValid) saveChild.mutate(toChildInput(completeDraft), { onSuccess: () => setIsDone(true) });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={saveChild.error} />
          <FieldError message={isSubmitted && !isValid ? t('errors.summary') : null} />
          <Button
            label={submitLabel}
            loading={saveChild.isPending}
            disabledReason={offlineReason}
            onPress={submitDraft}
          />
        </>
      }
    >
      <AvatarBuilder appearance={draft.appearance} onChange={(appearance) => updateDraft({ appearance })} />
      <View style={isCompact ? styles.stackedFields : styles.fieldRow}>
        <TextField
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          defaultValue={initialDraft.name}
          autoCapitalize="words"
          autoCorrect={false}
          error={describeError(shownErrors?.name)}
          onChangeText={(name) => updateDraft({ name })}
          style={!isCompact && styles.nameField}
        />
        <TextField
          label={t('form.age')}
          defaultValue={initialDraft.age}
          placeholder={t('common:range', { from: limits.childMinAge, to: limits.childMaxAge })}
          inputMode="numeric"
          error={describeError(shownErrors?.age)}
          onChangeText={(age) => updateDraft({ age })}
          style={!isCompact && styles.ageField}
        />
      </View>
      <View style={styles.genderField}>
        <Text variant="label">{t('form.gender')}</Text>
        <ChipGroup label={t('form.gender')} role="radiogroup">
          {genderValues.map((gender) => (
            <Chip
              key={gender}
              role="radio"
              label={t(`gender.${gender}`)}
              selected={gender === draft.gender}
              onPress={() => updateDraft({ gender })}
            />
          ))}
        </ChipGroup>
      </View>
      <InterestPicker
        interests={draft.interests}
        typedText={typedInterest}
        error={shownErrors?.interests}
        onChange={(interests) => updateDraft({ interests })}
        onChangeTypedText={setTypedInterest}
      />
      <CompanionList companions={draft.companions} onChange={(companions) => updateDraft({ companions })} />
      {child && <DeleteChildRow child={child} onDeleted={() => setIsDone(true)} />}
      <DiscardChangesDialog hasChanges={!isDone && JSON.stringify(completeDraft) !== JSON.stringify(initialDraft)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stackedFields: { gap: spacing.lg },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  nameField: { flex: 2 },
  ageField: { flex: 1 },
  genderField: { gap: spacing.sm },
});
