import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PollHeader } from '@/components/polls/PollHeader';
import { PollSkeleton } from '@/components/polls/PollSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Divider } from '@/components/ui/Divider';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMembers';
import { getFirstName } from '@/lib/names';
import type { ScreenProps } from '@/navigation/types';
import { BLOCK_GAP } from '@/theme/layout';

import { MessageHeader } from './MessageHeader';
import { PollBallot } from './PollBallot';
import { useOpenedMessage } from './useOpenedMessage';

export function LockerMessageScreen({ route }: ScreenProps<'LockerMessage'>): ReactElement {
  const { t } = useTranslation();
  const { athleteId, messageId } = route.params;
  const name = getFirstName(useMember(athleteId)?.name ?? '');
  const query = useOpenedMessage(athleteId, messageId);
  return (
    <ScreenLayout
      title={t(query.data?.message.poll ? 'messages.poll.title' : 'locker.note')}
      overline={name && t('locker.childTitle', { name })}
    >
      <QueryBoundary
        query={query}
        errorTitle={t('messages.detail.loadFailed')}
        skeleton={<PollSkeleton />}
      >
        {({ message, recipient }) => (
          <>
            <HeroCard hue="jumps" contentStyle={styles.card}>
              <MessageHeader message={message} />
              <Divider />
              {message.poll && <PollHeader poll={message.poll} />}
              <Text selectable variant={message.poll ? 'heading' : 'body'}>
                {message.body}
              </Text>
              {message.poll && <PollBallot poll={message.poll} recipient={recipient} />}
            </HeroCard>
            <View style={styles.readers}>
              <Icon
                name={message.recipientId ? 'lock' : 'members'}
                size={14}
                color="textSecondary"
              />
              <Text variant="caption" color="textSecondary" style={styles.readersText}>
                {t(message.recipientId ? 'locker.directReaders' : 'locker.clubReaders', { name })}
              </Text>
            </View>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: BLOCK_GAP },
  readers: { flexDirection: 'row', gap: 6, paddingHorizontal: 8 },
  readersText: { flex: 1 },
});
