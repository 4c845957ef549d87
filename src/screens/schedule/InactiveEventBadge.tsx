import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';

/** Marks an event that is cancelled or deleted. */
export function InactiveEventBadge({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Badge
        hue="danger"
        icon={event.isHidden ? 'deleteOutline' : 'cancel'}
        label={t(event.isHidden ? 'schedule.deleted' : 'schedule.cancelled')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-start', marginVertical: 3 } });
