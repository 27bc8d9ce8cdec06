// Holds the shipped writer's findings against our labels on held-out visits.
//   node --import tsx training/measure.ts DATA_FOLDER [VISITS]

import { ideasOf, shareWithin } from '@chartwren/scribe/checks/terms';
import type { Finding } from '@chartwren/scribe/findings/finding';
import { readAll } from '@chartwren/scribe/findings/reader';
import { findingsOf } from '@chartwren/scribe/findings/step';
import { wordCount } from '@chartwren/scribe/findings/stretches';
import { openWriter } from '@chartwren/scribe/scribe';
import { withDigits } from './examples';
import { visitsLabelledApart } from './labelledVisits';

/** A finding is matched by another that holds this share of its ideas. */
const MATCH = 0.6;

function matched(findings: Finding[], others: Finding[]): number {
  const ideas = ({ text, problem }: Finding) =>
    ideasOf(text || (problem ?? ''));
  const offered = others.map(ideas);
  return findings
    .map(ideas)
    .filter((own) => offered.some((other) => shareWithin(own, other) >= MATCH))
    .length;
}

const [dataFolder, limit = 'Infinity'] = process.argv.slice(2);
if (!dataFolder) throw new Error('Name the data folder.');

const writer = await openWriter({ threads: 1 });
const visits = visitsLabelledApart(dataFolder)
  .filter(({ isHeldOut }) => isHeldOut)
  .slice(0, Number(limit));
const total = { labels: 0, found: 0, written: 0, right: 0, words: 0 };
const began = process.cpuUsage();
for (const { lines, findings: labels } of visits) {
  const utterances = withDigits(lines).map(({ role, text }) => ({
    speaker: 0,
    role,
    start: 0,
    end: 0,
    text,
  }));
  const written = findingsOf(await readAll(writer, utterances));
  total.labels += labels.length;
  total.found += matched(labels, written);
  total.written += written.length;
  total.right += matched(written, labels);
  for (const line of lines) total.words += wordCount(line);
}

const { user, system } = process.cpuUsage(began);
console.log(`Labels found: ${total.found} of ${total.labels}`);
console.log(`Findings that match a label: ${total.right} of ${total.written}`);
console.log(
  `Core-seconds for 1,000 words: ${((user + system) / 1000 / total.words).toFixed(1)}`,
);
