import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poll } from '@/api/schema';
import { useMessageTimes } from '@/hooks/useMessageTimes';
import { joinDetails } from '@/lib/markFormat';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Shows the state of `poll`, followed by `detail`, and its closing time. */
export function PollHeader({ poll, detail }: { poll: Poll; detail?: string }): ReactElement {
  const { t } = useTranslation();
  const closingText = useMessageTimes().formatClosing(poll);
  const color = poll.isClosed ? 'textSecondary' : 'jumps';
  return (
    <View style={styles.header}>
      <View style={styles.state}>
        {poll.isClosed && <Icon name="lock" size={12} color={color} />}
        <Text variant="overline" color={color} style={styles.stateText}>
          {joinDetails(t(poll.isClosed ? 'messages.poll.closed' : 'messages.poll.open'), detail)}
        </Text>
      </View>
      {closingText ? (
        <Text variant="caption" color="textSecondary">
          {closingText}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  stateText: { flexShrink: 1 },
});
