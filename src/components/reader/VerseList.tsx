import { type ReactNode, useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SIZE } from '@/constants/design';
import type { AnnotatedVerse } from '@/domain/annotatedChapter';
import type { VerseSelection } from '@/hooks/useVerseSelection';

import { type VersePresentation, VerseRow } from './VerseRow';

/** Either of these fills a phone's screen at the default text size. */
const SCREENFUL_ROW_COUNT = 14;
const SCREENFUL_CHARACTER_COUNT = 700;
/** The least that the header and the last verse take of the window. */
const RESERVED_HEIGHT = SIZE.header + SIZE.touchTarget;

interface VerseListProps {
  verses: readonly AnnotatedVerse[];
  /** Postpones the remaining rows until the list is shown. */
  isHidden?: boolean;
  initialIndex: number;
  flashedIndex: number | null;
  selection: VerseSelection;
  presentation: VersePresentation;
  onRowHeightChange: (index: number, height: number) => void;
  footer: ReactNode;
}

function countScreenfulRows(verses: readonly AnnotatedVerse[]): number {
  let characterCount = 0;
  const lastIndex = verses.findIndex(
    ({ text }) => (characterCount += text.length) >= SCREENFUL_CHARACTER_COUNT,
  );
  return Math.min(lastIndex === -1 ? verses.length : lastIndex + 1, SCREENFUL_ROW_COUNT);
}

/** Renders up to a screenful past `initialIndex` first, and the remaining rows and `footer` in a later frame. */
export function VerseList({
  verses,
  isHidden = false,
  initialIndex,
  flashedIndex,
  selection,
  presentation,
  onRowHeightChange,
  footer,
}: VerseListProps): ReactNode {
  // This space lets any verse scroll to the top. It is in the first frame too: a later correction would be
  // visible, and Android can run it before it mounts the taller content.
  const footerHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const isComplete = useDeferredValue(!isHidden, false);
  const renderedVerses = isComplete
    ? verses
    : verses.slice(0, initialIndex + countScreenfulRows(verses.slice(initialIndex)));
  return (
    <>
      {renderedVerses.map(({ verse, text, color, isSaved, notes }, index) => (
        <VerseRow
          key={verse}
          index={index}
          number={verse}
          text={text}
          color={color}
          isSaved={isSaved}
          hasNote={notes.length > 0}
          isSelected={selection.selectedIndexes.includes(index)}
          isFlashed={index === flashedIndex}
          presentation={presentation}
          onPress={selection.toggleVerse}
          onLongPress={selection.selectVerse}
          onHeightChange={onRowHeightChange}
        />
      ))}
      <View testID="chapter-footer" style={{ minHeight: footerHeight }}>
        {isComplete && footer}
      </View>
    </>
  );
}
