import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/QueryFallback';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { MilestonesCard } from '@/components/progress/MilestonesCard';
import { PercentBar } from '@/components/progress/PercentBar';
import { ProgressCard } from '@/components/progress/ProgressCard';
import { ProgressSkeleton } from '@/components/progress/ProgressSkeleton';
import { ReadingChart } from '@/components/progress/ReadingChart';
import { StreakCards } from '@/components/progress/StreakCards';
import { TestamentsCard } from '@/components/progress/TestamentsCard';
import { ScrollScreen } from '@/components/Screen';
import { groupProgress } from '@/domain/bookProgress';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useJournalStatistics, useReadingProgress } from '@/hooks/useStatistics';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { listReadingDays } from '@/services/readingHistory';

export function ProgressScreen({ navigation }: TabScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const active = useActiveEdition();
  const progressQuery = useReadingProgress();
  const journalQuery = useJournalStatistics();
  const daysQuery = useStoreQuery(
    ['readingDays', active.edition.sha256, today],
    ['chapterRead'],
    (services) => listReadingDays(services, active, today),
    { enabled: useIsFocused() },
  );
  const milestonesQuery = useStoreQuery(['milestones'], ['milestone'], ({ store }) =>
    store.records.listLive('milestone'),
  );
  const header = <Header title={t('app.tabs.progress')} />;
  if (!progressQuery.data || !journalQuery.data || !daysQuery.data || !milestonesQuery.data) {
    return (
      <QueryFallback
        header={header}
        queries={[progressQuery, journalQuery, daysQuery, milestonesQuery]}
        skeleton={<ProgressSkeleton />}
      />
    );
  }

  const { readChapterKeys, percentRead } = progressQuery.data;
  const testaments = groupProgress(active.outline, readChapterKeys);
  return (
    <ScrollScreen header={header}>
      <TestamentsCard percentRead={percentRead} testaments={testaments} />
      <StreakCards streaks={journalQuery.data} />
      <ReadingChart readingDays={daysQuery.data} />
      <MilestonesCard
        milestones={milestonesQuery.data}
        currentStreak={journalQuery.data.currentStreak}
        bestStreak={journalQuery.data.bestStreak}
        readChapterCount={readChapterKeys.size}
        outline={active.outline}
      />
      <ProgressCard title={t('bible.progress.bySection')}>
        {testaments
          .flatMap(({ sections }) => sections)
          .map((counts) => (
            <PercentBar key={counts.section} name={t(`app.sections.${counts.section}`)} counts={counts} />
          ))}
      </ProgressCard>
      <Button
        variant="secondary"
        icon="book-open"
        label={t('bible.progress.byBook')}
        onPress={() => navigation.navigate('Bible', { segment: 'books' })}
      />
    </ScrollScreen>
  );
}
