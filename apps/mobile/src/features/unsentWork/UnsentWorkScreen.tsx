import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, Text } from '../../components';
import type { ScreenProps } from '../../routes';
import { useSyncIssues } from './syncIssues';
import { UnsentItemCard } from './UnsentItemCard';

export function UnsentWorkScreen({ navigation }: ScreenProps<'UnsentWork'>) {
  const { t } = useTranslation(['unsentWork', 'common']);
  const items = useSyncIssues();

  return (
    <Screen senior title={t('title')}>
      {items.length === 0 ? (
        <EmptyState
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Text color="textMuted">{t('introduction')}</Text>
      )}
      {items.map((item) => (
        <UnsentItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
