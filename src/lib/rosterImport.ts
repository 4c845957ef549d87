import { object, string } from 'yup';

import type {
  Role,
  RosterChoices,
  RosterCorrection,
  RosterRow,
  RosterRowStatus,
} from '@/api/schema';

import { groupBy } from './groupBy';

const SECTION_ORDER = ['invalid', 'new', 'updated', 'unchanged', 'skipped'] as const;
const MAX_NAME_LENGTH = 200;

export interface RosterRowValues {
  name: string;
  email: string;
  role: Role | '';
  isParentEmail: boolean;
  parentName: string;
  guardianName: string;
  guardianEmail: string;
}

const name = string().trim().max(MAX_NAME_LENGTH, 'too_long');
const email = string().trim().email('invalid_email');

export const rosterRowSchema = object({
  name: name.required('required'),
  email: email.when('role', ([role], schema) =>
    role === 'athlete' ? schema : schema.required('required'),
  ),
  role: string().required('required'),
  parentName: name,
  guardianName: name,
  guardianEmail: string().when('role', ([role], schema) => (role === 'athlete' ? email : schema)),
});

export function listImportableRoles(isAdmin: boolean): Role[] {
  return isAdmin ? ['athlete', 'guardian', 'coach', 'admin'] : ['athlete', 'guardian'];
}

/** Returns the sections that have rows, errors first. */
export function groupRosterRows(rows: RosterRow[]): { key: RosterRowStatus; data: RosterRow[] }[] {
  const rowsByStatus = groupBy(rows, (row) => row.status);
  return SECTION_ORDER.map((key) => ({ key, data: rowsByStatus.get(key) ?? [] })).filter(
    ({ data }) => data.length > 0,
  );
}

function findCorrection(choices: RosterChoices, rowNumber: number): RosterCorrection | undefined {
  return choices.corrections?.find((correction) => correction.rowNumber === rowNumber);
}

/** Moves the row's correction to the end, where its guardian name wins over those of siblings. */
export function correctRosterRow(choices: RosterChoices, change: RosterCorrection): RosterChoices {
  const previous = findCorrection(choices, change.rowNumber);
  const others = (choices.corrections ?? []).filter((correction) => correction !== previous);
  return { corrections: [...others, { ...previous, ...change }] };
}

/** Also removes the exceptions that single rows made to the previous setting. */
export function setParentEmails(choices: RosterChoices, hasParentEmails: boolean): RosterChoices {
  const corrections = choices.corrections?.map((correction) => ({
    ...correction,
    isParentEmail: undefined,
  }));
  return { hasParentEmails, corrections };
}

export function getRosterRowValues(row: RosterRow, choices: RosterChoices): RosterRowValues {
  const { name, email, guardianName, guardianEmail } = row.cells;
  const columnGuardian = row.isParentEmail ? row.secondGuardian : row.guardian;
  return {
    name,
    email,
    role: row.role ?? '',
    isParentEmail:
      findCorrection(choices, row.rowNumber)?.isParentEmail ?? choices.hasParentEmails ?? false,
    parentName: row.isParentEmail ? (row.guardian?.name ?? '') : '',
    guardianName: columnGuardian?.name ?? guardianName,
    guardianEmail,
  };
}

export function countRosterRows(rows: RosterRow[], ...statuses: RosterRowStatus[]): number {
  return rows.filter((row) => statuses.includes(row.status)).length;
}
