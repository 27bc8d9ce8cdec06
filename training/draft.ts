// Prints visits with the shipped writer's findings among their lines, for review.
//   node --import tsx training/draft.ts DATA_FOLDER ID...

import { problemAfter } from '@chartwren/scribe/findings/format';
import { shifted } from '@chartwren/scribe/findings/readStretch';
import { contextStart, stretchEnd } from '@chartwren/scribe/findings/stretches';
import type { Written } from '@chartwren/scribe/findings/writer';
import { openWriter } from '@chartwren/scribe/scribe';
import { withDigits } from './examples';
import {
  labelRow,
  publicVisits,
  talkRow,
  writtenVisits,
} from './labelledVisits';

const [dataFolder, ...ids] = process.argv.slice(2);
if (!dataFolder) throw new Error('Name the data folder and the visits.');

const visits = [...writtenVisits(), ...publicVisits(dataFolder)];
const writer = await openWriter({});
for (const id of ids) {
  const visit = visits.find((it) => it.id === id);
  if (!visit) throw new Error(`The corpus has no visit ${id}.`);
  console.log(`\n## ${id}`);
  const lines = withDigits(visit.lines);
  const talk = lines.map(talkRow);
  let problem: string | null = null;
  for (let start = 0; start < lines.length;) {
    const first = contextStart(lines, start);
    const end = stretchEnd(lines, start) ?? lines.length;
    const { findings }: Written = await writer.write({
      problem,
      lines: lines.slice(first, end),
      start: start - first,
    });
    const labels = shifted(findings, first).map(labelRow);
    console.log([...talk.slice(start, end), ...labels].join('\n'));
    problem = problemAfter(findings, problem);
    start = end;
  }
}
