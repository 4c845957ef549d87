import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMembers';
import { useMessageTimes } from '@/hooks/useMessageTimes';
import { joinDetails } from '@/lib/markFormat';

interface MessageHeaderProps {
  message: Message;
  trailing?: ReactNode;
}

export function MessageHeader({ message, trailing }: MessageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useMessageTimes();
  const name = useMember(message.authorId)?.name ?? t('common.roles.coach');
  return (
    <View style={styles.header}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="bodySemibold">
          {t(message.poll ? 'locker.pollFrom' : 'locker.noteFrom', { name })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatDayAndTime(message.createdAt),
            !message.recipientId && t('messages.filters.club'),
          )}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
