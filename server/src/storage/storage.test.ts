import {
  existsSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server';
import { DATABASE_FILE } from './db';
import { lockDataFolder } from './folderLock';
import { createKeyFile } from './masterKey';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

const databaseFile = (suffix = '') =>
  readFileSync(join(server.dataFolder, DATABASE_FILE + suffix));

test.each([
  ['a wrong', createKeyFile, /Wrong master key/],
  ['a missing', rmSync, /master key is missing/],
  [
    'a damaged',
    (file) => writeFileSync(file, 'abc123'),
    /not a Chartwren master key/,
  ],
])(
  'starting with %s key is refused, and changes nothing',
  async (_, spoil, cause) => {
    const user = await server.signUp();
    const visit = await user.draft();
    await server.halt();
    const [key, data] = [readFileSync(server.keyFile, 'utf8'), databaseFile()];
    spoil(server.keyFile);

    await expect(server.restart()).rejects.toThrow(cause);
    expect(databaseFile().equals(data)).toBe(true);
    expect(existsSync(server.keyFile)).toBe(spoil !== rmSync);

    // As it might come back from a password manager, by way of Notepad.
    writeFileSync(server.keyFile, `\uFEFF ${key.toUpperCase()}\r\n`);
    await server.restart();
    expect(await user.settled(visit.id)).toEqual(visit);
  },
);

test("the key and the data are for the server's own user only", () => {
  for (const path of [server.keyFile, server.dataFolder]) {
    expect(statSync(path).mode & 0o077).toBe(0);
  }
});

test('two servers cannot share a data folder', async () => {
  expect(() => lockDataFolder(server.dataFolder)).toThrow(/already using/);
  await server.halt();
  lockDataFolder(server.dataFolder)();
});

test('data from a newer release is refused', async () => {
  server.services.db.sqlite.pragma('user_version = 999');
  await expect(server.restart()).rejects.toThrow(/newer release/);
});

test("one account's key neither opens nor matches another's values", async () => {
  const [a, b] = [await server.signUp(), await server.signUp()].map(({ id }) =>
    server.services.owners.of(id),
  );
  const sealed = a.seal('PT-0042');
  expect(a.open(sealed)).toBe('PT-0042');
  expect(a.seal('PT-0042')).not.toEqual(sealed);
  expect(() => b.open(sealed)).toThrow();
  expect(b.match('PT-0042')).not.toEqual(a.match('PT-0042'));
  expect(() => a.all('SELECT * FROM visits')).toThrow(/No @user/);
});

test('a deleted note leaves not even its ciphertext behind', async () => {
  const user = await server.signUp();
  const { id } = await user.draft();
  const trace = server.services.db
    .get('SELECT content FROM notes')
    .content.subarray(0, 32);
  const isOnDisk = () =>
    ['', '-wal'].some((suffix) => databaseFile(suffix).includes(trace));
  expect(isOnDisk()).toBe(true);
  await user.call('deleteVisit', { params: { id } });
  expect(isOnDisk()).toBe(false);
});

test('a side effect waits for its commit, and is dropped with a rollback', () => {
  const { db } = server.services;
  const effects = [];
  db.transaction(() => {
    db.transaction(() => db.afterCommit(() => effects.push('kept')));
    expect(() =>
      db.transaction(() => {
        db.afterCommit(() => effects.push('undone'));
        throw new Error('refused');
      }),
    ).toThrow();
    expect(effects).toEqual([]);
  });
  expect(effects).toEqual(['kept']);
});
