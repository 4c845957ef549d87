import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterCorrection, RosterRow } from '@/api/schema';
import { useSheetDiscardGuard } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useForm } from '@/hooks/useForm';
import { rosterRowSchema, type RosterRowValues } from '@/lib/rosterImport';
import { EMAIL_INPUT, NAME_INPUT } from '@/screens/members/memberInputs';

import { RowFormActions } from '../RowFormActions';
import { RoleChips } from './RoleChips';
import { RosterRowErrors } from './RosterPreviewRow';

interface RosterRowFormProps {
  row: RosterRow;
  initialValues: RosterRowValues;
  hasGuardianFields: boolean;
  onSave: (correction: RosterCorrection) => void;
}

export function RosterRowForm({
  row,
  initialValues,
  hasGuardianFields,
  onSave,
}: RosterRowFormProps): ReactElement {
  const { t } = useTranslation();
  const { rowNumber } = row;
  const form = useForm<RosterRowValues>({
    initialValues,
    validationSchema: rosterRowSchema,
    onSubmit: ({ role, ...values }) =>
      onSave({ ...values, rowNumber, role: role || undefined, isSkipped: false }),
  });
  useSheetDiscardGuard(form.dirty);
  const { role, email, isParentEmail } = form.values;
  const canBeParentEmail = role === 'athlete' && email !== '';
  return (
    <>
      <RosterRowErrors row={row} />
      <FormTextField form={form} name="name" label={t('rosterImport.form.name')} {...NAME_INPUT} />
      <FormTextField
        form={form}
        name="email"
        label={t('rosterImport.form.email')}
        {...EMAIL_INPUT}
      />
      {canBeParentEmail && (
        <ListCard>
          <SwitchRow
            title={t('rosterImport.form.isParentEmail')}
            subtitle={t('rosterImport.form.isParentEmailHint')}
            isOn={isParentEmail}
            onChange={(isOn) => void form.setFieldValue('isParentEmail', isOn)}
          />
        </ListCard>
      )}
      {canBeParentEmail && isParentEmail && (
        <FormTextField
          form={form}
          name="parentName"
          label={t('rosterImport.form.parentName')}
          hint={t('rosterImport.form.parentNameHint')}
          {...NAME_INPUT}
        />
      )}
      <RoleChips
        label={t('rosterImport.form.role')}
        selected={role}
        onSelect={(selectedRole) => void form.setFieldValue('role', selectedRole)}
      />
      {form.submitCount > 0 && role === '' && (
        <InlineError message={t('rosterImport.rowErrors.missing_role')} />
      )}
      {role === 'athlete' && hasGuardianFields && (
        <>
          <FormTextField
            form={form}
            name="guardianName"
            label={t('rosterImport.form.guardianName')}
            {...NAME_INPUT}
          />
          <FormTextField
            form={form}
            name="guardianEmail"
            label={t('rosterImport.form.guardianEmail')}
            {...EMAIL_INPUT}
          />
        </>
      )}
      <RowFormActions
        isSkipped={row.status === 'skipped'}
        onSave={form.handleSubmit}
        onSkip={() => onSave({ rowNumber, isSkipped: true })}
      />
    </>
  );
}
