import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getMessagesQuery } from '@/api/messages';
import type { Message, MessageFilter } from '@/api/schema';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface MessageListState {
  query: UseInfiniteQueryResult<Message[]>;
  filter: MessageFilter;
  setFilter: (filter: MessageFilter) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** The shown rows come from a filter or a search, the current or the previous one. */
  isFiltered: boolean;
}

export function useMessageList(): MessageListState {
  const [filter, setFilter] = useState<MessageFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const nextSearch = Array.from(searchText.trim()).slice(0, MAX_SEARCH_LENGTH).join('');
    const timeoutId = setTimeout(() => setSearch(nextSearch), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [searchText]);

  const query = useInfiniteQuery({
    ...getMessagesQuery(filter, search),
    placeholderData: keepPreviousData,
  });
  const isFiltered = filter !== 'all' || search !== '' || query.isPlaceholderData;
  return { query, filter, setFilter, searchText, setSearchText, isFiltered };
}
