import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useDevice } from '../../../device';
import { useRecordingJournal } from './useRecordingJournal';

/** When an account opens, saves the recording that a kill or an expired session interrupted. */
export function RecordingRecovery() {
  const { t } = useTranslation('essays');
  const { crashReporter } = useDevice();
  const showToast = useToast();
  const { entry, saveRecording } = useRecordingJournal();

  const recoverRecording = useEffectEvent(async () => {
    if (entry && (await saveRecording(entry)) === 'saved') showToast(t('recorder.recovered'), { tone: 'success' });
  });

  useEffect(() => {
    recoverRecording().catch(crashReporter.recordError);
  }, [crashReporter]);

  return null;
}
