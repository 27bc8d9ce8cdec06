import { LIMITS, localPatient } from '@chartwren/core';
import { Platform } from 'react-native';
import { disk } from '../../test/device/disk';
import {
  framesOnDevice,
  framesOnServer,
  kill,
  pass,
  record,
  restart,
  runHeadless,
} from '../../test/device/phone';
import {
  microphone,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import { finaliseVisit } from '../queries/visitActions';
import { shownVisit } from '../queries/visits';
import {
  deleteVisit,
  finishVisit,
  importVisit,
} from '../recording/visitRecording';
import { closeWorkspace } from '../services/openWorkspace';
import { retryOperation, useOutboxStore } from '../store/outboxStore';
import { setPreference } from '../store/preferenceStore';
import { useSignInStore } from '../store/signInState';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));

const outbox = useOutboxStore.getState;
const statusOf = (id) => server.records.visits.get(id)?.status;

async function finishOffline(identifier, seconds = 11) {
  setLink(false);
  const id = await record(identifier, seconds);
  await finishVisit(id);
  return id;
}

runHeadless();

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await signInForTest();
});

test('a visit finished offline goes by itself when the server answers again', async () => {
  const id = await finishOffline('PT-0042', 120);
  expect(shownVisit(id).status).toBe('processing');

  server.offline = false;
  await pass(6);
  expect(statusOf(id)).toBe('draft');
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
  expect(outbox().hasUnsent).toBe(false);
});

test('audio survives a cut link, lost replies, a lapsed token and a restart', async () => {
  server.failNext('createVisit', 'lost_reply');
  for (const fault of [
    'timeout',
    'lost_reply',
    'unauthorized',
    'chunk_corrupt',
  ]) {
    server.failNext('uploadVisitAudio', fault);
  }
  const id = await record('PT-0042', 40);
  server.failNext('processVisit', 'lost_reply');
  await finishVisit(id);
  await restart();
  await pass(10);

  expect([...server.records.visits.keys()]).toEqual([id]);
  expect(statusOf(id)).toBe('draft');
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
});

test('Finish sends again what the server says it lacks', async () => {
  const id = await record('PT-0042', 20);
  server.records.uploads.get(id).splice(2, 3);
  await finishVisit(id);
  await pass(1);
  expect(statusOf(id)).toBe('draft');
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
});

test('a visit that a restored server has forgotten is made again', async () => {
  const id = await record('PT-0042', 8);
  server.records.visits.clear();
  server.records.uploads.clear();
  await pass(8);
  await finishVisit(id);
  await pass(1);
  expect(server.records.requireVisit(id)).toMatchObject({
    patientKey: 'local:PT-0042',
    status: 'draft',
  });
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
});

test('refused audio shows once, and one Retry sends all of it', async () => {
  server.failNext('uploadVisitAudio', 'tls_required');
  const id = await record('PT-0042', 60);
  expect(outbox().operations).toHaveLength(1);
  await retryOperation(outbox().operations[0]);
  await pass(0);
  expect(framesOnServer(id)).toHaveLength(600);
});

test("the server's full disk is named, and tried again", async () => {
  for (let times = 0; times < 4; times++) {
    server.failNext('uploadVisitAudio', 'disk_full', 'The disk is full');
  }
  const id = await record('PT-0042', 11);
  await finishVisit(id);
  expect(outbox().delays).toEqual({ [id]: 'The disk is full' });

  await pass(30);
  expect(outbox().delays).toEqual({});
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
});

test('25 offline visits survive a restart, and one refusal holds up no other', async () => {
  const ids = [];
  for (let n = 0; n < 25; n++) ids.push(await finishOffline(`PT-${n}`));
  await restart();
  server.failNext('createVisit', 'limit_reached');
  setLink(true);
  await pass(1);

  const [refused] = outbox().operations;
  expect(refused.refusal.code).toBe('limit_reached');
  expect(ids.filter((id) => statusOf(id) !== 'draft')).toEqual([refused.lane]);
  expect(shownVisit(refused.lane).status).toBe('processing');

  await retryOperation(refused);
  await pass(1);
  ids.forEach((id, n) => {
    expect(server.records.requireVisit(id).patientKey).toBe(`local:PT-${n}`);
    expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
  });
});

test('the background task sends the outbox with no screen running', async () => {
  const id = await finishOffline('PT-0042');
  kill();
  useSignInStore.setState(useSignInStore.getInitialState());
  await closeWorkspace();
  server.offline = false;

  require('./backgroundUpload');
  const [, task] = require('expo-task-manager').defineTask.mock.lastCall;
  await Promise.all([task(), task()]);
  expect(statusOf(id)).toBe('processing');
  expect(server.callsTo('processVisit')).toHaveLength(1);
});

test('a visit deleted offline never sends its audio', async () => {
  const id = await finishOffline('PT-0042');
  await deleteVisit(id);
  expect(shownVisit(id)).toBeUndefined();

  setLink(true);
  await pass(1);
  expect(server.callsTo('uploadVisitAudio')).toEqual([]);
  expect(disk.paths(id)).toEqual([]);
});

test('audio goes when its visit was deleted on another device', async () => {
  const [id, other] = [
    await finishOffline('PT-1'),
    await finishOffline('PT-2'),
  ];
  setLink(true);
  await pass(1);
  server.records.deleteVisit(id);
  await restart();
  expect(disk.paths(id)).toEqual([]);
  expect(await framesOnDevice(other)).toHaveLength(110);
});

test.each([
  [false, 110],
  [true, 0],
])('with clearing after Finalise %s, %i frames stay', async (clear, frames) => {
  await setPreference({ clearAudioAfterFinalise: clear });
  const id = await finishOffline('PT-0042');
  setLink(true);
  await pass(1);
  await finaliseVisit(server.records.requireVisit(id));
  await pass(1);
  expect(statusOf(id)).toBe('final');
  expect(await framesOnDevice(id)).toHaveLength(frames);
});

describe('importing a file', () => {
  const content = Uint8Array.from({ length: 1_300_000 }, (_, at) => at % 251);
  const read = async (start, end) => content.slice(start, end);
  const choice = {
    patient: localPatient('PT-0042'),
    consentAt: '2026-03-02T09:00:00Z',
  };

  test('sends it whole and processes it', async () => {
    const id = await importVisit(choice, { size: content.length, read });
    await pass(1);
    expect(statusOf(id)).toBe('draft');
    expect(Buffer.compare(server.records.audioOf(id)[0], content)).toBe(0);
  });

  test('that a kill cuts short leaves nothing', async () => {
    let relaunch;
    const readUntilKilled = (start, end) => {
      if (start > 0) relaunch = kill();
      return read(start, end);
    };
    await importVisit(choice, { size: content.length, read: readUntilKilled });
    await relaunch();
    await pass(6);
    expect(disk.paths(/audio|outbox|importing/)).toEqual([]);
  });

  test.each([
    [0, /empty/],
    [LIMITS.recordingBytes + 1, /250 MB/],
    [content.length, /out of storage/],
  ])(
    'of %i bytes that cannot be kept leaves nothing',
    async (size, message) => {
      disk.capacity = 1_200_000;
      await expect(importVisit(choice, { size, read })).rejects.toThrow(
        message,
      );
      expect(disk.paths(/audio|outbox/)).toEqual([]);
    },
  );
});
