import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message, Poll } from '@/api/schema';
import { PollHeader } from '@/components/polls/PollHeader';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countVotes } from '@/lib/polls';
import type { Hue } from '@/theme/colors';

import { useAudienceName } from './useAudienceName';

export function OpenPollCard({ message, poll }: { message: Message; poll: Poll }): ReactElement {
  const navigation = useNavigation();
  const audienceName = useAudienceName(message);
  const { recipientCount, readCount } = message;
  return (
    <Touchable onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}>
      <HeroCard hue="jumps" contentStyle={styles.content}>
        <PollHeader poll={poll} detail={audienceName} />
        <Text variant="heading" numberOfLines={3}>
          {message.body}
        </Text>
        <View style={styles.meters}>
          <CountMeter
            name="voted"
            count={countVotes(poll)}
            recipientCount={recipientCount}
            hue="jumps"
          />
          <CountMeter name="read" count={readCount} recipientCount={recipientCount} hue="accent" />
        </View>
      </HeroCard>
    </Touchable>
  );
}

interface CountMeterProps {
  name: 'voted' | 'read';
  count: number;
  recipientCount: number;
  hue: Hue;
}

function CountMeter({ name, count, recipientCount, hue }: CountMeterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <Text variant="caption" color="textSecondary" style={styles.meterText}>
        <Text variant="numeral">{count}</Text>{' '}
        {t(`messages.meters.${name}`, { count, recipientCount })}
      </Text>
      <ProgressBar fraction={count / Math.max(1, recipientCount)} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16 },
  meters: { flexDirection: 'row', gap: 16, marginTop: 2 },
  meter: { flex: 1, justifyContent: 'space-between', gap: 6 },
  meterText: { lineHeight: 26 },
});
