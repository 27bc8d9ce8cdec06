import { posix } from 'node:path';
import { ChartwrenError } from '@chartwren/core';
import type { SourceKind } from '../tables/schema';
import { findFiles, type FoundFile } from './findFiles';
import { readIndexFile } from './indexFile';
import { readOrderFile } from './orderFile';
import { refusal, type Parsed } from './parsed';
import { readRxNormFiles } from './rxNormFiles';
import { readCptFile, readLayTermsFile } from './smallFiles';
import { storeSource } from './storeSource';
import { readTabularFile } from './tabularFile';

export interface Imported extends Pick<Parsed, 'kind' | 'edition' | 'entries'> {
  name: string;
}

export interface ImportReport {
  imported: Imported[];
  /** A sentence for each file that was refused, which names it. */
  refused: string[];
}

export interface ImportOptions {
  /** Fewer entries than this mark a file as partial. */
  leastEntries?: Partial<Record<SourceKind, number>>;
  onImported?: (imported: Imported) => void;
}

const LEAST_ENTRIES: Record<SourceKind, number> = {
  'icd-order': 65_000,
  'icd-index': 45_000,
  'icd-tabular': 40_000,
  'lay-terms': 2_000,
  rxnorm: 25_000,
  cpt: 1,
};

/** Lists of changes, excerpts, and what macOS adds to an archive. */
const PASSED_OVER = /addenda|(?:^|[/.])samples?[/.]|(?:^|\/)\._/i;

function readRxNorm(names: FoundFile, all: FoundFile[]): Promise<Parsed> {
  const beside = names.name.replace(/RXNCONSO(?=\.)/i, 'RXNREL').toLowerCase();
  const relations = all.find(({ name }) => name.toLowerCase() === beside);
  if (!relations) throw refusal(names, 'needs RXNREL.RRF beside it');
  const release = posix.dirname(posix.dirname(names.name)).replace(/^\.$/, '');
  const [, month, day, year] =
    /prescribe_(\d\d)(\d\d)(\d{4})/i.exec(
      all.flatMap(({ name }) => (name.startsWith(release) ? name : [])).join(),
    ) ?? [];
  const edition = year ? `${year}-${month}-${day}` : 'undated';
  return readRxNormFiles(names, relations, edition);
}

const READERS: [RegExp, typeof readRxNorm][] = [
  [/^icd10cm[-_ ]*order.*\.txt$/i, readOrderFile],
  [/^icd10cm[-_ ]*index.*\.xml$/i, readIndexFile],
  [/^icd10cm[-_ ]*tabular.*\.xml$/i, readTabularFile],
  [/^cond_proc_download.*\.json$/i, readLayTermsFile],
  [/^RXNCONSO\.RRF$/i, readRxNorm],
  [/^(?:cpt.*\.(?:txt|tsv|csv)|LONGULT\.txt)$/i, readCptFile],
];

/**
 * Imports each publisher's file that lies anywhere under a folder. A file is
 * read whole before anything is stored, so a refused one changes nothing.
 */
export async function importFolder(
  from: string,
  into: string,
  { leastEntries = LEAST_ENTRIES, onImported }: ImportOptions = {},
): Promise<ImportReport> {
  const { files, refused } = await findFiles(from);
  const imported: Imported[] = [];
  for (const file of files.filter(({ name }) => !PASSED_OVER.test(name))) {
    const base = posix.basename(file.name).replace(/\.gz$/i, '');
    const read = READERS.find(([pattern]) => pattern.test(base))?.[1];
    if (!read) continue;
    try {
      const parsed = await read(file, files);
      const { kind, edition, entries } = parsed;
      const least = leastEntries[kind] ?? 1;
      if (entries < least) {
        const why = `is partial: it has ${entries} entries, and a whole one has at least ${least}`;
        throw refusal(file, why);
      }
      await storeSource(into, parsed, file.sha256());
      const done = { name: file.name, kind, edition, entries };
      imported.push(done);
      onImported?.(done);
    } catch (error) {
      if (!(error instanceof ChartwrenError)) throw error;
      refused.push(error.message);
    }
  }
  return { imported, refused };
}
