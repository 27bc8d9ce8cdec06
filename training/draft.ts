// Writes a sheet for each visit, with the shipped writer's findings among its
// lines for review, and their signs beside it for the critic.
//   node --import tsx training/draft.ts DATA_FOLDER SHEETS_FOLDER ID...

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writerOn } from '@chartwren/scribe/findings/builtInWriter';
import type { Critic } from '@chartwren/scribe/findings/critic';
import type { Finding, Line } from '@chartwren/scribe/findings/finding';
import { problemAfter } from '@chartwren/scribe/findings/format';
import { loadNetwork } from '@chartwren/scribe/findings/network';
import { shifted } from '@chartwren/scribe/findings/readStretch';
import { contextStart, stretchEnd } from '@chartwren/scribe/findings/stretches';
import { prepareModel } from '@chartwren/scribe/models/prepareModels';
import { MODELS } from '@chartwren/scribe/models/specs';
import { defaultThreads } from '@chartwren/scribe/scribe';
import { withDigits } from './examples';
import { visitsLabelledApart, writtenVisits } from './labelledVisits';
import { sheetOf } from './reviews';

const [dataFolder, sheetsFolder, ...ids] = process.argv.slice(2);
if (!dataFolder || !sheetsFolder)
  throw new Error('Name the data folder, a folder for sheets, and the visits.');

/** The critic is asked once for each finding, in their order. */
const signs: Float32Array[] = [];
const critic: Critic = (own) => {
  signs.push(own);
  return { unfit: 0, harmful: 0, key: 0 };
};
const folder = await prepareModel(MODELS.writer);
const network = await loadNetwork(folder, defaultThreads());
const writer = writerOn(network, 'draft', critic);

async function findingsIn(lines: Line[]): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (let start = 0; start < lines.length;) {
    const first = contextStart(lines, start);
    const end = stretchEnd(lines, start) ?? lines.length;
    const written = await writer.write({
      problem: problemAfter(findings, null),
      lines: lines.slice(first, end),
      start: start - first,
    });
    findings.push(...shifted(written.findings, first));
    start = end;
  }
  return findings;
}

const visits = [...writtenVisits(), ...visitsLabelledApart(dataFolder)];
await mkdir(sheetsFolder, { recursive: true });
for (const id of ids) {
  const visit = visits.find((it) => it.id === id);
  if (!visit) throw new Error(`The corpus has no visit ${id}.`);
  const lines = withDigits(visit.lines);
  const findings = await findingsIn(lines);
  if (findings.length === 0) continue;
  const sheet = sheetOf(lines, findings);
  await writeFile(join(sheetsFolder, `${id}.txt`), sheet);
  await writeFile(join(sheetsFolder, `${id}.signs`), signs.splice(0));
}
