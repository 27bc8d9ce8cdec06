import { writeFile } from 'node:fs/promises';
import { dataFile } from '@chartwren/scribe/dataFile';

/** Writes one of the scribe's data files, in an order that keeps its changes small. */
export function writeTable(
  name: string,
  title: string,
  rows: string[],
): Promise<void> {
  return writeFile(
    dataFile(name),
    [`# ${title}`, ...rows.sort(), ''].join('\n'),
  );
}
