import { Redis } from 'ioredis';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { inClear } from '../../../test/support/inClear';
import { chartwren, startRedis } from '../../../test/support/processes';
import {
  eventually,
  scriptedAudio,
  startTestServer,
} from '../../../test/support/server';
import { checkQueue } from '../doctor/serviceChecks';

const TALK = 'patient: I noticed a rash after spironolactone.';

let redis, client, server, user;
beforeEach(async () => {
  redis = await startRedis();
  client = new Redis(redis.env.CHARTWREN_QUEUE_URL).on(
    'error',
    () => undefined,
  );
  server = await startTestServer({ env: redis.env });
  user = await server.signUp();
});
afterEach(async () => {
  client.disconnect();
  await server.stop();
  await redis.program.end();
});

function startWorker(env) {
  const worker = chartwren('scripted', 'worker', { ...redis.env, ...env });
  onTestFinished(() => worker.end('SIGKILL'));
  return worker.printed('Working on the queue');
}

const isReady = async () => (await fetch(`${server.url}/ready`)).ok;
const has = async (pattern) => (await client.keys(pattern)).length > 0;

test('a worker writes the same draft, and the queue sees and keeps nothing of it', async () => {
  const commands = [];
  const monitor = await client.monitor();
  monitor.on('monitor', (_, words) => commands.push(words.join(' ')));
  const drafting = user.draft(TALK, { patientKey: 'local:Quartermaine' });
  await eventually(() => has('*:prioritized'));
  expect(await isReady()).toBe(false);

  const worker = await startWorker();
  const { note, transcript } = await drafting;
  expect(await isReady()).toBe(true);
  await eventually(async () => !(await has('*:????????-????-*')));
  monitor.disconnect();
  expect(commands.join()).toContain('outcome');
  expect(inClear(['spironolactone', 'Quartermaine'], commands.join())).toEqual(
    [],
  );
  expect(await worker.end()).toBe(0);

  await server.restart({ env: {} });
  expect(await user.draft(TALK)).toMatchObject({
    transcript,
    note: { sections: note.sections },
  });
});

test("a killed worker's step goes to another", async () => {
  const stuck = await startWorker({ SCRIPTED_STEP_MS: '600000' });
  const drafting = user.draft(TALK);
  await eventually(() => has('*:active'));
  await stuck.end('SIGKILL');
  await startWorker();
  expect((await drafting).transcript.utterances).toHaveLength(1);
});

test.each(['prioritized', 'active'])(
  "a deleted visit's %s job leaves the queue",
  async (state) => {
    if (state === 'active') await startWorker();
    const { id } = await user.startVisit();
    await user.upload(id, scriptedAudio('doctor: The talk never ends.'));
    await eventually(() => has(`*:${state}`));
    await user.call('deleteVisit', { params: { id } });
    await expect
      .poll(() => client.keys('*:????????-????-*'), { timeout: 20_000 })
      .toEqual([]);
  },
);

test('a queue that restarts empty loses no visit', async () => {
  const drafting = user.draft(TALK);
  await eventually(() => has('*:prioritized'));
  await redis.program.end('SIGKILL');
  redis.program = (await startRedis(redis.port)).program;
  await startWorker();
  expect((await drafting).transcript.utterances).toHaveLength(1);
});

test('with the queue down, the server starts, takes visits and stops', async () => {
  await redis.program.end('SIGKILL');
  await server.restart();
  const params = { id: (await user.startVisit()).id };
  expect((await user.call('processVisit', { params })).status).toBe(
    'processing',
  );
  expect(await isReady()).toBe(false);
  await server.halt();
});

test('a worker with another secret is given nothing', async () => {
  await startWorker({ CHARTWREN_QUEUE_SECRET: randomUUID() });
  expect(await isReady()).toBe(false);
});

test('doctor tells a queue with a worker from one without', async () => {
  const { settings } = server.services;
  expect((await checkQueue(settings)).text).toMatch(/No worker/);
  await startWorker();
  await eventually(isReady);
  expect((await checkQueue(settings)).level).toBe('ok');
});
