import { emptyDictation, localPatient } from '@chartwren/core';
import { Platform } from 'react-native';
import {
  framesOnServer,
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
import { changePatient } from '../queries/visitActions';
import { shownVisit } from '../queries/visits';
import { api } from '../services/api';
import {
  continueRecovered,
  parkRecording,
  useRecorderStore,
} from '../store/recorderStore';
import { startTake } from './dictationRecording';
import { finishVisit, resumeVisit } from './visitRecording';

const state = useRecorderStore.getState;

runHeadless();

test.each([
  ['ios', 'online'],
  ['android', 'offline'],
])(
  'a dictation killed on %s, %s, is transcribed whole',
  async (system, link) => {
    jest.replaceProperty(Platform, 'OS', system);
    await signInForTest();
    setLink(link === 'online');
    const createdAt = new Date().toISOString();
    await startTake(
      emptyDictation('letter', { kind: 'letter', patient: null, createdAt }),
    );
    const { id } = state().active;
    await pass(7.3);

    await restart();
    setLink(true);
    await pass(1);

    expect(state()).toMatchObject({ active: null, recovered: null });
    expect(framesOnServer(id)).toHaveLength(73);
    expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
    const { takes } = await api.call('getDictation', {
      params: { id: 'letter' },
      query: {},
    });
    expect(takes).toMatchObject([{ id, state: 'heard' }]);
  },
);

test('a visit that was moved to another patient offline survives a kill', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await signInForTest();
  setLink(false);
  const id = await record('PT-0042', 12);
  await parkRecording();
  await changePatient(id, localPatient('PT-0043'));
  await resumeVisit(shownVisit(id));
  setLink(true);
  await pass(5);

  await restart();
  await continueRecovered();
  await pass(5);
  await finishVisit(id);
  await pass(1);

  expect(server.records.requireVisit(id)).toMatchObject({
    status: 'draft',
    patient: { displayLabel: 'PT-0043' },
  });
  expect(framesOnServer(id)).toEqual(microphone.captured.get(id));
});
