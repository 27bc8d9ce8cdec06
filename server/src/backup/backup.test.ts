import { randomBytes } from 'node:crypto';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { chartwren } from '../../../test/support/command';
import { readAccount } from '../../../test/support/fullAccount';
import { everythingIn } from '../../../test/support/inClear';
import { temporaryFolder } from '../../../test/support/loopback';
import { survivesMutations } from '../../../test/support/mutations';
import {
  SAMPLE_VISIT,
  scriptedAudio,
  SECOND,
  startTestServer,
  TestUser,
} from '../../../test/support/server';
import { exportKey } from '../keys/exportKey';
import { SEAL_BYTES } from '../storage/cipher';
import { readInstallation } from '../storage/installation';
import { createKeyFile } from '../storage/masterKey';
import { withStorage } from '../storage/storage';
import { FRAME_BYTES, readBackup } from './backupFile';
import { formatHeader, HEADER_BYTES, parseHeader } from './header';
import { restoreBackup } from './restoreBackup';
import { takeBackup } from './takeBackup';

async function startServer() {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  return server;
}

function backUp({ services: { storage, settings }, folder }) {
  exportKey(storage, settings, join(folder, 'exported.key'));
  return takeBackup(storage, settings, folder);
}

/** Restores on a new machine, and signs the user's device in there. */
async function moveHouse(old, backup, { email, password, deviceId }) {
  const server = await startServer();
  await server.halt();
  rmSync(server.dataFolder, { recursive: true });
  cpSync(join(old.folder, 'exported.key'), server.keyFile);
  expect(await chartwren(['restore', backup], server.env)).toMatchObject({
    status: 0,
    stderr: '',
  });
  await server.restart();
  const signedIn = await server.stranger.call('signIn', {
    body: { email, password, device: { id: deviceId, name: 'Phone' } },
  });
  return {
    server,
    user: new TestUser(server.url, signedIn, password, deviceId),
  };
}

test('restored data counts the backup that it came from as its last', async () => {
  const old = await startServer();
  const clinician = await old.signUp();
  const backup = await backUp(old);
  const { server } = await moveHouse(old, backup, clinician);
  const { storage } = server.services;
  const { takenAt } = await readBackup(storage.master, backup);
  expect(readInstallation(storage).backedUpAt).toBe(takenAt);
});

test('a backup taken under load restores whole on a fresh install', async () => {
  const old = await startServer();
  const clinician = await old.signUp();
  await clinician.finalise(await clinician.draft());
  const before = await readAccount(clinician);
  await chartwren(
    ['keys', 'export', join(old.folder, 'exported.key')],
    old.env,
  );

  const backup = join(old.folder, 'monday.backup');
  let outcome;
  const work = async () => {
    const device = await clinician.onAnotherDevice();
    while (!outcome) await device.draft();
  };
  await Promise.all([
    work(),
    work(),
    chartwren(['backup', backup], old.env).then((ended) => (outcome = ended)),
  ]);
  expect(outcome).toMatchObject({ status: 0, stderr: '' });

  const { server, user } = await moveHouse(old, backup, clinician);
  const {
    visits: [first, ...later],
    ...rest
  } = await readAccount(user);
  expect({ ...rest, visits: [first] }).toEqual(before);
  for (const visit of later.filter(({ status }) => status === 'draft')) {
    expect(visit.note.sections).toEqual(first.note.sections);
  }
  const { auditLog, db, sessions } = server.services;
  expect(auditLog.verify().intact).toBe(true);
  expect(db.sqlite.pragma('foreign_key_check')).toEqual([]);
  expect(() => sessions.authenticate(clinician.accessToken)).toThrow('Sign in');
  expect((await user.draft()).note.sections).toEqual(first.note.sections);
}, 180_000);

test('it holds no audio or key, and a visit under way is finished from its device', async () => {
  const old = await startServer();
  const clinician = await old.signUp();
  const { transcript, note } = await clinician.draft();
  const audio = scriptedAudio(SAMPLE_VISIT);
  const params = await clinician.startVisit();
  await clinician.upload(params.id, audio.subarray(0, 6 * SECOND));
  await clinician.call('getLiveTranscript', {
    params,
    query: { from: 0, wait: 25 },
  });

  const backup = await backUp(old);
  const pieces = [];
  await readBackup(old.services.master, backup, async (piece) =>
    pieces.push(piece),
  );
  const [checkpoint] = readdirSync(join(old.dataFolder, 'audio'));
  const key = readFileSync(old.keyFile, 'utf8').trim();
  for (const secret of [
    readFileSync(join(old.dataFolder, 'audio', checkpoint)).subarray(0, 32),
    key,
    Buffer.from(key, 'hex'),
  ]) {
    expect(Buffer.concat(pieces).includes(secret)).toBe(false);
  }
  expect(readFileSync(backup).includes(clinician.id)).toBe(false);

  const { user } = await moveHouse(old, backup, clinician);
  const { missing } = await user.call('processVisit', {
    params,
    body: { segments: [{ segment: 0, format: 'pcm', bytes: audio.length }] },
  });
  expect(missing).toEqual([{ segment: 0, start: 0, end: audio.length }]);
  await user.upload(params.id, audio);
  expect(await user.finish(params.id, audio)).toMatchObject({
    transcript,
    note: { sections: note.sections },
  });
}, 180_000);

test('backup refuses until the key is exported, and overwrites no file', async () => {
  const server = await startServer();
  const { storage, settings } = server.services;
  const attempt = (target) => expect(takeBackup(storage, settings, target));
  await attempt(server.folder).rejects.toThrow('chartwren keys export');
  await attempt(await backUp(server)).rejects.toThrow('already exists');
  await attempt(join(server.folder, 'unmounted/')).rejects.toThrow('no folder');
  expect(readdirSync(server.dataFolder).join()).not.toContain('backing-up');
});

describe('restore', () => {
  const SEALED = FRAME_BYTES + SEAL_BYTES;
  let server, backup, bytes;
  beforeAll(async () => {
    server = await startTestServer();
    await server.signUp();
    server.services.db.run('INSERT INTO attempts VALUES (@filler, 0)', {
      filler: randomBytes(FRAME_BYTES),
    });
    backup = await backUp(server);
    bytes = readFileSync(backup);
  });
  afterAll(() => server.stop());

  const frame = (index) =>
    bytes.subarray(HEADER_BYTES + index * SEALED).subarray(0, SEALED);
  const header = () => bytes.subarray(0, HEADER_BYTES);
  const flipped = (at) => bytes.with(at, bytes.at(at) ^ 1);

  async function freshInstall() {
    const folder = await temporaryFolder();
    const keyFile = join(folder, 'master.key');
    cpSync(server.keyFile, keyFile);
    return { folder, keyFile, dataFolder: join(folder, 'data') };
  }

  test.each([
    ['an empty file', () => '', 'not a Chartwren backup'],
    ['a changed header', () => flipped(80), 'header is unreadable'],
    ['a changed last byte', () => flipped(-1), 'has changed'],
    [
      'a file cut between frames',
      () => bytes.subarray(0, HEADER_BYTES + SEALED),
      'cut short',
    ],
    [
      'frames out of order',
      () => Buffer.concat([header(), frame(1), frame(0), frame(2)]),
      'has changed',
    ],
    [
      'a header rewritten to hide a cut',
      () =>
        Buffer.concat([
          formatHeader({ ...parseHeader(header()), bytes: FRAME_BYTES }),
          frame(0),
        ]),
      'has changed',
    ],
  ])('refuses %s, and changes nothing', async (_name, damage, cause) => {
    const install = await freshInstall();
    const file = join(install.folder, 'damaged.backup');
    writeFileSync(file, damage());
    await expect(restoreBackup(install, file)).rejects.toThrow(cause);
    expect(existsSync(install.dataFolder)).toBe(false);
  });

  test.each([
    ['a wrong', createKeyFile, /Wrong master key: the backup needs key \w{8}/],
    ['a missing', rmSync, /master key is missing/],
  ])('refuses %s key, and changes nothing', async (_name, spoil, cause) => {
    const install = await freshInstall();
    spoil(install.keyFile);
    const before = everythingIn(install.folder);
    await expect(restoreBackup(install, backup)).rejects.toThrow(cause);
    expect(everythingIn(install.folder)).toEqual(before);
  });

  test('replaces data only when told to, with the server stopped, and keeps it', async () => {
    const { settings } = server.services;
    const replace = () => restoreBackup(settings, backup, { replace: true });
    const usersIn = (dataFolder) =>
      withStorage({ ...settings, dataFolder }, ({ db }) =>
        db.all('SELECT id FROM users'),
      );
    await server.signUp();
    await expect(replace()).rejects.toThrow('Stop it first');
    await server.halt();
    await expect(restoreBackup(settings, backup)).rejects.toThrow('--replace');

    const { keptIn } = await replace();
    expect(await usersIn(settings.dataFolder)).toHaveLength(1);
    expect(await usersIn(keptIn)).toHaveLength(2);
  });

  test('any mutated header is read, or refused clearly', async () => {
    const { refused } = await survivesMutations([header()], parseHeader);
    expect(refused).toBeGreaterThan(0);
  });
});
