import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poll } from '@/api/schema';
import { PollHeader } from '@/components/polls/PollHeader';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countVotes } from '@/lib/polls';
import type { Hue } from '@/theme/colors';

import type { MessageRowProps } from './MessageRow';
import { useAudienceName } from './useAudienceName';

interface OpenPollCardProps extends MessageRowProps {
  poll: Poll;
}

export function OpenPollCard({
  message,
  poll,
  isSelected,
  onOpen,
}: OpenPollCardProps): ReactElement {
  const audienceName = useAudienceName(message);
  const { recipientCount, readCount } = message;
  return (
    <Touchable aria-selected={isSelected} onPress={() => onOpen(message.id)}>
      <HeroCard hue={isSelected ? 'accent' : 'jumps'} contentStyle={styles.content}>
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
      <View style={styles.meterTexts}>
        <Text variant="numeral">{count}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`messages.meters.${name}`, { count, recipientCount })}
        </Text>
      </View>
      <ProgressBar fraction={count / Math.max(1, recipientCount)} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16 },
  meters: { flexDirection: 'row', gap: 16, marginTop: 2 },
  meter: { flex: 1, justifyContent: 'space-between', gap: 6 },
  meterTexts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
});
