import { buildAttendance, buildEvent, buildMember } from '@test/builders';
import {
  buildDatedMark,
  buildExportContext,
  LONG_JUMP,
  MAYA,
  summarizeMarks,
} from '@test/markBuilders';

import { formatAttendanceCsv, formatMarksCsv, formatRosterCsv } from './csvTables';
import { buildMarkRows } from '../markTable';

// 21:30 on May 8 in the club's time zone.
const STARTS_AT = '2026-05-09T02:30:00Z';
const ATHLETE = { ...MAYA, name: '=1+1' };

function splitLines(text: string) {
  return text.trim().split('\r\n');
}

test.each([
  [
    'en',
    [
      'Athlete,Event,Mark,Wind,Date,Meet,Type,PR',
      `'=1+1,Long jump,2.00 m,-0.6,2026-05-08,Valley Open,Meet,PR`,
    ],
  ],
  [
    'es',
    [
      'Atleta,Prueba,Marca,Viento,Fecha,Competencia,Tipo,RP',
      `'=1+1,Salto de longitud,2.00 m,-0.6,2026-05-08,Valley Open,Competencia,RP`,
    ],
  ],
] as const)('the marks CSV in %s', (locale, expected) => {
  const datedMark = buildDatedMark(
    { value: 2, wind: -0.6, disciplineId: LONG_JUMP.id },
    { startsAt: STARTS_AT },
  );
  const rows = buildMarkRows(summarizeMarks([datedMark], [ATHLETE]));
  expect(splitLines(formatMarksCsv(rows, buildExportContext(locale)))).toEqual(expected);
});

test.each([
  [{ value: 12.5 }, '12.50 s'],
  [{ value: 125.34 }, '2:05.34 s'],
  [{ value: 27.5, isHandTimed: true }, '27.5h'],
])('the time %j is exported as the text %s', (mark, expected) => {
  const rows = buildMarkRows(summarizeMarks([buildDatedMark(mark)], [MAYA]));
  expect(formatMarksCsv(rows, buildExportContext())).toContain(`,${expected},`);
});

test('the attendance CSV lists the athletes of an event in name order', () => {
  const event = buildEvent({ title: 'Hills', startsAt: STARTS_AT });
  const theo = buildMember({ name: 'Theo', group: 'jumps' });
  const rows = [
    buildAttendance({ athleteId: theo.id, status: 'late' }),
    buildAttendance({ athleteId: ATHLETE.id }),
  ].map((attendance) => ({ attendance, event, startMs: Date.parse(STARTS_AT) }));
  expect(splitLines(formatAttendanceCsv(rows, [ATHLETE, theo], buildExportContext()))).toEqual([
    'Date,Title,Type,Athlete,Group,Status',
    `2026-05-08,Hills,Practice,'=1+1,,Present`,
    '2026-05-08,Hills,Practice,Theo,Jumps,Late',
  ]);
});

test('the roster CSV has one guardian address per athlete and names the others', () => {
  const relatives = ['Grace', 'Sam'].map((name) =>
    buildMember({ role: 'guardian', name, email: `${name.toLowerCase()}@example.com` }),
  );
  const [, line] = splitLines(
    formatRosterCsv([{ member: ATHLETE, relatives }], buildExportContext()),
  );
  expect(line).toBe(`'=1+1,,Athlete,,English,Grace,grace@example.com,Sam`);
});
