import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import type { Recording } from '../../../device';

export function RecordingControls({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['essays', 'common']);
  const isPaused = useSyncExternalStore(recording.subscribe, () => recording.getStatus().state === 'paused');
  return (
    <ButtonRow>
      {isPaused ? (
        <Button variant="secondary" icon={Mic} label={t('recorder.resume')} onPress={recording.resume} />
      ) : (
        <Button variant="secondary" icon={Pause} label={t('recorder.pause')} onPress={recording.pause} />
      )}
      <Button icon={Check} label={t('common:save')} onPress={() => void recording.stop()} />
    </ButtonRow>
  );
}
