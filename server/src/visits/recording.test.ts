import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  chunkOf,
  eventually,
  hum,
  SAMPLE_VISIT,
  scriptedAudio,
  SECOND,
  startTestServer,
} from '../../../test/support/server';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signUp();
});
afterAll(() => server.stop());

const statusOf = async (id) =>
  (await user.call('getVisit', { params: { id } })).status;
const texts = ({ utterances }) => utterances.map(({ text }) => text);

test('a recording becomes a draft, and its audio is then gone', async () => {
  const visit = await user.draft();

  expect(visit.note.sections.map(({ title }) => title)).toEqual([
    'Subjective',
    'Objective',
    'Assessment & Plan',
  ]);
  expect(visit.note.medications.join()).toMatch(/lisinopril 20 mg/i);
  expect(visit).toMatchObject({ durationSec: 14, segments: 1, toCheck: 0 });
  expect(readdirSync(join(server.dataFolder, 'audio'))).toEqual([]);
});

test('the visit keeps its consent time and its own local date', async () => {
  const at = '2026-03-08T23:30:00-08:00';
  const visit = await user.startVisit({ startedAt: at, consentAt: at });
  expect(visit).toMatchObject({ consentAt: at, localDate: '2026-03-08' });
});

test('consent is never assumed', async () => {
  await expect(user.startVisit({ consentAt: undefined })).rejects.toThrow(
    /422.*consentAt/,
  );
});

test.each(['', '   ', 'x'.repeat(65)])(
  'the identifier "%s" is refused, naming the limit',
  async (identifier) => {
    await expect(
      user.startVisit({ patientKey: `local:${identifier}` }),
    ).rejects.toThrow(/422.*1 to 64 characters/);
  },
);

test('a double tap makes one visit and one draft', async () => {
  const audio = scriptedAudio(SAMPLE_VISIT);
  const fields = { id: 'tapped-twice', patientKey: 'local:TWICE' };
  await Promise.all([user.startVisit(fields), user.startVisit(fields)]);
  await user.upload(fields.id, audio);
  await Promise.all([1, 2].map(() => user.finish(fields.id, audio)));
  await user.finish(fields.id, audio);

  const { visits } = await user.call('listVisits', { query: { q: 'twice' } });
  const { versions } = await user.call('listNoteVersions', { params: fields });
  expect(visits).toHaveLength(1);
  expect(versions).toHaveLength(1);
});

test("a visit's id cannot be used again for another patient", async () => {
  const { id } = await user.startVisit();
  await expect(
    user.startVisit({ id, patientKey: 'local:PT-0043' }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

describe('parking', () => {
  test('a new visit parks the current one, and Resume appends to it', async () => {
    const first = scriptedAudio('patient: I noticed a rash.');
    const second = scriptedAudio('patient: I noticed a fever.');
    const { id } = await user.startVisit();
    await user.upload(id, first);
    const other = await user.startVisit({ patientKey: 'local:PT-0043' });
    expect(await statusOf(id)).toBe('parked');

    await user.call('resumeVisit', { params: { id } });
    expect(await statusOf(other.id)).toBe('parked');
    await user.upload(id, second, { segment: 1 });
    const visit = await user.finish(id, first, second);
    expect(visit.transcript.text).toBe('I noticed a rash. I noticed a fever.');
  });

  test('a parked visit can be finished without resuming', async () => {
    const { id } = await user.startVisit();
    await user.upload(id, hum(12));
    await user.call('parkVisit', { params: { id } });
    expect((await user.finish(id, hum(12))).status).toBe('draft');
  });

  test('a visit that is too short stays parked, and its segments add up', async () => {
    const first = scriptedAudio('patient: I noticed a rash.', 6);
    const second = scriptedAudio('patient: I noticed a fever.', 6);
    const { id } = await user.startVisit();
    await user.upload(id, first);
    expect(await user.finish(id, first)).toMatchObject({
      status: 'parked',
      errorMessage: 'Too short to transcribe',
      note: null,
    });

    const resumed = await user.call('resumeVisit', { params: { id } });
    expect(resumed.errorMessage).toBeNull();
    await user.upload(id, second, { segment: 1 });
    const { note } = await user.finish(id, first, second);
    expect(note.sections[0].body).toMatch(/rash.*fever/s);
  });

  test('a visit with no audio is too short', async () => {
    const { id } = await user.startVisit();
    expect((await user.finish(id)).errorCode).toBe('too_short');
  });

  test.each(['parkVisit', 'resumeVisit'])(
    '%s is refused on a draft, and parks nothing else',
    async (name) => {
      const { id } = await user.draft();
      const live = await user.startVisit();
      await expect(user.call(name, { params: { id } })).rejects.toMatchObject({
        code: 'wrong_state',
      });
      expect(await statusOf(live.id)).toBe('recording');
    },
  );
});

describe('two devices', () => {
  test('each keeps its own visit, and cannot touch the other', async () => {
    const tablet = await user.onAnotherDevice();
    const mine = await user.startVisit();
    const theirs = await tablet.startVisit();
    expect(await statusOf(mine.id)).toBe('recording');

    const params = { id: mine.id };
    const attempts = await Promise.all([
      tablet.send('uploadVisitAudio', { params, ...chunkOf(hum(1)) }),
      tablet.send('parkVisit', { params }),
      tablet.send('processVisit', { params }),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual([409, 409, 409]);

    await user.upload(mine.id, hum(12));
    await tablet.upload(theirs.id, hum(15));
    expect((await user.finish(mine.id, hum(12))).durationSec).toBe(12);
    expect((await tablet.finish(theirs.id, hum(15))).durationSec).toBe(15);
  });
});

describe('the live transcript', () => {
  const live = (id, from = 0, wait = 0) =>
    user.call('getLiveTranscript', { params: { id }, query: { from, wait } });

  test('a waiting call is answered as soon as there are new words', async () => {
    const { id } = await user.startVisit();
    const waiting = live(id, 0, 25);
    await user.upload(id, scriptedAudio('patient: It hurts.'));
    expect(texts(await waiting)).toEqual(['It hurts.']);
    expect(texts(await live(id, 1))).toEqual([]);
  });

  test('it goes on after a call, and marks the gap', async () => {
    const before = scriptedAudio('patient: Before.');
    const { id } = await user.startVisit();
    await user.upload(id, scriptedAudio('patient: After.'), {
      segment: 1,
      bytesBefore: before.length,
      after: 'call',
    });
    await user.upload(id, before);

    await eventually(async () => (await live(id)).utterances.length === 3);
    const { utterances } = await live(id);
    expect(utterances.map(({ gap, text }) => gap ?? text)).toEqual([
      'Before.',
      'call',
      'After.',
    ]);
  });

  test("it does not skip a segment's late last chunk", async () => {
    const first = scriptedAudio('patient: Early.\npatient: Late.', 6);
    const second = scriptedAudio('patient: Next.', 6);
    const { id } = await user.startVisit();
    await user.upload(id, second, { segment: 1, bytesBefore: first.length });
    await user.upload(id, first.subarray(0, 6 * SECOND));
    expect(texts(await live(id, 0, 25))).toEqual(['Early.']);

    await user.upload(id, first);
    const { transcript } = await user.finish(id, first, second);
    expect(transcript.text).toBe('Early. Late. Next.');
  });
});
