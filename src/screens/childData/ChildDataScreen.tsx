import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletionReceiptsQuery, getChildDataQuery } from '@/api/childData';
import type { DeletionReceipt, Member } from '@/api/schema';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSelectedAthlete } from '@/hooks/useSelectedAthlete';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';
import { selectChild } from '@/stores/selectedChildStore';

import { ChildRecordSummary } from './ChildRecordSummary';
import { ReceiptList } from './ReceiptList';
import { useChildDataExport } from './useChildDataExport';
import { useChildDeletion } from './useChildDeletion';

export function ChildDataScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedAthlete();
  const receiptsQuery = useQuery(deletionReceiptsQuery);
  // The key discards a name that was typed for another child.
  if (child)
    return <SelectedChildData key={child.id} child={child} receipts={receiptsQuery.data ?? []} />;
  return (
    <ScreenLayout title={t('childData.title')} overline={t('common.roles.guardian')}>
      <QueryBoundary
        query={receiptsQuery}
        errorTitle={t('childData.loadFailed')}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {(receipts) => (
          <>
            <ReceiptList receipts={receipts} />
            <EmptyState
              icon="members"
              title={t('childData.noChildrenTitle')}
              message={t('childData.noChildrenMessage')}
            />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function SelectedChildData({
  child,
  receipts,
}: {
  child: Member;
  receipts: DeletionReceipt[];
}): ReactElement {
  const { t } = useTranslation();
  const { children } = useViewer();
  const query = useQuery(getChildDataQuery(child.id));
  const deletion = useChildDeletion(child);
  const exportData = useChildDataExport();
  const { data } = query;
  const firstName = getFirstName(child.name);
  return (
    <ScreenLayout
      title={t('childData.title')}
      overline={t('common.roles.guardian')}
      actions={
        data && (
          <IconButton icon="share" label={t('childData.export')} onPress={() => exportData(data)} />
        )
      }
      footer={
        data && (
          <>
            <InlineError message={deletion.error} />
            {!deletion.isConfirmed && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('childData.deletion.disabledReason')}
              </Text>
            )}
            <PrimaryButton
              hue="danger"
              icon="delete"
              label={t('childData.deletion.submit', { name: firstName })}
              isDisabled={!deletion.isConfirmed}
              isSubmitting={deletion.isDeleting}
              onPress={deletion.deleteData}
            />
          </>
        )
      }
    >
      {children.length > 1 && (
        <ChipRow>
          {children.map(({ id, name, group }) => (
            <Chip
              key={id}
              label={getFirstName(name)}
              dotHue={group}
              isSelected={id === child.id}
              onPress={() => selectChild(id)}
            />
          ))}
        </ChipRow>
      )}
      <QueryBoundary
        query={query}
        errorTitle={t('childData.loadFailed')}
        skeleton={<SkeletonRows rowCount={7} />}
      >
        {(childData) => <ChildRecordSummary data={childData} deletion={deletion} />}
      </QueryBoundary>
      <ReceiptList receipts={receipts} />
    </ScreenLayout>
  );
}
