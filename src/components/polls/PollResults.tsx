import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poll } from '@/api/schema';
import { countVotes, findLeadingIndexes } from '@/lib/polls';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PollResultsProps {
  poll: Poll;
  /** The viewer's vote, which makes the options radio buttons. */
  selectedIndex?: number;
  isDisabled?: boolean;
  onPressOption: (optionIndex: number) => void;
}

export function PollResults({
  poll,
  selectedIndex,
  isDisabled = false,
  onPressOption,
}: PollResultsProps): ReactElement {
  const { t } = useTranslation();
  const totalCount = countVotes(poll);
  const leadingIndexes = findLeadingIndexes(poll);
  const hasVote = selectedIndex !== undefined;

  function renderOption(option: string, index: number): ReactElement {
    const voteCount = poll.voteCounts[index] ?? 0;
    const fraction = voteCount / Math.max(1, totalCount);
    const countText = t('messages.poll.voteCount', { count: voteCount });
    const isLeading = leadingIndexes.includes(index);
    return (
      <Touchable
        key={option}
        role={hasVote ? 'radio' : 'button'}
        aria-checked={hasVote ? index === selectedIndex : undefined}
        aria-label={`${option}, ${countText}`}
        disabled={isDisabled}
        onPress={() => onPressOption(index)}
        style={styles.option}
      >
        <View style={styles.labels}>
          {index === selectedIndex && <Icon name="checkCircle" size={18} color="accent" />}
          <Text variant={isLeading ? 'bodySemibold' : 'body'} style={styles.label}>
            {option}
          </Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
          <Text
            variant="numeralS"
            color={isLeading ? 'jumps' : 'text'}
            style={styles.percent}
            align="right"
          >
            {Math.round(fraction * 100)}%
          </Text>
        </View>
        <ProgressBar fraction={fraction} height={8} color={isLeading ? 'jumps' : 'controlBorder'} />
      </Touchable>
    );
  }

  return <View role={hasVote ? 'radiogroup' : undefined}>{poll.options.map(renderOption)}</View>;
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 5, paddingVertical: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  percent: { minWidth: 42 },
});
