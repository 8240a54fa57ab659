import { memo, type ReactNode, useDeferredValue } from 'react';

import type { ChapterOutline } from '@/domain/outline';
import { findAdjacentChapters } from '@/domain/readerTarget';
import { useChapterPrefetch } from '@/hooks/useChapterQueries';
import { useActiveEdition } from '@/hooks/usePreferences';

const Prefetch = memo(function Prefetch({ chapter }: { chapter: ChapterOutline }): null {
  const { next, previous } = findAdjacentChapters(useActiveEdition().outline, chapter);
  useChapterPrefetch([next, previous].filter((neighbor) => neighbor !== undefined));
  return null;
});

/** Loads the neighbors of `chapter` after its first frame, so that turning to one takes a single render. */
export function AdjacentChapterPrefetch({ chapter }: { chapter: ChapterOutline }): ReactNode {
  const shownChapter = useDeferredValue<ChapterOutline | null>(chapter, null);
  return shownChapter && <Prefetch chapter={shownChapter} />;
}
