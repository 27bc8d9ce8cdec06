import { expect, onTestFinished, test, vi } from 'vitest';
import {
  eventually,
  scriptedAudio,
  startTestServer,
} from '../../../test/support/server';
import { freePort } from '../../../test/support/site';
import { StepInterrupted } from './steps';

async function start(options) {
  const server = await startTestServer({ models: 'child', ...options });
  onTestFinished(() => server.stop());
  return { server, user: await server.signUp() };
}

const readiness = async ({ url }) => (await fetch(`${url}/ready`)).json();

test('a model that hangs fails its visit with the reason, and no other', async () => {
  const { user } = await start({
    env: { CHARTWREN_STEP_TIMEOUT_SECONDS: '4' },
  });
  await expect(user.draft('doctor: The model hangs.')).rejects.toThrow(
    'failed: A model gave no answer within 4 seconds',
  );
  expect((await user.draft()).status).toBe('draft');
});

test('a model process that is killed is replaced, and the visit goes on', async () => {
  const { server, user } = await start();
  const { runner } = server.services;
  await eventually(async () => (await readiness(server)).ok);
  const { id } = await user.startVisit();
  // Frozen first, so that it dies with the step in hand.
  process.kill(runner.pid, 'SIGSTOP');
  await user.upload(id, scriptedAudio('patient: I noticed a rash.'));
  await user.call('processVisit', { params: { id } });
  process.kill(runner.pid, 'SIGKILL');
  expect((await user.settled(id)).transcript.text).toBe('I noticed a rash.');
});

test.each(['is running', 'waits for the models'])(
  'deleting a visit ends its step that %s, and the process goes on',
  async (stage) => {
    const { server, user } = await start();
    const { runner } = server.services;
    const { pid } = runner;
    if (stage === 'is running') await user.draft();
    const run = vi.spyOn(runner, 'run');
    const { id } = await user.startVisit();
    await user.upload(id, scriptedAudio('doctor: The talk never ends.'));
    await user.call('processVisit', { params: { id } });
    await eventually(() => run.mock.calls.length);

    await user.call('deleteVisit', { params: { id } });
    await expect(run.mock.results[0].value).rejects.toThrow(StepInterrupted);
    expect((await user.draft()).status).toBe('draft');
    expect(runner.pid).toBe(pid);
    expect(server.logs.join()).not.toContain('A step failed');
  },
);

test('with no models the API works, and Retry finds them once they are there', async () => {
  const { server, user } = await start();
  const env = {
    CHARTWREN_MODELS_DIR: `${server.folder}/models`,
    CHARTWREN_MODELS_HUB: `http://127.0.0.1:${await freePort()}`,
  };
  await server.restart({ models: 'real', env });
  const audio = scriptedAudio('patient: I noticed a rash.');
  const { id } = await user.startVisit();
  await user.upload(id, audio);
  expect((await user.finish(id, audio)).errorCode).toBe('models_missing');
  expect(await readiness(server)).toEqual({ ok: false, models: 'unavailable' });

  await server.restart({ models: 'child' });
  expect((await user.finish(id)).status).toBe('draft');
});
