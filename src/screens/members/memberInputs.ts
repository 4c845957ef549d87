import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '@/lib/memberForm';

// These fields describe another person, so the phone must not offer its owner's details.
export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
} as const;

export const EMAIL_INPUT = {
  ...NAME_INPUT,
  autoCapitalize: 'none',
  inputMode: 'email',
  maxLength: MAX_EMAIL_LENGTH,
} as const;
