import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { InstalledEdition } from '@/domain/scripture';

import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { ProseText } from '../ProseText';

export function EditionLicense({ edition }: { edition: InstalledEdition }): ReactNode {
  return (
    <View accessible style={styles.license}>
      <View style={styles.titleLine}>
        <AppText variant="label" weight="semibold" style={styles.name}>
          {edition.name}
        </AppText>
        <Pill label={edition.license} tone="neutral" />
      </View>
      <ProseText direction={edition.direction} variant="preview" color="textMuted">
        {edition.attribution}
      </ProseText>
    </View>
  );
}

const styles = StyleSheet.create({
  license: { gap: SPACING.xs, padding: SPACING.lg },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
