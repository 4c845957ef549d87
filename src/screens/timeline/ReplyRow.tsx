import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reply } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { AuthorHeader } from './AuthorHeader';

interface ReplyRowProps {
  reply: Reply;
  /** Marks the reply as reported. */
  reportLabel?: string;
  action?: ReactNode;
}

export function ReplyRow({ reply, reportLabel, action }: ReplyRowProps): ReactElement {
  return (
    <View testID="reply" style={styles.row}>
      <View style={styles.header}>
        <View style={styles.author}>
          <AuthorHeader author={reply.author} createdAt={reply.createdAt} />
        </View>
        {action}
      </View>
      <View style={styles.body}>
        <Text selectable>{reply.body}</Text>
        {reportLabel !== undefined && <Badge hue="warning" icon="flag" label={reportLabel} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 4, paddingTop: 6, paddingBottom: 12 },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1 },
  body: { alignItems: 'flex-start', gap: 6, paddingLeft: 46, paddingRight: 10 },
});
