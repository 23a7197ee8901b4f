import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import { Button, ConfirmDialog } from '../../../components';
import type { Language } from '../../../locales';
import { useTranslateStory } from '../queries';
import { useErrorToast } from './useErrorToast';

interface UpdateTranslationButtonProps {
  storyId: string;
  language: Language;
  /** The user's own wording is replaced only after a confirmation. */
  isEdited: boolean;
}

export function UpdateTranslationButton({ storyId, language, isEdited }: UpdateTranslationButtonProps) {
  const { t } = useTranslation('stories');
  const isOnline = useIsOnline();
  const errorToast = useErrorToast();
  const translate = useTranslateStory(storyId);
  const [isConfirming, setIsConfirming] = useState(false);

  function updateTranslation() {
    setIsConfirming(false);
    translate.mutate({ language, replaceEdited: isEdited }, errorToast);
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={Languages}
        label={t('translation.update')}
        loading={translate.isPending}
        disabled={!isOnline}
        onPress={isEdited ? () => setIsConfirming(true) : updateTranslation}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('translation.replaceTitle')}
        message={t('translation.replaceMessage')}
        confirmLabel={t('translation.update')}
        onConfirm={updateTranslation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
