import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { castVote, refetchMessages } from '@/api/messages';
import type { MessageRecipient, Poll } from '@/api/schema';
import { PollResults } from '@/components/polls/PollResults';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMember } from '@/hooks/useMembers';
import { useSession } from '@/hooks/useSession';
import { joinDetails } from '@/lib/markFormat';
import { playHaptic } from '@/platform/haptics';
import { showErrorToast } from '@/stores/toastStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

interface PollBallotProps {
  poll: Poll;
  recipient: MessageRecipient;
}

/** Shows the options of an open poll, and the results once the athlete has voted or it has closed. */
export function PollBallot({ poll, recipient }: PollBallotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { user } = useSession();
  const voter = useMember(recipient.voterId);
  const vote = useMutation({
    mutationFn: (optionIndex: number) => castVote(poll.id, recipient.athleteId, optionIndex),
    onSuccess: () => playHaptic('success'),
    onError: showErrorToast,
    // A refusal may mean that the poll has closed.
    onSettled: refetchMessages,
  });
  const pendingIndex = vote.isPending ? vote.variables : undefined;

  if (poll.isClosed || recipient.optionIndex !== undefined) {
    const caption = joinDetails(
      voter && voter.id !== user.id && t('messages.answeredBy', { name: voter.name }),
      !poll.isClosed && t('locker.changeVoteHint'),
    );
    return (
      <View style={styles.options}>
        <PollResults
          poll={poll}
          selectedIndex={pendingIndex ?? recipient.optionIndex}
          isDisabled={poll.isClosed || vote.isPending}
          onPressOption={vote.mutate}
        />
        {caption !== '' && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.options}>
      {poll.options.map((option, index) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={false}
          aria-busy={index === pendingIndex}
          disabled={vote.isPending}
          onPress={() => vote.mutate(index)}
          style={styles.option}
        >
          <View style={styles.indicator}>
            {index === pendingIndex ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="radioOff" size={24} color="accent" />
            )}
          </View>
          <Text style={styles.label}>{option}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  indicator: { width: 24 },
  label: { flex: 1 },
}));
