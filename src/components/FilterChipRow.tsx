import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

/** A line of FilterChips with the `radio` role, which scrolls when they do not fit. */
export function FilterChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
