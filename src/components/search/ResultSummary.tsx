import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { SectionHeading } from '../SectionHeading';

/** A live region, so that a screen reader announces the count while the reader types. */
export function ResultSummary({
  countLabel,
  sourceName,
}: {
  countLabel: string;
  sourceName?: string;
}): ReactNode {
  return (
    <View aria-live="polite" style={styles.summary}>
      <SectionHeading title={countLabel} pillLabel={sourceName} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.md },
});
