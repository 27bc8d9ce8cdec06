import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { openThread } from './thread';

type Tensors = Readonly<Record<string, Tensor>>;

export type PlainTensors = Record<
  string,
  Pick<Tensor, 'type' | 'data' | 'dims'>
>;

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

/** Loads a model on a thread of its own, leaving ours to prepare the next input. */
export async function openThreadedSession(
  plan: SessionPlan,
): Promise<ThreadedSession> {
  const { ask } = await openThread<PlainTensors, PlainTensors>(
    'sessionThread',
    plan,
  );
  return { run: async (feeds) => fromPlain(await ask(toPlain(feeds))) };
}
