import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { InputError } from './input-error';
import { readTextFile } from './read-text-file';

export type CsvRow<Columns extends readonly string[]> = Record<Columns[number], string>;

/** What a non-empty cell must look like. A spreadsheet rewrites dates and long numbers beyond recovery. */
export type CellFormat = Readonly<{ pattern: RegExp; description: string }>;

type CsvLine = { cells: string[]; lineNumber: number };

/** Papa Parse keeps the earlier candidate in a close call, and free text is full of commas. */
const DELIMITERS = ['\t', ';', ','];
const MAX_TITLE_ROW_COUNT = 20;

function parseLines(filePath: string): CsvLine[] {
  const text = readTextFile(filePath);
  const { delimiter } = Papa.parse(text, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
    preview: MAX_TITLE_ROW_COUNT,
  }).meta;

  const lines: CsvLine[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors: [error] }) => {
      if (error) throw new InputError(`${filePath}:${lineNumber}`, `invalid CSV: ${error.message}`);
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) lines.push({ cells, lineNumber });
      lineNumber += data.join('').split('\n').length;
    },
  });
  return lines;
}

function findColumnIndex(headerCells: readonly string[], column: string): number {
  return headerCells.findIndex((cell) => cell.toLowerCase() === column.toLowerCase());
}

function findHeader(lines: readonly CsvLine[], columns: readonly string[], filePath: string): CsvLine {
  const header = maxBy(
    lines.slice(0, MAX_TITLE_ROW_COUNT + 1),
    ({ cells }) => columns.filter((column) => findColumnIndex(cells, column) >= 0).length,
  ) ?? { cells: [], lineNumber: 1 };
  const missingColumns = columns.filter((column) => findColumnIndex(header.cells, column) < 0);
  if (missingColumns.length > 0) {
    throw new InputError(`${filePath}:${header.lineNumber}`, `missing column ${missingColumns.join(', ')}`);
  }
  return header;
}

/** Reads `columns` of a table, skipping blank rows and the title rows above its header. */
export function readCsvTable<const Columns extends readonly string[]>(
  filePath: string,
  columns: Columns,
  formats: Partial<Record<Columns[number], CellFormat>> = {},
): CsvRow<Columns>[] {
  const lines = parseLines(filePath);
  const header = findHeader(lines, columns, filePath);
  const indexedColumns = columns.map((column: Columns[number]) => ({
    column,
    index: findColumnIndex(header.cells, column),
  }));

  return lines.slice(lines.indexOf(header) + 1).map(({ cells, lineNumber }) => {
    if (cells.length !== header.cells.length) {
      const cause = `expected ${header.cells.length} cells, found ${cells.length}`;
      throw new InputError(`${filePath}:${lineNumber}`, cause);
    }
    const entries = indexedColumns.map(({ column, index }) => {
      const cell = cells[index];
      const format = formats[column];
      if (cell && format && !format.pattern.test(cell)) {
        throw new InputError(
          `${filePath}:${lineNumber}`,
          `${column} is "${cell}", expected ${format.description}`,
        );
      }
      return [column, cell];
    });
    return Object.fromEntries(entries) as CsvRow<Columns>;
  });
}
