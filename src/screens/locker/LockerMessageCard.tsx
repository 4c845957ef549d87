import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LockerMessage } from '@/api/schema';
import { PollHeader } from '@/components/polls/PollHeader';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { MessageHeader } from './MessageHeader';
import { PollBallot } from './PollBallot';

interface LockerMessageCardProps {
  item: LockerMessage;
  isFirst: boolean;
}

export const LockerMessageCard = memo(function LockerMessageCard({
  item: { message, recipient, isPinned },
  isFirst,
}: LockerMessageCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badge = !recipient.readAt && <Badge hue="accent" label={t('locker.new')} />;

  function openMessage(): void {
    navigation.navigate('LockerMessage', { messageId: message.id, athleteId: recipient.athleteId });
  }

  if (!message.poll)
    return (
      <Touchable onPress={openMessage}>
        <Card style={styles.note}>
          <MessageHeader message={message} trailing={badge} />
          <Text numberOfLines={3}>{message.body}</Text>
        </Card>
      </Touchable>
    );

  const pollContent = (
    <>
      <Touchable onPress={openMessage} style={styles.question}>
        <PollHeader poll={message.poll} />
        <View style={styles.questionLine}>
          <Text variant="heading" numberOfLines={5} style={styles.questionText}>
            {message.body}
          </Text>
          {badge}
        </View>
      </Touchable>
      <PollBallot poll={message.poll} recipient={recipient} />
    </>
  );
  return isFirst && isPinned ? (
    <HeroCard hue="jumps" contentStyle={styles.poll}>
      {pollContent}
    </HeroCard>
  ) : (
    <Card style={styles.poll}>{pollContent}</Card>
  );
});

const styles = StyleSheet.create({
  note: { gap: 8 },
  poll: { gap: 10 },
  question: { minHeight: MIN_TOUCH_SIZE, gap: 8 },
  questionLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  questionText: { flex: 1 },
});
