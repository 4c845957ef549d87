import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MessageDetail } from '@/api/schema';
import { PollHeader } from '@/components/polls/PollHeader';
import { PollResults } from '@/components/polls/PollResults';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMembers';
import { joinDetails } from '@/lib/markFormat';
import { countVotes } from '@/lib/polls';

import { VotersSheet } from './VotersSheet';

export function MessageCard({ detail }: { detail: MessageDetail }): ReactElement {
  const { t } = useTranslation();
  const { body, poll, authorId } = detail.message;
  const author = useMember(authorId);
  const [sheet, setSheet] = useState({ isOpen: false, optionIndex: 0 });
  const authorText = author && t('messages.from', { name: author.name });

  if (!poll)
    return (
      <HeroCard hue="jumps" contentStyle={styles.content}>
        <Text variant="overline" color="jumps">
          {authorText}
        </Text>
        <Text selectable>{body}</Text>
      </HeroCard>
    );
  return (
    <HeroCard hue="jumps" contentStyle={styles.content}>
      <PollHeader poll={poll} detail={t('messages.poll.voteCount', { count: countVotes(poll) })} />
      <Text selectable variant="heading">
        {body}
      </Text>
      <PollResults
        poll={poll}
        onPressOption={(optionIndex) => setSheet({ isOpen: true, optionIndex })}
      />
      <Text variant="caption" color="textSecondary">
        {joinDetails(authorText, t('messages.detail.votersHint'))}
      </Text>
      <VotersSheet
        {...sheet}
        detail={detail}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, padding: 16 } });
