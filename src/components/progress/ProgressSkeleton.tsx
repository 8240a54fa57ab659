import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, RING_SIZE, scaleSize, SIZE, SPACING } from '@/constants/design';

import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';

const CHART_HEIGHT = scaleSize(136);

function LineSkeleton(): ReactNode {
  return (
    <View style={styles.lines}>
      <Skeleton width="55%" />
      <Skeleton height={SIZE.progressBar} />
    </View>
  );
}

function StreakSkeleton(): ReactNode {
  return (
    <Card style={[styles.row, styles.streak]}>
      <Skeleton width={SIZE.tile} height={SIZE.tile} radius={RADIUS.tile} />
      <View style={styles.fill}>
        <LineSkeleton />
      </View>
    </Card>
  );
}

/** The loading state of Progress, in the shapes of its first cards. */
export function ProgressSkeleton(): ReactNode {
  const { diameter } = RING_SIZE.lg;
  return (
    <SkeletonGroup style={styles.stack}>
      <Card style={styles.row}>
        <Skeleton width={diameter} height={diameter} radius={RADIUS.full} />
        <View style={[styles.fill, styles.stack]}>
          <LineSkeleton />
          <LineSkeleton />
        </View>
      </Card>
      <View style={styles.row}>
        <StreakSkeleton />
        <StreakSkeleton />
      </View>
      <Card style={styles.stack}>
        <Skeleton width="40%" />
        <Skeleton height={CHART_HEIGHT} color="fill" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  streak: { flex: 1, padding: SPACING.md },
  lines: { gap: SPACING.sm },
});
