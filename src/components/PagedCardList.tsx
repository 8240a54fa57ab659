import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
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
const KEYBOARD_PROPS = { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const;

interface PagedCardListProps<Item> {
  list: PagedList<Item>;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, and is also shown above `emptyState`. */
  header?: ReactElement;
  emptyState: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A list of cards that loads by page, with its loading, error and empty states. */
export function PagedCardList<Item>({
  list: { items, isError, loadMore, retry },
  getKey,
  getItemType,
  renderItem,
  header,
  emptyState,
  scrollResetKey,
}: PagedCardListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentStyle = { ...useListContentStyle(), paddingTop: SPACING.sm };

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (!items?.length) {
    return (
      <ScrollView {...KEYBOARD_PROPS} tabIndex={0} contentContainerStyle={[contentStyle, styles.state]}>
        {items && header}
        {isError ? <ErrorState onRetry={retry} /> : items ? emptyState : <SkeletonList />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...KEYBOARD_PROPS}
      ref={listRef}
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
