import { mkdirSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { isQualifier, isTelling, wordsOf } from '../diagnoses/vocabulary';
import { tablesFile } from '../folder';
import { SCHEMA } from '../tables/schema';
import type { Parsed } from './parsed';

const ROWS_PER_TURN = 500;
const MOST_TERM_WORDS = 8;

/** Lets a server that imports in the background go on answering. */
async function inTurns<T>(rows: Iterable<T> = [], work: (row: T) => unknown) {
  let done = 0;
  for (const row of rows) {
    work(row);
    if (++done % ROWS_PER_TURN === 0) await setImmediate();
  }
}

/** "Acute pain" and "knee" name nothing; "knee pain" and "gout" do. */
function namesCondition(words: string[]): boolean {
  const isEnough =
    words.some(isTelling) || words.filter((it) => !isQualifier(it)).length > 1;
  return isEnough && words.length <= MOST_TERM_WORDS;
}

/** Files each term under its rarest word, so that a look-up reads few. */
async function storeTerms(
  db: Database.Database,
  source: number | bigint,
  terms: Parsed['terms'],
) {
  const counts = new Map<string, number>();
  const distinct = new Map<string, [string[], string, string]>();
  await inTurns(terms, ({ phrase, code }) => {
    const words = wordsOf(phrase);
    if (!namesCondition(words)) return;
    distinct.set(`${words.toSorted().join()} ${code}`, [words, phrase, code]);
    for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  });
  const rarer = (a: string, b: string) =>
    (counts.get(b) ?? 0) < (counts.get(a) ?? 0) ? b : a;
  const add = db.prepare('INSERT OR IGNORE INTO terms VALUES (?, ?, ?, ?)');
  await inTurns(distinct.values(), ([words, phrase, code]) =>
    add.run(words.reduce(rarer), phrase.trim(), code, source),
  );
}

async function replaceSource(
  db: Database.Database,
  parsed: Parsed,
  sha256: string,
) {
  const { kind, edition, entries, valid = { from: '', to: '' } } = parsed;
  const old = db
    .prepare(
      'DELETE FROM sources WHERE kind = ? AND valid_from = ? RETURNING id',
    )
    .pluck()
    .get(kind, valid.from);
  for (const table of old ? ['codes', 'terms', 'exclusions', 'search'] : []) {
    db.prepare(`DELETE FROM ${table} WHERE source = ?`).run(old);
  }
  const now = new Date().toISOString();
  const source = db
    .prepare('INSERT INTO sources VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)')
    .run(
      kind,
      edition,
      valid.from,
      valid.to,
      entries,
      sha256,
      now,
    ).lastInsertRowid;

  const addCode = db.prepare(
    'INSERT OR REPLACE INTO codes VALUES (?, ?, ?, ?, ?)',
  );
  const addLabel = db.prepare('INSERT INTO search VALUES (?, ?, ?)');
  await inTurns(parsed.codes, ({ code, label, type = null, parts = null }) => {
    addCode.run(source, code, label, type, parts);
    addLabel.run(label, code, source);
  });
  const exclude = db.prepare(
    'INSERT OR IGNORE INTO exclusions VALUES (?, ?, ?)',
  );
  await inTurns(parsed.exclusions, ({ code, excluded }) =>
    exclude.run(code, excluded, source),
  );
  await storeTerms(db, source, parsed.terms);
}

/** Swaps a source in with one transaction: readers see the old or the new. */
export async function storeSource(
  folder: string,
  parsed: Parsed,
  sha256: string,
): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const db = new Database(tablesFile(folder));
  try {
    db.pragma('journal_mode = WAL');
    db.exec('BEGIN IMMEDIATE');
    if (db.pragma('user_version', { simple: true }) === 0) db.exec(SCHEMA);
    await replaceSource(db, parsed, sha256);
    db.exec('COMMIT');
  } finally {
    db.close();
  }
}
