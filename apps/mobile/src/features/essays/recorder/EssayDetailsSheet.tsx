import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '../../../components';
import { useSyncQueue } from '../../../sync';
import { getEssayRecord, type Essay } from '../essay';
import { essayDetailsUpdate } from '../operations';
import { EssayDetailsFields } from '../start/EssayDetailsFields';
import { useEssayDetailsForm } from '../start/useEssayDetailsForm';

interface EssayDetailsSheetProps {
  essay: Essay;
  visible: boolean;
  onClose: () => void;
}

export function EssayDetailsSheet({ essay, visible, onClose }: EssayDetailsSheetProps) {
  const { t } = useTranslation(['essays', 'common']);
  const queue = useSyncQueue();
  const { id: essayId, storytellerName, language, topic } = essay;
  const form = useEssayDetailsForm({ storytellerName, language, topic });
  const willTranscribeAgain = form.details.language !== language && essay.clips.some((clip) => clip.audioKey !== null);

  function saveDetails() {
    const details = form.validate();
    if (details === null) return;
    void queue.enqueue(essayDetailsUpdate, getEssayRecord(essayId), { essayId, details });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('details.title')}
      onClose={onClose}
      footer={
        <>
          {willTranscribeAgain && <Notice tone="info" message={t('details.languageChange')} />}
          <Button label={t('common:save')} onPress={saveDetails} />
        </>
      }
    >
      <EssayDetailsFields form={form} />
    </Sheet>
  );
}
