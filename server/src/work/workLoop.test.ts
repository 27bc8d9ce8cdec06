import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {
  eventually,
  hum,
  scriptedAudio,
  scriptedListener,
  scriptedModels,
  scriptedWriter,
  SECOND,
  startTestServer,
} from '../../../test/support/server';
import { StepInterrupted } from './steps';

const write = vi.fn(scriptedWriter.write);
const step = vi.fn(scriptedListener.step);

let server, user;
beforeAll(async () => {
  const models = {
    ...scriptedModels({ id: 'spied', write }),
    listener: { step },
  };
  server = await startTestServer({ models });
  user = await server.signUp();
});
afterAll(() => server.stop());
beforeEach(() => void vi.resetAllMocks());

const CHAT =
  'doctor: Tell me a little more about how that has been for you this week.';
/** Long enough for the writer to read some of it before Finish. */
const talkAbout = (thing, turns = 15) =>
  scriptedAudio(
    [...Array(turns).fill(CHAT), `patient: I noticed ${thing}.`].join('\n'),
    1,
  );

const finishLater = (id) => user.call('processVisit', { params: { id } });
const audioFiles = () => readdirSync(join(server.dataFolder, 'audio'));

/** Holds each call of a model until its turn in the returned list is called. */
function hold(model, real, mock = 'mockImplementation') {
  const releases = [];
  model[mock](async (input) => {
    await new Promise((resolve) => releases.push(resolve));
    return real(input);
  });
  return releases;
}

async function recorded(audio, by = user) {
  const { id } = await by.startVisit();
  await by.upload(id, audio);
  return id;
}

test('findings are written during the visit, leaving one stretch for Finish', async () => {
  const audio = talkAbout('a rash', 60);
  const id = await recorded(audio);
  await user.call('getLiveTranscript', {
    params: { id },
    query: { from: 60, wait: 25 },
  });
  await eventually(
    () => !server.services.db.get('SELECT 1 FROM drafting WHERE due NOTNULL'),
  );
  expect(write.mock.calls.length).toBeGreaterThan(5);

  write.mockClear();
  expect((await user.finish(id, audio)).note.sections[0].body).toMatch(/rash/);
  expect(write).toHaveBeenCalledOnce();
});

test('a visit of many steps keeps its start, middle and end', async () => {
  const things = ['a rash', 'a lump', 'a tremor'];
  const { note } = await user.draft(
    Buffer.concat(things.map((thing, n) => talkAbout(thing, n && 220))),
  );
  expect(note.sections[0].body).toMatch(/rash.*lump.*tremor/s);
});

test('a step that stops at its bound is given the same audio again', async () => {
  const releases = hold(
    step,
    async (input) => ({
      ...(await scriptedListener.step({ ...input, pieces: [] })),
      more: true,
    }),
    'mockImplementationOnce',
  );
  const id = await recorded(hum(40));
  await eventually(() => releases.length);
  releases[0]();

  expect((await user.finish(id, hum(40))).durationSec).toBe(40);
  const [first, second] = step.mock.calls.map(([{ pieces }]) =>
    pieces.map(({ bytes }) => bytes.length),
  );
  expect(second).toEqual(first);
});

test('when a speaker is relabelled, only that stretch is read again', async () => {
  const audio = talkAbout('a rash', 60);
  await user.draft(audio);
  const plainly = write.mock.calls.length;
  write.mockClear();

  const id = await recorded(audio);
  await eventually(() => write.mock.calls.length > 0);
  step.mockImplementation(async (input) => ({
    ...(await scriptedListener.step(input)),
    relabelled: input.final ? [{ index: 0, speaker: 1, role: 'patient' }] : [],
  }));
  const { transcript } = await user.finish(id, audio);
  expect(transcript.utterances[0].role).toBe('patient');
  expect(
    write.mock.calls.filter(([{ lines }]) => lines[0].role === 'patient'),
  ).toHaveLength(1);
  expect(write.mock.calls.length).toBeLessThanOrEqual(plainly + 1);
});

test('silence is too short, and the writer is never called', async () => {
  const silence = Buffer.alloc(120 * SECOND);
  const id = await recorded(silence);
  expect(await user.finish(id, silence)).toMatchObject({
    status: 'parked',
    errorCode: 'too_short',
  });
  expect(write).not.toHaveBeenCalled();
  await user.call('deleteVisit', { params: { id } });
});

test('a finished visit goes ahead of live ones, however many there are', async () => {
  const releases = hold(step, scriptedListener.step);
  const live = [];
  for (let count = 0; count < 8; count++) live.push(await recorded(hum(2)));
  await eventually(() => releases.length === 3);
  step.mockImplementation(async (input) => {
    if (!input.final) await new Promise((resolve) => releases.push(resolve));
    return scriptedListener.step(input);
  });

  expect((await user.draft()).status).toBe('draft');
  expect(releases).toHaveLength(3);
  for (const id of live) await user.call('deleteVisit', { params: { id } });
  for (const release of releases) release();
});

describe('a model that fails', () => {
  test('junk from the writer fails the visit, and Retry reuses the transcript', async () => {
    write.mockResolvedValue({ findings: 'junk', complete: true });
    const audio = talkAbout('a rash');
    const id = await recorded(audio);
    expect(await user.finish(id, audio)).toMatchObject({
      status: 'failed',
      errorMessage: 'The models gave no usable result.',
      note: null,
    });
    await eventually(() => audioFiles().length === 0);

    vi.resetAllMocks();
    const tablet = await user.onAnotherDevice();
    expect((await tablet.finish(id)).note.sections[0].body).toMatch(/rash/);
    expect(step).not.toHaveBeenCalled();
  });

  test('a step that keeps killing its process is given up, with the reason', async () => {
    write.mockRejectedValue(new StepInterrupted());
    await expect(user.draft()).rejects.toThrow(
      'failed: The models kept stopping',
    );
    expect(write).toHaveBeenCalledTimes(6);
  });

  test('junk from the recogniser stops no recording, and loses no audio', async () => {
    step.mockResolvedValue({ utterances: [{ text: 7 }] });
    const audio = talkAbout('a rash', 40);
    const id = await recorded(audio);
    await eventually(() => step.mock.calls.length > 0);
    expect((await user.settled(id)).status).toBe('recording');
    expect((await user.finish(id, audio)).status).toBe('failed');

    step.mockReset();
    expect((await user.finish(id)).note.sections[0].body).toMatch(/rash/);
  });
});

describe.each([
  ['speech', step, scriptedListener.step],
  ['findings', write, scriptedWriter.write],
])('while a %s step is under way', (_, model, real) => {
  async function underWay() {
    const releases = hold(model, real, 'mockImplementationOnce');
    const id = await recorded(scriptedAudio('patient: I noticed a rash.'));
    await finishLater(id);
    return { id, release: await eventually(() => releases[0]) };
  }

  test('a deleted visit stays deleted, and late writes get 410', async () => {
    const { id, release } = await underWay();
    const params = { id };
    await user.call('deleteVisit', { params });
    release();
    await user.draft();

    for (const late of [
      () => user.startVisit({ id }),
      () => user.upload(id, hum(1)),
      () => finishLater(id),
    ]) {
      await expect(late()).rejects.toMatchObject({ status: 410 });
    }
    expect((await user.send('getVisit', { params })).status).toBe(404);
    expect((await user.call('listDeletedVisits')).ids).toContain(id);
    expect(audioFiles()).toEqual([]);
    const left = server.services.db.all(
      `SELECT 1 FROM utterances WHERE recording_id = @id
       UNION SELECT 1 FROM readings WHERE visit_id = @id
       UNION SELECT 1 FROM note_versions WHERE visit_id = @id`,
      params,
    );
    expect(left).toEqual([]);
  });

  test('a restart resumes the work, once', async () => {
    const { id, release } = await underWay();
    await server.restart();
    release();
    expect((await user.settled(id)).transcript.text).toBe('I noticed a rash.');
    const { versions } = await user.call('listNoteVersions', {
      params: { id },
    });
    expect(versions).toHaveLength(1);
  });

  test('the next visit gets none of its words', async () => {
    const { id, release } = await underWay();
    const next = await recorded(talkAbout('a lump'));
    release();
    expect(JSON.stringify(await user.finish(next))).not.toMatch(/rash/);
    expect((await user.settled(id)).note.sections[0].body).toMatch(/rash/);
  });
});

test('eight visits at once, parked and in two accounts, each give the note they give alone', async () => {
  const users = [user, await server.signUp()];
  const things = [
    'a rash',
    'a lump',
    'a tremor',
    'a bruise',
    'a wheeze',
    'a limp',
    'a mole',
    'a blister',
  ];
  const written = ({ transcript, note, codes }) => [
    transcript,
    note.sections,
    codes,
  ];
  const alone = [];
  for (const thing of things)
    alone.push(await user.draft(talkAbout(thing, 40)));

  const together = await Promise.all(
    things.map((thing, n) => users[n % 2].draft(talkAbout(thing, 40))),
  );
  expect(together.map(written)).toEqual(alone.map(written));
});
