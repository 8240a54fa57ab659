import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { PagedList } from '@/hooks/useStoreQuery';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { useListContentStyle } from './Screen';
import { SkeletonList } from './Skeleton';

/** A restored or new first item must come into view, not stay above it. */
const POSITION_MAINTENANCE = { disabled: true };

interface PagedCardListProps<Item> {
  list: PagedList<Item>;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, and is also shown above `emptyState`. */
  header?: ReactElement;
  emptyState: ReactNode;
}

/** A list of cards that loads by page, with its loading, error and empty states. */
export function PagedCardList<Item>({
  list: { items, isError, loadMore, retry },
  getKey,
  getItemType,
  renderItem,
  header,
  emptyState,
}: PagedCardListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
  } as const;
  const contentStyle = { ...useListContentStyle(), paddingTop: SPACING.sm };

  if (!items?.length) {
    return (
      <ScrollView {...scrollProps} tabIndex={0} contentContainerStyle={[contentStyle, styles.state]}>
        {items && header}
        {isError ? <ErrorState onRetry={retry} /> : items ? emptyState : <SkeletonList />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={
        isError ? (
          <Banner
            tone="error"
            message={t('common.loadFailedMessage')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : null
      }
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  item: { paddingBottom: SPACING.md },
});
