import { useIsFocused } from '@react-navigation/native';
import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { showToast } from '@/stores/toastStore';

import { ErrorState } from './ui/ErrorState';
import { Skeleton } from './ui/Skeleton';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'errorUpdatedAt' | 'isFetching'> & {
    refetch: () => unknown;
  };
  errorTitle: string;
  /** SkeletonBlocks in the geometry of the loaded content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows cached data at once. Without any it shows the skeleton, or the full-screen error. */
export function QueryBoundary<Data>({
  query,
  errorTitle,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const isFocused = useIsFocused();
  const { error, errorUpdatedAt, isFetching } = query;
  // Data that the server now refuses is not shown from the cache.
  const data = getErrorCode(error) === 'access_denied' ? undefined : query.data;

  const reportRefreshFailure = useEffectEvent(() => {
    if (data === undefined || isFetching || !isFocused || !onlineManager.isOnline()) return;
    showToast({
      message: t('common.refreshFailed'),
      isError: true,
      action: { label: t('common.retry'), onPress: query.refetch },
    });
  });
  useEffect(() => {
    if (error) reportRefreshFailure();
  }, [error]);

  if (data !== undefined) return children(data);
  if (!error) return <Skeleton>{skeleton}</Skeleton>;
  return (
    <ErrorState
      title={errorTitle}
      error={error}
      onRetry={query.refetch}
      isRetrying={isFetching}
      caption={t('common.lastTried', { time: formatInstant(errorUpdatedAt, 'time') })}
    />
  );
}
