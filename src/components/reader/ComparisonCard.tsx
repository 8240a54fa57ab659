import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreferences } from '@/hooks/usePreferences';
import type { ComparedVerse } from '@/services/comparison';

import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { ProseText } from '../ProseText';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';

/** One canonical verse in each edition. The heading uses the numbers of the first edition that has it. */
export function ComparisonCard({ renderings }: Pick<ComparedVerse, 'renderings'>): ReactNode {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const { textScale, typeface } = usePreferences().appearance;
  const firstPassage = renderings.find(({ passage }) => passage)!.passage!;
  return (
    <View style={styles.container}>
      <SectionHeading title={formatReference(firstPassage)} />
      <RowGroup>
        {renderings.map(({ edition, passage }, index) => (
          <View key={edition.id} accessible style={styles.rendering}>
            <View style={styles.labels}>
              <Pill label={edition.abbreviation} tone={index === 0 ? 'solid' : 'primary'} />
              {passage && (
                <AppText variant="caption" weight="medium" color="textMuted">
                  {formatReference(passage)}
                </AppText>
              )}
            </View>
            {passage ? (
              <ProseText variant="editor" direction={edition.direction} scale={textScale} typeface={typeface}>
                {passage.text}
              </ProseText>
            ) : (
              <AppText variant="bodySmall" color="textMuted">
                {t('reader.compare.missingVerse')}
              </AppText>
            )}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  rendering: { gap: SPACING.sm, padding: SPACING.lg },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
