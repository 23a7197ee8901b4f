import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../../api';
import { Button, EmptyState, ErrorNotice, Screen, useAnnouncement } from '../../../components';
import { useAppNavigation } from '../../../routes';
import type { Essay } from '../essay';
import { useEssayWriting } from '../useEssayWriting';
import { getFailureMessageKey } from './failureMessage';

export function FailedEssay({ essay }: { essay: Essay }) {
  const { t } = useTranslation(['essays', 'common']);
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const writing = useEssayWriting(essay, t('common:retry'));
  useAnnouncement(t('failure.title'));

  return (
    <Screen
      senior
      title={t('editor.title')}
      footer={
        <>
          <ErrorNotice error={writing.error} />
          <Button
            icon={RotateCw}
            label={t('common:retry')}
            disabledReason={offlineReason}
            loading={writing.isPending}
            onPress={writing.requestWriting}
          />
          <Button
            variant="secondary"
            label={t('failure.openRecorder')}
            onPress={() => navigation.navigate('MemoryRecorder', { essayId: essay.id })}
          />
        </>
      }
    >
      <EmptyState failed title={t('failure.title')} message={t(getFailureMessageKey(essay.failureReason))} />
      {writing.dialog}
    </Screen>
  );
}
