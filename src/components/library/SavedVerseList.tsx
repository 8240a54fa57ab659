import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HighlightColor } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { useSavedVerses } from '@/hooks/useLibrary';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import { useDeleteWithUndo } from '@/hooks/useWrite';

import { PagedCardList } from '../PagedCardList';
import { PassageCard } from '../passages/PassageCard';
import { SwipeToDelete } from '../SwipeToDelete';

interface SavedVerseListProps {
  type: 'favorite' | 'highlight';
  color?: HighlightColor;
  emptyState: ReactNode;
}

export function SavedVerseList({ type, color, emptyState }: SavedVerseListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const list = useSavedVerses(type, color);
  const openAnchor = useOpenAnchor();
  const deleteWithUndo = useDeleteWithUndo();
  const deletedMessage = t(type === 'favorite' ? 'app.verseRemoved' : 'search.library.highlightRemoved');
  return (
    <PagedCardList
      list={list}
      getKey={({ item }) => item.id}
      emptyState={emptyState}
      renderItem={({ item, records, reference, passage }) => (
        <SwipeToDelete onDelete={() => void deleteWithUndo(records, deletedMessage)}>
          {(actionProps) => (
            <PassageCard
              {...actionProps}
              reference={reference}
              passage={passage}
              tint={item.type === 'highlight' ? item.color : undefined}
              caption={formatTimestamp(item.createdAt, 'dayMonthYear')}
              onPress={() => openAnchor(item)}
            />
          )}
        </SwipeToDelete>
      )}
    />
  );
}
