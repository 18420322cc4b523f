import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import type { ListRenderItem } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { ErrorNotice } from './Notice';
import { QueryState } from './QueryState';
import type { QueryStatus } from './QueryState';
import { Screen, useBottomPadding } from './Screen';
import type { ScreenScaffoldProps } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** A query whose `select` returns the items. The paging members are those of an infinite query. */
interface ListQuery<Item> extends QueryStatus<readonly Item[]> {
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface ListScreenProps<Item> extends Pick<
  ScreenScaffoldProps,
  'title' | 'headerLeft' | 'headerRight' | 'top' | 'footer'
> {
  query: ListQuery<Item>;
  renderItem: ListRenderItem<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  listHeader?: ReactElement;
  listFooter?: ReactElement;
  columnCount?: number;
}

/** A virtualized list with its loading, empty, error and offline states, pull to refresh and paging. */
export function ListScreen<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton,
  listHeader,
  listFooter,
  columnCount = 1,
  ...screenProps
}: ListScreenProps<Item>): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding(Boolean(screenProps.footer));
  const refreshControl = useRefreshControl(() => query.refetch());
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const [isScrolled, setIsScrolled] = useState(false);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage?.();
    }
  }

  return (
    <Screen {...screenProps} isScrollable={false} isScrolled={isScrolled}>
      <FlatList
        ref={listRef}
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
        refreshControl={refreshControl}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        onEndReached={loadNextPage}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        }
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && (
              <ActivityIndicator color={colors.primaryText} />
            )}
            {query.isFetchNextPageError && (
              <ErrorNotice error={query.error} onRetry={loadNextPage} />
            )}
            {listFooter}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  columns: { gap: spacing.sm },
});
