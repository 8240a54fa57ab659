import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { InstalledEdition } from '@/domain/scripture';

import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { ProseText } from '../ProseText';

/** The one license that is a description. The others are proper names, which are not translated. */
const PUBLIC_DOMAIN = 'Public domain';

export function EditionLicense({ edition }: { edition: InstalledEdition }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible tabIndex={0} style={styles.license}>
      <View style={styles.titleLine}>
        <AppText variant="label" weight="semibold" style={styles.name}>
          {edition.name}
        </AppText>
        <Pill
          label={edition.license === PUBLIC_DOMAIN ? t('editions.publicDomain') : edition.license}
          tone="neutral"
        />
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
