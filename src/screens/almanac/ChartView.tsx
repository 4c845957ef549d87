import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LatestMarks } from '@/components/marks/LatestMarks';
import { OtherDisciplines } from '@/components/marks/OtherDisciplines';
import { SeasonBestCard } from '@/components/marks/SeasonBestCard';
import { useScrollViewReset } from '@/components/ui/useScrollViewReset';
import { BLOCK_GAP } from '@/theme/layout';

import { DisciplineRanking } from './DisciplineRanking';
import { SubjectPicker } from './SubjectPicker';
import type { Almanac } from './useAlmanac';

/** One athlete's season chart, or the club's ranking in one discipline. */
export function ChartView({ almanac }: { almanac: Almanac }): ReactElement {
  const navigation = useNavigation();
  const [scrollRef, scrollToTop] = useScrollViewReset();
  const { athlete, athleteSummaries, disciplineSummaries } = almanac.subject;
  const [summary] = disciplineSummaries;

  function selectDiscipline(disciplineId: string): void {
    almanac.selectSubject({ disciplineId });
    scrollToTop();
  }

  return (
    <View style={styles.view}>
      <SubjectPicker almanac={almanac} />
      {athlete && summary ? (
        <ScrollView
          ref={scrollRef}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          <SeasonBestCard summary={summary} />
          <LatestMarks
            summary={summary}
            onOpenMark={(markId) => navigation.navigate('MarkEntry', { markId })}
          />
          <OtherDisciplines
            summaries={athleteSummaries.filter((other) => other !== summary)}
            onSelect={selectDiscipline}
          />
        </ScrollView>
      ) : (
        <DisciplineRanking almanac={almanac} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: 10, paddingTop: 8 },
  content: { gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
});
