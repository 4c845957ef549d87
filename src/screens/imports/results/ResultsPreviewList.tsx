import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkImportChoices, MarkImportPreview, MarkImportTotals } from '@/api/schema';
import { joinDetails } from '@/lib/markFormat';
import {
  countOpenRows,
  groupResultsItems,
  type ResultsItem,
  type ResultsSectionKey,
} from '@/lib/resultsImport';
import type { Hue } from '@/theme/colors';

import { FileSummaryCard } from '../FileSummaryCard';
import { PreviewList } from '../PreviewList';
import type { ImportDraft } from '../useImportDraft';
import { useSheetSubject } from '../useSheetSubject';
import { DecisionRow } from './DecisionRow';
import { ResultPreviewRow } from './ResultPreviewRow';
import { ResultsItemSheet } from './ResultsItemSheet';

const SECTION_HUES: Partial<Record<ResultsSectionKey, Hue>> = {
  questions: 'warning',
  invalid: 'danger',
};

interface ResultsPreviewListProps {
  draft: ImportDraft<MarkImportChoices, MarkImportPreview, MarkImportTotals>;
  preview: MarkImportPreview;
}

export function ResultsPreviewList({ draft, preview }: ResultsPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const { choices } = draft;
  const { markCount, personalRecordCount } = preview.totals;
  const sheet = useSheetSubject<ResultsItem>();
  const sections = useMemo(() => groupResultsItems(preview, choices), [preview, choices]);
  const formatNames = [...new Set(preview.formats)].map((format) =>
    t(`resultsImport.formats.${format}`),
  );

  return (
    <>
      <PreviewList
        header={
          <FileSummaryCard
            draft={draft}
            hue="personalRecord"
            subtitle={joinDetails(
              ...formatNames,
              t('resultsImport.resultCount', { count: preview.rows.length }),
            )}
            unreadSheetNames={preview.unreadSheetNames}
            counts={[
              {
                label: t('rosterImport.counts.ready', { count: markCount }),
                count: markCount,
                color: 'accent',
              },
              {
                label: t('resultsImport.counts.personalRecords', { count: personalRecordCount }),
                count: personalRecordCount,
                color: 'personalRecord',
              },
              {
                label: t('resultsImport.counts.open'),
                count: countOpenRows(preview),
                color: 'warning',
              },
            ]}
          />
        }
        sections={sections.map((section) => ({
          ...section,
          title: t(`resultsImport.sections.${section.key}`),
          hue: SECTION_HUES[section.key],
        }))}
        getKey={(item) => item.key}
        renderItem={(item) =>
          item.kind === 'row' ? (
            <ResultPreviewRow
              row={item.row}
              hasDate={preview.meets.length > 1}
              onPress={() => sheet.open(item)}
            />
          ) : (
            <DecisionRow decision={item} choices={choices} onPress={() => sheet.open(item)} />
          )
        }
      />
      {sheet.subject && (
        <ResultsItemSheet
          key={sheet.subject.key}
          item={sheet.subject}
          choices={choices}
          documents={draft.documents}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onChange={draft.changeChoices}
        />
      )}
    </>
  );
}
