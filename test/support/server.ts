import { startInbox, type Inbox } from '@chartwren/dev/mail/inbox';
import { createLog } from '@chartwren/server/log';
import { startServer, type RunningServer } from '@chartwren/server/server';
import { readSettings, type Environment } from '@chartwren/server/settings';
import { ChildRunner } from '@chartwren/server/work/childRunner';
import { runStepsOn, type Models } from '@chartwren/server/work/runSteps';
import { StepInterrupted, type StepRunner } from '@chartwren/server/work/steps';
import { fileURLToPath } from 'node:url';
import { ApiClient } from './apiClient';
import { scriptedModels } from './scriptedModels';
import { eventually, freePort, Site } from './site';

export { ApiClient, ApiFailure } from './apiClient';
export * from './scriptedModels';
export { eventually, PASSWORD } from './site';
export * from './testUser';

export const SCRIPTED_PROCESS = {
  file: fileURLToPath(new URL('scriptedProcess.ts', import.meta.url)),
  execArgv: ['--import', 'tsx'],
};

export interface TestServerOptions {
  env?: Environment;
  /** Scripted ones by default. `child` runs those in a process of their own. */
  models?: 'real' | 'child' | Models;
  port?: number;
  webAppFolder?: string;
}

function inThisProcess(models: Models): StepRunner {
  const runStep = runStepsOn(models);
  const interrupters = new Set<(error: Error) => void>();
  return {
    slots: 4,
    start: () => undefined,
    readiness: async () => 'ready',
    run: (kind, input) =>
      new Promise((resolve, reject) => {
        interrupters.add(reject);
        runStep(kind, input)
          .then(resolve, reject)
          .finally(() => interrupters.delete(reject));
      }),
    stop: async () => interrupters.forEach((end) => end(new StepInterrupted())),
  };
}

/** The real server, in this process, on a free port. */
export class TestServer extends Site {
  url = '';
  /** Each line that it has logged. */
  readonly logs: string[] = [];
  #running: RunningServer | undefined;

  constructor(
    inbox: Inbox,
    private options: TestServerOptions,
  ) {
    super(inbox);
  }

  get services() {
    return this.#running!.services;
  }

  /** Calls it with no token. */
  get stranger(): ApiClient {
    return new ApiClient(this.url);
  }

  signUp(email?: string) {
    return this.signUpAt(this.url, email);
  }

  /** Starts it again on the same port and data, with any options changed. */
  async restart(changed: TestServerOptions = {}): Promise<void> {
    await this.halt();
    this.options = { ...this.options, ...changed };
    const { env, models = scriptedModels(), webAppFolder } = this.options;
    const port = (this.options.port ??= await freePort());
    const settings = readSettings({
      ...this.env,
      CHARTWREN_PORT: String(port),
      CHARTWREN_MODELS_DIR: process.env.CHARTWREN_MODELS_DIR,
      ...env,
    });
    const log = createLog('debug', {
      write: (line) => {
        this.logs.push(line);
        if (process.env.SHOW_SERVER_LOG) process.stderr.write(line);
      },
    });
    let runner: StepRunner;
    if (settings.queueUrl) {
      const { QueueRunner } =
        await import('@chartwren/server/work/queueRunner');
      runner = new QueueRunner(settings, log);
    } else if (typeof models === 'string') {
      const program = models === 'child' ? SCRIPTED_PROCESS : undefined;
      runner = new ChildRunner({ settings, log, program });
    } else {
      runner = inThisProcess(models);
    }
    this.#running = await startServer({ settings, log, runner, webAppFolder });
    const wasUp = this.url !== '' && !settings.tlsCert;
    this.url = `${settings.tlsCert ? 'https' : 'http'}://127.0.0.1:${port}`;
    // Lets fetch find out that the connections it kept open are dead.
    if (wasUp)
      await eventually(() => fetch(`${this.url}/health`).catch(() => null));
  }

  /** Stops it and keeps its data, for `restart`. */
  async halt(): Promise<void> {
    await this.#running?.stop();
    this.#running = undefined;
  }

  async stop(): Promise<void> {
    await this.halt();
    await this.close();
  }
}

export async function startTestServer(options: TestServerOptions = {}) {
  const server = new TestServer(await startInbox(), options);
  await server.restart().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  return server;
}
