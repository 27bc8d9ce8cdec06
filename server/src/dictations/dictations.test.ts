import type { Dictation } from '@chartwren/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { everythingIn, inClear } from '../../../test/support/inClear';
import {
  chunkOf,
  scriptedAudio,
  SECOND,
  startTestServer,
  type TestUser,
} from '../../../test/support/server';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await server.signUp();
});
afterAll(() => server.stop());

const params = { id: 'letter' };
const choice = {
  kind: 'letter',
  patient: { patientKey: 'local:Zebulon' },
  createdAt: '2027-01-07T09:00:00Z',
} as const;
const speech = (words: string) => scriptedAudio(`doctor: ${words}`, 1);

const open = (id: string, position = 0) =>
  user.call('openTake', {
    params: { id },
    body: { ...choice, dictationId: 'letter', position },
  });

const upload = (id: string, audio: Buffer, start = 0) =>
  user.call('uploadDictationAudio', {
    params: { id },
    ...chunkOf(audio, { start }),
  });

const transcribe = (takeId: string, bytes: number) =>
  user.call('transcribeDictation', {
    body: { takeId, segments: [{ segment: 0, format: 'pcm', bytes }] },
  });

const next = ({ revision: after }: Dictation) =>
  user.call('getDictation', { params, query: { after, wait: 20 } });

function save(text: string, seen?: Dictation, id = 'letter') {
  const edit = { text, version: randomUUID(), basedOn: seen?.version ?? null };
  return user.call('saveDictation', {
    params: { id },
    body: { ...choice, ...edit, heard: seen?.heard ?? {} },
  });
}

it('shows words while the take runs, and adds later ones after an edit', async () => {
  await user.call('savePhrase', {
    params: { id: 'p' },
    body: { trigger: 'sign off', body: 'Yours, R.E.' },
  });
  const [first, second] = [
    speech('she is well period'),
    speech('New line insert sign off'),
  ];
  const opened = await open('take');
  await upload('take', first);
  const seen = await next(opened);
  expect(seen).toMatchObject({
    text: 'She is well.',
    takes: [{ state: 'open' }],
  });

  await upload('take', second, first.length);
  await next(seen);
  expect((await save('He is well.', seen)).text).toBe(
    'He is well.\nYours, R.E.',
  );
  expect(await transcribe('take', 2 * first.length)).toMatchObject({
    text: 'He is well.\nYours, R.E.',
    patientKey: 'local:Zebulon',
    takes: [{ state: 'heard' }],
  });
});

it('puts takes in order and asks for missing audio, across a restart', async () => {
  const [first, second] = [speech('First.'), speech('Second.')];
  await open('later', 1);
  await upload('later', second);
  await transcribe('later', second.length);
  await open('earlier', 0);
  await server.restart();

  expect((await transcribe('earlier', first.length)).missing).toEqual([
    { segment: 0, start: 0, end: first.length },
  ]);
  await upload('earlier', first);
  expect((await transcribe('earlier', first.length)).text).toBe(
    'First. Second.',
  );
});

it('takes back a dictation that a restore lost, with each word once', async () => {
  const [first, second] = [speech('First.'), speech('Second.')];
  const opened = await open('take');
  await upload('take', first);
  const seen = await next(opened);

  // An account with nothing in it stands for the restored one.
  user = await server.signUp();
  const resent = await save(seen.text, seen);
  expect(resent.revision).toBeGreaterThan(seen.revision);
  await save('First, edited.', await open('take'));
  const audio = Buffer.concat([first, second]);
  await upload('take', audio);
  expect((await transcribe('take', audio.length)).text).toBe(
    'First, edited. Second.',
  );
});

it('refuses an edit of a text that another device has changed, or one that is too long', async () => {
  const seen = await save('One');
  const theirs = await save('Theirs', seen);
  await expect(save('Mine', seen)).rejects.toMatchObject({ status: 409 });
  await expect(save('x'.repeat(50_001), theirs)).rejects.toMatchObject({
    status: 422,
  });
  await save('x'.repeat(50_000), theirs);
  await expect(open('take')).rejects.toMatchObject({ status: 422 });
});

it('takes no audio past 30 minutes, and keeps the text', async () => {
  const audio = speech('First.');
  await open('take');
  await upload('take', audio);
  await expect(upload('take', audio, 31 * 60 * SECOND)).rejects.toThrow(
    /limited to 30 minutes/,
  );
  expect((await transcribe('take', audio.length)).text).toBe('First.');
});

it('lets nothing bring a deleted dictation back', async () => {
  await open('take');
  await user.call('deleteDictation', { params });
  for (const late of [
    () => upload('take', speech('Late.')),
    () => save('Late'),
    () => open('new'),
  ]) {
    await expect(late()).rejects.toMatchObject({ status: 410 });
  }
  expect((await user.call('listDictations', { query: {} })).dictations).toEqual(
    [],
  );
});

it('searches text and patient, a page at a time', async () => {
  for (let n = 0; n < 45; n++)
    await save(n % 2 ? `Odd ${n}` : `Even ${n}`, undefined, `d${n}`);
  const q = 'zebulon EVEN';
  const first = await user.call('listDictations', { query: { q } });
  const rest = await user.call('listDictations', {
    query: { q, cursor: first.nextCursor! },
  });
  expect(first.dictations).toHaveLength(20);
  expect(rest).toMatchObject({
    dictations: [{ id: 'd4' }, { id: 'd2' }, { id: 'd0' }],
    nextCursor: null,
  });
});

it('keeps a dictation from other clinicians, the disk and the log', async () => {
  const audio = speech('Xanthelasma.');
  await open('take');
  await upload('take', audio);
  await transcribe('take', audio.length);
  const secrets = ['Xanthelasma', 'Zebulon'];
  expect(
    inClear(secrets, everythingIn(server.services.settings.dataFolder)),
  ).toEqual([]);
  expect(inClear(secrets, server.logs.join())).toEqual([]);

  user = await server.signUp();
  await expect(
    user.call('getDictation', { params, query: {} }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(transcribe('take', audio.length)).rejects.toMatchObject({
    status: 404,
  });
});

it("never takes a visit's recording for a take, nor fires a trigger in one", async () => {
  await user.call('savePhrase', {
    params: { id: 'p' },
    body: { trigger: 'your lungs are clear', body: 'Inserted' },
  });
  const visit = await user.draft();
  expect(JSON.stringify(visit)).not.toContain('Inserted');
  await expect(open(visit.id)).rejects.toMatchObject({ status: 409 });
  expect(
    (await user.send('discardTake', { params: { id: visit.id } })).status,
  ).toBe(404);
});
