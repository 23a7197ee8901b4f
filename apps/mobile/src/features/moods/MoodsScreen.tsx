import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../components';
import { useAppNavigation } from '../../routes';
import { useChildren } from '../children';
import { PinGate, useGuardianLock } from '../guardian';
import { ChildReport } from './ChildReport';
import { ChildSwitcher } from './ChildSwitcher';
import { MoodFaceGrid } from './MoodFaceGrid';
import { ReportSkeleton } from './ReportSkeleton';

export function MoodsScreen() {
  const { t } = useTranslation('moods');
  const navigation = useAppNavigation();
  const isUnlocked = useGuardianLock().unlockState !== 'locked';
  const childrenQuery = useChildren();
  const [childId, setChildId] = useState<string | null>(null);
  const profiles = childrenQuery.data ?? [];
  const child = profiles.find((profile) => profile.id === childId) ?? profiles[0];

  return (
    <Screen
      largeTitle
      title={t('title')}
      headerRight={isUnlocked && child && <ChildSwitcher profiles={profiles} child={child} onChange={setChildId} />}
    >
      <PinGate>
        <QueryState query={childrenQuery} skeleton={<ReportSkeleton />}>
          {() =>
            child ? (
              <ChildReport child={child} />
            ) : (
              <EmptyState
                art={<MoodFaceGrid />}
                title={t('notEnough.title')}
                message={t('notEnough.noChild')}
                action={{ label: t('notEnough.action'), onPress: () => navigation.navigate('NewStory') }}
              />
            )
          }
        </QueryState>
      </PinGate>
    </Screen>
  );
}
