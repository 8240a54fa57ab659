import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION } from '@/constants/design';
import type { ChapterOutline } from '@/domain/outline';
import type { AdjacentChapters } from '@/domain/readerTarget';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';

/** The screen's edges belong to the system's back gestures. */
const EDGE_WIDTH = 36;
const ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DISTANCE = 12;
const COMMIT_DISTANCE = 80;
/** A quick flick commits with less distance. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.3;

interface ChapterSwipeProps extends AdjacentChapters {
  isEnabled: boolean;
  onOpenChapter: (chapter: ChapterOutline) => void;
  children: ReactNode;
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
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function handleSwipe(distance: number): void {
    const chapter = distance > 0 === isRtl ? next : previous;
    if (chapter && Math.abs(distance) >= COMMIT_DISTANCE) onOpenChapter(chapter);
  }

  const gesture = Gesture.Pan()
    .withTestId('chapter-swipe')
    .enabled(isEnabled)
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      translateX.set(withTiming(0, { duration: DURATION.short }));
      if (isCompleted) scheduleOnRN(handleSwipe, translationX + velocityX * PROJECTION_SECONDS);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
