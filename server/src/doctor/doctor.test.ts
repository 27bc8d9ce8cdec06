import dayjs from 'dayjs';
import { chmodSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { chartwren } from '../../../test/support/command';
import { startEmrSite } from '../../../test/support/emr';
import { listen } from '../../../test/support/loopback';
import { freePort, Site } from '../../../test/support/site';
import { takeBackup } from '../backup/takeBackup';
import { exportKey } from '../keys/exportKey';
import { createKeyFile } from '../storage/masterKey';
import { openStorage } from '../storage/storage';
import { examine } from './doctor';

let site;
beforeEach(async () => (site = await Site.open()));
afterEach(() => site.close());

async function report(env = {}) {
  const given = {
    ...site.env,
    CHARTWREN_MODELS_DIR: join(site.folder, 'models'),
    ...env,
  };
  const lines = {};
  for await (const [subject, { level, text }] of examine(given)) {
    lines[subject] = `${level}: ${text}`;
  }
  return lines;
}

test('before the first start it says what is missing, and makes nothing', async () => {
  const lines = await report();
  expect(lines['Key and data']).toMatch(/^warn: None yet/);
  expect(lines.Models).toMatch(/^fail: .*chartwren models fetch/);
  expect(lines['Code tables']).toMatch(/^warn: .*RxNorm has only common codes/);
  expect(lines.Disk).toMatch(/B free/);
  expect(readdirSync(site.folder)).toEqual([]);
});

test('beside a running server it tries mail and the EMR, and leads to a backup', async () => {
  const { server, emr, stop } = await startEmrSite();
  onTestFinished(stop);
  const { storage, settings } = server.services;
  const env = { ...server.env, ...emr.env };
  const lines = await report(env);
  for (const subject of ['Settings', 'Key and data', 'Mail', 'EMR', 'TLS']) {
    expect(lines[subject]).toMatch(/^ok: (?!Not set up)/);
  }
  expect(lines.Backups).toMatch(/^warn: .*keys export/);
  exportKey(storage, settings, join(server.folder, 'copy.key'));
  expect((await report(env)).Backups).toMatch(/^warn: .*chartwren backup/);
  await takeBackup(storage, settings, server.folder);
  expect((await report(env)).Backups).toMatch(/^ok/);
});

test('a key that others can read is a warning, and a wrong one a failure', async () => {
  openStorage(site).db.close();
  chmodSync(site.keyFile, 0o644);
  expect((await report())['Key and data']).toMatch(/^warn: Other users/);
  createKeyFile(site.keyFile);
  expect((await report())['Key and data']).toMatch(/^fail: Wrong master key/);
});

test('each service that is down fails with its cause, and no secret is shown', async () => {
  const down = `127.0.0.1:${await freePort()}`;
  const secret = 'hunter2'.repeat(5);
  const lines = await report({
    CHARTWREN_SMTP_URL: `smtp://scribe:${secret}@${down}`,
    CHARTWREN_QUEUE_URL: `redis://:${secret}@${down}`,
    CHARTWREN_QUEUE_SECRET: secret,
    CHARTWREN_EMR_URL: `http://${down}/fhir/R4`,
    CHARTWREN_EMR_PRACTICE_ID: 'clinic',
    CHARTWREN_EMR_CLIENT_ID: 'chartwren',
    CHARTWREN_EMR_CLIENT_SECRET: secret,
    CHARTWREN_MODEL_SERVER_URL: await listen((_, reply) =>
      reply.writeHead(401).end(),
    ),
    CHARTWREN_MODEL_SERVER_MODEL: 'large',
    CHARTWREN_MODEL_SERVER_KEY: secret,
  });
  for (const subject of ['Mail', 'Queue', 'EMR']) {
    expect(lines[subject]).toMatch(/^fail: .*ECONNREFUSED/);
  }
  expect(lines['Model server']).toMatch(/^fail: .*401/);
  expect(JSON.stringify(lines)).not.toContain(secret);
});

test.each([
  [90, 'scribe.clinic.example', /^ok: .*good until/],
  [5, 'scribe.clinic.example', /^warn: .*expires on/],
  [-1, 'scribe.clinic.example', /^fail: .*expired on/],
  [90, 'mail.clinic.example', /^fail: .*not for scribe.clinic.example/],
])('a certificate with %i days left, for %s', async (days, name, verdict) => {
  const pems = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: dayjs().subtract(1, 'year').toDate(),
    notAfterDate: dayjs().add(days, 'day').toDate(),
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 2, value: name }] },
    ],
  });
  const env = {
    CHARTWREN_PUBLIC_URL: 'https://scribe.clinic.example',
    CHARTWREN_MAIL_FROM: 'scribe@clinic.example',
    CHARTWREN_TLS_CERT: join(site.folder, 'cert.pem'),
    CHARTWREN_TLS_KEY: join(site.folder, 'key.pem'),
  };
  writeFileSync(env.CHARTWREN_TLS_CERT, pems.cert);
  writeFileSync(env.CHARTWREN_TLS_KEY, pems.private);
  expect((await report(env)).TLS).toMatch(verdict);
});

test('the command names a wrong setting, and ends with status 1', async () => {
  const { status, stdout } = await chartwren(['doctor', '--quick'], {
    ...site.env,
    CHARTWREN_PORT: 'https',
  });
  expect(stdout).toMatch(/^FAIL +Settings +CHARTWREN_PORT: must be/);
  expect(status).toBe(1);
});
