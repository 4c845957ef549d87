import { object, string } from 'yup';

import type {
  Locale,
  Member,
  MemberInput,
  NewMemberInput,
  Role,
  TrainingGroup,
} from '@/api/schema';

export const MAX_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;

export interface MemberFormValues {
  name: string;
  role: Role;
  email: string;
  locale: Locale;
  group: TrainingGroup | 'none';
  guardianName: string;
  guardianEmail: string;
}

const optionalEmail = string().trim().email('invalid_email');

export const memberSchema = object({
  name: string().trim().required('required'),
  email: optionalEmail.when('role', {
    is: 'athlete',
    otherwise: (email) => email.required('required'),
  }),
  guardianName: string().trim(),
  guardianEmail: string().when(['role', 'guardianName'], ([role, guardianName], schema) => {
    if (role !== 'athlete') return schema;
    return guardianName ? optionalEmail.required('required') : optionalEmail;
  }),
});

export function createMemberFormValues(
  member: Member | undefined,
  locale: Locale,
): MemberFormValues {
  return {
    name: member?.name ?? '',
    role: member?.role ?? 'athlete',
    email: member?.email ?? '',
    locale: member?.locale ?? locale,
    group: member?.group ?? 'none',
    guardianName: '',
    guardianEmail: '',
  };
}

export function buildMemberInput({
  name,
  group,
  role,
  email,
  locale,
}: MemberFormValues): MemberInput & Pick<NewMemberInput, 'account'> {
  return { name, group: group === 'none' ? undefined : group, account: { role, email, locale } };
}

export function buildNewMemberInput(id: string, values: MemberFormValues): NewMemberInput {
  const hasGuardian = values.role === 'athlete' && values.guardianEmail.trim() !== '';
  return {
    ...buildMemberInput(values),
    id,
    guardian: hasGuardian ? { name: values.guardianName, email: values.guardianEmail } : undefined,
  };
}
