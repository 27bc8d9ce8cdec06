import type { AccessLogEntry, AuditAction } from '@chartwren/core';
import type { Handlers } from '../http/handler';
import { readCursor, toPage } from '../http/pages';
import type { Owner } from '../storage/owner';
import { z } from 'zod';

const PAGE_SIZE = 100;

interface Row {
  id: number;
  at: string;
  action: AuditAction;
  recordId: string | null;
  deviceName: Buffer | null;
}

/** Null when the record is gone, or is about no patient. */
export type PatientLabelOf = (owner: Owner, recordId: string) => string | null;

export function accessLogHandlers(patientLabelOf: PatientLabelOf): Handlers {
  const readable = (owner: Owner, row: Row): AccessLogEntry => ({
    id: row.id,
    at: row.at,
    action: row.action,
    patientLabel: row.recordId && patientLabelOf(owner, row.recordId),
    deviceName: row.deviceName && owner.open<string>(row.deviceName),
  });

  return {
    listAccessLog: ({ query }, caller) => {
      const rows = caller.all<Row>(
        `SELECT entry.id, at, action, record_id AS recordId, name AS deviceName
         FROM audit_log AS entry
         LEFT JOIN devices ON devices.user_id = @user AND devices.id = device_id
         WHERE entry.user_id = @user AND entry.id < @before
         ORDER BY entry.id DESC LIMIT ${PAGE_SIZE + 1}`,
        {
          before:
            readCursor(z.number(), query.cursor) ?? Number.MAX_SAFE_INTEGER,
        },
      );
      const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ id }) => id);
      return { entries: items.map((row) => readable(caller, row)), nextCursor };
    },
  };
}
