import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useConnectionState } from '@/hooks/useSyncStatus';
import { useUnsentCounts } from '@/hooks/useUnsentChanges';
import { useSyncStore } from '@/stores/syncStore';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

interface Summary {
  hue: Hue;
  icon: IconName;
  title: string;
  caption: string;
}

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnectionState();
  const { failedCount, waitingCount } = useUnsentCounts();
  const nextRetryAtMs = useSyncStore((state) => state.nextRetryAtMs);

  function getSummary(): Summary {
    const caption = t('sync.safeOnPhone');
    if (waitingCount > 0)
      return {
        hue: 'warning',
        icon: 'upload',
        title: t('sync.waitingCount', { count: waitingCount }),
        caption,
      };
    if (failedCount > 0)
      return {
        hue: 'danger',
        icon: 'alert',
        title: t('sync.failedCount', { count: failedCount }),
        caption,
      };
    if (connection !== 'online')
      return {
        hue: 'warning',
        icon: connection === 'expired' ? 'lock' : 'offline',
        title: t('sync.nothingWaiting'),
        caption: t('sync.showingSavedData'),
      };
    return {
      hue: 'accent',
      icon: 'synced',
      title: t('sync.allSynced'),
      caption: t('sync.allSyncedCaption'),
    };
  }

  const { hue, icon, title, caption } = getSummary();
  return (
    <HeroCard hue={hue} contentStyle={styles.content}>
      <IconTile icon={icon} hue={hue} size={52} />
      <View style={styles.texts}>
        <Text variant="overline" color={hue}>
          {t(`sync.connection.${connection}`)}
        </Text>
        <Text role="heading" aria-live="polite" variant="title">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {caption}
          {connection === 'unreliable' && nextRetryAtMs !== null && (
            <RetryCountdown retryAtMs={nextRetryAtMs} />
          )}
        </Text>
      </View>
    </HeroCard>
  );
}

function RetryCountdown({ retryAtMs }: { retryAtMs: number }): string {
  const { t } = useTranslation();
  const nowMs = useNow(1000);
  return ` · ${t('sync.nextTry', { seconds: Math.max(0, Math.ceil((retryAtMs - nowMs) / 1000)) })}`;
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
