import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

const MAX_SHOWN_COUNT = 99;

/** The unread count of all of the viewer's Lockers, over the corner of the tab's icon. */
export function LockerTabBadge(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = [...useUnreadCounts().values()].reduce((sum, unreadCount) => sum + unreadCount, 0);
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text
        aria-label={t('locker.unreadCount', { count })}
        variant="badge"
        color="onAccent"
        allowFontScaling={false}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -5,
    right: -1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
