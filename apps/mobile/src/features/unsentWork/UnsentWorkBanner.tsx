import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../components';
import { useAppNavigation } from '../../routes';
import { useHasSyncStorageError } from '../../sync';
import { useSyncIssues } from './syncIssues';

/** Leads to work that could not be sent. Renders nothing when there is none. */
export function UnsentWorkBanner() {
  const { t } = useTranslation('unsentWork');
  const navigation = useAppNavigation();
  const count = useSyncIssues().length;
  const hasStorageError = useHasSyncStorageError();

  if (count === 0) return <ErrorNotice error={hasStorageError ? 'device_storage_full' : null} />;
  return (
    <Notice
      tone="warning"
      title={t('banner.title', { count })}
      message={t('banner.message')}
      action={{ label: t('banner.action'), onPress: () => navigation.navigate('UnsentWork') }}
    />
  );
}
