import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../../api';
import { Button, EmptyState, ErrorNotice, Screen, useAnnouncement } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { useRetryStory } from '../queries';
import type { Story } from '../story';
import { IdeaSummary } from './IdeaSummary';

export function StoryFailure({ story, onRead }: { story: Story; onRead: () => void }) {
  const { t } = useTranslation(['stories', 'common']);
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const retry = useRetryStory(story.id);
  useAnnouncement(t('failure.title'));

  const otherAction =
    story.pages.length > 0
      ? { label: t('failure.readPages'), onPress: onRead }
      : { label: t('failure.newIdea'), onPress: () => navigation.replace('NewStory', { childId: story.childId }) };

  return (
    <Screen
      narrow
      footer={
        <>
          <ErrorNotice error={retry.error} />
          <Button
            icon={RotateCw}
            label={t('common:retry')}
            loading={retry.isPending}
            disabledReason={offlineReason}
            onPress={() => retry.mutate()}
          />
          <Button variant="text" {...otherAction} />
        </>
      }
    >
      <EmptyState
        failed
        title={t('failure.title')}
        message={`${t(`failure.reason.${story.failureReason ?? 'internal'}`)}\n${t('failure.kept')}`}
      />
      <IdeaSummary story={story} />
    </Screen>
  );
}
