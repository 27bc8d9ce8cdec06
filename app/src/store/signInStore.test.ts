import { localPatient } from '@chartwren/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from '../../test/device/disk';
import { frameOf } from '../../test/device/microphone';
import {
  framesOnServer,
  pass,
  record,
  restart,
  runHeadless,
} from '../../test/device/phone';
import {
  addDraft,
  microphone,
  SAMPLE_LOGIN,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import { changeNote } from '../queries/notes';
import { storeVisit } from '../queries/visitCache';
import { shownVisit } from '../queries/visits';
import { finishVisit } from '../recording/visitRecording';
import { changeCredentials } from '../services/credentials';
import { useOutboxStore } from './outboxStore';
import { rememberPatient, usePatientStore } from './patientStore';
import { useRecorderStore } from './recorderStore';
import { deleteAccount, signIn, signOut, useSignInStore } from './signInStore';

const COLLEAGUE = { ...SAMPLE_LOGIN, email: 'colleague@example.org' };
const EDIT = {
  type: 'editSection',
  sectionKey: 'subjective',
  baseRevision: 0,
  body: 'Wheezing at night.',
};

/** A cached note with an unsent edit, and a recording under way. */
async function workOffline() {
  const draft = addDraft();
  storeVisit(draft);
  await rememberPatient(localPatient('PT-0042'));
  await pass(0);
  setLink(false);
  await changeNote(draft.id, EDIT);
  return { draftId: draft.id, id: await record('PT-0042', 12) };
}

runHeadless();
beforeEach(() => signInForTest());

test('the sign-in and the selected patient outlast a restart, offline too', async () => {
  await rememberPatient(localPatient('PT-0042'));
  setLink(false);
  await restart();
  expect(useSignInStore.getState().status).toBe('signedIn');
  expect(usePatientStore.getState().patient.displayLabel).toBe('PT-0042');
});

test('no identifier, note word, token or saved audio is stored in the clear', async () => {
  const { id } = await workOffline();
  const flags = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const everything = Buffer.concat([
    Buffer.from(JSON.stringify([flags, [...disk.files.keys()]])),
    ...disk.files.values(),
  ]);

  expect(disk.paths(/cache|outbox|patient|audio/).length).toBeGreaterThan(5);
  for (const text of ['PT-0042', 'cough', 'Wheezing', 'accessToken']) {
    expect(everything.includes(text)).toBe(false);
  }
  const frames = microphone.captured.get(id);
  expect(frames.filter((n) => everything.includes(frameOf(n)))).toEqual([]);
});

test('sign-out parks, clears the notes, and keeps unsent work for its owner', async () => {
  const { id, draftId } = await workOffline();
  await signOut();
  expect(microphone.isOn()).toBe(false);
  expect(disk.paths(/cache|patient/)).toEqual([]);

  const colleague = server.accounts.add(COLLEAGUE);
  setLink(true);
  await signIn(COLLEAGUE);
  await pass(60);
  expect([shownVisit(id), shownVisit(draftId)]).toEqual([undefined, undefined]);
  expect(usePatientStore.getState().patient).toBeNull();
  expect(useOutboxStore.getState().hasUnsent).toBe(false);
  expect(colleague.visits.size).toBe(0);

  await signOut();
  await signIn(SAMPLE_LOGIN);
  await pass(1);
  expect(server.records.requireVisit(id).status).toBe('parked');
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
  expect(shownVisit(draftId).note.sections[0].body).toBe(EDIT.body);
});

test('when the sign-in lapses, capture goes on through the next one', async () => {
  const id = await record('PT-0042', 5);
  await changeCredentials(() => null);
  await pass(10);
  expect(useSignInStore.getState().status).toBe('expired');
  expect(useRecorderStore.getState().seconds).toBe(15);

  await signIn(SAMPLE_LOGIN);
  await pass(5);
  await finishVisit(id);
  await pass(1);
  expect(framesOnServer(id)).toHaveLength(200);
});

test('deleting the account leaves neither its files nor its key', async () => {
  await workOffline();
  setLink(true);
  await expect(deleteAccount('not it')).rejects.toThrow(/incorrect/);
  await deleteAccount(SAMPLE_LOGIN.password);
  await pass(1);
  expect(disk.paths(/accounts|spool/)).toEqual([]);
  expect(disk.secrets.size).toBe(0);
});

test('a reinstall is not signed in by what the keychain kept', async () => {
  await restart(() => disk.files.clear());
  expect(useSignInStore.getState().status).toBe('signedOut');
});
