import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageFilter } from '@/api/schema';
import { PollSkeleton } from '@/components/polls/PollSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';
import { TABLET_GUTTER } from '@/theme/layout';

import { MessageDetailPane } from './MessageDetailPane';
import { findOpenPollMessage, MessageList } from './MessageList';
import { useMessageList } from './useMessageList';

const FILTERS: readonly MessageFilter[] = ['all', 'club', 'direct', 'polls'];

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club } = useViewer();
  const { query, filter, setFilter, searchText, setSearchText, isFiltered } = useMessageList();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasNoMessages = query.data?.length === 0 && !isFiltered;
  const hasControls = !hasNoMessages && (isFiltered || !query.isLoadingError);
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  const topMessage = query.data && (findOpenPollMessage(query.data) ?? query.data[0]);
  if (isTablet && !selectedId && topMessage) setSelectedId(topMessage.id);

  const openMessage = useCallback(
    (messageId: string) =>
      isTablet ? setSelectedId(messageId) : navigation.navigate('MessageDetail', { messageId }),
    [isTablet, navigation],
  );

  function openComposer(): void {
    navigation.navigate('MessageCompose');
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  function clearFilters(): void {
    setFilter('all');
    setSearchText('');
  }

  const emptyState = hasNoMessages ? (
    <EmptyState
      icon="messages"
      title={t('messages.emptyTitle')}
      message={t('messages.emptyMessage')}
      action={{ label: t('messages.write'), icon: 'edit', onPress: openComposer }}
    >
      <TextButton
        label={t('messages.startWithPoll')}
        onPress={() => navigation.navigate('MessageCompose', { hasPoll: true })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="search"
      title={t('messages.noMatchesTitle')}
      message={t('messages.noMatchesMessage')}
    >
      <TextButton label={t('common.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  );

  const composeButton = hasControls && (
    <PrimaryButton label={t('messages.new')} icon="edit" onPress={openComposer} />
  );

  return (
    <ScreenLayout
      isFullWidth={isTablet}
      isScrollable={false}
      title={t('common.tabs.Messages')}
      overline={club.name}
      actions={
        hasControls && (
          <>
            <IconButton
              icon={isSearchOpen ? 'close' : 'search'}
              label={t(isSearchOpen ? 'messages.closeSearch' : 'common.search')}
              onPress={toggleSearch}
            />
            {isTablet && composeButton}
          </>
        )
      }
      footer={!isTablet && composeButton}
    >
      <View style={styles.columns}>
        <View style={styles.list}>
          {hasControls && (
            <View style={[styles.filters, !isSearchOpen && styles.chipsOnly]}>
              {isSearchOpen && (
                <SearchField
                  autoFocus
                  label={t('messages.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
              <ChipRow>
                {FILTERS.map((name) => (
                  <Chip
                    key={name}
                    label={t(`messages.filters.${name}`)}
                    isSelected={name === filter}
                    onPress={() => setFilter(name)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
          <QueryBoundary
            query={query}
            errorTitle={t('messages.loadFailed')}
            skeleton={
              <>
                <PollSkeleton rowHeights={[40]} />
                <SkeletonRows rowCount={5} />
              </>
            }
          >
            {(messages) => (
              <MessageList
                messages={messages}
                query={query}
                emptyState={emptyState}
                selectedId={isTablet ? selectedId : undefined}
                onOpen={openMessage}
              />
            )}
          </QueryBoundary>
        </View>
        {isTablet && hasControls && (
          <View style={styles.detail}>
            {selectedId && <MessageDetailPane key={selectedId} messageId={selectedId} />}
          </View>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: TABLET_GUTTER },
  list: { flex: 4 },
  detail: { flex: 5 },
  filters: { gap: 4, marginBottom: 6 },
  chipsOnly: { marginTop: -6 },
});
