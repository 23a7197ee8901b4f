import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../routes';
import { ChildCard, ChildCardSkeleton } from './ChildCard';
import { useChildren } from './queries';

export function ChildListScreen({ navigation }: ScreenProps<'ChildList'>) {
  const { t } = useTranslation('children');
  const query = useChildren();
  const addAction = { label: t('add'), icon: Plus, onPress: () => navigation.navigate('ChildForm') };

  return (
    <Screen title={t('title')} footer={query.data?.length ? <Button {...addAction} /> : undefined}>
      <QueryState
        query={query}
        skeleton={
          <>
            <ChildCardSkeleton />
            <ChildCardSkeleton />
          </>
        }
      >
        {(profiles) =>
          profiles.length === 0 ? (
            <EmptyState title={t('empty.title')} message={t('empty.message')} action={addAction} />
          ) : (
            profiles.map((child) => (
              <ChildCard
                key={child.id}
                child={child}
                onEdit={() => navigation.navigate('ChildForm', { childId: child.id })}
                onNewStory={() => navigation.navigate('NewStory', { childId: child.id })}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
