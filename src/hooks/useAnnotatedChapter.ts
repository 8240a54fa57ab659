import type { UseQueryResult } from '@tanstack/react-query';

import type { AnnotatedChapter } from '@/domain/annotatedChapter';
import type { ChapterOutline } from '@/domain/outline';
import { toChapterKey } from '@/domain/scripture';
import { getAnnotatedChapter } from '@/services/readerChapters';

import { useActiveEdition } from './usePreferences';
import { useStoreQuery } from './useStoreQuery';

/**
 * Reads a chapter of the active edition, or nothing while `chapter` is undefined. A prefetch keeps the chapter
 * current in the cache without rendering the caller.
 */
export function useAnnotatedChapter(
  chapter: ChapterOutline | undefined,
  { isPrefetch = false } = {},
): UseQueryResult<AnnotatedChapter> {
  const { edition } = useActiveEdition();
  return useStoreQuery(
    ['annotatedChapter', edition.sha256, chapter && toChapterKey(chapter)],
    ['highlight', 'favorite', 'note'],
    (services) => getAnnotatedChapter(services, edition, chapter!),
    { enabled: chapter !== undefined, notifyOnChangeProps: isPrefetch ? [] : undefined },
  );
}
