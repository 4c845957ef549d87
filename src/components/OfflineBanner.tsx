import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { useSessionRenewal } from '@/hooks/useSessionRenewal';
import { useConnectionState } from '@/hooks/useSyncStatus';
import { useUnsentCounts } from '@/hooks/useUnsentChanges';
import { joinDetails } from '@/lib/markFormat';
import { PHONE_GUTTER, RADII, TABLET_GUTTER } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const CONNECTION_ICONS = {
  online: 'synced',
  unreliable: 'uploadOutline',
  offline: 'offline',
  expired: 'lockOutline',
} as const;

/** Hidden while syncs succeed, because appearing after each tap would move the rows under the thumb. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const navigation = useNavigation();
  const renewSession = useSessionRenewal();
  const isTablet = useIsTablet();
  const connection = useConnectionState();
  const { failedCount, waitingCount } = useUnsentCounts();
  if (connection === 'online' && failedCount === 0) return null;

  const hue = failedCount > 0 ? 'danger' : 'warning';
  const parts = [
    connection !== 'online' && t(`sync.connection.${connection}`),
    connection !== 'online' && waitingCount > 0 && t('sync.waitingCount', { count: waitingCount }),
    failedCount > 0 && t('sync.failedCount', { count: failedCount }),
  ];
  return (
    <Touchable
      testID="offline-banner"
      onPress={connection === 'expired' ? renewSession : () => navigation.navigate('SyncStatus')}
      style={[styles.target, { marginHorizontal: isTablet ? TABLET_GUTTER : PHONE_GUTTER }]}
    >
      <View style={[styles.banner, { backgroundColor: hues[hue].tint }]}>
        <Icon
          name={failedCount > 0 ? 'alert' : CONNECTION_ICONS[connection]}
          size={17}
          color={hue}
        />
        <Text variant="label" color={hue} style={styles.label}>
          {joinDetails(...parts)}
        </Text>
        <Icon name="chevronRight" size={16} color={hue} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 6 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 36,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.smallTile,
  },
  label: { flex: 1 },
});
