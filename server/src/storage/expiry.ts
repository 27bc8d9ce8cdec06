import type { Log } from '../log';
import type { Db } from './db';

const TABLES = [
  'tokens',
  'email_codes',
  'attempts',
  'outgoing_mail',
  'replies',
];
const EVERY_MS = 15 * 60_000;

/** Clears out rows past their `expires_at`. Their readers check it themselves. */
export function expiredRowSweeper(db: Db, log: Log) {
  let timer: NodeJS.Timeout | undefined;
  const sweep = (): void => {
    try {
      for (const table of TABLES) {
        db.run(`DELETE FROM ${table} WHERE expires_at <= @now`, {
          now: Date.now(),
        });
      }
    } catch (err) {
      log.error({ err }, 'Expired rows could not be cleared');
    }
  };
  return {
    start: (): void => void (timer = setInterval(sweep, EVERY_MS)),
    stop: (): void => clearInterval(timer),
  };
}
