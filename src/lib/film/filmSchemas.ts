import { object, string } from 'yup';

export const MAX_CLIP_TITLE_LENGTH = 80;
export const MAX_LABEL_LENGTH = 40;
export const MAX_ANNOTATION_COUNT = 100;

// Characters that the server's label font can draw: Latin letters, digits, punctuation and arrows.
const LABEL_PATTERN =
  /^[\u0020-\u007e\u00a0-\u00ac\u00ae-\u0148\u014a-\u017f\u01a0\u01a1\u01af\u01b0\u1ea0-\u1ef9\u2013\u2014\u2018-\u2022\u2026\u2032\u2033\u20ac\u2190-\u2193\u2212]*$/;

export const clipDetailsSchema = object({
  title: string().trim().required('required').max(MAX_CLIP_TITLE_LENGTH, 'too_long'),
});

export const labelSchema = object({
  text: string()
    .trim()
    .required('required')
    .max(MAX_LABEL_LENGTH, 'too_long')
    .matches(LABEL_PATTERN, 'unsupported_characters'),
});
