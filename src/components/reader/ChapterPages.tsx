import { Activity, type ReactNode, useDeferredValue } from 'react';

import type { ChapterOutline } from '@/domain/outline';
import { createChapterTarget } from '@/domain/readerTarget';
import { useAnnotatedChapter } from '@/hooks/useChapterQueries';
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
  // The deferred value only gives the timing: it can still be a chapter of the previous edition.
  const isPastFirstFrame = useDeferredValue<ChapterOutline | null | undefined>(next, null) === next;
  const { data: nextChapter } = useAnnotatedChapter(isPastFirstFrame ? next : undefined);
  return (
    <>
      <Activity key={location.visitKey}>
        <ChapterText {...textProps} shouldFlash={location.shouldFlash} />
      </Activity>
      {next && nextChapter && (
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
