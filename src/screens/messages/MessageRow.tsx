import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message, Poll } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMember } from '@/hooks/useMembers';
import { useMessageTimes } from '@/hooks/useMessageTimes';
import { joinDetails } from '@/lib/markFormat';
import { countVotes, findLeadingIndexes } from '@/lib/polls';
import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';

import { useAudienceName } from './useAudienceName';

interface MessageStatus {
  icon: IconName;
  color: ColorName;
  text: string;
}

function useMessageStatus({
  poll,
  recipientId,
  recipientCount,
  readCount,
  lastReadAt,
}: Message): MessageStatus {
  const { t } = useTranslation();
  const { formatDayAndTime } = useMessageTimes();

  function formatCount(name: 'voted' | 'read', count: number): string {
    return `${count} ${t(`messages.meters.${name}`, { count, recipientCount })}`;
  }

  function describeOutcome(closedPoll: Poll): string {
    const [index, ...tiedIndexes] = findLeadingIndexes(closedPoll);
    const count = countVotes(closedPoll);
    if (index === undefined) return t('messages.poll.voteCount', { count });
    if (tiedIndexes.length > 0) return t('messages.status.tie', { count });
    const { options, voteCounts } = closedPoll;
    return t('messages.status.won', {
      option: options[index],
      voteCount: voteCounts[index],
      count,
    });
  }

  if (poll?.isClosed) {
    const text = joinDetails(t('messages.poll.closed'), describeOutcome(poll));
    return { icon: 'lock', color: 'textSecondary', text };
  }
  if (poll) {
    const turnout = formatCount('voted', countVotes(poll));
    return { icon: 'poll', color: 'jumps', text: joinDetails(t('messages.poll.open'), turnout) };
  }
  if (!lastReadAt)
    return { icon: 'check', color: 'textSecondary', text: t('messages.status.unread') };
  const text = recipientId
    ? joinDetails(t('messages.status.readDirect'), formatDayAndTime(lastReadAt))
    : formatCount('read', readCount);
  return { icon: 'checkAll', color: 'accent', text };
}

export interface MessageRowProps {
  message: Message;
  isSelected: boolean;
  onOpen: (messageId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isSelected,
  onOpen,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { formatShortTime } = useMessageTimes();
  const recipient = useMember(message.recipientId);
  const audienceName = useAudienceName(message);
  const status = useMessageStatus(message);
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onOpen(message.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {recipient ? (
        <Avatar name={recipient.name} hue={recipient.group} size={40} />
      ) : (
        <IconTile
          icon={message.poll ? 'poll' : 'announcement'}
          hue={message.poll ? 'jumps' : 'hurdles'}
          size={40}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodySemibold" style={styles.fill}>
            {audienceName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatShortTime(message.createdAt)}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {message.body}
        </Text>
        <View style={styles.line}>
          <Icon name={status.icon} size={14} color={status.color} />
          <Text variant="badge" color={status.color} style={styles.fill}>
            {status.text}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ hues }) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  selected: { backgroundColor: hues.accent.tint },
  texts: { flex: 1, gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  fill: { flex: 1 },
}));
