import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { PagedList } from '@/hooks/useStoreQuery';

import { ErrorState } from './ErrorState';
import { RetryBanner } from './RetryBanner';
import { useListContentStyle } from './Screen';
import { SkeletonList } from './Skeleton';

/** A restored or new first item must come into view, not stay above it. */
const POSITION_MAINTENANCE = { disabled: true };
/** Longer than the pause between two keystrokes. */
const REMAINING_ITEMS_DELAY_MS = 250;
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
  /**
   * For a list that changes with each keystroke: this many items render in one pass, without FlashList's measuring
   * passes, and the others once `scrollResetKey` has stopped changing. It must be less than a page.
   */
  leadingCount?: number;
  /** The default suits a list below filters or segments. */
  paddingTop?: number;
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
  leadingCount = 0,
  paddingTop = SPACING.sm,
}: PagedCardListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentStyle = { ...useListContentStyle(), paddingTop };

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const debouncedKey = useDebouncedValue(scrollResetKey, REMAINING_ITEMS_DELAY_MS);
  const isPostponed = leadingCount > 0 && debouncedKey !== scrollResetKey;
  const remainingItems = useMemo(
    () => (isPostponed ? [] : items?.slice(leadingCount)),
    [items, leadingCount, isPostponed],
  );
  const renderCard = (item: Item, key?: number): ReactElement => (
    <View key={key} style={styles.item}>
      {renderItem(item)}
    </View>
  );

  const isEmpty = !items?.length;
  // The list stays mounted while it is empty, so that its first items do not wait for its own mount and layout.
  return (
    <View style={styles.fill}>
      <FlashList
        {...KEYBOARD_PROPS}
        ref={listRef}
        data={remainingItems}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item }) => renderCard(item)}
        ListHeaderComponent={
          isEmpty ? null : (
            <>
              {header}
              {items.slice(0, leadingCount).map(renderCard)}
            </>
          )
        }
        ListFooterComponent={
          isError && !isEmpty ? <RetryBanner message={t('common.loadFailedMessage')} onRetry={retry} /> : null
        }
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        // Without its data, the list is always near its end.
        onEndReached={isPostponed ? undefined : loadMore}
        onEndReachedThreshold={1}
        contentContainerStyle={contentStyle}
      />
      {isEmpty && (
        <ScrollView
          {...KEYBOARD_PROPS}
          tabIndex={0}
          style={StyleSheet.absoluteFill}
          contentContainerStyle={[contentStyle, styles.state]}
        >
          {items && header}
          {isError ? <ErrorState onRetry={retry} /> : items ? emptyState : <SkeletonList />}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  state: { flexGrow: 1 },
  item: { paddingBottom: SPACING.md },
});
