import { openTerminology } from '@chartwren/scribe/codes/terminology';
import {
  findPrepared,
  modelsFolder,
} from '@chartwren/scribe/models/prepareModels';
import { MODELS } from '@chartwren/scribe/models/specs';
import dayjs from 'dayjs';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { ChildRunner } from '../work/childRunner';
import { measureCapacity } from './capacity';
import { fail, ok, warn, type Verdict } from './verdict';

async function missingModels(settings: Settings): Promise<string[]> {
  const missing = [];
  for (const spec of Object.values(MODELS)) {
    const prepared = await findPrepared(spec, settings.modelsFolder);
    if (!prepared) missing.push(spec.title);
  }
  return missing;
}

export async function checkModels(settings: Settings): Promise<Verdict> {
  const folder = modelsFolder(settings.modelsFolder);
  const missing = (await missingModels(settings)).join(' or ');
  if (!missing) return ok(`Ready in ${folder}`);
  return settings.queueUrl
    ? ok('None is needed here: the workers run them.')
    : fail(
        `No ${missing} is ready in ${folder}. Run "chartwren models fetch".`,
      );
}

export async function checkCapacity(settings: Settings): Promise<Verdict> {
  if ((await missingModels(settings)).length > 0) {
    return warn('It can be measured only where the models are.');
  }
  const runner = new ChildRunner({ settings, log: createLog('silent') });
  try {
    if (!(await runner.load())) return fail('The models could not be loaded.');
    const { pace, liveVisits } = await measureCapacity(runner);
    const speed = `The models ran at ${pace.toFixed(1)} times the pace of speech`;
    return liveVisits > 0
      ? ok(`Live visits at once: about ${liveVisits}. ${speed}.`)
      : warn(`${speed}, so drafts may come well after Finish.`);
  } finally {
    await runner.stop();
  }
}

export function checkCodeTables({ codesFolder }: Settings): Verdict {
  const terminology = openTerminology(codesFolder);
  const tables = terminology.tables(dayjs().format('YYYY-MM-DD'));
  terminology.close();
  const shortcomings = tables.flatMap(({ system, source, current }) => {
    if (!current) return `${system} does not cover today`;
    // CPT is licensed, so most practices never have more than the starter.
    const isPartial = source === 'starter' && system !== 'CPT';
    return isPartial ? `${system} has only common codes` : [];
  });
  return shortcomings.length > 0
    ? warn(`${shortcomings.join('; ')}. See "chartwren codes".`)
    : ok(
        tables.map(({ system, edition }) => `${system} ${edition}`).join('; '),
      );
}
