import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { eventually, freePort } from './site';

const locate = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const COMMANDS = {
  // As built, which `npm run bench` does first.
  real: [locate('../../dist/bin/chartwren.js')],
  scripted: ['--import', 'tsx', locate('scriptedCommand.ts')],
};

const living = new Set<ChildProcess>();
process.on('exit', () => living.forEach((child) => child.kill('SIGKILL')));

/** A program that a test starts, reads the output of, and ends. */
export class Program {
  /** Standard output and standard error, together. */
  output = '';
  /** Resolves to its exit status. */
  readonly ended: Promise<number | null>;
  readonly #child: ChildProcess;

  constructor([file = '', ...args]: string[], env: NodeJS.ProcessEnv = {}) {
    const child = spawn(file, args, { env: { ...process.env, ...env } });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => (this.output += text));
    }
    child.on('error', (error) => (this.output += error));
    this.ended = new Promise((resolve) => child.on('close', resolve));
    void this.ended.then(() => living.delete(child));
    living.add(child);
    this.#child = child;
  }

  get pid(): number {
    return this.#child.pid!;
  }

  /** The id of each model process that it has had, oldest first. */
  get modelPids(): number[] {
    const lines = this.output.matchAll(/"pid":(\d+),"msg":"The models are/g);
    return [...lines].map(([, pid]) => Number(pid));
  }

  async printed(text: string, seconds?: number): Promise<this> {
    await eventually(() => {
      if (this.output.includes(text)) return true;
      if (living.has(this.#child)) return false;
      throw new Error(`It ended before "${text}":\n${this.output}`);
    }, seconds);
    return this;
  }

  end(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.#child.kill(signal);
    return this.ended;
  }
}

/** `prefix` is a command to run it under, such as taskset. */
export function chartwren(
  models: keyof typeof COMMANDS,
  command: 'serve' | 'worker',
  env: NodeJS.ProcessEnv,
  prefix: string[] = [],
): Program {
  const node = [process.execPath, ...COMMANDS[models]];
  return new Program([...prefix, ...node, command], env);
}

/** A redis-server of our own, with the settings that lead to it. */
export async function startRedis(port?: number) {
  port ??= await freePort();
  const program = await new Program([
    'redis-server',
    ...['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
  ]).printed('Ready to accept');
  const env = {
    CHARTWREN_QUEUE_URL: `redis://127.0.0.1:${port}`,
    CHARTWREN_QUEUE_SECRET: randomUUID(),
  };
  return { program, port, env };
}
