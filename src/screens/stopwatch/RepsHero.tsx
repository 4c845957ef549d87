import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getRepNumber, type Watch } from '@/lib/stopwatch/watch';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { TimerDigits } from './TimerDigits';
import { useHeroScale } from './useHeroScale';
import { WatchHeading } from './WatchHeading';

export function RepsHero({ watch, isCompact }: { watch: Watch; isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const fullFontSize = 76 * useHeroScale();
  const number = getRepNumber(watch);
  const total = watch.plannedRepCount && Math.max(watch.plannedRepCount, number);
  const rep = total ? t('stopwatch.repOfTotal', { number, total }) : t('stopwatch.rep', { number });
  const overline = watch.distanceMeters
    ? `${t('stopwatch.distance', { meters: watch.distanceMeters })} · ${rep}`
    : rep;
  return (
    <HeroCard hue="sprints" style={isTablet && styles.tall} contentStyle={styles.content}>
      <WatchHeading watch={watch} overline={overline} hue="sprints" />
      <View style={styles.digits}>
        <TimerDigits watch={watch} fontSize={isCompact && !isTablet ? 54 : fullFontSize} />
      </View>
      {total ? (
        <View style={styles.segments}>
          {Array.from({ length: total }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                index + 1 < number && styles.completed,
                index + 1 === number && styles.current,
              ]}
            />
          ))}
        </View>
      ) : null}
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tall: { flexGrow: 1 },
  digits: { flexGrow: 1, justifyContent: 'center' },
  content: { paddingTop: 8, paddingBottom: 4 },
  segments: { flexDirection: 'row', gap: 3, paddingBottom: 8 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
  completed: { backgroundColor: colors.sprints },
  current: { backgroundColor: colors.text },
}));
