import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resultsImportApi } from '@/api/imports';
import type { MarkImportTotals } from '@/api/schema';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { countOpenRows, isMeetRequired } from '@/lib/resultsImport';
import type { ScreenProps } from '@/navigation/types';

import { ImportFlow } from '../ImportFlow';
import { ImportFooter } from '../ImportFooter';
import { ImportIntroduction } from '../ImportIntroduction';
import { useImportDraft } from '../useImportDraft';
import { ResultsPreviewList } from './ResultsPreviewList';

const TIP_ICONS = [
  ['lynx', 'timer'],
  ['hyTek', 'flag'],
  ['spreadsheet', 'list'],
] as const;
const TOTAL_NAMES = [
  'markCount',
  'personalRecordCount',
  'newEventCount',
  'attendanceCount',
] as const;

export function ResultsImportScreen({
  navigation,
  route,
}: ScreenProps<'ResultsImport'>): ReactElement {
  const { t } = useTranslation();
  const defaultEventId = route.params?.eventId;
  const initialChoices = useMemo(() => ({ defaultEventId }), [defaultEventId]);
  const draft = useImportDraft(resultsImportApi, { initialChoices, isMultiple: true });

  function describeTotals(totals: MarkImportTotals): string {
    const sentences = TOTAL_NAMES.filter((name) => totals[name] > 0).map((name) =>
      t(`resultsImport.result.${name}`, { count: totals[name] }),
    );
    return sentences.join(' ') || t('resultsImport.result.unchanged');
  }

  return (
    <ImportFlow
      title={t('more.resultsImport.title')}
      draft={draft}
      introduction={
        <ImportIntroduction
          icon="medal"
          hue="personalRecord"
          title={t('resultsImport.introduction.title')}
          message={t('resultsImport.introduction.message')}
          action={{
            label: t('resultsImport.introduction.choose'),
            icon: 'document',
            onPress: draft.pickDocuments,
          }}
          tips={TIP_ICONS.map(([tip, icon]) => ({
            icon,
            title: t(`resultsImport.tips.${tip}.title`),
            subtitle: t(`resultsImport.tips.${tip}.text`),
          }))}
        />
      }
      renderPreview={(preview) => <ResultsPreviewList draft={draft} preview={preview} />}
      renderFooter={(preview) => (
        <ImportFooter
          draft={draft}
          actionLabel={
            preview.totals.markCount > 0
              ? t('resultsImport.importMarks', { count: preview.totals.markCount })
              : undefined
          }
          omittedRowCount={countOpenRows(preview)}
          blockingReason={
            isMeetRequired(preview) ? t('resultsImport.errors.meet_required') : undefined
          }
        />
      )}
      renderResult={(totals) => (
        <EmptyState
          icon={totals.personalRecordCount > 0 ? 'medal' : 'checkBold'}
          hue={totals.personalRecordCount > 0 ? 'personalRecord' : 'accent'}
          title={t('resultsImport.result.title')}
          message={describeTotals(totals)}
          action={{
            label: t('resultsImport.result.viewMarks'),
            icon: 'chart',
            onPress: () => navigation.popTo('Tabs', { screen: 'Almanac' }),
          }}
        >
          <TextButton label={t('resultsImport.result.importMore')} onPress={draft.pickDocuments} />
        </EmptyState>
      )}
    />
  );
}
