import { object, string } from 'yup';

export const MAX_DISCIPLINE_NAME_LENGTH = 80;

const name = string().trim().max(MAX_DISCIPLINE_NAME_LENGTH, 'too_long');

export const disciplineSchema = object({ name: name.required('required'), nameEs: name });
