import { LIMITS } from '@chartwren/core';
import fc from 'fast-check';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {
  chunkOf,
  eventually,
  hum,
  scriptedAudio,
  SECOND,
  startTestServer,
} from '../../../test/support/server';

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, writeFile: vi.fn(real.writeFile) };
});

const TALK = 'Red. Green. Blue. Pink.';
const TURN = 5 * SECOND;
const audio = scriptedAudio(
  TALK.split(' ')
    .map((word) => `patient: ${word}`)
    .join('\n'),
  5,
);
const segments = [{ segment: 0, format: 'pcm', bytes: audio.length }];

let server, user, id;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signUp();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ id } = await user.startVisit());
});
afterEach(() => user.call('deleteVisit', { params: { id } }));

const send = (chunk) =>
  user.send('uploadVisitAudio', { params: { id }, ...chunk });
const sendBytes = (start, end) =>
  send(chunkOf(audio.subarray(start, end), { start }));
const finish = (body = { segments }) =>
  user.call('processVisit', { params: { id }, body });
const heard = (from) =>
  user.call('getLiveTranscript', { params: { id }, query: { from, wait: 25 } });
const transcript = async () => (await user.settled(id)).transcript;
const audioFiles = () =>
  readdirSync(join(server.dataFolder, 'audio')).map((file) =>
    join(server.dataFolder, 'audio', file),
  );

test('chunks may overlap, repeat and come in any order', async () => {
  const place = fc.nat(audio.length - 1);
  const ranges = fc.array(
    fc.tuple(place, fc.integer({ min: 1, max: 2 * TURN })),
    { maxLength: 8 },
  );
  await fc.assert(
    fc.asyncProperty(ranges, async (sent) => {
      ({ id } = await user.startVisit());
      await Promise.all(
        sent.map(([start, length]) => sendBytes(start, start + length)),
      );
      for (const { start, end } of (await finish()).missing) {
        const overlaps = ([at, length]) => at < end && at + length > start;
        expect(sent.some(overlaps)).toBe(false);
        await sendBytes(start, end);
      }
      expect((await finish()).missing).toEqual([]);
      expect((await transcript()).text).toBe(TALK);
    }),
    { seed: 1, numRuns: 15 },
  );
});

describe('a chunk that comes twice', () => {
  test('is refused if it differs, wholly or in part', async () => {
    await sendBytes(TURN, 3 * TURN);
    for (const [start, seconds] of [
      [TURN, 10],
      [2 * TURN, 1],
      [0, 6],
      [0, 20],
    ]) {
      const { status, body } = await send(chunkOf(hum(seconds), { start }));
      expect([status, body.error.code]).toEqual([409, 'chunk_conflict']);
    }
  });

  test('is still recognised once its audio is transcribed and deleted', async () => {
    await sendBytes(0, TURN);
    await heard(0);
    // The one file left is the speech checkpoint.
    expect(audioFiles()).toHaveLength(1);
    expect((await sendBytes(0, TURN)).status).toBe(200);
    expect((await send(chunkOf(hum(5)))).status).toBe(409);
    expect(audioFiles()).toHaveLength(1);
  });

  test('is no error after Finish, though new audio is', async () => {
    await sendBytes(0);
    await finish();
    await transcript();
    expect((await sendBytes(0, TURN)).status).toBe(200);
    expect((await send(chunkOf(hum(1), { segment: 1 }))).status).toBe(409);
    expect(audioFiles()).toEqual([]);
  });
});

test('an empty, corrupt or mislabelled chunk is refused', async () => {
  await sendBytes(0, TURN);
  const refusals = [
    await send(chunkOf(Buffer.alloc(0))),
    await send({ ...chunkOf(hum(1), { start: TURN }), body: hum(2) }),
    await send(chunkOf(hum(1), { start: TURN, format: 'aac' })),
  ];
  expect(refusals.map(({ body }) => body.error.code)).toEqual([
    'empty_file',
    'chunk_corrupt',
    'chunk_conflict',
  ]);
  expect(await finish()).toMatchObject({
    status: 'recording',
    missing: [{ segment: 0, start: TURN, end: audio.length }],
  });
});

test('audio that the device has lost shows as a gap', async () => {
  await sendBytes(0, TURN);
  await sendBytes(2 * TURN);
  const { missing: lost } = await finish();
  await finish({ segments, lost });

  const { transcript, note } = await user.settled(id);
  expect(transcript.utterances.map(({ gap, text }) => gap ?? text)).toEqual([
    'Red.',
    'lost',
    'Blue.',
    'Pink.',
  ]);
  expect(note.notices.join()).toMatch(/lost/);
});

test('audio that a killed device sent but forgot is kept', async () => {
  await sendBytes(0);
  await finish({ segments: [{ ...segments[0], bytes: TURN }] });
  expect((await transcript()).text).toBe(TALK);
});

describe("the server's own disk", () => {
  test('when it is full, nothing is acknowledged, and the retry works', async () => {
    vi.mocked(writeFile).mockImplementationOnce(async (path) => {
      writeFileSync(path, 'half');
      throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
    });
    expect((await sendBytes(0)).status).toBe(507);
    expect(audioFiles()).toEqual([]);
    expect((await finish()).missing).toHaveLength(1);

    await sendBytes(0);
    await finish();
    expect((await transcript()).text).toBe(TALK);
  });

  test('a chunk that was damaged there is asked for again', async () => {
    await sendBytes(TURN);
    writeFileSync(audioFiles()[0], Buffer.alloc(100));
    await finish({ segments, lost: [{ segment: 0, start: 0, end: TURN }] });
    expect((await user.settled(id)).errorCode).toBe('audio_missing');

    expect((await finish({})).missing).toEqual([
      { segment: 0, start: 0, end: audio.length },
    ]);
    await sendBytes(0);
    await finish({});
    expect((await transcript()).text).toBe(TALK);
  });

  test('after a restore, which brings no audio, all of it is asked for', async () => {
    await sendBytes(0);
    await heard(3);
    for (const file of audioFiles()) rmSync(file);
    expect((await finish()).missing).toMatchObject([{ start: 0 }]);
    await sendBytes(0);
    await finish({});
    expect((await transcript()).text).toBe(TALK);
  });

  test('a restart keeps what was acknowledged, and clears what was not', async () => {
    await sendBytes(TURN);
    const acknowledged = audioFiles();
    writeFileSync(join(server.dataFolder, 'audio', 'torn'), 'x');
    await server.restart();
    expect(audioFiles()).toEqual(acknowledged);

    await user.call('deleteVisit', { params: { id } });
    await eventually(() => audioFiles().length === 0);
  });
});

describe('limits', () => {
  test('a chunk may be 8 MB, and no more', async () => {
    const at = { start: 1 };
    const { status, body } = await send(
      chunkOf(Buffer.alloc(LIMITS.chunkBytes + 1), at),
    );
    expect([status, body.error.message]).toEqual([
      413,
      'The body is limited to 8 MB',
    ]);
    expect(
      (await send(chunkOf(Buffer.alloc(LIMITS.chunkBytes), at))).status,
    ).toBe(200);
  });

  test('past 6 hours nothing more is taken, and Finish still works', async () => {
    await sendBytes(0);
    const start = (LIMITS.recordingSeconds + 60) * SECOND;
    const { body } = await send(chunkOf(hum(1), { start }));
    expect(body.error.message).toMatch(/6 hours/);

    const params = { id };
    await user.call('parkVisit', {
      params,
      body: { durationSec: LIMITS.recordingSeconds },
    });
    await expect(user.call('resumeVisit', { params })).rejects.toThrow(
      /6 hours/,
    );
    await finish();
    expect((await transcript()).text).toBe(TALK);
  });

  test('an imported file that is too large is refused before it is sent', async () => {
    const bytes = LIMITS.recordingBytes + 1;
    await expect(
      finish({ segments: [{ segment: 0, format: 'file', bytes }] }),
    ).rejects.toThrow(/imported file is limited/);
  });
});
