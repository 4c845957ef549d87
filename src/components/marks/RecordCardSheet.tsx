import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExport } from '@/hooks/useExport';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import type { MarkSeries } from '@/lib/markSeries';
import { shareRecordCard } from '@/services/exports';
import { DARK_THEME } from '@/theme/colors';
import { RADII } from '@/theme/layout';
import { ThemeContext } from '@/theme/ThemeContext';

import { RecordCard } from './RecordCard';
import { BottomSheet } from '../ui/BottomSheet';
import { PrimaryButton } from '../ui/PrimaryButton';

interface RecordCardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  series: MarkSeries;
}

/** Previews the PR of `series` as a card, and shares that view as an image. */
export function RecordCardSheet({ isOpen, onClose, series }: RecordCardSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  const { runExport, isExporting } = useExport();
  const cardRef = useRef<View>(null);

  async function shareCard(): Promise<void> {
    await runExport((context) => shareRecordCard(cardRef, series, context));
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('dataExport.recordCard')}
      subtitle={formatDiscipline(series.discipline)}
    >
      <View style={styles.frame}>
        <View ref={cardRef} collapsable={false}>
          <ThemeContext value={DARK_THEME}>
            <RecordCard series={series} />
          </ThemeContext>
        </View>
      </View>
      <PrimaryButton
        label={t('dataExport.shareImage')}
        icon="share"
        isSubmitting={isExporting}
        onPress={() => void shareCard()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
