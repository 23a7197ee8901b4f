import { limits } from '@dotori/api-types';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../components';
import { languageNames } from '../../../locales';
import { useSyncedText } from '../../../sync';
import { normalizeText } from '../../../text';
import { SyncIssue } from '../../unsentWork';
import type { Story } from '../story';
import { detailEdit, type DetailField, selectDetail } from '../textEdits';
import { useLengthError } from '../useLengthError';

/** The title, its translation and the dedication. Each saves as the user types. */
export function BookDetailFields({ story }: { story: Story }) {
  const { t } = useTranslation('stories');
  const { language, translation } = story;
  return (
    <>
      <DetailInput
        story={story}
        field="title"
        label={t('details.title')}
        language={language}
        limit={limits.titleMaxLength}
        emptyError={t('details.titleRequired')}
      />
      {translation && (
        <DetailInput
          story={story}
          field="translatedTitle"
          label={t('details.translatedTitle', { language: languageNames[translation.language] })}
          language={translation.language}
          limit={limits.titleMaxLength}
          hint={translation.isTitleOutdated ? t('translation.outdated') : undefined}
        />
      )}
      <DetailInput
        story={story}
        field="dedication"
        multiline
        minHeight={76}
        label={t('details.dedication')}
        placeholder={t('details.dedicationPlaceholder', { name: story.childName, lng: language })}
        language={language}
        limit={limits.dedicationMaxLength}
      />
    </>
  );
}

interface DetailInputProps extends TextFieldProps {
  story: Story;
  field: DetailField;
  limit: number;
  emptyError?: string;
}

function DetailInput({ story, field, limit, emptyError, ...fieldProps }: DetailInputProps) {
  const storyId = story.id;
  const { text, inputKey, setText, item } = useSyncedText(
    detailEdit,
    { type: 'story', id: storyId },
    { storyId, field },
    selectDetail(story, field),
  );
  const lengthError = useLengthError(text, limit);
  const error = normalizeText(text) === '' ? emptyError : lengthError;
  return (
    <>
      <TextField key={inputKey} {...fieldProps} defaultValue={text} error={error} onChangeText={setText} />
      {!error && <SyncIssue item={item} />}
    </>
  );
}
