import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyIllustration } from '@/components/EmptyIllustration';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { CalendarSkeleton } from '@/components/journal/CalendarSkeleton';
import { JournalEntryRow } from '@/components/journal/JournalEntryRow';
import { MonthCalendar } from '@/components/journal/MonthCalendar';
import { ScrollScreen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { getMonthStart } from '@/domain/calendar';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/routes';
import { getJournalMonthRange, listMonthEntries } from '@/services/journal/reflections';

export function JournalCalendarScreen({ navigation }: StackScreenProps<'JournalCalendar'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const { data, isPending, isError, refetch } = useStoreQuery(
    ['journalMonth', monthStart, today, getEditionsKey(active)],
    ['reflection', 'textVersion'],
    async (services) => ({
      range: await getJournalMonthRange(services, today),
      entries: await listMonthEntries(services, active, monthStart),
    }),
    { placeholderData: keepPreviousData },
  );
  const answerAction = {
    label: t('journal.list.emptyAction'),
    icon: 'feather',
    onPress: () => navigation.navigate('Reflect', { localDate: today }),
  } as const;
  return (
    <ScrollScreen header={<Header title={t('journal.calendar.title')} onBack={() => navigation.goBack()} />}>
      {isPending && <CalendarSkeleton />}
      {isError && <ErrorState onRetry={refetch} />}
      {data && (
        <MonthCalendar
          {...data.range}
          monthStart={monthStart}
          answeredDates={data.entries.map(({ reflection }) => reflection.item.localDate)}
          onChangeMonth={setMonthStart}
        />
      )}
      {data?.entries.length === 0 && (
        <EmptyState
          title={t('journal.calendar.empty')}
          illustration={<EmptyIllustration icon="feather" isSmall />}
          action={monthStart === getMonthStart(today) ? answerAction : undefined}
        />
      )}
      {data && data.entries.length > 0 && (
        <>
          <SectionHeading title={t('journal.list.reflectionCount', { count: data.entries.length })} />
          {data.entries.map((entry) => (
            <JournalEntryRow key={entry.reflection.item.id} entry={entry} />
          ))}
        </>
      )}
    </ScrollScreen>
  );
}
