import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, DURATION, SIZE, SPACING } from '@/constants/design';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';

const LINE_WIDTHS = ['100%', '94%', '58%', '100%', '97%', '90%', '36%', '100%', '72%'] as const;

function SkeletonLines(): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <Skeleton width={SIZE.row} height={SPACING.md} />
        <Skeleton width={SIZE.tileLarge} height={SIZE.tileLarge} />
      </View>
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </>
  );
}

/** A chapter usually loads before the delay ends, so the lines neither flash nor hold up its render. */
export function ChapterSkeleton(): ReactNode {
  const hasLines = useDebouncedValue(true, DURATION.medium);
  return <SkeletonGroup style={styles.container}>{hasLines && <SkeletonLines />}</SkeletonGroup>;
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
  heading: { alignItems: 'center', gap: SPACING.sm },
});
