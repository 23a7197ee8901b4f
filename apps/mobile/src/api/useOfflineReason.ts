import { useTranslation } from 'react-i18next';

import { useIsOnline } from './ApiContext';

/** The `disabledReason` of a control that needs the server. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('offline.reason');
}
