import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useLibraryNotes } from '@/hooks/useLibrary';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import { useOpenTextRecord } from '@/hooks/useOpenTextRecord';
import { useDeleteWithUndo } from '@/hooks/useWrite';

import { Button } from '../Button';
import { PagedCardList } from '../PagedCardList';
import { PassageCard } from '../passages/PassageCard';
import { SwipeToDelete } from '../SwipeToDelete';
import { LibraryEmptyState } from './LibraryEmptyState';

export function NoteList(): ReactNode {
  const { t } = useTranslation();
  const { formatReference, formatTimestamp } = useFormatters();
  const list = useLibraryNotes();
  const openAnchor = useOpenAnchor();
  const openTextRecord = useOpenTextRecord();
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <PagedCardList
      list={list}
      getKey={({ item }) => item.id}
      emptyState={<LibraryEmptyState segment="notes" />}
      renderItem={({ item: note, reference, passage }) => (
        <SwipeToDelete onDelete={() => void deleteWithUndo([note], t('journal.note.deleted'))}>
          {(actionProps) => (
            <PassageCard
              {...actionProps}
              reference={reference}
              passage={passage}
              note={note.text}
              caption={formatTimestamp(note.createdAt, 'dayMonthYear')}
              onPress={() => openAnchor(note)}
              actions={
                <Button
                  variant="text"
                  icon="edit-3"
                  label={t('common.edit')}
                  accessibilityLabel={t('search.library.editNote', { reference: formatReference(reference) })}
                  onPress={() => openTextRecord(note)}
                />
              }
            />
          )}
        </SwipeToDelete>
      )}
    />
  );
}
