import { localPatient } from '@chartwren/core';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { disk } from '../../test/device/disk';
import {
  framesOnServer,
  pass,
  record,
  restart,
  runHeadless,
} from '../../test/device/phone';
import { resetDevice } from '../../test/device/resetDevice';
import {
  addDraft,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import { changeNote } from '../queries/notes';
import { finaliseVisit } from '../queries/visitActions';
import { storeVisit } from '../queries/visitCache';
import { shownVisit } from '../queries/visits';
import { finishVisit } from '../recording/visitRecording';
import { rememberPatient, usePatientStore } from '../store/patientStore';
import { useRecorderStore } from '../store/recorderStore';
import { fromBytes } from './bytes';
import { webCipher } from './webCipher';

// To add a release's store, run this file with KEEP_STORE_AS=<version>.
const FOLDER = join(__dirname, '../../../test/fixtures/devices');

const released = readdirSync(FOLDER).map((name) => [
  name,
  JSON.parse(readFileSync(join(FOLDER, name), 'utf8')),
]);

/** An offline day that ends in a kill, with work of every kind unsent. */
async function writeStore() {
  await signInForTest();
  storeVisit(addDraft({ id: 'edited' }));
  setLink(false);
  await changeNote('edited', {
    type: 'editSection',
    sectionKey: 'objective',
    baseRevision: 0,
    body: 'Wheezes at both bases.',
  });
  await finaliseVisit(shownVisit('edited'));
  await finishVisit(await record('PT-0043', 10));
  await rememberPatient(localPatient('PT-0044'));
  await record('PT-0044', 3);

  const files = [...disk.files]
    .filter(([path]) => !path.includes('/reserve/'))
    .map(([path, bytes]) => [path, bytes.toString('base64')]);
  return { files, secrets: [...disk.secrets] };
}

async function expectOpensWhole({ files, secrets }) {
  addDraft({ id: 'edited' });
  await restart(() => {
    disk.secrets = new Map(secrets);
    for (const [path, text] of files) {
      disk.files.set(path, Buffer.from(text, 'base64'));
    }
  });
  await pass(1);

  const visits = [...server.records.visits.values()].map((visit) => [
    visit.patient.displayLabel,
    visit.status,
    framesOnServer(visit.id).length,
  ]);
  expect(visits.sort()).toEqual([
    ['PT-0042', 'final', 0],
    ['PT-0043', 'draft', 100],
    ['PT-0044', 'recording', 30],
  ]);
  expect(shownVisit('edited').note.sections[1].body).toMatch(/^Wheezes/);
  expect(useRecorderStore.getState().recovered.seconds).toBe(3);
  expect(usePatientStore.getState().patient.key).toBe('local:PT-0044');
}

runHeadless();
beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

test('a store written by this code opens whole', async () => {
  const store = await writeStore();
  const version = process.env.KEEP_STORE_AS;
  if (version) {
    writeFileSync(join(FOLDER, `${version}.json`), JSON.stringify(store));
  }
  await resetDevice();
  await expectOpensWhole(store);
});

for (const [name, store] of released) {
  test(`${name} opens whole`, () => expectOpensWhole(store));

  test(`${name} opens with the browser's cipher too`, async () => {
    const raw = Buffer.from(new Map(store.secrets).get('key.user-1'), 'base64');
    const key = await crypto.subtle.importKey('raw', raw, 'AES-GCM', false, [
      'decrypt',
    ]);
    const [, text] = store.files.find(([path]) => path.endsWith('/patient'));
    const open = (as) => webCipher(key).open(as, Buffer.from(text, 'base64'));
    expect(fromBytes(await open('patient'))).toContain('PT-0044');
    await expect(open('another name')).rejects.toThrow();
  });
}
