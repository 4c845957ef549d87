import { formatCsv } from './csv';

test('a file has a byte order mark and CRLF line ends', () => {
  expect(
    formatCsv([
      ['Peña', undefined],
      ['a', 1],
    ]),
  ).toBe('\ufeffPeña,\r\na,1\r\n');
});

test.each([
  ['=1+1', `'=1+1`],
  ['+1', `'+1`],
  ['-1', `'-1`],
  ['@SUM(A1)', `'@SUM(A1)`],
  ['\t=1', `"'\t=1"`],
  [-0.6, '-0.6'],
  ['Okafor, Maya', '"Okafor, Maya"'],
  [`18' 4.25"`, `"18' 4.25"""`],
  ['two\nlines', '"two\nlines"'],
])('the cell %j is written as %j', (cell, expected) => {
  expect(formatCsv([[cell]])).toBe(`\ufeff${expected}\r\n`);
});
