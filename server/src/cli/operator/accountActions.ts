import { pipeline } from 'node:stream/promises';
import {
  disableAccount,
  enableAccount,
  listAccounts,
  resetSecondFactor,
} from '../../accounts/administration';
import { auditCsv } from '../../audit/auditCsv';
import { AuditLog } from '../../audit/auditLog';
import { readSettings } from '../../settings';
import { withStorage, type Storage } from '../../storage/storage';

const onData = <T>(work: (storage: Storage) => T | Promise<T>): Promise<T> =>
  withStorage(readSettings(), work);

/** Returns the number of entries. */
function requireIntactAudit({ db, serverCipher }: Storage): number {
  const verdict = new AuditLog(db, serverCipher).verify();
  if (verdict.intact) return verdict.entries;
  throw new Error(
    `The audit log was altered at entry ${verdict.firstBadId}. Those before it are intact.`,
  );
}

export async function verifyAudit(): Promise<void> {
  const entries = await onData(requireIntactAudit);
  console.log(`The audit log is intact. Entries: ${entries}`);
}

/** An altered log is printed all the same, since it is evidence. */
export const exportAudit = (): Promise<void> =>
  onData(async (storage) => {
    await pipeline(auditCsv(storage), process.stdout, { end: false });
    requireIntactAudit(storage);
  });

export async function listUsers({ json }: { json?: boolean }): Promise<void> {
  const accounts = await onData(listAccounts);
  if (json) return console.log(JSON.stringify(accounts));
  if (accounts.length === 0) return console.log('There are no accounts yet.');
  printColumns([
    ['E-mail', 'Status', 'Two-step', 'Visits', 'Last seen'],
    ...accounts.map((account) => [
      account.email,
      account.disabledAt ? 'disabled' : 'active',
      account.secondFactor ? 'on' : 'off',
      String(account.visits),
      account.lastSeenAt ?? '-',
    ]),
  ]);
}

function printColumns(rows: string[][]): void {
  const width = (column: number) =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  for (const row of rows) {
    const cells = row.map((cell, column) => cell.padEnd(width(column)));
    console.log(cells.join('  ').trimEnd());
  }
}

export async function disableUser(email: string): Promise<void> {
  await onData((storage) => disableAccount(storage, email));
  console.log(`${email} is signed out and disabled. The records are kept.`);
}

export async function enableUser(email: string): Promise<void> {
  await onData((storage) => enableAccount(storage, email));
  console.log(`${email} may sign in.`);
}

export async function resetFactor(email: string): Promise<void> {
  await onData((storage) => resetSecondFactor(storage, email));
  console.log(
    `${email} is signed out, and can sign in with the password alone. Ask them to set up two-step sign-in again.`,
  );
}
