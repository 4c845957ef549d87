import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterImportChoices } from '@/api/imports';
import type { RosterCorrection, RosterImportResult, RosterPreview, RosterRow } from '@/api/schema';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  correctRosterRow,
  countRosterRows,
  getRosterRowValues,
  groupRosterRows,
  setParentEmails,
} from '@/lib/rosterImport';

import { FileSummaryCard } from '../FileSummaryCard';
import { PreviewList } from '../PreviewList';
import type { ImportDraft } from '../useImportDraft';
import { useSheetSubject } from '../useSheetSubject';
import { RoleChips } from './RoleChips';
import { RosterPreviewRow } from './RosterPreviewRow';
import { RosterRowForm } from './RosterRowForm';

interface RosterPreviewListProps {
  draft: ImportDraft<RosterImportChoices, RosterPreview, RosterImportResult>;
  preview: RosterPreview;
}

export function RosterPreviewList({ draft, preview }: RosterPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const editor = useSheetSubject<RosterRow>();
  const sections = useMemo(() => groupRosterRows(preview.rows), [preview.rows]);

  function saveCorrection(correction: RosterCorrection): void {
    editor.close();
    draft.changeChoices(correctRosterRow(draft.choices, correction));
  }

  return (
    <>
      <PreviewList
        header={<RosterPreviewHeader draft={draft} preview={preview} />}
        sections={sections.map((section) => ({
          ...section,
          title: t(`rosterImport.sections.${section.key}`),
          hue: section.key === 'invalid' ? 'danger' : undefined,
        }))}
        getKey={(row) => String(row.rowNumber)}
        renderItem={(row) => <RosterPreviewRow row={row} onPress={editor.open} />}
      />
      {editor.subject && (
        <FormSheet
          isOpen={editor.isOpen}
          onClose={editor.close}
          title={t('rosterImport.file.rowNumber', { rowNumber: editor.subject.rowNumber })}
          subtitle={t('rosterImport.file.correctionNote')}
        >
          <RosterRowForm
            key={editor.subject.rowNumber}
            row={editor.subject}
            initialValues={getRosterRowValues(editor.subject, draft.choices)}
            hasGuardianFields={preview.columns.some((column) => column.startsWith('guardian'))}
            onSave={saveCorrection}
          />
        </FormSheet>
      )}
    </>
  );
}

function RosterPreviewHeader({ draft, preview }: RosterPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const { rows, columns } = preview;
  const { defaultRole, hasParentEmails = false } = draft.choices;
  const readyCount = countRosterRows(rows, 'new', 'updated');
  const errorCount = countRosterRows(rows, 'invalid');
  const hasAthleteEmails = rows.some(
    (row) =>
      row.role === 'athlete' &&
      (row.isParentEmail || (row.email !== null && row.status !== 'unchanged')),
  );
  return (
    <>
      <FileSummaryCard
        draft={draft}
        hue="distance"
        subtitle={t('rosterImport.columnList', {
          columns: columns.map((column) => t(`rosterImport.columns.${column}`)).join(', '),
        })}
        unreadSheetNames={preview.unreadSheetNames}
        counts={[
          {
            label: t('rosterImport.counts.rows', { count: rows.length }),
            count: rows.length,
            color: 'text',
          },
          {
            label: t('rosterImport.counts.ready', { count: readyCount }),
            count: readyCount,
            color: 'accent',
          },
          {
            label: t('rosterImport.counts.errors', { count: errorCount }),
            count: errorCount,
            color: 'danger',
          },
        ]}
      />
      {defaultRole && (
        <RoleChips
          label={t('rosterImport.defaultRole.label')}
          selected={defaultRole}
          onSelect={(role) => draft.changeChoices({ defaultRole: role })}
        />
      )}
      {hasAthleteEmails && (
        <ListCard>
          <SwitchRow
            title={t('rosterImport.parentEmails.title')}
            subtitle={t('rosterImport.parentEmails.subtitle')}
            isOn={hasParentEmails}
            onChange={(isOn) => draft.changeChoices(setParentEmails(draft.choices, isOn))}
          />
        </ListCard>
      )}
    </>
  );
}
