import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { chunksOf, startTestServer } from '../support/server';
import { turnsOf, VISIT_FACTS, VISIT_SCRIPT } from '../support/visitScript';
import { speak, speechFile } from '../support/voice';

let server, user;
beforeAll(async () => {
  server = await startTestServer({ models: 'real' });
  user = await server.signUp();
});
afterAll(() => server.stop());

const noteText = ({ note }) => note.sections.map(({ body }) => body).join('\n');

const visitAbout = (part) =>
  turnsOf(`
    D Good morning, it is good to see you again. Please sit down and tell me what brings you in today.
    P I slipped on the wet kitchen floor three days ago while I was making dinner. Since then I have had pain in my ${part}.`);

async function imported(bytes) {
  const { id } = await user.startVisit();
  await user.upload(id, bytes, { format: 'file' });
  return user.finish(id);
}

test('speech sent in chunks, across a restart, becomes a draft of what was said', async () => {
  const audio = await speak(VISIT_SCRIPT);
  const params = { id: (await user.startVisit()).id };
  const send = (chunk) => user.call('uploadVisitAudio', { params, ...chunk });
  const [first, second, third, ...rest] = chunksOf(audio);

  for (const chunk of [first, first, third]) await send(chunk);
  await user.call('getLiveTranscript', { params, query: { wait: 25 } });
  await server.restart();
  for (const chunk of [second, ...rest]) await send(chunk);
  const visit = await user.finish(params.id, audio);

  expect(visit.status).toBe('draft');
  expect(visit.note.sections.map(({ title }) => title)).toEqual([
    'Subjective',
    'Objective',
    'Assessment & Plan',
  ]);
  for (const fact of VISIT_FACTS) expect(noteText(visit)).toMatch(fact);
  expect(readdirSync(join(server.dataFolder, 'audio'))).toEqual([]);
  const other = await server.signUp();
  expect((await other.send('getVisit', { params })).status).toBe(404);
});

test('eight visits at once, in two accounts, each give the note they give alone', async () => {
  const parts = ['elbow', 'shoulder'];
  const users = [user, await server.signUp()];
  const alone = [];
  for (const part of parts) {
    const audio = await speak(visitAbout(part));
    const visit = await user.draft(audio);
    expect(
      parts.filter((each) => noteText(visit).toLowerCase().includes(each)),
    ).toEqual([part]);
    alone.push({ audio, visit });
  }

  await Promise.all(
    Array.from({ length: 8 }, async (_, n) => {
      const { audio, visit } = alone[n % 2];
      const { transcript, note } = await users[n >> 2].draft(audio);
      expect(transcript).toEqual(visit.transcript);
      expect(note.sections).toEqual(visit.note.sections);
    }),
  );
});

test('an imported file is read, and one that is not audio fails with the reason', async () => {
  expect(await imported(Buffer.from('Not a recording'))).toMatchObject({
    status: 'failed',
    errorCode: 'unsupported_format',
    note: null,
  });
  const wav = await readFile(await speechFile(visitAbout('elbow')));
  expect(noteText(await imported(wav))).toMatch(/elbow/i);
});
