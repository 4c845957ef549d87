import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterRow, RosterRowNotice } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { joinDetails } from '@/lib/markFormat';
import type { Hue } from '@/theme/colors';

import { PreviewRow } from '../PreviewRow';
import { type MessageTone, RowMessage } from '../RowMessage';

function getRoleHue({ role, errors }: RosterRow): Hue {
  if (role === null || errors.includes('role_not_allowed')) return 'danger';
  return role === 'admin' || role === 'coach' ? 'sprints' : 'neutral';
}

function getNoticeTone(notice: RosterRowNotice): MessageTone {
  return notice.startsWith('adds_') ? 'accent' : 'warning';
}

export function RosterRowErrors({ row }: { row: RosterRow }): ReactElement[] {
  const { t } = useTranslation();
  const values = { rowNumber: row.duplicateRowNumber, name: row.matchedName };
  return row.errors.map((code) => (
    <RowMessage key={code} tone="danger" text={t(`rosterImport.rowErrors.${code}`, values)} />
  ));
}

interface RosterPreviewRowProps {
  row: RosterRow;
  onPress: (row: RosterRow) => void;
}

export const RosterPreviewRow = memo(function RosterPreviewRow({
  row,
  onPress,
}: RosterPreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { cells, matchedName } = row;
  const email = row.isParentEmail ? '' : (row.email ?? cells.email);
  const guardians = [row.guardian, row.secondGuardian].flatMap((guardian) => guardian ?? []);
  return (
    <PreviewRow
      rowNumber={row.rowNumber}
      title={cells.name || t('rosterImport.file.noName')}
      subtitle={joinDetails(
        email || t('rosterImport.noEmail'),
        row.group && t(`common.groups.${row.group}`),
      )}
      details={guardians.map((guardian) =>
        joinDetails(t('rosterImport.guardianLine', { name: guardian.name }), guardian.email),
      )}
      trailing={
        <Badge
          hue={getRoleHue(row)}
          label={row.role ? t(`common.roles.${row.role}`) : cells.role || t('rosterImport.noRole')}
        />
      }
      onPress={() => onPress(row)}
    >
      <RosterRowErrors row={row} />
      {row.errors.length === 0 && matchedName !== undefined && matchedName !== row.name && (
        <RowMessage tone="warning" text={t('rosterImport.matchedAs', { name: matchedName })} />
      )}
      {row.notices?.map((notice) => (
        <RowMessage
          key={notice}
          tone={getNoticeTone(notice)}
          text={t(`rosterImport.notices.${notice}`)}
        />
      ))}
    </PreviewRow>
  );
});
