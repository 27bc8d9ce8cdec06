import {
  copyFileSync,
  existsSync,
  readFileSync,
  renameSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { chartwren } from '../../../test/support/command';
import { startTestServer } from '../../../test/support/server';
import { checkBackup } from '../backup/restoreBackup';
import { takeBackup } from '../backup/takeBackup';
import { nextKeyFile } from '../storage/masterKey';
import { exportKey } from './exportKey';
import { rotateKey } from './rotateKey';

let server, settings, user, visit;
beforeEach(async () => {
  server = await startTestServer();
  ({ settings } = server.services);
  user = await server.signUp();
  visit = await user.startVisit();
});
afterEach(() => server.stop());

const currentKey = () => readFileSync(server.keyFile, 'utf8');
const exportTo = (file) => exportKey(server.services.storage, settings, file);
const backUp = () =>
  takeBackup(server.services.storage, settings, server.folder);

async function expectDataOpens() {
  await server.restart();
  expect(await (await user.onAnotherDevice()).settled(visit.id)).toEqual(visit);
  expect(server.services.auditLog.verify().intact).toBe(true);
}

test('an export is a private copy, never over a file or beside the data', () => {
  const file = join(server.folder, 'copy.key');
  exportTo(file);
  expect(readFileSync(file, 'utf8')).toBe(currentKey());
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(() => exportTo(file)).toThrow('already exists');
  expect(() => exportTo(join(server.dataFolder, 'copy.key'))).toThrow(
    'outside',
  );
});

test('rotation needs a stopped server, and all opens under the new key', async () => {
  const old = currentKey();
  await expect(rotateKey(settings)).rejects.toThrow('Stop it first');
  await server.halt();
  const { stdout } = await chartwren(['keys', 'rotate'], server.env);
  expect(stdout).toContain('Earlier backups open only with the old key');
  expect(currentKey()).not.toBe(old);
  await expectDataOpens();
});

test('after a rotation, old backups need the old key and new ones a new export', async () => {
  exportTo(join(server.folder, 'copy.key'));
  const backup = join(server.folder, 'old.backup');
  renameSync(await backUp(), backup);
  await server.halt();
  const { retiredFile } = await rotateKey(settings);

  await expect(checkBackup(settings, backup)).rejects.toThrow(
    'Wrong master key',
  );
  const env = { ...server.env, CHARTWREN_KEY_FILE: retiredFile };
  const { stdout } = await chartwren(['restore', '--check', backup], env);
  expect(stdout).toContain('is whole');
  await expect(server.restart({ env })).rejects.toThrow('Wrong master key');
  await server.restart({ env: {} });
  await expect(backUp()).rejects.toThrow('chartwren keys export');
});

test('a rotation that stops before its commit leaves the old key in use', async () => {
  const old = currentKey();
  server.services.db.run(
    `CREATE TRIGGER cut BEFORE UPDATE OF key_fingerprint ON installation
     BEGIN SELECT RAISE(ABORT, 'cut off'); END`,
  );
  await server.halt();
  await expect(rotateKey(settings)).rejects.toThrow('cut off');
  await expectDataOpens();
  expect(currentKey()).toBe(old);
});

test('one that stops after its commit is finished by the next start', async () => {
  await server.halt();
  const { retiredFile } = await rotateKey(settings);
  const rotated = currentKey();
  renameSync(server.keyFile, nextKeyFile(server.keyFile));
  copyFileSync(retiredFile, server.keyFile);

  await expectDataOpens();
  expect(currentKey()).toBe(rotated);
  expect(existsSync(nextKeyFile(server.keyFile))).toBe(false);
});
