import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { translateErrorCode } from '@/i18n/translateErrorCode';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldBinding<Values> {
  form: Pick<FormikProps<Values>, 'getFieldMeta' | 'setFieldValue' | 'submitCount' | 'values'>;
  name: keyof Values & string;
}

export interface FormTextFieldProps<Values>
  extends FormFieldBinding<Values>, Omit<TextFieldProps, 'value' | 'onChangeText'> {}

/** Translates the field's error code. Returns undefined before the first submit. */
export function getFieldError<Values>({
  form,
  name,
}: FormFieldBinding<Values>): string | undefined {
  const { error } = form.getFieldMeta(name);
  return form.submitCount > 0 && error ? translateErrorCode(error) : undefined;
}

/** A TextField bound to a Formik field. */
export function FormTextField<Values>({
  form,
  name,
  error,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <TextField
      {...props}
      value={form.getFieldMeta<string>(name).value}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      error={getFieldError({ form, name }) ?? error}
    />
  );
}
