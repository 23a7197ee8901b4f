import { limits } from '@dotori/api-types';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../../api';
import { Button, ErrorNotice, Sheet } from '../../../components';
import { normalizeText } from '../../../text';
import { DictationField } from '../../dictation';
import { type ChangeRequest, useRequestChange } from '../queries';
import type { Story } from '../story';
import { useLengthError } from '../useLengthError';

interface ChangeSheetProps extends Omit<ChangeRequest, 'instruction'> {
  story: Story;
  visible: boolean;
  onClose: () => void;
}

/** Asks for the words of "Continue with an idea" or "Change this page". They stay until the server has them. */
export function ChangeSheet({ story, kind, pageIndex, visible, onClose }: ChangeSheetProps) {
  const { t } = useTranslation('stories');
  const offlineReason = useOfflineReason();
  const requestChange = useRequestChange(story.id);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const instruction = normalizeText(text);
  const lengthError = useLengthError(text, limits.instructionMaxLength);
  const isBookFull = kind === 'continue' && story.pages.length >= limits.storyPageMaxCount;

  function submitInstruction() {
    setIsSubmitted(true);
    if (instruction === '' || lengthError) return;
    requestChange.mutate(
      { kind, pageIndex, instruction },
      {
        onSuccess: () => {
          setText('');
          setIsSubmitted(false);
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t(`change.${kind}.label`)}
      onClose={onClose}
      footer={
        <Button
          icon={Sparkles}
          label={t(`change.${kind}.submit`)}
          loading={requestChange.isPending}
          disabledReason={offlineReason}
          onPress={submitInstruction}
        />
      }
    >
      <DictationField
        labelHidden
        minHeight={96}
        label={t(`change.${kind}.label`)}
        placeholder={t(`change.${kind}.placeholder`)}
        hint={isBookFull ? t('change.bookFull', { limit: limits.storyPageMaxCount }) : t(`change.${kind}.hint`)}
        defaultValue={text}
        editable={visible}
        language={story.language}
        characterLimit={limits.instructionMaxLength}
        error={isSubmitted && instruction === '' ? t('change.required') : lengthError}
        onChangeText={setText}
      />
      <ErrorNotice error={requestChange.error} />
    </Sheet>
  );
}
