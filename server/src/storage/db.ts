import { ChartwrenError } from '@chartwren/core';
import Sqlite from 'better-sqlite3';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_FOLDER } from '../paths';

export const DATABASE_FILE = 'chartwren.sqlite';

/** Values for a statement's `@name` parameters. */
export type Values = object;

/** The database: cached statements, transactions and migrations. */
export class Db {
  readonly sqlite: Sqlite.Database;
  readonly #statements = new Map<string, Sqlite.Statement>();
  readonly #effects: (() => void)[] = [];

  constructor(folder: string) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    this.sqlite = new Sqlite(join(folder, DATABASE_FILE));
    this.sqlite.pragma('journal_mode = WAL');
    // What was acknowledged must outlast a power cut, not only a crash.
    this.sqlite.pragma('synchronous = FULL');
    this.sqlite.pragma('foreign_keys = ON');
    this.sqlite.pragma('secure_delete = ON');
    this.sqlite.pragma('temp_store = MEMORY');
  }

  get<Row>(sql: string, values: Values = {}): Row | undefined {
    return this.#prepare(sql).get(values) as Row | undefined;
  }

  all<Row>(sql: string, values: Values = {}): Row[] {
    return this.#prepare(sql).all(values) as Row[];
  }

  /** Returns the number of rows changed. */
  run(sql: string, values: Values = {}): number {
    return this.#prepare(sql).run(values).changes;
  }

  /** All of `work` is stored, or none of it. Transactions may nest. */
  transaction<T>(work: () => T): T {
    const earlierEffects = this.#effects.length;
    let result: T;
    try {
      result = this.sqlite.transaction(work).immediate();
    } catch (error) {
      this.#effects.length = earlierEffects;
      throw error;
    }
    if (!this.sqlite.inTransaction) {
      for (const effect of this.#effects.splice(0)) effect();
    }
    return result;
  }

  /** Reads one state of the database, and holds up no writer. */
  snapshot<T>(read: () => T): T {
    return this.sqlite.transaction(read).deferred();
  }

  /** Holds a side effect until the transaction is on disk; drops it if not. */
  afterCommit(effect: () => void): void {
    if (this.sqlite.inTransaction) this.#effects.push(effect);
    else effect();
  }

  /** Deleted rows are zeroed in the database, but linger in its journal. */
  eraseDeleted(): void {
    this.afterCommit(() => {
      // A backup may be reading. Rather than wait, leave it to the next time.
      const patience = this.sqlite.pragma('busy_timeout', { simple: true });
      this.sqlite.pragma('busy_timeout = 0');
      try {
        this.sqlite.pragma('wal_checkpoint(TRUNCATE)');
      } finally {
        this.sqlite.pragma(`busy_timeout = ${Number(patience)}`);
      }
    });
  }

  /** Runs each numbered migration that this database has not had yet. */
  migrate(): void {
    const files = readdirSync(MIGRATIONS_FOLDER)
      .filter((file) => file.endsWith('.sql'))
      .sort();
    this.transaction(() => {
      const reached = Number(
        this.sqlite.pragma('user_version', { simple: true }),
      );
      if (files.every((file) => parseInt(file) < reached)) {
        throw new ChartwrenError(
          'conflict',
          'The data folder was written by a newer release of Chartwren. Upgrade this one.',
        );
      }
      for (const file of files.filter((name) => parseInt(name) > reached)) {
        this.sqlite.exec(readFileSync(join(MIGRATIONS_FOLDER, file), 'utf8'));
        this.sqlite.pragma(`user_version = ${parseInt(file)}`);
      }
    });
  }

  close(): void {
    this.sqlite.close();
  }

  #prepare(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.sqlite.prepare(sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }
}
