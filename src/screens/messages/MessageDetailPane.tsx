import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BLOCK_GAP } from '@/theme/layout';

import { hasMessageActions, MessageActions } from './MessageActions';
import { MessageDetailContent } from './MessageDetailContent';
import { useMessageDetail } from './useMessageDetail';

/** The selected message, beside the list on a tablet. */
export function MessageDetailPane({ messageId }: { messageId: string }): ReactElement {
  const { query, message, title, sentText } = useMessageDetail(messageId);
  return (
    <View testID="message-pane" style={styles.pane}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="overline" color="textSecondary">
          {sentText}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <MessageDetailContent query={query} />
      </ScrollView>
      {message && hasMessageActions(message) && <MessageActions message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
  header: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 2,
  },
  content: { flexGrow: 1, gap: BLOCK_GAP },
});
