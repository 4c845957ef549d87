import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageDetail } from '@/api/schema';
import { PollSkeleton } from '@/components/polls/PollSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

import { MessageCard } from './MessageCard';
import { ReadMeter } from './ReadMeter';
import { RecipientSections } from './RecipientSections';

/** A message with its votes and read receipts. */
export function MessageDetailContent({
  query,
}: {
  query: UseQueryResult<MessageDetail>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={query}
      errorTitle={t('messages.detail.loadFailed')}
      skeleton={
        <>
          <PollSkeleton />
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock height={6} />
          <SkeletonRows rowCount={6} />
        </>
      }
    >
      {(detail) => (
        <>
          <MessageCard detail={detail} />
          <ReadMeter message={detail.message} />
          <RecipientSections detail={detail} />
        </>
      )}
    </QueryBoundary>
  );
}
