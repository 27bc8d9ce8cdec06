import { Worker } from 'node:worker_threads';
import { Tensor, type InferenceSession } from 'onnxruntime-node';

type Tensors = Readonly<Record<string, Tensor>>;

export type PlainTensors = Record<
  string,
  Pick<Tensor, 'type' | 'data' | 'dims'>
>;
export type SessionReply = { outputs: PlainTensors } | { error: string };

export interface SessionPlan {
  file: string;
  options: InferenceSession.SessionOptions;
}

export interface ThreadedSession {
  run(feeds: Tensors): Promise<Tensors>;
}

function mapValues<A, B>(record: Record<string, A>, change: (value: A) => B) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, change(value)]),
  );
}

export const toPlain = (tensors: Tensors): PlainTensors =>
  mapValues(tensors, ({ type, data, dims }) => ({ type, data, dims }));

export const fromPlain = (plain: PlainTensors): Tensors =>
  mapValues(plain, ({ type, data, dims }) => new Tensor(type, data, dims));

function startThread(workerData: SessionPlan): Worker {
  const options = { workerData, execArgv: [] };
  if (import.meta.url.endsWith('.js')) {
    return new Worker(new URL('sessionThread.js', import.meta.url), options);
  }
  // In a checkout, the thread needs a TypeScript loader of its own.
  const entry = JSON.stringify(new URL('sessionThread.ts', import.meta.url));
  return new Worker(
    `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${entry}); })`,
    { ...options, eval: true },
  );
}

/**
 * Loads a model on a thread of its own. onnxruntime-node blocks the thread
 * that runs a model, so this leaves ours free to prepare the next input.
 */
export async function openThreadedSession(
  plan: SessionPlan,
): Promise<ThreadedSession> {
  const thread = startThread(plan);
  const waiting: ((reply: SessionReply) => void)[] = [];
  let failure: SessionReply | undefined;

  thread.on('message', (reply: SessionReply) => {
    waiting.shift()?.(reply);
    if (!waiting.length) thread.unref();
  });
  thread.on('error', (error) => {
    failure = { error: String(error) };
    for (const settle of waiting.splice(0)) settle(failure);
  });

  async function nextReply(): Promise<Tensors> {
    thread.ref();
    const reply =
      failure ??
      (await new Promise<SessionReply>((settle) => waiting.push(settle)));
    if ('error' in reply) throw new Error(reply.error);
    return fromPlain(reply.outputs);
  }

  await nextReply();
  return {
    run(feeds) {
      thread.postMessage(toPlain(feeds));
      return nextReply();
    },
  };
}
