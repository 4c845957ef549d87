/** A number is written as it is. A string is text, and undefined is an empty cell. */
export type CsvCell = string | number | undefined;

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return cell?.toString() ?? '';
  const text = FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Writes RFC 4180. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.map(formatCell).join(',')}\r\n`).join('');
}
