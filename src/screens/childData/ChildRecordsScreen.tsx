import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getChildDataQuery } from '@/api/childData';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { joinDetails } from '@/lib/markFormat';
import { getFirstName } from '@/lib/names';
import type { ScreenProps } from '@/navigation/types';
import { BLOCK_GAP } from '@/theme/layout';

import { ChildRecordRow } from './ChildRecordRow';
import { KIND_ICONS } from './recordKinds';

export function ChildRecordsScreen({ route }: ScreenProps<'ChildRecords'>): ReactElement {
  const { t } = useTranslation();
  const { athleteId, kind } = route.params;
  const query = useQuery({ ...getChildDataQuery(athleteId), refetchOnMount: false });
  const records = query.data?.groups.find((group) => group.kind === kind)?.records ?? [];

  return (
    <ScreenLayout
      title={t(`childData.kinds.${kind}`)}
      overline={
        query.data &&
        joinDetails(query.data.profile.name, t('childData.recordCount', { count: records.length }))
      }
      isScrollable={false}
    >
      <QueryBoundary
        query={query}
        errorTitle={t('childData.loadFailed')}
        skeleton={<SkeletonRows rowCount={8} />}
      >
        {(data) => (
          <FlatList
            data={records}
            renderItem={({ item, index }) => (
              <ListCardCell isFirst={index === 0} isLast={index === records.length - 1}>
                <ChildRecordRow data={data} kind={kind} childRecord={item} />
              </ListCardCell>
            )}
            initialNumToRender={16}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                {...KIND_ICONS[kind]}
                title={t('childData.noRecordsTitle')}
                message={t('childData.noRecordsMessage', { name: getFirstName(data.profile.name) })}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: BLOCK_GAP } });
