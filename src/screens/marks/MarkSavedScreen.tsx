import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeasonChart } from '@/components/charts/SeasonChart';
import { RecordCardSheet } from '@/components/marks/RecordCardSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { ALL_TIME_ID } from '@/hooks/useSelectedSeason';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { joinDetails } from '@/lib/markFormat';
import type { ScreenProps } from '@/navigation/types';
import { deleteRow } from '@/services/syncedData';
import { hideToast, showErrorToast, showToast } from '@/stores/toastStore';

import { MissingMarkScreen } from './MissingMarkScreen';
import { SavedMarkCard } from './SavedMarkCard';
import { useSavedMark } from './useSavedMark';

export function MarkSavedScreen({ navigation, route }: ScreenProps<'MarkSaved'>): ReactElement {
  const { t } = useTranslation();
  const labels = useMarkLabels();
  const savedMark = useSavedMark(route.params.markId);
  const [initialMark] = useState(savedMark?.entry.mark);
  const [isCardOpen, setIsCardOpen] = useState(false);

  useEffect(() => {
    if (!initialMark) return;
    const { athleteId, disciplineId, eventId } = initialMark;
    const undoSave = (): void => {
      if (navigation.isFocused())
        navigation.replace('MarkEntry', { athleteId, disciplineId, eventId });
      deleteRow('marks', initialMark).then(
        () => showToast({ message: t('marks.saved.removed') }),
        showErrorToast,
      );
    };
    showToast({
      message: t('marks.saved.message'),
      action: { label: t('common.undo'), onPress: undoSave },
    });
  }, [initialMark, navigation, t]);

  if (!savedMark) return <MissingMarkScreen />;
  const { entry, season, summary } = savedMark;
  const { athleteId, disciplineId, eventId } = entry.mark;
  const { athlete, discipline, entries } = summary;

  function openAlmanac(): void {
    hideToast();
    const params = { athleteId, disciplineId, seasonId: season?.id ?? ALL_TIME_ID };
    navigation.popTo('Tabs', { screen: 'Almanac', params });
  }

  function enterNextMark(): void {
    hideToast();
    navigation.replace('MarkEntry', { disciplineId, eventId });
  }

  return (
    <ScreenLayout
      overline={joinDetails(
        labels.formatDiscipline(discipline),
        labels.formatEventTitle(entry.event),
      )}
      title={athlete.name}
      actions={
        entry.recordStatus === 'current' && (
          <IconButton
            icon="share"
            label={t('dataExport.recordCard')}
            onPress={() => setIsCardOpen(true)}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            label={t('common.tabs.Almanac')}
            icon="chart"
            onPress={openAlmanac}
            style={styles.almanacButton}
          />
          <PrimaryButton
            label={t('marks.saved.nextAthlete')}
            icon="arrowForward"
            onPress={enterNextMark}
          />
        </ButtonRow>
      }
    >
      <SavedMarkCard entry={entry} summary={summary} />
      <Card>
        <View style={styles.chartHeader}>
          <Text variant="overline" color={discipline.group} style={styles.chartTitle}>
            {formatSeasonName(season, t)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('marks.markCount', { count: entries.length })}
          </Text>
        </View>
        <SeasonChart entries={entries} discipline={discipline} height={184} />
      </Card>
      <RecordCardSheet isOpen={isCardOpen} onClose={() => setIsCardOpen(false)} series={summary} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  almanacButton: { flexShrink: 0, maxWidth: '45%' },
  chartHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  chartTitle: { flex: 1 },
});
