import type { CodeEntry, CodeSystem, CodeTable } from '@chartwren/core';
import { askedOnce } from '../tables';
import { wordsOf } from './diagnoses/vocabulary';
import { codesFolder } from './folder';
import type { DiagnosisTable, Row } from './tables/diagnosisTable';
import { ImportedTables } from './tables/importedTables';
import type { Source } from './tables/schema';
import { starterDiagnoses, starterTerms } from './tables/starterDiagnoses';
import { STARTER_RELEASE, starterDrugs } from './tables/starterDrugs';
import { starterProcedures } from './tables/starterProcedures';

type FlatSystem = Exclude<CodeSystem, 'ICD-10-CM'>;

const FLAT_TABLES = {
  RxNorm: { kind: 'rxnorm', starter: starterDrugs, edition: STARTER_RELEASE },
  CPT: { kind: 'cpt', starter: starterProcedures, edition: 'Chartwren labels' },
} as const;

/** The code tables in use: imported ones where there are any, else starters. */
export class Terminology {
  readonly imported: ImportedTables;

  constructor(readonly folder: string) {
    this.imported = new ImportedTables(folder);
  }

  /** A small table that covers the date goes before a full one that does not. */
  orderFileOn(date: string): Source | undefined {
    const editions = this.imported.sources('icd-order');
    const nearest =
      editions.find(({ validFrom }) => validFrom <= date) ?? editions.at(-1);
    if (nearest && covers(nearest, date)) return nearest;
    return starterDiagnoses(date).info.current ? undefined : nearest;
  }

  diagnosesOn(date: string): DiagnosisTable {
    const { imported } = this;
    const source = this.orderFileOn(date);
    if (!source) return starterDiagnoses(date);
    // One note's sentences ask for the same words and codes over and over.
    const termsUnder = askedOnce((word) =>
      imported.termsFiledUnder(word).map(({ phrase, code }) => ({
        words: wordsOf(phrase),
        codes: [code],
        isOurs: false,
      })),
    );
    return {
      info: { ...describe('ICD-10-CM', source), current: covers(source, date) },
      row: askedOnce((code) => imported.row(source, code)),
      rowsUnder: askedOnce((prefix) => imported.rowsUnder(source, prefix)),
      termsFor: (words) => [
        ...starterTerms(words),
        ...words.flatMap(termsUnder),
      ],
      excludedBy: (code) => imported.excludedBy(code),
    };
  }

  /** The imported file of a system, or else the rows of its starter table. */
  flatTable(system: FlatSystem): Source | Row[] {
    const { kind, starter } = FLAT_TABLES[system];
    return this.imported.sources(kind)[0] ?? starter();
  }

  /** The table's row, if the code can be billed or prescribed on that date. */
  entry(system: CodeSystem, code: string, date: string): CodeEntry | undefined {
    const row =
      system === 'ICD-10-CM'
        ? this.diagnosesOn(date).row(code)
        : this.flatRow(system, code);
    return row && { system, code, label: row.label };
  }

  private flatRow(system: FlatSystem, code: string): Row | undefined {
    const table = this.flatTable(system);
    const isIt = (row: Row) => row.code === code;
    if (Array.isArray(table)) return table.find(isIt);
    // A practice's own CPT list may hold only the codes that it bills most.
    const fallback = system === 'CPT' ? starterProcedures() : [];
    return this.imported.row(table, code) ?? fallback.find(isIt);
  }

  tables(date: string): CodeTable[] {
    const flat = (['CPT', 'RxNorm'] as const).map((system): CodeTable => {
      const table = this.flatTable(system);
      if (!Array.isArray(table)) return describe(system, table);
      const { edition } = FLAT_TABLES[system];
      const codes = table.length;
      return { system, source: 'starter', edition, codes, current: true };
    });
    return [this.diagnosesOn(date).info, ...flat];
  }

  /** Whether any imported title or drug name has this word. */
  knowsWord(word: string): boolean {
    return this.imported.hasWord(word);
  }

  /** Whether RxNorm is imported, so that a word it lacks is no real drug. */
  knowsEveryDrug(): boolean {
    return this.imported.sources('rxnorm').length > 0;
  }

  close(): void {
    this.imported.close();
  }
}

function covers({ validFrom, validTo }: Source, date: string): boolean {
  return validFrom <= date && date <= validTo;
}

function describe(system: CodeSystem, source: Source): CodeTable {
  const { edition, entries: codes } = source;
  return { system, source: 'imported', edition, codes, current: true };
}

/** Reads nothing until it is used, and sees imports that are made later. */
export function openTerminology(folder = codesFolder()): Terminology {
  return new Terminology(folder);
}
