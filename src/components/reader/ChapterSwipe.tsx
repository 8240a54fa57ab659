import { type ReactNode, useMemo, useState } from 'react';
import { Animated, Dimensions, PanResponder, type PanResponderGestureState, StyleSheet } from 'react-native';

import { DURATION } from '@/constants/design';
import type { ChapterOutline } from '@/domain/outline';
import type { AdjacentChapters } from '@/domain/readerTarget';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';

/** The screen's edges belong to the system's back gestures. */
const EDGE_WIDTH = 36;
const ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DISTANCE = 12;
/** Measured from where the swipe is activated. */
const COMMIT_DISTANCE = 60;
/** A quick flick commits with less distance. */
const PROJECTION_MS = 100;
const DRAG_RATIO = 0.3;

interface ChapterSwipeProps extends AdjacentChapters {
  isEnabled: boolean;
  onOpenChapter: (chapter: ChapterOutline) => void;
  children: ReactNode;
}

function isSwipeStart({ moveX, dx, dy, numberActiveTouches }: PanResponderGestureState): boolean {
  const startX = moveX - dx;
  const isAtEdge = startX < EDGE_WIDTH || startX > Dimensions.get('window').width - EDGE_WIDTH;
  const isHorizontal = Math.abs(dx) >= ACTIVATION_DISTANCE && Math.abs(dy) <= MAX_VERTICAL_DISTANCE;
  return numberActiveTouches === 1 && isHorizontal && !isAtEdge;
}

/** A swipe toward the layout's start opens the next chapter. ChapterBar has the equivalent controls. */
export function ChapterSwipe({
  previous,
  next,
  isEnabled,
  onOpenChapter,
  children,
}: ChapterSwipeProps): ReactNode {
  const isRtl = useLayoutDirection() === 'rtl';
  const [translateX] = useState(() => new Animated.Value(0));

  // A responder holds the gesture's state, so it must outlive the renders during a swipe.
  const { panHandlers } = useMemo(() => {
    function animateBack(): void {
      Animated.timing(translateX, { toValue: 0, duration: DURATION.short, useNativeDriver: true }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, gesture) => isEnabled && isSwipeStart(gesture),
      onPanResponderMove: (_, { dx }) => translateX.setValue(dx * DRAG_RATIO),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: animateBack,
      onPanResponderRelease: (_, { dx, vx }) => {
        animateBack();
        const distance = dx + vx * PROJECTION_MS;
        const chapter = distance > 0 === isRtl ? next : previous;
        if (chapter && Math.abs(distance) >= COMMIT_DISTANCE) onOpenChapter(chapter);
      },
    });
  }, [previous, next, isEnabled, isRtl, onOpenChapter, translateX]);

  return (
    <Animated.View
      {...panHandlers}
      testID="chapter-swipe"
      style={[styles.fill, { transform: [{ translateX }] }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
