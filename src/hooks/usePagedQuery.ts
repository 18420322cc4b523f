import { useInfiniteQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageRequest {
  query: { cursor: string | undefined };
  signal: AbortSignal;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (request: PageRequest) => Promise<Page<Item>>;
  enabled?: boolean;
}

function listItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** A list that the server pages by cursor. Its data is the items of every loaded page. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchPage({ query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: listItems,
  });
}

/** The cached copy of item `id` in the paged query `queryKey`. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string | undefined,
): Item | undefined {
  const data = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey);
  return data && listItems(data).find(item => item.id === id);
}
