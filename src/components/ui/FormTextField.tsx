import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { translateErrorCode } from '@/i18n/translateErrorCode';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values> extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  form: Pick<FormikProps<Values>, 'getFieldMeta' | 'setFieldValue' | 'submitCount' | 'values'>;
  name: keyof Values & string;
}

/** A TextField bound to a Formik field. The field's error is a code, shown after a submit. */
export function FormTextField<Values>({
  form,
  name,
  error,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const field = form.getFieldMeta<string>(name);
  const fieldError =
    form.submitCount > 0 && field.error ? translateErrorCode(field.error) : undefined;
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      error={fieldError ?? error}
    />
  );
}
