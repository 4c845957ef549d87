import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function UnavailableVideo({ state }: { state: 'processing' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  const hasFailed = state === 'failed';
  return (
    <View style={styles.container}>
      <Icon name={hasFailed ? 'alert' : 'hourglass'} size={28} color="textSecondary" />
      <Text variant="label" color="textSecondary" align="center">
        {t(hasFailed ? 'media.unplayable' : 'media.processing')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16 },
});
