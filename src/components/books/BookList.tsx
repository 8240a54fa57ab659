import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { groupProgress, type SectionProgress, type TestamentProgress } from '@/domain/bookProgress';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useReadingProgress } from '@/hooks/useStatistics';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { useListContentStyle } from '../Screen';
import { SectionHeading } from '../SectionHeading';
import { BookRow } from './BookRow';
import { QueryFallback } from '../QueryFallback';

type ListItem = TestamentProgress | SectionProgress;

const getItemKey = (item: ListItem): string => ('testament' in item ? item.testament : item.section);

function TestamentHeading({ testament, readCount, chapterCount }: TestamentProgress): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`app.testaments.${testament}`);
  if (chapterCount > 0) {
    const pillLabel = t('bible.fraction', { part: readCount, total: chapterCount });
    return <SectionHeading title={title} pillLabel={pillLabel} />;
  }
  return (
    <View style={styles.missingTestament}>
      <SectionHeading title={title} />
      <RowGroup>
        <Row
          icon="download"
          title={t('bible.notInEdition')}
          subtitle={t('bible.chooseFullEdition')}
          accessibilityLabel={[title, t('bible.notInEdition'), t('bible.chooseFullEdition')].join(', ')}
          onPress={() => navigation.navigate('Editions')}
        />
      </RowGroup>
    </View>
  );
}

function SectionGroup({ section, books }: SectionProgress): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t(`app.sections.${section}`)} style={styles.section}>
      {books.map((book) => (
        <BookRow key={book.bookId} {...book} />
      ))}
    </RowGroup>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return 'testament' in item ? <TestamentHeading {...item} /> : <SectionGroup {...item} />;
}

/** Mounts a section's rows only when it nears the viewport. */
export function BookList(): ReactNode {
  const { edition, outline } = useActiveEdition();
  const progressQuery = useReadingProgress();
  const contentStyle = useListContentStyle();
  if (!progressQuery.data) return <QueryFallback queries={[progressQuery]} />;

  const items = groupProgress(outline, progressQuery.data.readChapterKeys).flatMap(
    (testament): ListItem[] => [
      testament,
      ...testament.sections.filter(({ chapterCount }) => chapterCount > 0),
    ],
  );
  return (
    <FlashList
      key={edition.id}
      data={items}
      keyExtractor={getItemKey}
      // Sections differ too much in height to reuse one another's cells.
      getItemType={getItemKey}
      renderItem={renderItem}
      contentContainerStyle={{ ...contentStyle, paddingTop: SPACING.xs }}
    />
  );
}

const styles = StyleSheet.create({
  missingTestament: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  section: { paddingBottom: SPACING.md },
});
