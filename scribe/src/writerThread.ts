// The entry of a thread that holds the writer. See threadedWriter.ts.
import { workerData } from 'node:worker_threads';
import { loadWriter } from './findings/builtInWriter';
import type { Stretch } from './findings/writer';
import { serveThread } from './thread';

const writer = await loadWriter(workerData as Parameters<typeof loadWriter>[0]);

serveThread({
  greeting: writer.id,
  ask: (stretch: Stretch) => writer.write(stretch),
});
