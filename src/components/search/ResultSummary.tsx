import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from '../AppText';
import { Pill } from '../Pill';

export function ResultSummary({
  countLabel,
  sourceName,
}: {
  countLabel: string;
  sourceName?: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" variant="label" color="textMuted">
        {countLabel}
      </AppText>
      {sourceName !== undefined && <Pill tone="neutral" icon="book" label={sourceName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
