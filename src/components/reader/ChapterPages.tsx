import { Activity, type ReactNode, useDeferredValue } from 'react';

import type { ChapterOutline } from '@/domain/outline';
import { createChapterTarget } from '@/domain/readerTarget';
import { useAnnotatedChapter } from '@/hooks/useChapterQueries';
import { useActiveEdition } from '@/hooks/usePreferences';
import type { ReaderLocation } from '@/hooks/useReaderLocation';

import { ChapterText, type ChapterTextProps } from './ChapterText';

interface ChapterPagesProps extends Omit<ChapterTextProps, 'shouldFlash' | 'isHidden'> {
  location: ReaderLocation;
  next: ChapterOutline | undefined;
}

/**
 * Shows the open chapter, and renders the top of the next one hidden while the reader reads. The hidden text has
 * the key of the visit that would open it, so a page turn reveals it and any other navigation discards it.
 */
export function ChapterPages({ location, next, ...textProps }: ChapterPagesProps): ReactNode {
  const { outline } = useActiveEdition();
  const deferredNext = useDeferredValue<ChapterOutline | null | undefined>(next, null);
  // The deferred value can still be a chapter of the previous edition, with other canonical verses.
  const { data: nextChapter } = useAnnotatedChapter(
    deferredNext && outline.chapters.includes(deferredNext) ? deferredNext : undefined,
  );
  return (
    <>
      <Activity key={location.visitKey}>
        <ChapterText {...textProps} shouldFlash={location.shouldFlash} />
      </Activity>
      {next && next === deferredNext && nextChapter && (
        <Activity key={location.getNextVisitKey(nextChapter)} mode="hidden">
          <ChapterText
            {...textProps}
            isHidden
            chapter={nextChapter}
            target={createChapterTarget(next)}
            shouldFlash={false}
            selection={{ ...textProps.selection, selectedIndexes: [] }}
          />
        </Activity>
      )}
    </>
  );
}
