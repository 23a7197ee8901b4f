import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import { Text, TextField, useAnnouncement } from '../../../components';
import type { Language } from '../../../locales';
import type { SyncedText } from '../../../sync';
import { EssayPageCard } from './EssayPageCard';
import { findTextError } from './textRules';

interface EssayTextFieldsProps {
  title: SyncedText;
  body: SyncedText;
  language: Language;
}

export function EssayTextFields({ title, body, language }: EssayTextFieldsProps) {
  const { t } = useTranslation('essays');
  const isOnline = useIsOnline();
  const titleError = findTextError('title', title.text);
  const bodyError = findTextError('body', body.text);
  const isWaiting = !isOnline && (title.status === 'pending' || body.status === 'pending');
  useAnnouncement(isWaiting ? t('editor.savedOffline') : null);

  return (
    <EssayPageCard>
      <Text variant="caption" color={isWaiting ? 'warning' : 'textMuted'}>
        {t(isWaiting ? 'editor.savedOffline' : 'editor.hint')}
      </Text>
      <TextField
        key={title.inputKey}
        label={t('editor.titleField.label')}
        placeholder={t('editor.titleField.label')}
        labelHidden
        bare
        textVariant="title"
        maxFontSizeMultiplier={1.5}
        language={language}
        defaultValue={title.text}
        onChangeText={title.setText}
        error={titleError && t(titleError)}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
      />
      <TextField
        key={body.inputKey}
        label={t('editor.bodyField.label')}
        labelHidden
        bare
        textVariant="book"
        language={language}
        defaultValue={body.text}
        onChangeText={body.setText}
        error={bodyError && t(bodyError)}
        multiline
        scrollEnabled={false}
        minHeight={240}
      />
    </EssayPageCard>
  );
}
