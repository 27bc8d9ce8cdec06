import { LIMITS, TOO_SHORT_MESSAGE } from '@chartwren/core';
import { Platform } from 'react-native';
import { disk } from '../../test/device/disk';
import {
  framesOnDevice,
  framesOnServer,
  pass,
  record,
  restart,
  runHeadless,
  setAppState,
} from '../../test/device/phone';
import {
  microphone,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import { shownVisit } from '../queries/visits';
import { vibrate } from '../services/haptics';
import { requireWorkspace } from '../services/workspace';
import { tabs } from '../storage/tabs';
import {
  continueRecovered,
  discardRecovered,
  parkRecording,
  pauseRecording,
  resumeRecording,
  useRecorderStore,
} from '../store/recorderStore';
import { finishVisit, resumeVisit } from './visitRecording';

const state = useRecorderStore.getState;

runHeadless();

async function expectWholeDraft(id) {
  await finishVisit(id);
  await pass(1);
  expect(server.records.requireVisit(id).status).toBe('draft');
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
}

describe.each(['ios', 'android'])('recording on %s', (system) => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', system);
    await signInForTest();
  });

  test('seals 30-second chunks, and has sent all but the last seconds', async () => {
    const id = await record('PT-0042', 61);

    expect(disk.paths(/\.enc$/)).toHaveLength(2);
    expect(framesOnServer(id)).toHaveLength(600);
    await expectWholeDraft(id);
    expect(server.records.requireVisit(id).durationSec).toBe(61);
    expect(await framesOnDevice(id)).toHaveLength(610);
    expect(disk.paths(/spool/)).toEqual([]);
  });

  test('Pause turns the microphone off and holds the timer', async () => {
    const id = await record('PT-0042', 7);
    await pauseRecording();
    await pass(60);
    expect(microphone.isOn()).toBe(false);
    expect(state()).toMatchObject({ phase: 'paused', seconds: 7, level: 0 });
    expect(shownVisit(id).status).toBe('recording');

    await resumeRecording();
    await pass(5);
    expect(state()).toMatchObject({ phase: 'capturing', seconds: 12 });
    await expectWholeDraft(id);
  });

  test('a new visit parks the last, and neither hears the other', async () => {
    const first = await record('PT-0042', 11.5);
    const second = await record('PT-0043', 12.5);
    expect(shownVisit(first)).toMatchObject({
      status: 'parked',
      durationSec: 11,
    });

    await resumeVisit(shownVisit(first));
    await pass(3);
    expect(state().seconds).toBe(14);
    await expectWholeDraft(second);
    expect(state().active.id).toBe(first);
    await expectWholeDraft(first);
  });

  test('a call is left out, marked, and resumed from behind the lock', async () => {
    const id = await record('PT-0042', 45);
    await setAppState('background');
    microphone.beginCall();
    await pass(8);
    expect(state()).toMatchObject({ phase: 'call', seconds: 45 });

    microphone.endCall();
    await pass(20.1);
    expect(state()).toMatchObject({ phase: 'capturing', seconds: 65 });
    await expectWholeDraft(id);
    const [before] = server.records.audioOf(id);
    expect(server.records.uploads.get(id).at(-1)).toMatchObject({
      segment: 1,
      after: 'call',
      bytesBefore: before.length,
    });
  });

  test('a call that never ends keeps all that came before it', async () => {
    const id = await record('PT-0042', 45);
    microphone.beginCall();
    await pass(20);
    await expectWholeDraft(id);
    expect(framesOnServer(id)).toHaveLength(450);
  });

  test('the end of a call does not undo Pause', async () => {
    await record('PT-0042', 3);
    microphone.beginCall();
    await pass(2);
    await pauseRecording();
    microphone.endCall();
    await pass(5);
    expect(state().phase).toBe('paused');
    expect(microphone.isOn()).toBe(false);
  });

  test('ten seconds with no signal warn, and a quiet room does not', async () => {
    microphone.input = 'quiet';
    await record('PT-0042', 15);
    microphone.input = 'nothing';
    await pass(9);
    expect(state().warnings).toEqual([]);
    await pass(1);
    expect(state().warnings).toEqual(['deadMicrophone']);
    expect(vibrate).toHaveBeenLastCalledWith('warning');

    microphone.input = 'speech';
    await pass(1);
    expect(state()).toMatchObject({ phase: 'capturing', warnings: [] });
  });

  test('a dropped headset gives notice, and recording goes on', async () => {
    const id = await record('PT-0042', 6);
    microphone.dropHeadset();
    await pass(6);
    expect(state().warnings).toEqual(['inputChanged']);
    await expectWholeDraft(id);
  });

  test('after a kill nothing is lost, and Continue appends', async () => {
    const id = await record('PT-0042', 75);
    await restart();
    expect(microphone.isOn()).toBe(false);
    expect(state().recovered).toMatchObject({
      id,
      seconds: 75,
      patient: { displayLabel: 'PT-0042' },
    });
    expect(disk.paths(/spool/)).toEqual([]);

    await continueRecovered();
    await pass(5);
    expect(state()).toMatchObject({ recovered: null, seconds: 80 });
    await expectWholeDraft(id);
  });
});

describe('recording', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await signInForTest();
  });

  test('on Android the microphone service spans the capture', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await record('PT-0042', 1);
    await parkRecording();
    expect(microphone.log).toEqual([
      'microphone service started',
      'recorder started',
      'recorder stopped',
      'service stopped',
    ]);
  });

  test('survives iOS starting its file again after a call', async () => {
    microphone.restartsFile = true;
    const id = await record('PT-0042', 45);
    await setAppState('background');
    microphone.beginCall();
    await pass(5);
    microphone.endCall();
    await pass(20);
    await expectWholeDraft(id);
    expect(framesOnServer(id)).toHaveLength(650);
  });

  test('resumes on return to the app if iOS never said the call ended', async () => {
    const id = await record('PT-0042', 8);
    microphone.beginCall();
    await setAppState('active');
    await pass(5);
    expect(state().phase).toBe('call');

    microphone.endCall({ announced: false });
    await setAppState('active');
    await pass(4);
    expect(state()).toMatchObject({ phase: 'capturing', seconds: 12 });
    await expectWholeDraft(id);
  });

  test('a change of clock does not move the timer', async () => {
    await record('PT-0042', 5);
    jest.setSystemTime(Date.now() - 3_600_000);
    await pass(5);
    expect(state().seconds).toBe(10);
  });

  test('under ten seconds parks at once, offline too, and keeps its audio', async () => {
    setLink(false);
    const id = await record('PT-0042', 5);
    expect(await finishVisit(id)).toBe('tooShort');
    expect(shownVisit(id)).toMatchObject({
      status: 'parked',
      errorMessage: TOO_SHORT_MESSAGE,
    });

    await resumeVisit(shownVisit(id));
    await pass(6);
    setLink(true);
    await expectWholeDraft(id);
  });

  test('makes no visit if the microphone does not start', async () => {
    microphone.permission = 'blocked';
    await expect(record('PT-0042', 1)).rejects.toThrow(/microphone/);
    await pass(1);
    expect(state().active).toBeNull();
    expect(server.records.visits.size).toBe(0);
    expect(disk.paths(/spool|outbox|recording/)).toEqual([]);
  });

  test('a double tap makes one visit and one draft', async () => {
    const [id, again] = await Promise.all([
      record('PT-0042', 0),
      record('PT-0042', 0),
    ]);
    await pass(12);
    setLink(false);
    await Promise.all([finishVisit(id), finishVisit(again)]);
    setLink(true);
    await pass(1);
    expect([...server.records.visits.keys()]).toEqual([id]);
    expect(server.callsTo('processVisit')).toHaveLength(1);
  });

  test('warns of a low disk, and parks on a full one with nothing lost', async () => {
    disk.capacity = 1_500_000;
    const id = await record('PT-0042', 2);
    expect(state().warnings).toEqual(['lowDisk']);

    await pass(25);
    expect(microphone.isOn()).toBe(false);
    expect(state()).toMatchObject({
      active: null,
      halted: { id, cause: 'storage' },
    });
    expect(shownVisit(id).status).toBe('parked');
    disk.capacity = disk.used() + 10_000;
    await expect(resumeVisit(shownVisit(id))).rejects.toThrow(/out of storage/);
    await expectWholeDraft(id);
  });

  test('warns ten minutes before six hours, then parks, and Finish works', async () => {
    const id = await record('PT-0042', 0);
    await parkRecording();
    const elapsedMs = (LIMITS.recordingSeconds - 603) * 1000;
    const earlier = { segment: 0, start: 0, end: 2, format: 'pcm', elapsedMs };
    await requireWorkspace().chunks.write(id, earlier, new Uint8Array(2));
    jest.replaceProperty(Platform, 'OS', 'android');

    await resumeVisit(shownVisit(id));
    await pass(2);
    expect(state().warnings).toEqual([]);
    await pass(2);
    expect(state().warnings).toEqual(['nearLimit']);
    await pass(605);
    expect(state()).toMatchObject({
      active: null,
      halted: { id, cause: 'limit' },
    });
    expect(shownVisit(id).durationSec).toBe(LIMITS.recordingSeconds - 1);
    await expect(resumeVisit(shownVisit(id))).rejects.toThrow(/limit/);

    await finishVisit(id);
    await pass(1);
    expect(server.records.requireVisit(id).status).toBe('draft');
  });

  test('Discard after a kill removes the whole visit', async () => {
    const id = await record('PT-0042', 12);
    await restart();
    await discardRecovered();
    await pass(1);
    expect(state().recovered).toBeNull();
    expect(disk.paths(id)).toEqual([]);
    expect(server.records.visits.size).toBe(0);
  });

  test('a power cut that tears the last chunk and the outbox leaves a gap', async () => {
    setLink(false);
    const id = await record('PT-0042', 76);
    await restart(() => {
      for (const path of disk.paths(/-76000\.wav|outbox/)) {
        disk.files.set(path, disk.files.get(path).subarray(0, 100));
      }
    });
    await continueRecovered();
    await pass(4);
    await finishVisit(id);
    setLink(true);
    await pass(1);

    expect(server.records.requireVisit(id).status).toBe('draft');
    expect(framesOnServer(id)).toHaveLength(780);
    const [lost] = server.callsTo('processVisit').at(-1).body.lost;
    expect(lost.end - lost.start).toBe(2 * 32_000);
  });

  test('a recording that another tab is making is not offered for recovery', async () => {
    const id = await record('PT-0042', 12);
    let otherTab;
    await restart(() => (otherTab = tabs.claim(`recording:${id}`)));
    expect(state().recovered).toBeNull();
    await expect(finishVisit(id)).rejects.toThrow(/another tab/);
    (await otherTab)();
  });

  test('stops and says so when the visit is deleted on another device', async () => {
    const id = await record('PT-0042', 5);
    server.records.deleteVisit(id);
    await pass(3);
    expect(microphone.isOn()).toBe(false);
    expect(state().halted).toEqual({ id, kind: 'visit', cause: 'deleted' });
    expect(disk.paths(id)).toEqual([]);
    expect(shownVisit(id)).toBeUndefined();
  });
});
