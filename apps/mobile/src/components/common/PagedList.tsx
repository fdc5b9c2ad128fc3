import type { Page } from '@lukoshko/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import type { Paged } from '@/api/types';
import { GUTTER } from '@/constants/theme';
import { useBottomClearance, useScrollToTop } from '@/hooks/navigation';
import { useRefresh } from '@/hooks/refresh';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NotYet } from './Loaded';

interface Props<Item> {
  query: Paged<Page<Item>>;
  renderItem(item: Item): ReactNode;
  empty: EmptyStateProps;
  header?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
}

/** Half the gap between items; each cell and the list's edge carry one half. */
const HALF_GAP = 6;
/** FlashList does not stretch ListEmptyComponent, so this share of the window's height centres it. */
const EMPTY_STATE_HEIGHT_RATIO = 0.8;

/** FlashList throws if a cell reports its size after the list has shrunk past it, so late reports are dropped. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/** A virtualised, endless list with its loading, empty and error states. It takes the place of a screen's Body. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  columns = 1,
}: Props<Item>): ReactNode {
  const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  // An item that moved between two page loads comes twice.
  const items = useMemo(
    () => [...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [data],
  );
  const loadMore = (): void => void (hasNextPage && !isFetching && fetchNextPage());
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const windowHeight = useWindowDimensions().height;
  return (
    <FlashList
      ref={listRef}
      data={items}
      CellRendererComponent={Cell}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="grow p-1.5">{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-4 p-1.5">{header}</View> : null}
      ListEmptyComponent={
        <View className="p-1.5" style={{ minHeight: header ? 0 : windowHeight * EMPTY_STATE_HEIGHT_RATIO }}>
          {data ? <EmptyState {...empty} /> : <NotYet query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        hasNextPage ? <Button look="link" title="Показать ещё" busy={isFetchingNextPage} onPress={loadMore} /> : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefresh(query.refetch, query.isStale)}
      contentContainerStyle={{ padding: GUTTER - HALF_GAP, paddingBottom: GUTTER + useBottomClearance() }}
    />
  );
}
