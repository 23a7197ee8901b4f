import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, even stale, and otherwise says why there is none. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <LoadingState>{skeleton}</LoadingState>;
  if (hasErrorCode(query.error, 'offline')) {
    return <EmptyState title={t('offline.unavailableTitle')} message={t('offline.unavailableMessage')} />;
  }
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
