import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a message. */
export function InlineError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert" size={18} color="danger" />
      <Text variant="bodySmall" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
