import { listAccounts } from '../accounts/administration';
import type { Storage } from '../storage/storage';
import { AuditLog } from './auditLog';

type Cell = string | number | null | undefined;

const HEADINGS = ['id', 'at', 'user', 'email', 'device', 'action', 'record'];

/** Clients choose ids and addresses, and a spreadsheet would run "-A1". */
const FORMULA = /^[=+\-@\t\r]/;

function csvLine(cells: Cell[]): string {
  const quoted = cells
    .map((cell) => String(cell ?? '').replace(FORMULA, "'$&"))
    .map((text) => `"${text.replaceAll('"', '""')}"`);
  return `${quoted.join(',')}\r\n`;
}

/** The whole log, oldest first. A deleted account has no e-mail address. */
export function* auditCsv(storage: Storage): Generator<string> {
  const emails = new Map(
    listAccounts(storage).map(({ id, email }) => [id, email]),
  );
  yield csvLine(HEADINGS);
  const log = new AuditLog(storage.db, storage.serverCipher);
  for (const { id, at, userId, deviceId, action, recordId } of log.entries()) {
    const email = emails.get(userId);
    yield csvLine([id, at, userId, email, deviceId, action, recordId]);
  }
}
