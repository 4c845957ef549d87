import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSyncStore } from '@/stores/syncStore';
import { BLOCK_GAP } from '@/theme/layout';

export function LastSyncCaption(): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  const syncedAtMs = useSyncStore((state) => state.lastSyncedAtMs);
  const isStorageFull = useSyncStore((state) => state.isStorageFull);
  return (
    <View style={styles.block}>
      {syncedAtMs !== null && (
        <View style={styles.line}>
          <Icon name="checkCircle" size={16} color="accent" />
          <Text variant="bodySmall" color="textSecondary" style={styles.text}>
            {t('sync.lastSynced', {
              day: formatRelativeDay(syncedAtMs),
              time: formatInstant(syncedAtMs, 'time'),
            })}
          </Text>
        </View>
      )}
      {isStorageFull && <InlineError message={t('sync.storageFull')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: BLOCK_GAP, paddingVertical: 20 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
