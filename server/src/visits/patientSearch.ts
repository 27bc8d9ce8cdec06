import type { Patient } from '@chartwren/core';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Owner } from '../storage/owner';
import type { Storage } from '../storage/storage';
import type { Subject } from './visitRows';

/** Labels decrypted between one turn of the event loop and the next. */
const BATCH = 500;

interface Labels {
  byVisitNumber: Map<number, string>;
  loaded: Promise<void>;
}

/** Without case or accents, so that "jose" finds "José". */
const fold = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const searchText = ({ displayLabel }: Patient): string => fold(displayLabel);

/**
 * Labels are encrypted on disk, so SQL cannot search them. Each clinician's
 * are decrypted once, and searched in memory.
 */
export class PatientSearch {
  readonly #byUser = new Map<string, Labels>();

  /** Starts loading, so that the first search need not wait. */
  prepare(owner: Owner): Labels {
    let labels = this.#byUser.get(owner.userId);
    if (!labels) {
      const byVisitNumber = new Map<number, string>();
      labels = { byVisitNumber, loaded: load(owner, byVisitNumber) };
      labels.loaded.catch(() => this.forget(owner));
      this.#byUser.set(owner.userId, labels);
    }
    return labels;
  }

  /** After a start, loads the labels of each clinician who is signed in. */
  async prepareAll({ db, owners }: Storage): Promise<void> {
    const sql = 'SELECT DISTINCT user_id AS id FROM tokens';
    for (const owner of db
      .all<{ id: string }>(sql)
      .map(({ id }) => owners.of(id))) {
      // A load that fails is made again, and reported, by the first search.
      await this.prepare(owner).loaded.catch(() => undefined);
    }
  }

  /** A byte for each visit number, which is 1 if its label has all the words. */
  async matches(owner: Owner, query: string): Promise<Buffer> {
    const { byVisitNumber, loaded } = this.prepare(owner);
    await loaded;
    const words = fold(query).split(/[\s,]+/);
    const found: number[] = [];
    let highest = 0;
    byVisitNumber.forEach((label, number) => {
      if (!words.every((word) => label.includes(word))) return;
      found.push(number);
      highest = Math.max(highest, number);
    });
    const flags = Buffer.alloc(highest + 1);
    for (const number of found) flags[number] = 1;
    return flags;
  }

  /** Call it after a visit is given its patient, or before it is deleted. */
  update(owner: Owner, id: string, patient: Patient | null): void {
    const row = owner.get<{ number: number }>(
      'SELECT number FROM visits WHERE user_id = @user AND id = @id',
      { id },
    );
    if (!row) return;
    owner.afterCommit(() => {
      const { byVisitNumber } = this.prepare(owner);
      if (patient) byVisitNumber.set(row.number, searchText(patient));
      else byVisitNumber.delete(row.number);
    });
  }

  forget(owner: Owner): void {
    this.#byUser.delete(owner.userId);
  }
}

async function load(owner: Owner, into: Map<number, string>): Promise<void> {
  let rows: { number: number; id: string; subject: Buffer }[] = [];
  do {
    await yieldToRequests();
    rows = owner.all(
      `SELECT number, id, subject FROM visits WHERE user_id = @user AND id > @after
       ORDER BY id LIMIT ${BATCH}`,
      { after: rows.at(-1)?.id ?? '' },
    );
    for (const { number, subject } of rows) {
      into.set(number, searchText(owner.open<Subject>(subject).patient));
    }
  } while (rows.length === BATCH);
}
