import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { JournalEntryRow } from '@/components/journal/JournalEntryRow';
import { WeekStrip } from '@/components/journal/WeekStrip';
import { Screen, useListContentStyle } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { SPACING } from '@/constants/design';
import type { LocalDate } from '@/domain/localDate';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { usePagedStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { getJournalPage, type JournalEntry } from '@/services/journal/reflections';

/** FlashList would otherwise hold its position and leave a new first entry above the viewport. */
const NO_POSITION_ANCHOR = { disabled: true };

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>): ReactNode {
  const { t } = useTranslation();
  const active = useActiveEdition();
  const today = useToday();
  const contentStyle = useListContentStyle();
  const { items, isError, loadMore, retry } = usePagedStoreQuery<JournalEntry, LocalDate>(
    ['journal', getEditionsKey(active)],
    ['reflection', 'textVersion'],
    (services, cursor) => getJournalPage(services, active, cursor),
  );

  function renderFooter(): ReactNode {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!items) return <SkeletonList rowCount={4} style={styles.skeleton} />;
    if (items.length > 0) return null;
    return (
      <EmptyState
        title={t('journal.list.emptyTitle')}
        message={t('journal.list.emptyMessage')}
        action={{
          label: t('journal.list.emptyAction'),
          icon: 'feather',
          onPress: () => navigation.navigate('Reflect', { localDate: today }),
        }}
      />
    );
  }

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
      <FlashList
        data={items}
        keyExtractor={({ reflection }) => reflection.item.id}
        getItemType={({ monthCount }) => (monthCount === undefined ? 'entry' : 'monthStart')}
        renderItem={({ item }) => <JournalEntryRow entry={item} />}
        ListHeaderComponent={WeekStrip}
        ListFooterComponent={<>{renderFooter()}</>}
        onEndReached={loadMore}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: SPACING.md } });
