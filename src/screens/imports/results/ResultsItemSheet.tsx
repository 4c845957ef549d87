import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkImportChoices } from '@/api/schema';
import { FormSheet } from '@/components/ui/FormSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { correctResultRow, listOwnTeams, type ResultsItem } from '@/lib/resultsImport';
import type { PickedDocument } from '@/platform/documentTypes';

import { MeetSheet } from './MeetSheet';
import { QuestionSheet } from './QuestionSheet';
import { ResultRowForm } from './ResultRowForm';

const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;

interface ResultsItemSheetProps {
  item: ResultsItem;
  choices: MarkImportChoices;
  documents: PickedDocument[];
  isOpen: boolean;
  onClose: () => void;
  onChange: (change: MarkImportChoices) => void;
}

/** The sheet in which the coach answers or corrects `item`. */
export function ResultsItemSheet({
  item,
  choices,
  documents,
  onChange,
  ...sheetProps
}: ResultsItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  function submitChange(change: MarkImportChoices): void {
    sheetProps.onClose();
    onChange(change);
  }

  switch (item.kind) {
    case 'row':
      return (
        <FormSheet
          {...sheetProps}
          title={t('rosterImport.file.rowNumber', { rowNumber: item.row.rowNumber })}
          subtitle={documents[item.row.fileIndex]?.name}
        >
          <ResultRowForm
            row={item.row}
            onSave={(change) => submitChange(correctResultRow(choices, item.row, change))}
          />
        </FormSheet>
      );
    case 'question':
      return (
        <QuestionSheet
          {...sheetProps}
          question={item.question}
          onAnswer={(answer) =>
            submitChange({ answers: { ...choices.answers, [item.key]: answer } })
          }
        />
      );
    case 'meet':
      return (
        <MeetSheet
          {...sheetProps}
          meet={item.meet}
          onSelect={(choice) => submitChange({ meets: { ...choices.meets, [item.key]: choice } })}
        />
      );
    case 'dateOrder':
      return (
        <OptionSheet
          {...sheetProps}
          title={t('resultsImport.dateOrder.question', { text: item.date.text })}
          subtitle={t('resultsImport.dateOrder.hint')}
          options={DATE_ORDERS.map((order) => ({
            value: order,
            label: formatCalendarDate(item.date[order], 'fullDate', locale),
            caption: t(`resultsImport.dateOrder.${order}`),
          }))}
          selected={choices.dateOrder}
          onSelect={(dateOrder) => onChange({ dateOrder })}
        />
      );
    case 'teams': {
      const ownTeams = listOwnTeams(item.teams, choices);
      return (
        <OptionSheet
          {...sheetProps}
          title={t('resultsImport.teams.question')}
          subtitle={t('resultsImport.teams.hint')}
          options={item.teams.map(({ name, rowCount }) => ({
            value: name,
            label: name,
            caption: t('resultsImport.resultCount', { count: rowCount }),
          }))}
          selected={ownTeams}
          onSelect={(name) =>
            onChange({
              teams: ownTeams.includes(name)
                ? ownTeams.filter((other) => other !== name)
                : [...ownTeams, name],
            })
          }
          footer={
            <PrimaryButton label={t('common.done')} icon="check" onPress={sheetProps.onClose} />
          }
        />
      );
    }
  }
}
