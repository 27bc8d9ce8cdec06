import { parentPort, Worker } from 'node:worker_threads';

/** Files beside this one. The build makes each an entry of its own. */
type Entry = 'sessionThread' | 'writerThread';

type Reply = { value: unknown } | { error: string };

export interface Thread<Question, Answer, Greeting = undefined> {
  /** What it said once it had loaded. */
  greeting: Greeting;
  ask: (question: Question) => Promise<Answer>;
}

function startWorker(entry: Entry, workerData: unknown): Worker {
  const options = { workerData, execArgv: [] };
  if (import.meta.url.endsWith('.js')) {
    return new Worker(new URL(`${entry}.js`, import.meta.url), options);
  }
  // In a checkout, the thread needs a TypeScript loader of its own.
  const source = JSON.stringify(new URL(`${entry}.ts`, import.meta.url));
  return new Worker(
    `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${source}); })`,
    { ...options, eval: true },
  );
}

/**
 * Starts a thread for a model, since onnxruntime-node blocks the one that runs
 * it. An idle thread does not keep the process alive.
 */
export async function openThread<Question, Answer, Greeting = undefined>(
  entry: Entry,
  workerData: unknown,
): Promise<Thread<Question, Answer, Greeting>> {
  const worker = startWorker(entry, workerData);
  const waiting: ((reply: Reply) => void)[] = [];
  let failure: Reply | undefined;

  worker.on('message', (reply: Reply) => {
    waiting.shift()?.(reply);
    if (!waiting.length) worker.unref();
  });
  worker.on('error', (error) => {
    failure = { error: String(error) };
    for (const settle of waiting.splice(0)) settle(failure);
  });

  async function nextReply<Value>(): Promise<Value> {
    worker.ref();
    const reply =
      failure ?? (await new Promise<Reply>((settle) => waiting.push(settle)));
    if ('error' in reply) throw new Error(reply.error);
    return reply.value as Value;
  }

  return {
    greeting: await nextReply(),
    ask(question) {
      worker.postMessage(question);
      return nextReply();
    },
  };
}

/** The thread's own side. It must answer in the order that it is asked. */
export function serveThread<Question, Answer, Greeting>({
  greeting,
  ask,
}: Thread<Question, Answer, Greeting>): void {
  const reply = (message: Reply) => parentPort?.postMessage(message);
  parentPort?.on('message', (question: Question) => {
    ask(question).then(
      (value) => reply({ value }),
      (error: unknown) => reply({ error: String(error) }),
    );
  });
  reply({ value: greeting });
}
