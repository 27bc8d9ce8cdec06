import type { Sentence } from '@chartwren/core';
import { ideasOf, shareWithin, SYMPTOMS, termsIn } from '../../checks/terms';
import { possessive } from './determiners';
import { lowered, type Pronoun } from './grammar';
import {
  groupedBy,
  joined,
  paragraph,
  partition,
  type CheckedFact,
  type Pieces,
} from './pieces';
import { prose } from './prose';

/** A history with more findings than this gives its context a paragraph. */
const LONGEST_PARAGRAPH = 12;

const ONSET =
  /^(?:\w+ ){0,3}(?:began|started|onset|appeared)\b|^(?:\w+ ){1,4}(?:for (?:about |the (?:past|last) |almost |over )?(?:\d|a few|a couple|several)|since )/i;
const TRIED =
  /^(?:has )?(?:tried|took|taken|used|been (?:taking|using|icing))\b/i;
const MISHAP =
  /^(?:slipped|tripped|fell(?! asleep)|twisted|rolled|injured|landed|(?:heard|felt) a (?:pop|snap|crack))\b(?!.*\b(?:years?|before|previously|again)\b)/i;
const EXPOSURE =
  /\b(?:sick contacts?|expos(?:ed|ures?)|travel(?:l?ed)?(?! (?:down|up|to the|into))|(?:has|have|had|with) (?:had )?similar symptoms(?! (?:before|in the past)))\b/i;
const WORRY =
  /^(?:\w+ )?(?:worried|worries|concerned|fears|hopes|wants|wonders)\b/i;

/** Exposures and worries close a history, unless they lean on what they follow. */
function isContext({ text }: CheckedFact): boolean {
  return (
    (EXPOSURE.test(text) || WORRY.test(text)) &&
    !/\b(?:it|this|they|them|then|began|started)\b/i.test(text)
  );
}

/** Onset, then character and course as they were told, then what was tried. */
function inTellingOrder(facts: CheckedFact[]): CheckedFact[] {
  // "Began on Monday" must stay with the symptom that it follows.
  const runs: { symptoms: Set<string>; facts: CheckedFact[] }[] = [];
  for (const fact of facts) {
    const [named] = termsIn(fact.text, ...SYMPTOMS);
    const symptom = named?.term.name.replace(/.* pain$|injury|fall/, 'pain');
    const run = runs.at(-1);
    if (
      run &&
      (!symptom || run.symptoms.size === 0 || run.symptoms.has(symptom))
    ) {
      run.facts.push(fact);
    } else runs.push({ symptoms: new Set(), facts: [fact] });
    if (symptom) runs.at(-1)?.symptoms.add(symptom);
  }
  const rank = ({ text }: CheckedFact) =>
    TRIED.test(text) ? 2 : Number(!ONSET.test(text) && !MISHAP.test(text));
  return runs.flatMap(({ facts: run }, at) => {
    const fixed = at === 0 ? 0 : 1;
    const rest = run.slice(fixed).sort((a, b) => rank(a) - rank(b));
    return [...run.slice(0, fixed), ...rest];
  });
}

function regarding(
  problem: string,
  [first, ...rest]: Sentence[],
  pronoun: Pronoun,
): Sentence[] {
  if (!first) return [];
  if (shareWithin(ideasOf(problem), ideasOf(first.text)) > 0)
    return [first, ...rest];
  const whose = pronoun ? `${possessive(pronoun)} ` : '';
  const text = `Regarding ${whose}${lowered(problem)}, ${lowered(first.text)}`;
  return [{ ...first, text }, ...rest];
}

/** The main complaint, then a paragraph for each other problem gone over. */
export function storyPieces(
  opening: Sentence[],
  facts: CheckedFact[],
  pronoun: Pronoun,
): Pieces {
  const stories = groupedBy(facts, ({ problem }) => problem);
  const [context, course] = partition(stories.get(null) ?? [], isContext);
  const told = inTellingOrder(course);
  const isLong = course.length > LONGEST_PARAGRAPH && context.length > 1;
  const main = isLong
    ? [[...opening, ...prose(told, pronoun)], prose(context, pronoun)]
    : [[...opening, ...prose([...told, ...context], pronoun)]];
  const reviewed = [...stories].map(([name, story]) =>
    name ? regarding(name, prose(story, pronoun), pronoun) : [],
  );
  return joined([...main, ...reviewed].map(paragraph), '\n');
}
