import { limits } from '@dotori/api-types';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useOfflineReason } from '../../api';
import {
  Button,
  ClothCover,
  DiscardChangesDialog,
  ErrorNotice,
  FieldError,
  LanguagePicker,
  Screen,
  Text,
  TextField,
  TextSizeButton,
} from '../../components';
import { useAppNavigation } from '../../routes';
import { spacing, useIsRowStacked, useSizeClassValue } from '../../theme';
import { ChapterPicker } from './ChapterPicker';
import {
  findFieldErrors,
  normalizeFields,
  TEXT_LIMITS,
  type CollectionFields,
  type EssayCollection,
  type FinishedEssay,
  type TextFieldName,
} from './collection';
import { useSaveEssayCollection } from './queries';

interface CollectionFormProps {
  /** Undefined for a new book. */
  collection: EssayCollection | undefined;
  essays: FinishedEssay[];
  initialFields: CollectionFields;
}

export function CollectionForm({ collection, essays, initialFields }: CollectionFormProps) {
  const { t } = useTranslation('essayCollections');
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const isStacked = useIsRowStacked();
  const coverWidth = useSizeClassValue({ compact: 100, regular: 132, wide: 200 });
  const save = useSaveEssayCollection(collection);
  const [editedFields, setEditedFields] = useState(initialFields);
  const [hasChanges, setHasChanges] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  // A chosen essay can be deleted on another device while the form is open.
  const chapters = editedFields.essayIds.flatMap((essayId) => essays.find(({ id }) => id === essayId) ?? []);
  const fields = { ...editedFields, essayIds: chapters.map(({ id }) => id) };
  const errors = findFieldErrors(fields);
  const isValid = Object.keys(errors).length === 0;

  // Navigates in an effect, after the render in which the dialog has stopped guarding the form.
  const savedId = save.data?.id;
  useEffect(() => {
    if (savedId !== undefined) navigation.popTo('EssayCollectionPdf', { collectionId: savedId });
  }, [navigation, savedId]);

  function updateFields(change: Partial<CollectionFields>) {
    setEditedFields((previous) => ({ ...previous, ...change }));
    setHasChanges(true);
  }

  function submitForm() {
    setIsSubmitted(true);
    if (isValid) save.mutate(normalizeFields(fields));
    else if (!errors.essayIds) scrollView.current?.scrollTo({ y: 0 });
  }

  function bindTextField(name: TextFieldName) {
    const error = isSubmitted ? errors[name] : undefined;
    return {
      label: t(`fields.${name}`),
      language: fields.language,
      defaultValue: fields[name],
      error: error && t(`errors.${error}`, { limit: TEXT_LIMITS[name] }),
      onChangeText: (text: string) => updateFields({ [name]: text }),
    };
  }

  const footerError = errors.essayIds
    ? t(`errors.essays.${errors.essayIds}`, { limit: limits.collectionMaxEssays })
    : t('errors.summary');
  return (
    <Screen
      senior
      scrollRef={scrollView}
      title={t('title')}
      headerRight={<TextSizeButton />}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <FieldError message={isSubmitted && !isValid ? footerError : null} />
          <Button
            icon={BookOpen}
            label={t(collection ? 'update' : 'create')}
            disabledReason={offlineReason}
            loading={save.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <ClothCover
          title={fields.title}
          language={fields.language}
          seed={collection?.id ?? ''}
          style={{ width: coverWidth }}
        />
        <View style={[styles.summary, isStacked && styles.stackedSummary]}>
          <Text variant="heading">{t('chapterCount', { count: chapters.length })}</Text>
          <Text variant="caption" color="textMuted">
            {t('description')}
          </Text>
        </View>
      </View>
      <TextField {...bindTextField('title')} />
      <TextField {...bindTextField('storytellerName')} autoCapitalize="words" autoCorrect={false} />
      <TextField {...bindTextField('dedication')} placeholder={t('dedicationExample')} multiline minHeight={84} />
      <View style={styles.group}>
        <Text variant="label">{t('fields.language')}</Text>
        <LanguagePicker
          label={t('fields.language')}
          value={fields.language}
          onChange={(language) => updateFields({ language })}
        />
      </View>
      <ChapterPicker
        essays={essays}
        chapters={chapters}
        onChange={(next) => updateFields({ essayIds: next.map(({ id }) => id) })}
      />
      <DiscardChangesDialog hasChanges={hasChanges && !save.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl },
  summary: { flexBasis: 160, flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  stackedSummary: { flexBasis: '100%' },
  group: { gap: spacing.sm },
});
