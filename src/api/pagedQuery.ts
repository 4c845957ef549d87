import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readData } from './client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  string
>;

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function updatePagedItems<Item>(
  data: InfiniteData<Page<Item>> | undefined,
  update: (item: Item) => Item,
): InfiniteData<Page<Item>> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
    }
  );
}

/** Returns useInfiniteQuery options for a list endpoint. The `data` is the items of all pages. */
export function createPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (query: { cursor?: string }) => Promise<{ data?: Page<Item> }>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => readData(fetchPage(pageParam ? { cursor: pageParam } : {})),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

/** The onEndReached handler of a paged list. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
