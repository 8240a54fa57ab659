import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  type Animated,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

import { ScrollTracker, type UserScroll } from '@/domain/ScrollTracker';

/** The largest value that does not drop scroll events on a phone. */
const SCROLL_EVENT_THROTTLE_MS = 16;

export interface VerseScroll {
  scrollProps: ScrollViewProps;
  /** False until the initial verse is at the top. */
  isPositioned: boolean;
  handleHeadingLayout: (event: LayoutChangeEvent) => void;
  /** Its identity is stable. */
  handleRowLayout: (rowIndex: number, height: number) => void;
  /** Scrolls a row clear of the bottom `coveredHeight` of the viewport. Its identity is stable. */
  revealRow: (rowIndex: number, coveredHeight: number) => void;
}

interface VerseScrollOptions {
  rowCount: number;
  initialRowIndex: number;
  /** Receives how far the chapter is scrolled, from 0 to 1. */
  progress: Animated.Value;
  onUserScroll: (scroll: UserScroll) => void;
}

/** Connects a ScrollView to a ScrollTracker. Scrolling renders nothing in it. */
export function useVerseScroll(
  scrollRef: RefObject<ScrollView | null>,
  { rowCount, initialRowIndex, progress, onUserScroll }: VerseScrollOptions,
): VerseScroll {
  const [tracker] = useState(() => new ScrollTracker(rowCount, initialRowIndex));
  const [isPositioned, setIsPositioned] = useState(initialRowIndex === 0);
  const isMotionReduced = useRef(false);
  const frameId = useRef<number>(undefined);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => (isMotionReduced.current = isEnabled));
  }, []);
  useEffect(() => progress.setValue(0), [progress]);
  useEffect(
    () => () => {
      if (frameId.current !== undefined) cancelAnimationFrame(frameId.current);
    },
    [],
  );

  const recordHeight = useCallback(
    (height: number, setHeight: (height: number) => void) => {
      // A screen that another covers can be laid out with no size.
      if (height === 0) return;
      setHeight(height);
      // One layout pass reports each view separately, so the restore waits for all of them.
      frameId.current ??= requestAnimationFrame(() => {
        frameId.current = undefined;
        const y = tracker.requestRestore();
        if (y !== null) scrollRef.current?.scrollTo({ y, animated: false });
        if (tracker.canRestore) setIsPositioned(true);
        // The rows below the anchor can be measured after the restore's scroll event.
        progress.setValue(tracker.progress);
      });
    },
    [tracker, scrollRef, progress],
  );

  const handleRowLayout = useCallback(
    (rowIndex: number, height: number) => recordHeight(height, () => tracker.setRowHeight(rowIndex, height)),
    [recordHeight, tracker],
  );

  const revealRow = useCallback(
    (rowIndex: number, coveredHeight: number) => {
      const y = tracker.requestReveal(rowIndex, coveredHeight);
      if (y !== null) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced.current });
    },
    [tracker, scrollRef],
  );

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_THROTTLE_MS,
    onLayout: ({ nativeEvent }) =>
      recordHeight(nativeEvent.layout.height, (height) => tracker.setViewportHeight(height)),
    onContentSizeChange: (_width, contentHeight) =>
      recordHeight(contentHeight, (height) => tracker.setContentHeight(height)),
    onScrollBeginDrag: () => tracker.handleDragStart(),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      if (layoutMeasurement.height === 0) return;
      const userScroll = tracker.handleScroll({
        offset: contentOffset.y,
        contentHeight: contentSize.height,
        viewportHeight: layoutMeasurement.height,
        isRestorePending: frameId.current !== undefined,
      });
      progress.setValue(tracker.progress);
      if (userScroll) onUserScroll(userScroll);
    },
  };

  return {
    scrollProps,
    isPositioned,
    handleHeadingLayout: ({ nativeEvent }) =>
      recordHeight(nativeEvent.layout.height, (height) => tracker.setHeadingHeight(height)),
    handleRowLayout,
    revealRow,
  };
}
