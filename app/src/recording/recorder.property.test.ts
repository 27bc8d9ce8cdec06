import { localPatient } from '@chartwren/core';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { disk } from '../../test/device/disk';
import {
  framesOnDevice,
  framesOnServer,
  kill,
  pass,
  record,
  runHeadless,
  setAppState,
} from '../../test/device/phone';
import { resetDevice } from '../../test/device/resetDevice';
import {
  microphone,
  SAMPLE_LOGIN,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import { useOutboxStore } from '../store/outboxStore';
import {
  continueRecovered,
  parkRecording,
  pauseRecording,
  resumeRecording,
} from '../store/recorderStore';
import { signIn, signOut } from '../store/signInStore';
import { finishVisit, resumeVisit } from './visitRecording';

const OTHER_LOGIN = { ...SAMPLE_LOGIN, email: 'colleague@example.org' };
const ROUTES = ['createVisit', 'uploadVisitAudio', 'parkVisit', 'processVisit'];
const FAULTS = ['lost_reply', 'timeout', 'disk_full'];

const pick = (list, n) => list[n % list.length];

const STEPS = {
  async record(n, visits) {
    const label = `PT-${visits.length}`;
    const id = await record(label, n / 10);
    const startedAt = new Date().toISOString();
    visits.push({ id, patient: localPatient(label), startedAt });
  },
  talk: (n) => pass(n / 10),
  pause: pauseRecording,
  unpause: resumeRecording,
  park: parkRecording,
  async resume(n, visits) {
    const visit = pick(visits, n);
    if (visit && !visit.finished) await resumeVisit(visit);
  },
  async finish(n, visits) {
    const visit = pick(visits, n);
    if (!visit) return;
    visit.finished = (await finishVisit(visit.id)) === 'processing';
  },
  async call(n) {
    await setAppState(pick(['active', 'background'], n));
    microphone.restartsFile = n % 3 === 0;
    microphone.beginCall();
    await pass(3);
    microphone.endCall();
    await pass(0.5);
  },
  link: (n) => setLink(n % 2 === 0),
  fault: (n) => server.failNext(pick(ROUTES, n), pick(FAULTS, n)),

  /** Dies in the middle of saving or parking, at the nth change to the disk. */
  async kill(n) {
    let relaunch;
    let changes = n % 60;
    disk.beforeChange = () => {
      if (changes-- === 0) relaunch = kill();
    };
    await (n % 2 ? pass(4) : parkRecording());
    disk.beforeChange = () => {};
    await (relaunch ?? kill())();
    if (n % 3) await continueRecovered();
  },

  async lendToColleague() {
    for (const login of [OTHER_LOGIN, SAMPLE_LOGIN]) {
      await signOut();
      setLink(true);
      await signIn(login);
      await pass(0);
    }
  },
};

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('record', 'talk', 'kill', ...Object.keys(STEPS)),
    fc.noBias(fc.nat(350)),
  ),
  { minLength: 1, maxLength: 25, size: 'max' },
);

runHeadless();

test.each([
  ['android', 40],
  ['ios', 15],
])('on %s no audio is lost, doubled or misfiled', async (system, numRuns) => {
  jest.replaceProperty(Platform, 'OS', system);

  const property = fc.asyncProperty(steps, async (plan) => {
    const colleague = server.accounts.add(OTHER_LOGIN);
    const visits = [];
    await signInForTest();
    for (const [step, n] of plan) await STEPS[step](n, visits);

    for (const { id } of visits) await finishVisit(id);
    setLink(true);
    await pass(120);
    expect(useOutboxStore.getState().hasUnsent).toBe(false);
    expect(colleague.visits.size).toBe(0);
    expect(server.records.visits.size).toBe(visits.length);
    for (const { id, patient } of visits) {
      const captured = microphone.captured.get(id) ?? [];
      expect(server.records.requireVisit(id).patient).toEqual(patient);
      expect(framesOnServer(id)).toEqual(captured);
      expect(await framesOnDevice(id)).toEqual(captured);
    }
  });

  await fc.assert(property.afterEach(resetDevice), {
    seed: 42,
    numRuns,
  });
});
