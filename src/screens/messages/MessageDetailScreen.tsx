import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMessageQuery } from '@/api/messages';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ScreenProps } from '@/navigation/types';
import { RADII } from '@/theme/layout';

import { hasMessageActions, MessageActions } from './MessageActions';
import { MessageCard } from './MessageCard';
import { ReadMeter } from './ReadMeter';
import { RecipientSections } from './RecipientSections';
import { useAudienceName } from './useAudienceName';

export function MessageDetailScreen({ route }: ScreenProps<'MessageDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const query = useQuery(getMessageQuery(route.params.messageId));
  const refreshControl = useRefreshControl(query.refetch);
  const message = query.data?.message;
  const title = useAudienceName(message);
  return (
    <ScreenLayout
      title={title}
      overline={
        message &&
        t('messages.detail.sent', {
          day: formatInstant(message.createdAt, 'weekdayAndDay'),
          time: formatInstant(message.createdAt, 'time'),
        })
      }
      refreshControl={refreshControl}
      footer={message && hasMessageActions(message) && <MessageActions message={message} />}
    >
      <QueryBoundary
        query={query}
        errorTitle={t('messages.detail.loadFailed')}
        skeleton={
          <>
            <SkeletonBlock height={200} radius={RADII.hero} />
            <SkeletonRows rowCount={4} />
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
    </ScreenLayout>
  );
}
