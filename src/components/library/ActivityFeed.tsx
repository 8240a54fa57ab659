import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '@/constants/limits';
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

const DELETED_MESSAGE_KEYS = {
  chapterRead: 'search.library.readingRemoved',
  reflection: 'journal.reflection.deleted',
  note: 'journal.note.deleted',
} as const;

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
    void deleteWithUndo([record], t(DELETED_MESSAGE_KEYS[record.type]));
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
        title={t('journal.reflection.deleteTitle')}
        message={t('journal.deleteMessage', { count: RETENTION_DAYS })}
        actions={[
          {
            label: t('common.delete'),
            variant: 'destructive',
            onPress: () => reflectionToDelete && deleteRecord(reflectionToDelete),
          },
        ]}
        onClose={() => setReflectionToDelete(null)}
      />
    </>
  );
}
