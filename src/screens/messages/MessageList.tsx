import { useScrollToTop } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { loadNextPage } from '@/api/pagedQuery';
import type { Message } from '@/api/schema';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { BLOCK_GAP } from '@/theme/layout';

import { MessageRow } from './MessageRow';
import { OpenPollCard } from './OpenPollCard';

/** Only a poll among this many newest messages is lifted to the top. */
const RECENT_MESSAGE_COUNT = 20;

export function findOpenPollMessage(messages: Message[]): Message | undefined {
  return messages.slice(0, RECENT_MESSAGE_COUNT).find(({ poll }) => poll && !poll.isClosed);
}

interface MessageListProps {
  messages: Message[];
  query: UseInfiniteQueryResult;
  emptyState: ReactElement;
  selectedId: string | undefined;
  onOpen: (messageId: string) => void;
}

export function MessageList({
  messages,
  query,
  emptyState,
  selectedId,
  onOpen,
}: MessageListProps): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlatList<Message>>(null);
  useScrollToTop(listRef);
  const openPollMessage = findOpenPollMessage(messages);
  const rows = messages.filter((message) => message !== openPollMessage);
  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <MessageRow message={item} isSelected={item.id === selectedId} onOpen={onOpen} />
        </ListCardCell>
      )}
      ListHeaderComponent={
        openPollMessage?.poll && (
          <OpenPollCard
            message={openPollMessage}
            poll={openPollMessage.poll}
            isSelected={openPollMessage.id === selectedId}
            onOpen={onOpen}
          />
        )
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={openPollMessage ? null : emptyState}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 4 },
  header: { marginBottom: BLOCK_GAP },
});
