import { signUpRules } from '../accounts/signUpPolicy';
import { createLog } from '../log';
import { startServer, type RunningServer } from '../server';
import { readSettings, settingName, type Settings } from '../settings';
import { tryReview } from '../visits/reviewed';
import { ChildRunner, type ChildOptions } from '../work/childRunner';
import { rehearsal } from '../work/rehearsal';
import type { StepRunner } from '../work/steps';
import { logCrashes, untilStopped } from './lifetime';
import { showModelNews } from './modelNews';

/** Late enough not to hold up the first answers. */
const WARM_UP_AFTER_MS = 1500;

export interface RunOptions extends Pick<ChildOptions, 'program'> {
  settings?: Settings;
  /** More to tell the operator, after the server's address. */
  remarks?: string[];
}

/** Serves until it is told to stop. Logs go to standard output. */
export async function runServer({
  settings = readSettings(),
  remarks = [],
  program,
}: RunOptions = {}): Promise<void> {
  const log = createLog(settings.logLevel);
  logCrashes(log);
  const stopped = untilStopped();
  const onNews = showModelNews();
  const runner = await createRunner({ settings, log, onNews, program });
  const server = await startServer({ settings, log, runner }).catch(
    async (error: unknown) => {
      await runner.stop();
      throw error;
    },
  );
  const lines = [
    `Chartwren is at ${server.url}`,
    ...remarks,
    ...advice(server),
  ];
  console.error(lines.join('\n'));

  const warmUp = setTimeout(
    () => tryReview(server.services.links, rehearsal()),
    WARM_UP_AFTER_MS,
  );
  await stopped;
  clearTimeout(warmUp);
  log.info('Stopping');
  await server.stop();
}

async function createRunner(options: ChildOptions): Promise<StepRunner> {
  if (!options.settings.queueUrl) return new ChildRunner(options);
  const { QueueRunner } = await import('../work/queueRunner');
  return new QueueRunner(options.settings, options.log);
}

function advice({ services: { settings, isNew } }: RunningServer): string[] {
  const lines = [];
  if (isNew) {
    lines.push(
      `\nPatient data is kept, encrypted, in ${settings.dataFolder}`,
      `The master key is ${settings.keyFile}`,
      'Copy it with "chartwren keys export FILE", and keep that apart from the backups.',
      'Without it nothing can be read, and nobody can make it again.\n',
    );
  }
  if (!settings.smtpUrl) {
    lines.push(`Sign-up and reset need mail: set ${settingName('smtpUrl')}.`);
  }
  if (!settings.signUp && signUpRules(settings).includes('nobody')) {
    lines.push(
      `Nobody can sign up until ${settingName('signUp')} lists who may.`,
    );
  }
  return lines;
}
