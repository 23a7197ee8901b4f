import type { Schemas } from '@dotori/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, QueryState, SegmentedControl } from '../../components';
import { useAppNavigation } from '../../routes';
import { ConversationCard } from './ConversationCard';
import { MoodCalendar } from './MoodCalendar';
import { MoodChart } from './MoodChart';
import { MoodFaceGrid } from './MoodFaceGrid';
import { getPeriod, type PeriodUnit } from './period';
import { PeriodStepper } from './PeriodStepper';
import { PeriodStories } from './PeriodStories';
import { useMoodEntries } from './queries';
import { buildMoodReport } from './report';
import { ReportSkeleton } from './ReportSkeleton';
import { SummaryCard } from './SummaryCard';

const periodUnits: PeriodUnit[] = ['week', 'month'];

export function ChildReport({ child }: { child: Schemas['Child'] }) {
  const { t } = useTranslation('moods');
  const navigation = useAppNavigation();
  const [{ unit, offset }, setSelection] = useState<{ unit: PeriodUnit; offset: number }>({ unit: 'week', offset: 0 });
  const period = getPeriod(unit, new Date(), offset);
  const entriesQuery = useMoodEntries(child.id, period);
  const isCurrent = offset === 0;
  const newStoryAction = {
    label: t('notEnough.action'),
    onPress: () => navigation.navigate('NewStory', { childId: child.id }),
  };

  return (
    <>
      <View>
        <SegmentedControl
          label={t('period.label')}
          options={periodUnits.map((value) => ({ value, label: t(`period.${value}.name`) }))}
          value={unit}
          onChange={(value) => setSelection({ unit: value, offset: 0 })}
        />
        <PeriodStepper
          period={period}
          isCurrent={isCurrent}
          onStep={(step) => setSelection({ unit, offset: offset + step })}
        />
      </View>
      <QueryState query={entriesQuery} skeleton={<ReportSkeleton />}>
        {(entries) => {
          const report = buildMoodReport(entries);
          return (
            <>
              {report ? (
                <>
                  <SummaryCard report={report} />
                  <MoodChart counts={report.counts} />
                  <MoodCalendar period={period} entries={entries} moodStreak={report.moodStreak} />
                  <ConversationCard mood={report.topMoods[0]} />
                </>
              ) : (
                <EmptyState
                  art={<MoodFaceGrid />}
                  title={t('notEnough.title')}
                  message={t(isCurrent ? 'notEnough.current' : 'notEnough.past')}
                  action={isCurrent ? newStoryAction : undefined}
                />
              )}
              <PeriodStories
                title={t(isCurrent ? `period.${unit}.currentStories` : `period.${unit}.pastStories`)}
                unit={unit}
                entries={entries}
              />
            </>
          );
        }}
      </QueryState>
    </>
  );
}
