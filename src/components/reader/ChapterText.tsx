import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Animated, ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN } from '@/constants/design';
import type { AnnotatedChapter } from '@/domain/annotatedChapter';
import { findTargetVerse, type ReaderTarget } from '@/domain/readerTarget';
import type { UserScroll } from '@/domain/ScrollTracker';
import { useToast } from '@/hooks/useToast';
import { useVerseScroll } from '@/hooks/useVerseScroll';
import type { VerseSelection } from '@/hooks/useVerseSelection';

import { ChapterHeading } from './ChapterHeading';
import { VerseList } from './VerseList';
import type { VersePresentation } from './VerseRow';

export interface ChapterTextProps {
  /** Renders only the first screenful, for a hidden Activity. */
  isHidden?: boolean;
  chapter: AnnotatedChapter;
  /** `target` and `shouldFlash` are read on mount only. */
  target: ReaderTarget;
  shouldFlash: boolean;
  selection: VerseSelection;
  presentation: VersePresentation;
  /** The height of the verse sheet, which the last selected verse scrolls clear of. */
  sheetHeight: number;
  progress: Animated.Value;
  footer: ReactNode;
  onUserScroll: (scroll: UserScroll) => void;
  onOpenNotes: () => void;
}

/** Tells the reader, once, that the edition lacks the verse which they asked for. */
function SubstitutionNotice(): null {
  const { t } = useTranslation();
  const showToast = useToast();
  const showNotice = useEffectEvent(() => showToast({ message: t('reader.nearestPassage'), icon: 'info' }));
  useEffect(() => showNotice(), []);
  return null;
}

/** The scrolling text of one visit to a chapter. */
export function ChapterText(props: ChapterTextProps): ReactNode {
  const { chapter, target, shouldFlash, selection, sheetHeight, progress, onUserScroll } = props;
  const [start] = useState(() => ({ ...findTargetVerse(chapter, target), shouldFlash }));
  const scrollRef = useRef<ScrollView>(null);
  const { scrollProps, isPositioned, handleHeadingLayout, handleRowLayout, revealRow } = useVerseScroll(
    scrollRef,
    {
      rowCount: chapter.verses.length,
      initialRowIndex: start.index,
      progress,
      onUserScroll,
    },
  );

  const lastSelectedIndex = selection.selectedIndexes.at(-1);
  useEffect(() => {
    if (lastSelectedIndex !== undefined) revealRow(lastSelectedIndex, sheetHeight);
  }, [lastSelectedIndex, sheetHeight, revealRow]);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      testID="chapter-scroll"
      // Jest's renderer does not apply the `display: none` of a hidden Activity.
      aria-hidden={props.isHidden}
      style={!isPositioned && styles.hidden}
      contentContainerStyle={styles.content}
    >
      {!start.isExact && <SubstitutionNotice />}
      <ChapterHeading chapter={chapter} onOpenNotes={props.onOpenNotes} onLayout={handleHeadingLayout} />
      <VerseList
        isHidden={props.isHidden}
        verses={chapter.verses}
        initialIndex={start.index}
        flashedIndex={start.shouldFlash && start.isExact ? start.index : null}
        selection={selection}
        presentation={props.presentation}
        onRowHeightChange={handleRowLayout}
        footer={props.footer}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: CONTENT_COLUMN, hidden: { opacity: 0 } });
