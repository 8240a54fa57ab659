import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ActivityFeed } from '@/components/library/ActivityFeed';
import { HighlightList } from '@/components/library/HighlightList';
import { LIBRARY_SEGMENTS, LibraryEmptyState } from '@/components/library/LibraryEmptyState';
import { NoteList } from '@/components/library/NoteList';
import { SavedVerseList } from '@/components/library/SavedVerseList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/design';
import type { TabScreenProps } from '@/navigation/routes';

export function LibraryScreen({ navigation, route }: TabScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const segment = LIBRARY_SEGMENTS.find((name) => name === route.params?.segment) ?? 'favorites';
  const searchButton = (
    <IconButton
      icon="search"
      color="onHeader"
      label={t('search.journal.label')}
      onPress={() => navigation.navigate('JournalSearch')}
    />
  );
  return (
    <Screen header={<Header title={t('app.tabs.library')} actions={searchButton} />}>
      <SegmentedControl
        label={t('app.tabs.library')}
        options={LIBRARY_SEGMENTS.map((value) => ({ value, label: t(`search.library.segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {/* Only these lists use Gesture Handler, which would otherwise load at each launch. */}
      <GestureHandlerRootView>
        {segment === 'favorites' && (
          <SavedVerseList type="favorite" emptyState={<LibraryEmptyState segment="favorites" />} />
        )}
        {segment === 'highlights' && <HighlightList />}
        {segment === 'notes' && <NoteList />}
        {segment === 'activity' && <ActivityFeed />}
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
