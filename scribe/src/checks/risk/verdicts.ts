import { sum } from '../../sum';
import { lazy, readTable } from '../../tables';
import type { Signs } from './signs';

/**
 * What a reviewer says of a finding: fit to sign, true but not worth charting,
 * garbled or misfiled, or not what was said.
 */
export const VERDICTS = ['good', 'extra', 'poor', 'wrong'] as const;
export type Verdict = (typeof VERDICTS)[number];
export type ByVerdict = Record<Verdict, number>;

export const WEIGHTS_FILE = 'writer/verdicts.tsv';

export function byVerdict(value: (verdict: Verdict) => number): ByVerdict {
  return Object.fromEntries(VERDICTS.map((it) => [it, value(it)])) as ByVerdict;
}

const fitted = lazy(
  () =>
    new Map(
      readTable(WEIGHTS_FILE, ['sign', ...VERDICTS]).map((row) => [
        row.sign,
        byVerdict((verdict) => Number(row[verdict])),
      ]),
    ),
);

/** The chance of each verdict, by logistic regression on a finding's signs. */
export function likelyVerdicts(signs: Signs, weights = fitted()): ByVerdict {
  const shown = Object.entries(signs);
  const odds = byVerdict((verdict) =>
    Math.exp(
      sum(
        shown.map(
          ([sign, value]) => value * (weights.get(sign)?.[verdict] ?? 0),
        ),
      ),
    ),
  );
  const total = sum(Object.values(odds));
  return byVerdict((verdict) => odds[verdict] / total);
}
