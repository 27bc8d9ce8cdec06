// The writer's inner state tells more of a finding than its probabilities do.
// The critic reads both, and foretells what a reviewer would say.

import { items, lazy, readTable } from '../tables';

/**
 * - unfit: false, garbled or not worth charting
 * - harmful: false in a way that could change care
 * - key: about one of the facts that matter most, even if it is miswritten
 */
export const VERDICTS = ['unfit', 'harmful', 'key'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The chance of each verdict on a finding. */
export type Verdicts = Record<Verdict, number>;
export type Critic = (signs: Float32Array) => Verdicts;

export const WEIGHTS_FILE = 'writer/critic.tsv';

/** Logistic regression. */
function chanceOf(signs: Float32Array, weights: Float32Array): number {
  let score = 0;
  for (let at = 0; at < signs.length; at++)
    score += (signs[at] ?? 0) * (weights[at] ?? 0);
  return 1 / (1 + Math.exp(-score));
}

const fitted = lazy(() =>
  readTable(WEIGHTS_FILE, ['verdict', 'weights']).map(
    ({ verdict, weights }) =>
      [verdict, Float32Array.from(items(weights, ' '), Number)] as const,
  ),
);

export const fittedCritic: Critic = (signs) =>
  Object.fromEntries(
    fitted().map(([verdict, weights]) => [verdict, chanceOf(signs, weights)]),
  ) as Verdicts;
