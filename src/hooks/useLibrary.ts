import type { CreationCursor } from '@/database/libraryQueries';
import type { LocalDate } from '@/domain/localDate';
import type { HighlightColor, Note } from '@/domain/records';
import { type ActivityDay, listActivityDays } from '@/services/activity';
import { listLibraryNotes, listSavedVerses, type SavedVerse } from '@/services/library';
import type { Located } from '@/services/passages';

import { getEditionsKey, useActiveEdition } from './usePreferences';
import { type PagedList, usePagedStoreQuery } from './useStoreQuery';

export function useSavedVerses(
  type: 'favorite' | 'highlight',
  color?: HighlightColor,
): PagedList<SavedVerse> {
  const active = useActiveEdition();
  return usePagedStoreQuery<SavedVerse, CreationCursor>(
    ['savedVerses', type, color, getEditionsKey(active)],
    [type],
    (services, cursor) => listSavedVerses(services, active, { type, color }, cursor),
  );
}

export function useLibraryNotes(): PagedList<Located<Note>> {
  const active = useActiveEdition();
  return usePagedStoreQuery<Located<Note>, CreationCursor>(
    ['libraryNotes', getEditionsKey(active)],
    ['note'],
    (services, cursor) => listLibraryNotes(services, active, cursor),
  );
}

export function useActivityDays(): PagedList<ActivityDay> {
  const active = useActiveEdition();
  return usePagedStoreQuery<ActivityDay, LocalDate>(
    ['activityDays', getEditionsKey(active)],
    ['chapterRead', 'reflection', 'note'],
    (services, cursor) => listActivityDays(services, active, cursor),
  );
}
