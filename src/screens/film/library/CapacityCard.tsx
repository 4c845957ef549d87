import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCapacityQuery } from '@/api/renders';
import type { Capacity } from '@/api/schema';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { countFreeSlots } from '@/lib/film/clips';
import { EMPTY_VALUE } from '@/lib/markFormat';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

// A club with more slots gets the count alone.
const MAX_TILE_COUNT = 4;

export function CapacityCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useDateFormatter();
  const { data: capacity, dataUpdatedAt, isError } = useQuery(getCapacityQuery());
  const isStale = !useIsOnline() || isError;
  const hue = capacity && countFreeSlots(capacity) === 0 ? 'warning' : 'accent';

  function getCaption(): string {
    if (!capacity) return t(isStale ? 'media.upload.waiting' : 'common.loading');
    if (isStale) return t('film.capacity.offline', { time: formatInstant(dataUpdatedAt, 'time') });
    if (capacity.queuedCount > 0)
      return t('film.capacity.waiting', { count: capacity.queuedCount });
    return t(hue === 'warning' ? 'film.capacity.full' : 'film.capacity.noWait');
  }

  return (
    <HeroCard hue={hue} contentStyle={styles.content}>
      <View style={styles.texts}>
        <Text variant="overline" color={hue}>
          {t('film.capacity.title')}
        </Text>
        <Text variant="title">
          {capacity
            ? t('film.capacity.free', {
                freeCount: countFreeSlots(capacity),
                count: capacity.renderSlots,
              })
            : EMPTY_VALUE}
        </Text>
        <View style={styles.row}>
          {isStale && <Icon name="offline" size={14} color="warning" />}
          <Text
            variant="caption"
            color={isStale ? 'warning' : 'textSecondary'}
            style={styles.texts}
          >
            {getCaption()}
          </Text>
        </View>
      </View>
      {capacity && capacity.renderSlots <= MAX_TILE_COUNT && <SlotTiles capacity={capacity} />}
    </HeroCard>
  );
}

function SlotTiles({ capacity }: { capacity: Capacity }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: capacity.renderSlots }, (_, slotIndex) => {
        const isBusy = slotIndex < capacity.runningCount;
        const color = isBusy ? 'relays' : 'accent';
        return (
          <View key={slotIndex} style={[styles.tile, isBusy ? styles.busyTile : styles.freeTile]}>
            <Icon name={isBusy ? 'film' : 'check'} size={18} color={color} />
            <Text variant="badge" color={color} allowFontScaling={false}>
              {t(isBusy ? 'film.capacity.busySlot' : 'film.capacity.freeSlot')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  tile: {
    minWidth: 42,
    paddingHorizontal: 5,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADII.segment,
  },
  busyTile: { backgroundColor: hues.relays.tint },
  freeTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
}));
