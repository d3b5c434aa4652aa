import { readFileSync } from 'node:fs';
import { CsvError, parse } from 'csv-parse/sync';
import { tidyLine } from '~/lib/text';
import { ContentError } from '../catalogue/content-error';

export interface CsvRow {
  line: number;
  cells: Record<string, string>;
}

/** Reads a table whose first row names these columns, in any order and case. */
export function readCsv(file: string, columns: string[]): CsvRow[] {
  const text = readFileSync(file, 'utf8');
  if (/[\0\ufffd]/.test(text)) throw new ContentError([`${file}: save this file as CSV in UTF-8`]);
  if (text.trim() === '') throw new ContentError([`${file}: is empty`]);

  const checkHeader = (cells: string[]) => {
    const names = cells.map((cell) => cell.toLowerCase());
    const isNamedOnce = (column: string) => names.filter((name) => name === column).length === 1;
    if (columns.every(isNamedOnce)) return names;
    throw new ContentError([
      `${file}: the first row must name the columns ${columns.join(', ')}, but reads "${cells.join(', ')}"`,
    ]);
  };

  try {
    return parse<CsvRow, CsvRow['cells']>(text, {
      bom: true,
      // The header's own separator: accepting several at once would split "Doe, Jane" in two.
      delimiter: /[,;\t]/.exec(text)?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      skip_empty_lines: true,
      relax_column_count_less: true,
      skip_records_with_empty_values: true,
      cast: tidyLine,
      columns: checkHeader,
      on_record: (cells, { lines }) => ({ line: lines, cells }),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ContentError([`${file}: line ${error.lines}: ${error.message}`]);
  }
}
