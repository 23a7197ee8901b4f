import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { EmptyState, ProseSkeleton, QueryState, Screen, Skeleton } from '../../components';
import { useAppNavigation } from '../../routes';
import { useFilteredSyncItems, useSyncQueue } from '../../sync';
import type { Essay } from './essay';
import { useEssay } from './queries';

interface EssayLoaderProps {
  essayId: string;
  /** Renders the whole screen. */
  children: (essay: Essay) => ReactNode;
}

/** Shows the loading, error and deleted states of a screen that is about one essay. */
export function EssayLoader({ essayId, children }: EssayLoaderProps) {
  const { t } = useTranslation('essays');
  const query = useEssay(essayId);
  const isDeleted = hasErrorCode(query.error, 'not_found');
  if (query.data && !isDeleted) return <Fragment key={essayId}>{children(query.data)}</Fragment>;

  const skeleton = (
    <>
      <Skeleton height={60} />
      <ProseSkeleton />
    </>
  );
  return (
    <Screen senior title={t('editor.title')}>
      {isDeleted ? (
        <DeletedEssay essayId={essayId} />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}

function DeletedEssay({ essayId }: { essayId: string }) {
  const { t } = useTranslation(['essays', 'unsentWork']);
  const navigation = useAppNavigation();
  const queue = useSyncQueue();
  const hasUnsentWork =
    useFilteredSyncItems((item) => item.record.id === essayId && !!queue.getContent(item)).length > 0;

  return hasUnsentWork ? (
    <EmptyState
      title={t('deleted.title')}
      message={t('unsentWork:orphaned.message')}
      action={{
        label: t('unsentWork:keepInNewEssay'),
        onPress: () => navigation.replace('NewEssay', { recoveredRecordId: essayId }),
      }}
    />
  ) : (
    <EmptyState
      title={t('deleted.title')}
      message={t('deleted.message')}
      action={{ label: t('openLibrary'), onPress: () => navigation.popTo('Tabs', { screen: 'Library' }) }}
    />
  );
}
