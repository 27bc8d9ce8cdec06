import { keyFingerprint } from './masterKey';
import { refusal } from './refusal';
import type { Storage } from './storage';

interface Installation {
  /** Null again after each rotation. */
  keyExportedAt: string | null;
  backedUpAt: string | null;
  databaseBytes: number;
}

export function readInstallation({ db, master }: Storage): Installation {
  const installation = db.get<Installation>(
    `SELECT key_exported_at AS keyExportedAt, backed_up_at AS backedUpAt,
            page_count * page_size AS databaseBytes
     FROM installation, pragma_page_count, pragma_page_size
     WHERE key_fingerprint = @fingerprint`,
    { fingerprint: keyFingerprint(master) },
  );
  if (installation) return installation;
  throw refusal('The master key was rotated while this command ran.');
}
