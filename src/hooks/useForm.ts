import { type FormikConfig, type FormikErrors, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';

import { ApiError, getErrorCode } from '@/api/errors';
import { translateErrorCode } from '@/i18n/translateErrorCode';
import { playHaptic } from '@/platform/haptics';

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  /** The code and the message of a failed submit that names no field of the form. */
  submitErrorCode: string | undefined;
  submitError: string | undefined;
};

/**
 * useFormik for an `onSubmit` that may reject. Field errors are error codes, from the schema and
 * from the server alike, and the typed values stay.
 */
export function useForm<Values extends FormikValues>(config: FormikConfig<Values>): Form<Values> {
  const [submitErrorCode, setSubmitErrorCode] = useState<string>();
  const form = useFormik<Values>({
    ...config,
    async onSubmit(values, helpers) {
      setSubmitErrorCode(undefined);
      try {
        await config.onSubmit(values, helpers);
      } catch (error) {
        playHaptic('error');
        const fields = error instanceof ApiError ? error.fields : {};
        if (Object.keys(fields).some((name) => name in values))
          helpers.setErrors(fields as FormikErrors<Values>);
        else setSubmitErrorCode(getErrorCode(error));
      }
    },
  });
  return {
    ...form,
    submitErrorCode,
    submitError: submitErrorCode && translateErrorCode(submitErrorCode),
  };
}
