// Keeps a data folder and a backup as this release writes them, for later
// releases to open. Run it once for each release, after setting the version:
//   node --import tsx test/support/writeReleasedData.ts
import { takeBackup } from '@chartwren/server/backup/takeBackup';
import { exportKey } from '@chartwren/server/keys/exportKey';
import type { Db } from '@chartwren/server/storage/db';
import { cpSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { turnOnSecondFactor } from './authenticator';
import { startEmrSite } from './emr';
import { fillAccount, readAccount } from './fullAccount';
import { RELEASES, UNDER_WAY } from './releasedData';

/** Their rows last for minutes. */
const PASSING = ['email_codes', 'outgoing_mail', 'spent_files'];

function requireEveryTableFilled(db: Db) {
  const empty = db
    .all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )
    .map(({ name }) => name)
    .filter(
      (name) => !PASSING.includes(name) && !db.get(`SELECT 1 FROM ${name}`),
    );
  if (empty.length > 0) throw new Error(`Add records for: ${empty.join(', ')}`);
}

const folder = join(RELEASES, version);
if (existsSync(folder)) throw new Error(`${folder} is already written`);

const site = await startEmrSite();
try {
  const { storage, settings } = site.server.services;
  const user = await site.connectedUser();
  await fillAccount(user);
  const params = await user.startVisit({ id: UNDER_WAY.id });
  await user.call('uploadVisitAudio', UNDER_WAY.chunk(0, 6));
  await user.call('getLiveTranscript', {
    params,
    query: { from: 0, wait: 25 },
  });
  await user.call('uploadVisitAudio', UNDER_WAY.chunk(11, 12));
  const { secret, recoveryCodes } = await turnOnSecondFactor(user);

  const { email, password, deviceId, refreshToken } = user;
  const expected = {
    writtenAt: new Date().toISOString(),
    login: { email, password, deviceId, refreshToken, secret, recoveryCodes },
    records: await readAccount(user),
    accessLog: (await user.call('listAccessLog')).entries,
  };
  requireEveryTableFilled(storage.db);
  exportKey(storage, settings, join(folder, 'master.key'));
  await takeBackup(storage, settings, join(folder, 'chartwren.backup'));
  await site.server.halt();
  cpSync(settings.dataFolder, join(folder, 'data'), {
    recursive: true,
    filter: (path) => !path.endsWith('.lock'),
  });
  writeFileSync(join(folder, 'expected.json'), JSON.stringify(expected));
} finally {
  await site.stop();
}
