import { readSettings, type Environment, type Settings } from '../settings';
import { checkSignUp, checkTls } from './accessChecks';
import { checkBackups, checkData, checkDisk } from './dataChecks';
import { checkCapacity, checkCodeTables, checkModels } from './modelChecks';
import {
  checkEmr,
  checkMail,
  checkModelServer,
  checkQueue,
} from './serviceChecks';
import { fail, type Verdict } from './verdict';

/** One that throws has failed, for the reason that it gives. */
type Check = (settings: Settings) => Verdict | Promise<Verdict>;

const QUICK_CHECKS: Record<string, Check> = {
  Settings: checkSignUp,
  'Key and data': checkData,
  Backups: checkBackups,
  Disk: checkDisk,
  TLS: checkTls,
  Mail: checkMail,
  EMR: checkEmr,
  Queue: checkQueue,
  'Code tables': checkCodeTables,
  Models: checkModels,
  'Model server': checkModelServer,
};

/** Network errors keep what is useful in their cause, or only in their code. */
function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  const reason = message || String(code);
  return cause instanceof Error ? `${reason}: ${reasonOf(cause)}` : reason;
}

/** Tries all that a server depends on. It downloads nothing, and sends no mail. */
export async function* examine(
  env: Environment,
  { quick = false } = {},
): AsyncGenerator<[subject: string, Verdict]> {
  let settings: Settings;
  try {
    settings = readSettings(env);
  } catch (error) {
    yield ['Settings', fail(reasonOf(error))];
    return;
  }
  const checks = {
    ...QUICK_CHECKS,
    ...(!quick && { Capacity: checkCapacity }),
  };
  for (const [subject, check] of Object.entries<Check>(checks)) {
    const verdict = await Promise.resolve(settings)
      .then(check)
      .catch((error: unknown) => fail(reasonOf(error)));
    yield [subject, verdict];
  }
}
