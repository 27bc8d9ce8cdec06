// The entry of a thread that holds one model. See threadedSession.ts.
import { workerData } from 'node:worker_threads';
import { InferenceSession } from 'onnxruntime-node';
import { serveThread } from './thread';
import {
  fromPlain,
  toPlain,
  type PlainTensors,
  type SessionPlan,
} from './threadedSession';

const { file, options } = workerData as SessionPlan;
const session = await InferenceSession.create(file, options);

serveThread({
  greeting: undefined,
  ask: async (feeds: PlainTensors) =>
    toPlain(await session.run(fromPlain(feeds))),
});
