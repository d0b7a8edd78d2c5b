import Big from 'big.js';
import Papa from 'papaparse';
import type { NumberMarks } from '../../types/locale';
import type { Day } from '../../types/time';

export type Cell = string | number | Big | { day: Day } | null;

/** Each column's heading, and how to fill it. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run as a formula, or turn into a number, a date or a truth value.
const FORMULA = /^\s*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]/;
const CONVERTIBLE = /^([\d\s.,:/()%$€£+-]+(e[+-]?\d+)?|true|false)$/i;

function cellText(cell: Cell, marks: NumberMarks): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    // Not Papa's `escapeFormulae`, which would also mark "-2,5" as text.
    return FORMULA.test(cell) || CONVERTIBLE.test(cell) ? `'${cell}` : cell;
  }
  return typeof cell === 'object' && 'day' in cell
    ? cell.day
    : Big(cell).toFixed().replace('.', marks.decimal);
}

/** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
function linesOf(rows: Cell[][], marks: NumberMarks): string {
  const text = Papa.unparse(
    rows.map(cells => cells.map(cell => cellText(cell, marks))),
    {
      delimiter: marks.decimal === ',' ? ';' : ',',
      // LibreOffice splits on all three at once.
      quotes: (cell: string) => /[,;\t]/.test(cell),
    },
  );
  return `${text}\r\n`;
}

export function csvHeading<Row>(
  columns: Columns<Row>,
  marks: NumberMarks,
): string {
  return BYTE_ORDER_MARK + linesOf([Object.keys(columns)], marks);
}

export function csvRows<Row>(
  columns: Columns<Row>,
  rows: Row[],
  marks: NumberMarks,
): string {
  const fillers = Object.values(columns);
  return linesOf(
    rows.map(row => fillers.map(fill => fill(row))),
    marks,
  );
}
