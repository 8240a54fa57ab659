import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { JournalEntryRow } from '@/components/journal/JournalEntryRow';
import { WeekStrip } from '@/components/journal/WeekStrip';
import { PagedCardList } from '@/components/PagedCardList';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/design';
import type { LocalDate } from '@/domain/localDate';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { usePagedStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { getJournalPage, type JournalEntry } from '@/services/journal/reflections';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const today = useToday();
  const list = usePagedStoreQuery<JournalEntry, LocalDate>(
    ['journal', getEditionsKey(active)],
    ['reflection', 'textVersion'],
    (services, cursor) => getJournalPage(services, active, cursor),
  );

  const emptyState = (
    <EmptyState
      icon="feather"
      title={t('journal.list.emptyTitle')}
      message={t('journal.list.emptyMessage')}
      action={{
        label: t('journal.list.emptyAction'),
        icon: 'feather',
        onPress: () => navigation.navigate('Reflect', { localDate: today }),
      }}
    />
  );
  const actions = (
    <>
      <IconButton
        icon="search"
        color="onHeader"
        label={t('journal.list.search')}
        onPress={() => navigation.navigate('JournalSearch')}
      />
      <IconButton
        icon="calendar"
        color="onHeader"
        label={t('journal.calendar.title')}
        onPress={() => navigation.navigate('JournalCalendar')}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('app.tabs.journal')} actions={actions} />}>
      <PagedCardList
        list={list}
        getKey={({ reflection }) => reflection.item.id}
        getItemType={({ monthCount }) => (monthCount === undefined ? 'entry' : 'monthStart')}
        renderItem={(entry) => <JournalEntryRow entry={entry} />}
        header={<WeekStrip entries={list.items ?? []} />}
        emptyState={emptyState}
        paddingTop={SPACING.lg}
      />
    </Screen>
  );
}
