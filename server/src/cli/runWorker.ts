import { ChartwrenError } from '@chartwren/core';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { ChildRunner } from '../work/childRunner';
import { requireQueue } from '../work/queueLink';
import { startQueueWorker } from '../work/queueWorker';
import { logCrashes, untilStopped } from './lifetime';
import { showModelNews } from './modelNews';
import type { RunOptions } from './runServer';

/** Works until it is told to stop. It takes no job before its models load. */
export async function runWorker({
  settings = readSettings(),
  program,
}: RunOptions = {}): Promise<void> {
  requireQueue(settings);
  const log = createLog(settings.logLevel);
  logCrashes(log);
  const onNews = showModelNews();
  const runner = new ChildRunner({ settings, log, onNews, program });
  if (!(await runner.load())) {
    throw new ChartwrenError('models_missing', 'A worker needs its models.');
  }

  const stopped = untilStopped();
  const worker = startQueueWorker(settings, log, runner);
  console.error(`Working on the queue ${worker.queueName}`);
  await stopped;
  await worker.stop();
  await runner.stop();
}
