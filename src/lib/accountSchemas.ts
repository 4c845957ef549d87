import { object, string } from 'yup';

// Each message is an error code, the same one that the server returns for the field.
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 72;

const requiredText = string().trim().required('required');
const accountFields = { clubCode: requiredText, email: requiredText.email('invalid_email') };
const newPassword = string()
  .required('password_too_short')
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const signInSchema = object({ ...accountFields, password: string().required('required') });
export const activationSchema = object({
  ...accountFields,
  code: requiredText,
  password: newPassword,
});
export const passwordResetSchema = object(accountFields);
export const passwordChangeSchema = object({
  currentPassword: string().required('required'),
  password: newPassword,
});
