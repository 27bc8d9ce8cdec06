import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { tablesFile } from '../folder';
import type { Row } from './diagnosisTable';
import { SCHEMA_VERSION, type Source, type SourceKind } from './schema';

export interface DrugRow extends Row {
  /** RxNorm's term type: IN, BN, SCD… */
  type: string;
  /** The codes of its ingredients, sorted and joined by spaces. */
  parts: string;
}

/** Reads what was imported. Until something is, every answer is empty. */
export class ImportedTables {
  private db: Database.Database | undefined;
  private readonly statements = new Map<string, Database.Statement>();

  constructor(private readonly folder: string) {}

  private open(): Database.Database | undefined {
    const file = tablesFile(this.folder);
    if (this.db || !existsSync(file)) return this.db;
    const db = new Database(file, { readonly: true });
    if (db.pragma('user_version', { simple: true }) === SCHEMA_VERSION) {
      this.db = db;
    } else db.close();
    return this.db;
  }

  private all<T>(sql: string, ...values: unknown[]): T[] {
    const statement = this.statements.get(sql) ?? this.open()?.prepare(sql);
    if (!statement) return [];
    this.statements.set(sql, statement);
    return statement.all(...values) as T[];
  }

  /** Newest first. */
  sources(kind: SourceKind): Source[] {
    return this.all(
      `SELECT id, kind, edition, valid_from AS validFrom, valid_to AS validTo,
         entries, imported_at AS importedAt
       FROM sources WHERE kind = ? ORDER BY valid_from DESC`,
      kind,
    );
  }

  row({ id }: Source, code: string): DrugRow | undefined {
    return this.all<DrugRow>(
      'SELECT code, label, type, parts FROM codes WHERE source = ? AND code = ?',
      id,
      code,
    )[0];
  }

  rowsUnder({ id }: Source, prefix: string): Row[] {
    return this.all(
      'SELECT code, label FROM codes WHERE source = ? AND code >= ? AND code < ? ORDER BY code',
      id,
      prefix,
      `${prefix}~`,
    );
  }

  termsFiledUnder(word: string): { phrase: string; code: string }[] {
    return this.all(
      'SELECT DISTINCT phrase, code FROM terms WHERE word = ?',
      word,
    );
  }

  /** A note on a category holds for every code under it. */
  excludedBy(code: string): string[] {
    const ancestors = [3, 5, 6, 7, 8].map((length) => code.slice(0, length));
    return this.all<{ excluded: string }>(
      'SELECT excluded FROM exclusions WHERE code IN (SELECT value FROM json_each(?))',
      JSON.stringify(ancestors),
    ).map(({ excluded }) => excluded);
  }

  drugNamed(name: string): DrugRow | undefined {
    return this.all<DrugRow>(
      `SELECT code, label, type, parts FROM codes
       WHERE parts IS NOT NULL AND label = ? COLLATE NOCASE`,
      name,
    )[0];
  }

  drugsMadeOf(parts: string): DrugRow[] {
    return this.all(
      'SELECT code, label, type, parts FROM codes WHERE parts = ?',
      parts,
    );
  }

  /** Rows whose label has a word that starts with each of `beginnings`. */
  search({ id }: Source, beginnings: string[], limit: number): Row[] {
    return this.all(
      `SELECT code, label FROM search WHERE search MATCH ? AND source = ?
       ORDER BY length(label) LIMIT ?`,
      beginnings.map((word) => `${quoted(word)}*`).join(' '),
      id,
      limit,
    );
  }

  hasWord(word: string): boolean {
    const sql = 'SELECT 1 FROM search WHERE search MATCH ? LIMIT 1';
    return this.all(sql, quoted(word)).length > 0;
  }

  close(): void {
    this.db?.close();
    this.db = undefined;
    this.statements.clear();
  }
}

function quoted(word: string): string {
  return `"${word.replaceAll('"', '""')}"`;
}
