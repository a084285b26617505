import type { CsvContext, CsvTable } from '@care/domain/export/csv-tables';
import { stringify, type Options } from 'csv-stringify/sync';

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { boolean: (value) => (value ? 'Yes' : 'No') },
};

export async function* serializeCsv<Row>(
  pages: AsyncIterable<Row[]>,
  { columns }: CsvTable<Row>,
  context: CsvContext,
): AsyncGenerator<string> {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });

  for await (const rows of pages) {
    const cells = rows.map((row) => Object.values(columns).map((getCell) => getCell(row, context)));
    yield stringify(cells, CSV_OPTIONS);
  }
}

/** Writes one array, with one row on each line. No page is empty. */
export async function* serializeJsonArray(pages: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}
