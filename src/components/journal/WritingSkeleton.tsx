import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, scaleSize, SPACING } from '@/constants/design';

import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';

const QUOTE_HEIGHT = scaleSize(112);
const LINE_WIDTHS = ['96%', '62%', '100%', '92%', '44%'] as const;

/** The loading state of a reflection or a note: a VerseQuote above lines of text. */
export function WritingSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={QUOTE_HEIGHT} radius={RADIUS.card} color="primaryTint" />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.lg, padding: SPACING.xs } });
