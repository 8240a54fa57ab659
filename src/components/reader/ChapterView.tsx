import { type ReactNode, useState } from 'react';
import { Animated } from 'react-native';

import { type AnnotatedChapter, listVerseNotes } from '@/domain/annotatedChapter';
import type { AdjacentChapters, ReaderTarget } from '@/domain/readerTarget';
import type { Note } from '@/domain/records';
import { type Anchor, getPrimaryRef } from '@/domain/scripture';
import type { UserScroll } from '@/domain/ScrollTracker';
import type { ReaderLocation } from '@/hooks/useReaderLocation';
import { useReadMarking } from '@/hooks/useReadMarking';
import { useVerseSelection } from '@/hooks/useVerseSelection';

import { ChapterBar } from './ChapterBar';
import { ChapterEnd } from './ChapterEnd';
import { ChapterPages } from './ChapterPages';
import { ChapterSwipe } from './ChapterSwipe';
import { ReadButton } from './ReadButton';
import { RereadSheet } from './RereadSheet';
import { useVersePresentation } from './useVersePresentation';
import { VerseSheet } from './VerseSheet';

interface ChapterViewProps {
  chapter: AnnotatedChapter;
  target: ReaderTarget;
  adjacent: AdjacentChapters;
  location: ReaderLocation;
  /** Whether a modal sheet is over the text. */
  isCovered: boolean;
  onOpenChapterNotes: () => void;
  onOpenNotes: (anchor: Anchor, notes: readonly Note[]) => void;
}

/** Only the text is replaced between chapters, so the bar keeps a screen reader's focus. */
export function ChapterView(props: ChapterViewProps): ReactNode {
  const { chapter, target, adjacent, location, onOpenChapterNotes } = props;
  const { visitKey, openChapter } = location;
  const [isRereadSheetOpen, setIsRereadSheetOpen] = useState(false);
  const marking = useReadMarking(target.chapter, visitKey, props.isCovered || isRereadSheetOpen);
  const selection = useVerseSelection(visitKey);
  const presentation = useVersePresentation();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [progress] = useState(() => new Animated.Value(0));
  const selectedVerses = chapter.verses.filter((_, index) => selection.selectedIndexes.includes(index));
  const hasSelection = selectedVerses.length > 0;
  // A height left from the last selection would scroll the next one before the viewport gains the bar's height.
  if (!hasSelection && sheetHeight > 0) setSheetHeight(0);

  function handleUserScroll({ rowIndex, hasReachedEnd }: UserScroll): void {
    location.recordScroll(chapter, chapter.verses[rowIndex]!);
    if (hasReachedEnd) marking.markReadOnce();
  }

  return (
    <>
      <ChapterSwipe {...adjacent} isEnabled={!hasSelection} onOpenChapter={openChapter}>
        <ChapterPages
          location={location}
          next={adjacent.next}
          chapter={chapter}
          target={target}
          selection={selection}
          presentation={presentation}
          sheetHeight={sheetHeight}
          progress={progress}
          onUserScroll={handleUserScroll}
          onOpenNotes={onOpenChapterNotes}
          footer={
            <ChapterEnd
              chapter={target.chapter}
              next={adjacent.next}
              isRead={marking.lastReadDate !== undefined}
              onOpenChapter={openChapter}
              onOpenNotes={onOpenChapterNotes}
            />
          }
        />
      </ChapterSwipe>
      <ChapterBar {...adjacent} isCovered={hasSelection} progress={progress} onOpenChapter={openChapter}>
        <ReadButton marking={marking} onOpenOptions={() => setIsRereadSheetOpen(true)} />
      </ChapterBar>
      {isRereadSheetOpen && (
        <RereadSheet chapter={target.chapter} marking={marking} onClose={() => setIsRereadSheetOpen(false)} />
      )}
      {hasSelection && (
        <VerseSheet
          chapter={chapter}
          verses={selectedVerses}
          onOpenNotes={() =>
            props.onOpenNotes(getPrimaryRef(chapter, selectedVerses[0]!), listVerseNotes(selectedVerses))
          }
          onHeightChange={setSheetHeight}
          onClose={selection.clearSelection}
        />
      )}
    </>
  );
}
