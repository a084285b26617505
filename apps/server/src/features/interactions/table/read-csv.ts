import { readdir, readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

const DATA_DIRECTORY = new URL('../data/', import.meta.url);

/** Reads a file of the data directory. Throws unless its header is exactly `columns`. */
export async function readCsv<Column extends string>(
  path: string,
  columns: Column[],
): Promise<Record<Column, string>[]> {
  return parse<Record<string, string>>(await readFile(new URL(path, DATA_DIRECTORY)), {
    bom: true,
    skipEmptyLines: true,
    columns: (header) => {
      if (header.join() !== columns.join()) {
        throw new Error(`${path} must have the header "${columns.join()}"`);
      }
      return columns;
    },
  });
}

/** Lists the CSV files of a subdirectory of the data directory, in name order. */
export async function listCsvPaths(directoryName: string): Promise<string[]> {
  const fileNames = await readdir(new URL(directoryName, DATA_DIRECTORY));
  return fileNames
    .filter((fileName) => fileName.endsWith('.csv'))
    .sort()
    .map((fileName) => `${directoryName}/${fileName}`);
}

/** Splits a cell that holds a list. */
export function splitCell(cell: string): string[] {
  return cell
    .split(';')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}
