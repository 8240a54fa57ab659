import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { QueryFallback } from '@/components/QueryFallback';
import { MissingContent, UnknownContent } from '@/components/books/UnavailableContent';
import { EditionChip } from '@/components/editions/EditionChip';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Screen, useListContentStyle } from '@/components/Screen';
import { ThemeVerseCard } from '@/components/themes/ThemeVerseCard';
import { SPACING } from '@/constants/design';
import { toVerseKey } from '@/domain/scripture';
import { type ScriptureTheme, THEMES } from '@/domain/themes';
import { useIsVerseSaved } from '@/hooks/useFavorites';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import type { StackScreenProps } from '@/navigation/routes';
import { listThemeVerses } from '@/services/themes';

export function ThemeScreen({ navigation, route }: StackScreenProps<'Theme'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const theme = THEMES.find(({ id }) => id === route.params.themeId);
  const title = theme?.names[language] ?? t('bible.segments.themes');
  const header = <Header title={title} onBack={navigation.goBack} actions={<EditionChip />} />;
  if (!theme) return <UnknownContent header={header} title={t('bible.themes.notFound')} />;
  return <ThemeVerses theme={theme} header={header} />;
}

function ThemeVerses({ theme, header }: { theme: ScriptureTheme; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { edition } = useActiveEdition();
  const contentStyle = useListContentStyle();
  const isVerseSaved = useIsVerseSaved(theme.refs);
  const versesQuery = useStoreQuery(['themeVerses', theme.id, edition.sha256], [], (services) =>
    listThemeVerses(services, edition, theme),
  );
  const verses = versesQuery.data;
  if (!verses) return <QueryFallback header={header} queries={[versesQuery]} />;
  if (verses.length === 0) return <MissingContent header={header} title={t('bible.themes.empty')} />;

  return (
    <Screen header={header}>
      <FlashList
        key={edition.id}
        data={verses}
        keyExtractor={({ ref }) => toVerseKey(ref)}
        ListHeaderComponent={
          <View style={styles.summary}>
            <IconTile icon={theme.icon} />
            <AppText role="heading" variant="heading" style={styles.count}>
              {t('bible.themes.verseCount', { count: verses.length })}
            </AppText>
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ThemeVerseCard verse={item} isSaved={isVerseSaved(item.ref)} />
          </View>
        )}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { flex: 1 },
  item: { paddingTop: SPACING.md },
});
