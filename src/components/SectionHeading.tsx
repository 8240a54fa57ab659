import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from './AppText';
import { Pill } from './Pill';

interface SectionHeadingProps {
  title: string;
  pillLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, pillLabel, style }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {pillLabel !== undefined && <Pill label={pillLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
