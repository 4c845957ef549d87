import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResultRow } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { DisciplineSheet } from '@/components/DisciplineSheet';
import { useSheetDiscardGuard } from '@/components/ui/FormSheet';
import { FormTextField, getFieldError } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useForm } from '@/hooks/useForm';
import {
  getResultRowChange,
  getResultRowValues,
  type ResultRowChange,
  resultRowSchema,
} from '@/lib/resultsImport';

import { RowFormActions } from '../RowFormActions';
import { ResultRowMessages } from './ResultPreviewRow';
import { useReferenceNames } from './useReferenceNames';

const REFERENCE_FIELDS = ['athleteId', 'disciplineId'] as const;
// Android has no such keyboard and shows its full one, which also has the colon, quotes and signs.
const NOTATION_INPUT = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface ResultRowFormProps {
  row: ResultRow;
  onSave: (change: ResultRowChange) => void;
}

export function ResultRowForm({ row, onSave }: ResultRowFormProps): ReactElement {
  const { t } = useTranslation();
  const getName = useReferenceNames();
  const [openField, setOpenField] = useState<(typeof REFERENCE_FIELDS)[number]>();
  const form = useForm({
    initialValues: getResultRowValues(row),
    validationSchema: resultRowSchema,
    onSubmit: (values) => onSave(getResultRowChange(row, values)),
  });
  useSheetDiscardGuard(form.dirty);
  const discipline = useDisciplinesById().get(form.values.disciplineId);
  return (
    <>
      <ResultRowMessages row={row} />
      {REFERENCE_FIELDS.map((name) => (
        <SelectField
          key={name}
          label={t(`resultsImport.form.${name}`)}
          value={getName(form.values[name]) ?? t('common.choose')}
          error={getFieldError({ form, name })}
          onPress={() => setOpenField(name)}
        />
      ))}
      <View style={styles.row}>
        <FormTextField
          form={form}
          name="mark"
          label={t('resultsImport.form.mark')}
          hint={discipline && t(`resultsImport.form.examples.${discipline.unit}`)}
          style={styles.mark}
          {...NOTATION_INPUT}
        />
        {discipline?.hasWind && (
          <FormTextField
            form={form}
            name="wind"
            label={t('resultsImport.form.wind')}
            style={styles.wind}
            {...NOTATION_INPUT}
          />
        )}
      </View>
      {row.cells.date !== '' && (
        <FormTextField
          form={form}
          name="date"
          label={t('resultsImport.form.date')}
          hint={t('resultsImport.form.examples.date')}
          {...NOTATION_INPUT}
        />
      )}
      <RowFormActions
        isSkipped={row.status === 'skipped'}
        saveLabel={
          row.status === 'unconfirmed' && !form.dirty ? t('resultsImport.form.confirm') : undefined
        }
        onSave={form.handleSubmit}
        onSkip={() => onSave({ isSkipped: true })}
      />
      <AthleteSheet
        isOpen={openField === 'athleteId'}
        onClose={() => setOpenField(undefined)}
        subtitle={
          row.athleteName
            ? t('resultsImport.questions.source', { text: row.athleteName })
            : undefined
        }
        selected={form.values.athleteId}
        onSelect={(id) => void form.setFieldValue('athleteId', id)}
      />
      <DisciplineSheet
        isOpen={openField === 'disciplineId'}
        onClose={() => setOpenField(undefined)}
        subtitle={
          row.disciplineName && t('resultsImport.questions.source', { text: row.disciplineName })
        }
        selectedId={form.values.disciplineId}
        onSelect={(id) => void form.setFieldValue('disciplineId', id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  mark: { flex: 2 },
  wind: { flex: 1 },
});
