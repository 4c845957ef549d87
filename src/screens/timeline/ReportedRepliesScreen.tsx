import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { loadNextPage } from '@/api/pagedQuery';
import { getReportedRepliesQuery } from '@/api/timeline';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { BLOCK_GAP } from '@/theme/layout';

import { PostSkeleton } from './PostSkeleton';
import { ReportedReplyCard } from './ReportedReplyCard';

export function ReportedRepliesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getReportedRepliesQuery());
  return (
    <ScreenLayout
      isScrollable={false}
      overline={t('common.tabs.Timeline')}
      title={t('timeline.reports.title')}
    >
      <QueryBoundary
        query={query}
        errorTitle={t('timeline.reports.loadFailed')}
        skeleton={<PostSkeleton />}
      >
        {(reports) => (
          <FlatList
            data={reports}
            keyExtractor={({ reply }) => reply.id}
            renderItem={({ item }) => <ReportedReplyCard {...item} />}
            contentContainerStyle={styles.list}
            onEndReached={() => loadNextPage(query)}
            ListEmptyComponent={
              <EmptyState
                icon="checkCircle"
                title={t('timeline.reports.emptyTitle')}
                message={t('timeline.reports.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
});
