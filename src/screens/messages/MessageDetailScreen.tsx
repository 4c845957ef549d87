import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ScreenProps } from '@/navigation/types';

import { hasMessageActions, MessageActions } from './MessageActions';
import { MessageDetailContent } from './MessageDetailContent';
import { useMessageDetail } from './useMessageDetail';

export function MessageDetailScreen({ route }: ScreenProps<'MessageDetail'>): ReactElement {
  const { query, message, title, sentText } = useMessageDetail(route.params.messageId);
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScreenLayout
      title={title}
      overline={sentText}
      refreshControl={refreshControl}
      footer={message && hasMessageActions(message) && <MessageActions message={message} />}
    >
      <MessageDetailContent query={query} />
    </ScreenLayout>
  );
}
