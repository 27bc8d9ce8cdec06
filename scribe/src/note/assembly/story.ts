import type { Sentence } from '@chartwren/core';
import { ideasOf, shareWithin } from '../../checks/terms';
import { lowered } from './grammar';
import {
  groupedBy,
  joined,
  paragraph,
  runsOf,
  type CheckedFact,
  type Pieces,
} from './pieces';
import { prose } from './prose';
import { inClinicalOrder } from './storyOrder';
import { owned, type Pronoun } from './voice';

const FEWEST_IN_PARAGRAPH = 4;

function regarding(
  problem: string,
  [first, ...rest]: Sentence[],
  pronoun: Pronoun,
): Sentence[] {
  if (!first) return [];
  if (shareWithin(ideasOf(problem), ideasOf(first.text)) > 0)
    return [first, ...rest];
  const text = `Regarding ${owned(pronoun, lowered(problem))}, ${lowered(first.text)}`;
  return [{ ...first, text }, ...rest];
}

/** The main complaint, then a paragraph for each other problem gone over. */
export function storyPieces(
  opening: Sentence[],
  facts: CheckedFact[],
  pronoun: Pronoun,
  reason = '',
): Pieces {
  const stories = groupedBy(facts, ({ problem }) => problem);
  const parts = inClinicalOrder(stories.get(null) ?? [], reason);
  const main = runsOf(parts, (run, next) =>
    [run.flat(), next].some(({ length }) => length < FEWEST_IN_PARAGRAPH),
  ).map((run, at) => {
    const lead = at === 0 ? opening : [];
    const introduced = lead.length > 0;
    return [...lead, ...prose(run.flat(), pronoun, { introduced })];
  });
  const reviewed = [...stories].map(([name, story]) =>
    name
      ? regarding(
          name,
          prose(story, pronoun, { introduced: pronoun !== null }),
          pronoun,
        )
      : [],
  );
  return joined([...main, ...reviewed].map(paragraph), '\n');
}
