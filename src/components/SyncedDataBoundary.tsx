import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type RequiredScope, useLoadStatus } from '@/hooks/useSyncStatus';
import { syncNow } from '@/services/syncedData';
import { useSyncStore } from '@/stores/syncStore';

import { ErrorState } from './ui/ErrorState';
import { Skeleton } from './ui/Skeleton';

interface SyncedDataBoundaryProps {
  /** `today` suffices for content that needs no records of other days. */
  scope?: RequiredScope;
  errorTitle?: string;
  /** SkeletonBlocks in the geometry of the loaded content. */
  skeleton: ReactNode;
  children: ReactNode;
}

/** Shows `children` once the synced rows are loaded, and until then the skeleton or the pull's error. */
export function SyncedDataBoundary({
  scope,
  errorTitle,
  skeleton,
  children,
}: SyncedDataBoundaryProps): ReactNode {
  const status = useLoadStatus(scope);
  if (status === 'ready') return children;
  return status === 'loading' ? <Skeleton>{skeleton}</Skeleton> : <PullError title={errorTitle} />;
}

function PullError({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const error = useSyncStore((state) => state.syncError);
  const isSyncing = useSyncStore((state) => state.isSyncing);
  return (
    <ErrorState
      title={title ?? t('sync.loadFailed')}
      error={error}
      onRetry={() => void syncNow()}
      isRetrying={isSyncing}
    />
  );
}
