import type { ComponentProps, ReactElement } from 'react';

import { DateTimeField } from './DateTimeField';
import { type FormFieldBinding, getFieldError } from './FormTextField';

type FormDateTimeFieldProps<Values> = FormFieldBinding<Values> &
  Omit<ComponentProps<typeof DateTimeField>, 'value' | 'onChange' | 'error'>;

/** A DateTimeField bound to a Formik field. */
export function FormDateTimeField<Values>({
  form,
  name,
  ...props
}: FormDateTimeFieldProps<Values>): ReactElement {
  return (
    <DateTimeField
      {...props}
      value={form.getFieldMeta<string>(name).value}
      error={getFieldError({ form, name })}
      onChange={(value) => void form.setFieldValue(name, value)}
    />
  );
}
