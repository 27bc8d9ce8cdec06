import { Worker, type Job } from 'bullmq';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { outcomeOf } from './outcome';
import { QueueLink, type JobData } from './queueLink';
import type { StepRunner } from './steps';

export interface RunningWorker {
  queueName: string;
  /** Lets the steps in hand finish first. */
  stop(): Promise<void>;
}

/** Takes steps from the queue. It needs neither the data nor the master key. */
export function startQueueWorker(
  settings: Settings,
  log: Log,
  runner: StepRunner,
): RunningWorker {
  const link = new QueueLink(settings, log);

  async function work(
    job: Job<JobData>,
    _token?: string,
    signal?: AbortSignal,
  ): Promise<void> {
    const { id = '', data } = job;
    if ('outcome' in data) return;
    const { kind, input } = link.unpack(id, 'step', data.step);
    const outcome = await outcomeOf(() =>
      runner.run(kind, input, { urgency: 'backlog', signal }),
    );
    await job.updateData({ outcome: link.pack(id, 'outcome', outcome) });
  }

  const worker = new Worker<JobData>(link.name, work, {
    connection: link.connection,
    concurrency: runner.slots,
    // A clinician is waiting, so a dead worker's job is passed on in seconds.
    // The models run in a child process, and cannot hold up a lock's renewal.
    lockDuration: 5000,
    stalledInterval: 2000,
  });
  worker.on('error', link.noteError);
  worker.on('completed', ({ id = '' }) => link.tell('finished', id));
  link.on('cancelled', (id) => worker.cancelJob(id));

  return {
    queueName: link.name,
    stop: async () => {
      await worker.close(link.connection.status !== 'ready');
      link.close();
    },
  };
}
