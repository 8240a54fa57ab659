import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CONTENT_COLUMN } from '@/constants/design';
import type { AnnotatedChapter } from '@/domain/annotatedChapter';
import { findTargetVerse, type ReaderTarget } from '@/domain/readerTarget';
import type { UserScroll } from '@/domain/ScrollTracker';
import { useToast } from '@/hooks/useToast';
import { useVerseScroll } from '@/hooks/useVerseScroll';
import type { VerseSelection } from '@/hooks/useVerseSelection';

import { ChapterHeading } from './ChapterHeading';
import { VerseList } from './VerseList';

interface ChapterTextProps {
  chapter: AnnotatedChapter;
  /** `target` and `shouldFlash` are read on mount only. */
  target: ReaderTarget;
  shouldFlash: boolean;
  selection: VerseSelection;
  /** The height of the verse sheet, which the last selected verse scrolls clear of. */
  sheetHeight: number;
  progress: SharedValue<number>;
  footer: ReactNode;
  onUserScroll: (scroll: UserScroll) => void;
  onOpenNotes: () => void;
}

/** The scrolling text of one visit to a chapter. */
export function ChapterText(props: ChapterTextProps): ReactNode {
  const { chapter, target, shouldFlash, selection, sheetHeight, progress, onUserScroll } = props;
  const { t } = useTranslation();
  const showToast = useToast();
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

  const explainSubstitution = useEffectEvent(() =>
    showToast({ message: t('reader.nearestPassage'), icon: 'info' }),
  );
  useEffect(() => {
    if (!start.isExact) explainSubstitution();
  }, [start]);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      testID="chapter-scroll"
      style={!isPositioned && styles.hidden}
      contentContainerStyle={styles.content}
    >
      <ChapterHeading chapter={chapter} onOpenNotes={props.onOpenNotes} onLayout={handleHeadingLayout} />
      <VerseList
        verses={chapter.verses}
        initialIndex={start.index}
        flashedIndex={start.shouldFlash && start.isExact ? start.index : null}
        selection={selection}
        onRowHeightChange={handleRowLayout}
        footer={props.footer}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: CONTENT_COLUMN, hidden: { opacity: 0 } });
