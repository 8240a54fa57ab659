import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookList } from '@/components/books/BookList';
import { EditionChip } from '@/components/editions/EditionChip';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { PlanList } from '@/components/plans/PlanList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ThemeGrid } from '@/components/themes/ThemeGrid';
import { SPACING } from '@/constants/design';
import type { TabScreenProps } from '@/navigation/routes';

const SEGMENTS = ['books', 'themes', 'plans'] as const;

export function BibleScreen({ navigation, route }: TabScreenProps<'Bible'>): ReactNode {
  const { t } = useTranslation();
  const segment = SEGMENTS.find((value) => value === route.params?.segment) ?? 'books';
  const actions = (
    <>
      <EditionChip />
      <IconButton
        icon="search"
        color="onHeader"
        label={t('search.scripture.label')}
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('app.tabs.bible')} actions={actions} />}>
      <SegmentedControl
        label={t('app.tabs.bible')}
        options={SEGMENTS.map((value) => ({ value, label: t(`bible.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'books' && <BookList />}
      {segment === 'themes' && <ThemeGrid />}
      {segment === 'plans' && <PlanList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
