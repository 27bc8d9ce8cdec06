import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** What a screen needs of a list that loads page by page. */
export function pagingOf(query: UseInfiniteQueryResult, rows: unknown[]) {
  return {
    isPending: query.isPending && rows.length === 0,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
}
