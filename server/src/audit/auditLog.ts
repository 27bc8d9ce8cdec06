import type { AuditAction } from '@chartwren/core';
import type { Cipher } from '../storage/cipher';
import type { Db } from '../storage/db';

type OperatorAction = 'backup' | 'restore' | 'key-export' | 'key-rotate';

export interface AuditEvent {
  userId: string;
  deviceId: string | null;
  action: AuditAction | OperatorAction;
  recordId: string | null;
}

export interface AuditEntry extends AuditEvent {
  id: number;
  at: string;
}

export type AuditVerdict =
  { intact: true; entries: number } | { intact: false; firstBadId: number };

type Linked = AuditEntry & { link: Buffer };

const PAGE = 1000;
const NO_ENTRIES: Buffer = Buffer.alloc(0);

/** An append-only log, in which each entry vouches for all before it. */
export class AuditLog {
  constructor(
    private readonly db: Db,
    private readonly cipher: Cipher,
  ) {}

  append(event: AuditEvent): void {
    this.db.transaction(() => {
      const last = this.db.get<{ id: number }>(
        'SELECT id FROM audit_log ORDER BY id DESC LIMIT 1',
      );
      const id = (last?.id ?? 0) + 1;
      const entry = { ...event, id, at: new Date().toISOString() };
      // Built on the stored end, so a new entry cannot hide that some were cut.
      const link = this.#link(this.#storedEnd(), entry);
      this.db.run(
        `INSERT INTO audit_log (id, at, user_id, device_id, action, record_id, link)
         VALUES (@id, @at, @userId, @deviceId, @action, @recordId, @link)`,
        { ...entry, link },
      );
      this.db.run('REPLACE INTO audit_end (id, seal) VALUES (1, @seal)', {
        seal: this.#end(link),
      });
    });
  }

  /** Every entry, oldest first. */
  *entries(): Generator<Linked> {
    let page: Linked[] = [];
    do {
      page = this.db.all<Linked>(
        `SELECT id, at, user_id AS userId, device_id AS deviceId, action,
                record_id AS recordId, link
         FROM audit_log WHERE id > @after ORDER BY id LIMIT ${PAGE}`,
        { after: page.at(-1)?.id ?? 0 },
      );
      yield* page;
    } while (page.length === PAGE);
  }

  /** Finds an entry that was changed, added, removed or cut from the end. */
  verify(): AuditVerdict {
    return this.db.snapshot(() => {
      let end = NO_ENTRIES;
      let entries = 0;
      for (const entry of this.entries()) {
        if (!entry.link.equals(this.#link(end, entry))) {
          return { intact: false, firstBadId: entries + 1 };
        }
        end = this.#end(entry.link);
        entries += 1;
      }
      return end.equals(this.#storedEnd())
        ? { intact: true, entries }
        : { intact: false, firstBadId: entries + 1 };
    });
  }

  #storedEnd(): Buffer {
    const row = this.db.get<{ seal: Buffer }>('SELECT seal FROM audit_end');
    return row?.seal ?? NO_ENTRIES;
  }

  #end(link: Buffer): Buffer {
    return this.cipher.match(`audit end ${link.toString('hex')}`);
  }

  #link(before: Buffer, entry: AuditEntry): Buffer {
    const { id, at, userId, deviceId, action, recordId } = entry;
    const fields = [id, at, userId, deviceId, action, recordId];
    return this.cipher.match(
      `audit entry ${before.toString('hex')} ${JSON.stringify(fields)}`,
    );
  }
}
