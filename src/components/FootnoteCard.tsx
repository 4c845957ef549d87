import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';

import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

export interface Footnote {
  icon: IconName;
  text: string;
}

export function FootnoteCard({ footnotes }: { footnotes: Footnote[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {footnotes.map(({ icon, text }) => (
        <View key={text} style={styles.footnote}>
          <Icon name={icon} size={18} color="textSecondary" />
          <Text variant="bodySmall" color="textSecondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  footnote: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
