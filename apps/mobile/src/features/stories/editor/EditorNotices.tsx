import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { ErrorNotice, Notice } from '../../../components';
import { spacing } from '../../../theme';
import { useReopenStory, useRetryStory, useTranslateStory } from '../queries';
import type { Story } from '../story';
import { ChangeStatus } from './ChangeStatus';
import { useErrorToast } from './useErrorToast';

/** What the server is doing with the story, or failed to do. Takes no room when there is nothing to say. */
export function EditorNotices({ story, currentIndex }: { story: Story; currentIndex: number }) {
  const { status, translation } = story;
  return (
    <View style={styles.notices}>
      {status === 'draft' && <DraftReopening storyId={story.id} />}
      {status === 'failed' && <FailureNotice story={story} />}
      {status === 'ready' && <ChangeStatus story={story} currentIndex={currentIndex} />}
      {status === 'ready' && translation?.status === 'failed' && (
        <TranslationFailureNotice storyId={story.id} translation={translation} />
      )}
    </View>
  );
}

/** A duplicate is a draft until it is opened for editing. */
function DraftReopening({ storyId }: { storyId: string }) {
  const isOnline = useIsOnline();
  const { mutate: reopenStory, error } = useReopenStory(storyId);
  useEffect(() => {
    if (isOnline) reopenStory();
  }, [isOnline, reopenStory]);
  return <ErrorNotice error={error} onRetry={() => reopenStory()} />;
}

function FailureNotice({ story }: { story: Story }) {
  const { t } = useTranslation(['stories', 'common']);
  const errorToast = useErrorToast();
  const retry = useRetryStory(story.id);
  return (
    <Notice
      tone="danger"
      title={t('failure.title')}
      message={t(`failure.reason.${story.failureReason ?? 'internal'}`)}
      action={{ label: t('common:retry'), onPress: () => retry.mutate(undefined, errorToast) }}
    />
  );
}

function TranslationFailureNotice({
  storyId,
  translation,
}: {
  storyId: string;
  translation: NonNullable<Story['translation']>;
}) {
  const { t } = useTranslation(['stories', 'common']);
  const errorToast = useErrorToast();
  const translate = useTranslateStory(storyId);
  return (
    <Notice
      tone="danger"
      title={t('translation.failed')}
      message={t(`failure.reason.${translation.failureReason ?? 'internal'}`)}
      action={{
        label: t('common:retry'),
        onPress: () => translate.mutate({ language: translation.language }, errorToast),
      }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
});
