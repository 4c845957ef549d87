import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const ICONS = {
  danger: 'alert',
  warning: 'warning',
  accent: 'addCircle',
  textSecondary: 'info',
} as const;

export type MessageTone = keyof typeof ICONS;

/** A line under a row's details. Unlike InlineError it is no alert, since a list has many. */
export function RowMessage({ tone, text }: { tone: MessageTone; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={ICONS[tone]} size={16} color={tone} />
      <Text variant={tone === 'danger' ? 'label' : 'bodySmall'} color={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4, marginTop: 2 },
  text: { flex: 1 },
});
