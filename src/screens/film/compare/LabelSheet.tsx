import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { useForm } from '@/hooks/useForm';
import { labelSchema, MAX_LABEL_LENGTH } from '@/lib/film/filmSchemas';

import type { Comparison } from './useComparison';

/** Asks for the text of a label. Text that was not added is still there when the sheet opens again. */
export function LabelSheet({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const { labelPoint, setLabelPoint, addAnnotation } = comparison;
  const form = useForm({
    initialValues: { text: '' },
    validationSchema: labelSchema,
    async onSubmit({ text }, { resetForm }) {
      if (labelPoint)
        await addAnnotation({
          shape: 'text',
          points: [labelPoint],
          text: text.trim().replace(/\s+/g, ' '),
        });
      setLabelPoint(undefined);
      resetForm();
    },
  });
  return (
    <BottomSheet
      isOpen={labelPoint !== undefined}
      onClose={() => setLabelPoint(undefined)}
      title={t('film.draw.addText')}
    >
      <FormTextField
        form={form}
        name="text"
        label={t('film.shapes.text')}
        isLabelHidden
        placeholder={t('film.draw.textPlaceholder')}
        error={form.submitError}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <PrimaryButton
        label={t('common.add')}
        icon="check"
        isSubmitting={form.isSubmitting}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
