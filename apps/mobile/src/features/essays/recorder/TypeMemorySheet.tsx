import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../../components';
import { normalizeText } from '../../../text';
import type { Essay } from '../essay';
import { useClipActions } from '../useClips';
import { isMemoryTooLong, MemoryField } from './MemoryField';

interface TypeMemorySheetProps {
  essay: Essay;
  question: string;
  draft: string;
  visible: boolean;
  onChangeDraft: (text: string) => void;
  onClose: () => void;
}

/** Closing the sheet in any way saves the memory, so there is no way to lose it by a stray tap. */
export function TypeMemorySheet({ essay, question, draft, visible, onChangeDraft, onClose }: TypeMemorySheetProps) {
  const { t } = useTranslation('essays');
  const { addTypedClip } = useClipActions(essay.id);
  const text = normalizeText(draft);
  const isValid = text !== '' && !isMemoryTooLong(text);

  function saveAndClose() {
    if (isValid) {
      void addTypedClip(text, question);
      onChangeDraft('');
    }
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('typing.title')}
      onClose={saveAndClose}
      footer={<Button label={t('typing.save')} disabled={!isValid} onPress={saveAndClose} />}
    >
      <Text color="textMuted" language={essay.language}>
        {question}
      </Text>
      <MemoryField
        label={t('typing.label')}
        language={essay.language}
        text={draft}
        onChangeText={onChangeDraft}
        editable={visible}
        autoFocus
      />
    </Sheet>
  );
}
