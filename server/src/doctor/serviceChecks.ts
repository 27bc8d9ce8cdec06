import { modelServerFault } from '@chartwren/scribe/findings/serverWriter';
import { Queue } from 'bullmq';
import { once } from 'node:events';
import { practiceFrom } from '../emr/connection/practice';
import { Smart } from '../emr/connection/smart';
import { createLog } from '../log';
import { smtpTransport } from '../mail/smtp';
import { settingName, type Settings } from '../settings';
import { QueueLink } from '../work/queueLink';
import { scribeOptions } from '../work/scribeOptions';
import { fail, NOT_USED, ok, warn, type Verdict } from './verdict';

const QUEUE_TIMEOUT_MS = 10_000;

export async function checkMail({ smtpUrl }: Settings): Promise<Verdict> {
  if (!smtpUrl) {
    return warn(`Sign-up and reset need ${settingName('smtpUrl')}.`);
  }
  await smtpTransport(smtpUrl).verify();
  return ok(`${new URL(smtpUrl).host} accepts the connection.`);
}

export async function checkModelServer(settings: Settings): Promise<Verdict> {
  const { modelServer } = scribeOptions(settings);
  if (!modelServer) return NOT_USED;
  const fault = await modelServerFault(modelServer);
  return fault ? fail(fault) : ok(`${modelServer.model} answers.`);
}

export async function checkQueue(settings: Settings): Promise<Verdict> {
  if (!settings.queueUrl) return NOT_USED;
  const { name, connection } = new QueueLink(settings, createLog('silent'));
  try {
    const signal = AbortSignal.timeout(QUEUE_TIMEOUT_MS);
    await once(connection, 'ready', { signal });
    const queue = new Queue(name, { connection });
    const workers = await queue.getWorkersCount().finally(() => queue.close());
    return workers > 0
      ? ok(`Workers on ${name}: ${workers}`)
      : fail(`No worker is on ${name}. Start one, with the same secret.`);
  } finally {
    connection.disconnect();
  }
}

export async function checkEmr(settings: Settings): Promise<Verdict> {
  const practice = practiceFrom(settings);
  if (!practice) return NOT_USED;
  await new Smart(practice, createLog('silent')).discover();
  return ok(
    "It offers SMART sign-in. A clinician's sign-in will prove the client secret.",
  );
}
