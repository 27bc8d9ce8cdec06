// "Let's go up to 100" needs a drug that was named some way back. Shown none,
// the writer supplies one of its own.

import { checkDrug } from '../checks/rules/drug';
import { findDrugs } from '../drugs/lexicon';
import type { Finding, Line } from './finding';
import { contextStart } from './stretches';
import type { Writer } from './writer';

/** A second reading that is less sure leaves the first, which will be marked. */
const CONVINCING = 0.5;

/** The drug that was named last, unless another was named along with it. */
export function lastDrug(lines: Line[]): string | null {
  const [drug, ...others] =
    lines
      .map(({ text }) => findDrugs(text))
      .findLast((named) => named.length > 0) ?? [];
  return drug && others.every(({ name }) => name === drug.name)
    ? drug.spoken
    : null;
}

/** Reads a finding's lines again, with the last drug in view, if it names one unheard. */
export async function withLastDrug(
  writer: Writer,
  finding: Finding,
  lines: Line[],
  drug: string,
): Promise<Finding> {
  const { first, last, kind, problem } = finding;
  const isOutdated = lines
    .slice(0, last + 1)
    .some(({ text }) => findDrugs(text).length > 0);
  const namesIt = ({ text }: Finding) =>
    text.toLowerCase().includes(drug.toLowerCase());
  if (isOutdated || namesIt(finding) || !checkDrug(finding, lines))
    return finding;

  const from = contextStart(lines, first);
  const reminder: Line = {
    role: 'clinician',
    text: `About the ${drug}.`,
    utterance: 0,
  };
  const { findings } = await writer.write({
    lines: [reminder, ...lines.slice(from, last + 1)],
    start: 1 + first - from,
    problem,
  });
  const again = findings.find(
    (second) =>
      second.kind === kind &&
      namesIt(second) &&
      second.confidence >= CONVINCING,
  );
  if (!again) return finding;
  const { text, confidence, verdicts } = again;
  return { ...finding, text, confidence, verdicts };
}
