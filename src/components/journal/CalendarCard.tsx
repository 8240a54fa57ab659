import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/design';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

import { Card } from '../Card';

/** The card of a DayGrid, first on its screen. On a small phone it covers the screen's margins, to fit seven touch targets. */
export function CalendarCard({ style, ...props }: ViewProps): ReactNode {
  const isCompact = useIsCompactWidth();
  return <Card {...props} style={[styles.card, isCompact && styles.compact, style]} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs },
  compact: {
    marginTop: -SPACING.lg,
    borderTopWidth: 0,
    marginHorizontal: -SPACING.lg,
    borderRadius: 0,
    borderStartWidth: 0,
    borderEndWidth: 0,
  },
});
