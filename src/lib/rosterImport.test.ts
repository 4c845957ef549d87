import { correctRosterRow, rosterRowSchema, setParentEmails } from './rosterImport';

test('a second correction of a row keeps its earlier fields and becomes the latest', () => {
  const choices = {
    corrections: [
      { rowNumber: 2, name: 'Nia' },
      { rowNumber: 3, isSkipped: true },
    ],
  };

  expect(correctRosterRow(choices, { rowNumber: 2, isSkipped: true }).corrections).toEqual([
    { rowNumber: 3, isSkipped: true },
    { rowNumber: 2, name: 'Nia', isSkipped: true },
  ]);
});

test('the parent email setting of the file replaces that of single rows', () => {
  const choices = { corrections: [{ rowNumber: 2, name: 'Nia', isParentEmail: false }] };

  expect(setParentEmails(choices, true)).toEqual({
    hasParentEmails: true,
    corrections: [{ rowNumber: 2, name: 'Nia' }],
  });
});

test('only an athlete may have no email', () => {
  expect(rosterRowSchema.isValidSync({ name: 'Nia', email: '', role: 'athlete' })).toBe(true);
  expect(rosterRowSchema.isValidSync({ name: 'Nia', email: '', role: 'guardian' })).toBe(false);
});
