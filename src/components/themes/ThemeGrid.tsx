import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { scaleSize, SPACING } from '@/constants/design';
import { THEMES } from '@/domain/themes';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { countThemeVerses } from '@/services/themes';

import { AppText } from '../AppText';
import { QueryFallback } from '../QueryFallback';
import { PressableCard } from '../Card';
import { IconTile } from '../IconTile';
import { ScrollScreen } from '../Screen';

/** Gives two columns on a phone and three on a tablet. It grows with the text, down to one column. */
const CARD_WIDTH = scaleSize(136);

export function ThemeGrid(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { edition } = useActiveEdition();
  const countsQuery = useStoreQuery(
    ['themeVerseCounts', edition.sha256],
    [],
    (services) => countThemeVerses(services, edition),
    { gcTime: Infinity },
  );
  const isSingleColumn = width < 2 * CARD_WIDTH * fontScale;
  const verseCounts = countsQuery.data;
  if (!verseCounts) return <QueryFallback queries={[countsQuery]} />;

  return (
    <ScrollScreen contentStyle={styles.content}>
      <View style={styles.grid}>
        {THEMES.map(({ id, icon, names }, index) => {
          const countLabel = t('bible.themes.verseCount', { count: verseCounts[index]! });
          return (
            <PressableCard
              key={id}
              label={[names[language], countLabel].join(', ')}
              onPress={() => navigation.navigate('Theme', { themeId: id })}
              style={[styles.card, isSingleColumn && styles.row, { flexBasis: CARD_WIDTH * fontScale }]}
            >
              <IconTile icon={icon} />
              <View style={styles.text}>
                <AppText variant="subheading">{names[language]}</AppText>
                <AppText variant="caption" color="textMuted">
                  {countLabel}
                </AppText>
              </View>
            </PressableCard>
          );
        })}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, flexShrink: 1, minWidth: '30%', gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
