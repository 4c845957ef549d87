import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getChildDataQuery } from '@/api/childData';
import type { ChildRecord } from '@/api/schema';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/lib/markFormat';
import { getFirstName } from '@/lib/names';
import type { ScreenProps } from '@/navigation/types';
import { BLOCK_GAP } from '@/theme/layout';

import { KIND_ICONS } from './recordKinds';
import { useRecordFormatter } from './useRecordFormatter';

export function ChildRecordsScreen({
  navigation,
  route,
}: ScreenProps<'ChildRecords'>): ReactElement {
  const { t } = useTranslation();
  const { athleteId, kind } = route.params;
  const { formatInstant } = useDateFormatter();
  const { formatRecord } = useRecordFormatter();
  const query = useQuery({ ...getChildDataQuery(athleteId), refetchOnMount: false });
  const records = query.data?.groups.find((group) => group.kind === kind)?.records ?? [];

  function renderRecord(childRecord: ChildRecord, index: number): ReactElement {
    const { occurredAt, clipId } = childRecord;
    const clip = query.data?.clips.find(({ id }) => id === clipId);
    const { record, context } = formatRecord(kind, childRecord);
    return (
      <ListCardCell isFirst={index === 0} isLast={index === records.length - 1}>
        <ListRow
          title={record}
          subtitle={joinDetails(
            occurredAt && formatInstant(occurredAt, 'dayAndYear'),
            context,
            clipId && !clip ? t('childData.showsAnotherAthlete') : undefined,
          )}
          leading={<IconTile {...KIND_ICONS[kind]} size={32} />}
          onPress={clip && (() => navigation.navigate('ChildClip', { athleteId, clip }))}
        />
      </ListCardCell>
    );
  }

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
        {({ profile }) => (
          <FlatList
            data={records}
            renderItem={({ item, index }) => renderRecord(item, index)}
            initialNumToRender={16}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                {...KIND_ICONS[kind]}
                title={t('childData.noRecordsTitle')}
                message={t('childData.noRecordsMessage', { name: getFirstName(profile.name) })}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: BLOCK_GAP } });
