import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN } from '@/constants/design';
import { type AnnotatedChapter, listCanonicalRefs, listVerseNotes } from '@/domain/annotatedChapter';
import { type AdjacentChapters, findTargetVerse, type ReaderTarget } from '@/domain/readerTarget';
import type { Note } from '@/domain/records';
import type { Anchor } from '@/domain/scripture';
import type { ReaderLocation } from '@/hooks/useReaderLocation';
import { useReadMarking } from '@/hooks/useReadMarking';
import { useToast } from '@/hooks/useToast';
import { useVerseScroll } from '@/hooks/useVerseScroll';
import { useVerseSelection } from '@/hooks/useVerseSelection';

import { ChapterBar } from './ChapterBar';
import { ChapterEnd } from './ChapterEnd';
import { ChapterHeading } from './ChapterHeading';
import { ChapterSwipe } from './ChapterSwipe';
import { VerseList } from './VerseList';
import { VerseSheet } from './VerseSheet';

interface ChapterViewProps {
  chapter: AnnotatedChapter;
  /** Decides the first verse on screen when the view mounts. */
  target: ReaderTarget;
  adjacent: AdjacentChapters;
  location: ReaderLocation;
  /** Whether a modal sheet is over the text. */
  isCovered: boolean;
  onOpenChapterNotes: () => void;
  onOpenNotes: (anchor: Anchor, notes: readonly Note[]) => void;
}

/** One visit to a chapter. The parent gives each visit its own key. */
export function ChapterView(props: ChapterViewProps): ReactNode {
  const { chapter, target, adjacent, location, onOpenChapterNotes } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const [start] = useState(() => ({
    ...findTargetVerse(chapter, target),
    shouldFlash: location.shouldFlash,
  }));
  const marking = useReadMarking(target.chapter, props.isCovered);
  const selection = useVerseSelection();
  const [sheetHeight, setSheetHeight] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const { scrollProps, isPositioned, progress, handleHeadingLayout, handleRowLayout, revealRow } =
    useVerseScroll(scrollRef, {
      rowCount: chapter.verses.length,
      initialRowIndex: start.index,
      onUserScroll: ({ rowIndex, hasReachedEnd }) => {
        location.recordScroll(chapter, chapter.verses[rowIndex]!);
        if (hasReachedEnd) marking.markReadOnce();
      },
    });

  const selectedVerses = chapter.verses.filter((_, index) => selection.selectedIndexes.includes(index));
  const lastSelectedIndex = selection.selectedIndexes.at(-1);
  useEffect(() => {
    if (lastSelectedIndex !== undefined) revealRow(lastSelectedIndex, sheetHeight);
  }, [lastSelectedIndex, sheetHeight, revealRow]);

  const explainSubstitution = useEffectEvent(() =>
    showToast({ message: t('reader.nearestPassage'), icon: 'info' }),
  );
  useEffect(() => {
    if (!start.isExact) explainSubstitution();
  }, [start]);

  return (
    <>
      <ChapterSwipe
        {...adjacent}
        isEnabled={selectedVerses.length === 0}
        onOpenChapter={location.openChapter}
      >
        <ScrollView
          {...scrollProps}
          ref={scrollRef}
          testID="chapter-scroll"
          style={!isPositioned && styles.hidden}
          contentContainerStyle={styles.content}
        >
          <ChapterHeading chapter={chapter} onOpenNotes={onOpenChapterNotes} onLayout={handleHeadingLayout} />
          <VerseList
            verses={chapter.verses}
            initialIndex={start.index}
            flashedIndex={start.shouldFlash && start.isExact ? start.index : null}
            selection={selection}
            onRowHeightChange={handleRowLayout}
            footer={
              <ChapterEnd
                chapter={target.chapter}
                next={adjacent.next}
                isRead={marking.isRead}
                onOpenChapter={location.openChapter}
                onOpenNotes={onOpenChapterNotes}
              />
            }
          />
        </ScrollView>
      </ChapterSwipe>
      <ChapterBar
        {...adjacent}
        isRead={marking.isRead}
        isCovered={selectedVerses.length > 0}
        progress={progress}
        onToggleRead={marking.toggleRead}
        onOpenChapter={location.openChapter}
      />
      {selectedVerses.length > 0 && (
        <VerseSheet
          chapter={chapter}
          verses={selectedVerses}
          onOpenNotes={() =>
            props.onOpenNotes(listCanonicalRefs(chapter, selectedVerses)[0]!, listVerseNotes(selectedVerses))
          }
          onHeightChange={setSheetHeight}
          onClose={selection.clearSelection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: CONTENT_COLUMN, hidden: { opacity: 0 } });
