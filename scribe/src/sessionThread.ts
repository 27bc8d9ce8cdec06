// The entry of a thread that holds one model. See threadedSession.ts.
import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession } from 'onnxruntime-node';
import {
  fromPlain,
  toPlain,
  type PlainTensors,
  type SessionPlan,
  type SessionReply,
} from './threadedSession';

const { file, options } = workerData as SessionPlan;
const session = await InferenceSession.create(file, options);
const reply = (message: SessionReply) => parentPort?.postMessage(message);

// Runs block this thread, so replies leave in the order that requests came.
parentPort?.on('message', (feeds: PlainTensors) => {
  session.run(fromPlain(feeds)).then(
    (outputs) => reply({ outputs: toPlain(outputs) }),
    (error: unknown) => reply({ error: String(error) }),
  );
});
reply({ outputs: {} });
