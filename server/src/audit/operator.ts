import type { Storage } from '../storage/storage';
import { AuditLog, type AuditEvent } from './auditLog';

/** Stands for a user in the entries of commands that concern no one account. */
const OPERATOR = 'operator';

/** An entry with no device was made on the server's command line. */
export function auditOperator(
  { db, serverCipher }: Storage,
  action: AuditEvent['action'],
  userId = OPERATOR,
): void {
  const event = { userId, action, deviceId: null, recordId: null };
  new AuditLog(db, serverCipher).append(event);
}
