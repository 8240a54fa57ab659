import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, type LocalDate, parseLocalDate } from '@/domain/localDate';
import type { Reflection } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { useActivityDays } from '@/hooks/useLibrary';
import { useToday } from '@/hooks/useToday';
import { useDeleteWithUndo } from '@/hooks/useWrite';
import type { ActivityDay, ActivityEntry } from '@/services/activity';

import { ConfirmSheet } from '../ConfirmSheet';
import { PagedCardList } from '../PagedCardList';
import { SectionHeading } from '../SectionHeading';
import { SwipeToDelete } from '../SwipeToDelete';
import { ActivityRow } from './ActivityRow';
import { LibraryEmptyState } from './LibraryEmptyState';

function DayHeading({ localDate }: { localDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isThisYear = parseLocalDate(localDate).getFullYear() === parseLocalDate(today).getFullYear();
  const relativeName = [t('search.library.today'), t('search.library.yesterday')][
    countDaysBetween(localDate, today)
  ];
  return (
    <SectionHeading title={relativeName ?? formatDate(localDate, isThisYear ? 'weekdayDayMonth' : 'full')} />
  );
}

export function ActivityFeed(): ReactNode {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const days = useActivityDays();
  const rows = useMemo(() => days.items?.flatMap((day) => [day, ...day.entries]), [days.items]);
  const [reflectionToDelete, setReflectionToDelete] = useState<Reflection | null>(null);

  function deleteRecord(record: ActivityEntry['record']): void {
    setReflectionToDelete(null);
    void deleteWithUndo([record], t(`search.library.deleted.${record.type}`));
  }

  function renderRow(row: ActivityDay | ActivityEntry): ReactElement {
    if ('entries' in row) return <DayHeading localDate={row.localDate} />;
    const { record } = row;
    return (
      <SwipeToDelete
        onDelete={() => (record.type === 'reflection' ? setReflectionToDelete(record) : deleteRecord(record))}
      >
        {(actionProps) => <ActivityRow entry={row} {...actionProps} />}
      </SwipeToDelete>
    );
  }

  return (
    <>
      <PagedCardList
        list={{ ...days, items: rows }}
        getKey={(row) => ('entries' in row ? row.localDate : row.record.id)}
        getItemType={(row) => ('entries' in row ? 'day' : row.record.type)}
        renderItem={renderRow}
        emptyState={<LibraryEmptyState segment="activity" />}
      />
      <ConfirmSheet
        isVisible={reflectionToDelete !== null}
        title={t('search.library.confirmTitle')}
        message={t('search.library.confirmMessage')}
        actions={[
          {
            label: t('common.delete'),
            variant: 'destructive',
            icon: 'trash-2',
            onPress: () => reflectionToDelete && deleteRecord(reflectionToDelete),
          },
        ]}
        onClose={() => setReflectionToDelete(null)}
      />
    </>
  );
}
