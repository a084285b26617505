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

  const cellGetters = Object.values(columns);
  for await (const rows of pages) {
    const cells = rows.map((row) => cellGetters.map((getCell) => getCell(row, context)));
    yield stringify(cells, CSV_OPTIONS);
  }
}

/** Joins the pages of `readJsonPages` into one array. */
export async function* serializeJsonArray(pages: AsyncIterable<string>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    yield separator + page;
    separator = ',\n';
  }
  yield '\n]\n';
}
