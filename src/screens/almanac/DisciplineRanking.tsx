import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SeasonTrend } from '@/components/marks/SeasonTrend';
import { Avatar } from '@/components/ui/Avatar';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { rankBySeasonBest } from '@/lib/markSeries';
import { BLOCK_GAP } from '@/theme/layout';

import type { Almanac } from './useAlmanac';

const SPARKLINE_MIN_WINDOW_WIDTH = 430;

export function DisciplineRanking({ almanac }: { almanac: Almanac }): ReactElement {
  const { t } = useTranslation();
  const hasSparkline = useWindowDimensions().width >= SPARKLINE_MIN_WINDOW_WIDTH;
  const isGrid = useIsTablet();
  const { disciplineSummaries, ids } = almanac.subject;
  const ranking = useMemo(() => rankBySeasonBest(disciplineSummaries), [disciplineSummaries]);
  return (
    <View style={styles.ranking}>
      <SectionHeader
        title={t('almanac.ranking')}
        caption={t('almanac.athleteCount', { count: ranking.length })}
      />
      <FlatList
        key={`${ids.disciplineId}:${isGrid}`}
        numColumns={isGrid ? 2 : 1}
        style={isGrid && styles.grid}
        data={ranking}
        keyExtractor={({ summary }) => summary.athlete.id}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item: { rank, summary }, index }) => (
          <View style={isGrid && styles.gridCell}>
            <ListCardCell
              isFirst={isGrid || index === 0}
              isLast={isGrid || index === ranking.length - 1}
            >
              <ListRow
                testID="ranking-row"
                title={summary.athlete.name}
                subtitle={t('marks.markCount', { count: summary.entries.length })}
                leading={
                  <>
                    <Text
                      variant="numeralS"
                      color={rank === 1 ? 'personalRecord' : 'textSecondary'}
                      align="center"
                      style={styles.rank}
                    >
                      {rank}
                    </Text>
                    <Avatar name={summary.athlete.name} hue={summary.athlete.group} />
                  </>
                }
                trailing={<SeasonTrend summary={summary} hasSparkline={hasSparkline} />}
                hasChevron={false}
                onPress={() =>
                  almanac.selectSubject({
                    athleteId: summary.athlete.id,
                    disciplineId: summary.discipline.id,
                  })
                }
              />
            </ListCardCell>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ranking: { flex: 1 },
  content: { paddingBottom: BLOCK_GAP },
  grid: { marginHorizontal: -4 },
  gridCell: { width: '50%', paddingHorizontal: 4, paddingBottom: 6 },
  rank: { minWidth: 22 },
});
