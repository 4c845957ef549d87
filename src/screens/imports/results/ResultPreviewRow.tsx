import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultRow, ResultRowStatus } from '@/api/schema';
import { PersonalRecordBadge } from '@/components/ui/PersonalRecordBadge';
import { Text } from '@/components/ui/Text';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { EMPTY_VALUE, formatMark, formatWind, joinDetails } from '@/lib/markFormat';
import { isImprovedRecord } from '@/lib/resultsImport';

import { PreviewRow } from '../PreviewRow';
import { type MessageTone, RowMessage } from '../RowMessage';
import { useReferenceNames } from './useReferenceNames';

const MESSAGE_TONES: Partial<Record<ResultRowStatus, MessageTone>> = {
  invalid: 'danger',
  unanswered: 'warning',
};

export function ResultRowMessages({ row }: { row: ResultRow }): ReactElement {
  const { t } = useTranslation();
  const tone = MESSAGE_TONES[row.status] ?? 'textSecondary';
  return (
    <>
      {row.errors.map((code) => (
        <RowMessage
          key={code}
          tone={tone}
          text={t(`resultsImport.rowErrors.${code}`, { team: row.team })}
        />
      ))}
      {row.status === 'unconfirmed' && (
        <RowMessage tone="warning" text={t('resultsImport.implausible')} />
      )}
    </>
  );
}

function isEditable({ status, errors }: ResultRow): boolean {
  return status === 'setAside' ? errors.includes('other_team') : status !== 'recorded';
}

interface ResultPreviewRowProps {
  row: ResultRow;
  hasDate: boolean;
  onPress: () => void;
}

export function ResultPreviewRow({ row, hasDate, onPress }: ResultPreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const getName = useReferenceNames();
  const discipline = useDisciplinesById().get(row.disciplineId ?? '');
  const { value, wind } = row;
  const markText =
    discipline && value !== null
      ? formatMark({ ...row, value, wind: wind ?? undefined }, discipline)
      : row.cells.mark;
  const summary = joinDetails(
    getName(row.disciplineId) ?? row.disciplineName,
    wind !== null && `${formatWind(wind)}\u00a0m/s`,
    hasDate && row.date && formatCalendarDate(row.date, 'dayAndYear', locale),
    row.finishPosition !== undefined &&
      t('resultsImport.finishPosition', { position: row.finishPosition }),
    row.isFirstMark && t('resultsImport.firstMark'),
  );
  return (
    <PreviewRow
      rowNumber={row.rowNumber}
      title={getName(row.athleteId) ?? row.athleteName ?? row.team ?? t('rosterImport.file.noName')}
      subtitle={summary}
      details={row.relayLegs ? [row.relayLegs.join(', ')] : []}
      trailing={
        <>
          {isImprovedRecord(row) && <PersonalRecordBadge />}
          <Text
            variant="numeralS"
            color={row.status === 'ready' ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {markText || EMPTY_VALUE}
          </Text>
        </>
      }
      onPress={isEditable(row) ? onPress : undefined}
    >
      <ResultRowMessages row={row} />
    </PreviewRow>
  );
}
