import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const INPUTS = [
  'app.json',
  'package.json',
  'index.ts',
  'plugins',
  'src/assets',
];

let folder;
const generated = (path) => readFile(join(folder, path), 'utf8');

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'chartwren-prebuild-'));
  for (const input of INPUTS) {
    await cp(join('app', input), join(folder, input), { recursive: true });
  }
  await symlink(
    resolve('node_modules'),
    join(folder, 'node_modules'),
    'junction',
  );
  await promisify(execFile)(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: folder,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}, 300_000);

afterAll(() => rm(folder, { recursive: true, force: true }));

describe('Android', () => {
  async function tags(name) {
    const manifest = await generated(
      'android/app/src/main/AndroidManifest.xml',
    );
    return manifest.match(new RegExp(`<${name} [^>]*>`, 'g'));
  }

  test('asks for what recording needs, and no more', async () => {
    const asked = (await tags('uses-permission'))
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
    expect(asked.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('declares one service, for the microphone, which ends with the app', async () => {
    const [service, ...others] = await tags('service');
    expect(service).toContain('bgactions.RNBackgroundActionsTask"');
    expect(service).toContain('foregroundServiceType="microphone"');
    expect(service).toContain('stopWithTask="true"');
    expect(others).toEqual([]);
  });

  test('allows neither backups nor plain HTTP', async () => {
    const [application] = await tags('application');
    expect(application).toContain('allowBackup="false"');
    expect(application).toContain('dataExtractionRules=');
    expect(application).not.toContain('usesCleartextTraffic="true"');
  });

  test('needs Android 10, the first that keeps calls out of a recording', async () => {
    expect(await generated('android/gradle.properties')).toMatch(
      /^android\.minSdkVersion=29$/m,
    );
  });
});

describe('iOS', () => {
  async function setting(key) {
    const plist = await generated('ios/Chartwren/Info.plist');
    return plist.split(`<key>${key}</key>`)[1]?.split('<key>')[0];
  }

  test('says why it needs the microphone and Face ID', async () => {
    expect(await setting('NSMicrophoneUsageDescription')).toMatch(
      /records visits/,
    );
    expect(await setting('NSFaceIDUsageDescription')).toMatch(/to unlock/);
    expect(await generated('ios/Podfile')).toMatch(
      /setup_permissions\(\[\s*'Microphone'/,
    );
  });

  test('records and uploads in the background', async () => {
    const modes = await setting('UIBackgroundModes');
    expect(modes).toContain('>audio<');
    expect(modes).toContain('>processing<');
    expect(await setting('BGTaskSchedulerPermittedIdentifiers')).toContain(
      'backgroundtask',
    );
  });

  test('allows no plain HTTP', async () => {
    expect(await setting('NSAllowsArbitraryLoads')).toContain('<false/>');
  });
});
