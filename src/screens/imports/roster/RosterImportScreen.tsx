import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { rosterImportApi } from '@/api/imports';
import type { RosterPreview } from '@/api/schema';
import { countRosterRows } from '@/lib/rosterImport';

import { listMissingColumns } from '../FileErrorState';
import { ImportFlow } from '../ImportFlow';
import { ImportFooter } from '../ImportFooter';
import { ImportIntroduction } from '../ImportIntroduction';
import { useImportDraft } from '../useImportDraft';
import { DefaultRoleQuestion } from './DefaultRoleQuestion';
import { RosterPreviewList } from './RosterPreviewList';
import { RosterResult } from './RosterResult';

const TIP_ICONS = [
  ['required', 'checkCircle'],
  ['optional', 'addCircle'],
  ['exports', 'download'],
] as const;

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useImportDraft(rosterImportApi, { initialChoices: {}, isMultiple: false });

  function getActionLabel(preview: RosterPreview): string | undefined {
    if (preview.newMemberCount > 0)
      return t('rosterImport.importMembers', { count: preview.newMemberCount });
    const updatedCount = countRosterRows(preview.rows, 'updated');
    return updatedCount > 0 ? t('rosterImport.updateMembers', { count: updatedCount }) : undefined;
  }

  return (
    <ImportFlow
      title={t('more.rosterImport.title')}
      draft={draft}
      introduction={
        <ImportIntroduction
          icon="document"
          hue="distance"
          title={t('rosterImport.introduction.title')}
          message={t('rosterImport.introduction.message')}
          action={{
            label: t('rosterImport.introduction.choose'),
            icon: 'document',
            onPress: draft.pickDocuments,
          }}
          tips={TIP_ICONS.map(([tip, icon]) => ({
            icon,
            title: t(`rosterImport.tips.${tip}.title`),
            subtitle: t(`rosterImport.tips.${tip}.text`),
          }))}
        />
      }
      errorQuestion={
        listMissingColumns(draft.previewQuery.error).includes('role') && (
          <DefaultRoleQuestion
            onSelect={(defaultRole) => draft.changeChoices({ defaultRole })}
            onChooseAnotherFile={draft.pickDocuments}
          />
        )
      }
      renderPreview={(preview) => <RosterPreviewList draft={draft} preview={preview} />}
      renderFooter={(preview) => (
        <ImportFooter
          draft={draft}
          actionLabel={getActionLabel(preview)}
          omittedRowCount={countRosterRows(preview.rows, 'invalid', 'skipped')}
        />
      )}
      renderResult={(result) => <RosterResult result={result} />}
    />
  );
}
