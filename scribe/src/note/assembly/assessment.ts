import type { Sentence } from '@chartwren/core';
import { namesProblem } from '../../findings/format';
import { capitalised, listed } from '../../text/words';
import { lowered } from './grammar';
import { beyondHeading } from './heading';
import { withVerb } from './linkingVerb';
import { runsOf, sentence, type CheckedFact } from './pieces';
import { HEDGED, onlyNames, statusOf } from './status';
import { said, type Pronoun } from './voice';

const QUALIFIED = /[,;]|\b(?:and|but|not|based|likely|probably|possibly)\b/;
const FARING =
  /^(?:(?:not|still|currently) )?(?:doing|managing|recovering|tolerating|retaining|responding)\b/i;

/** Under "Likely strain", "Likely strain; X-ray is normal." is its second half. */
function remark(fact: CheckedFact, pronoun: Pronoun): string {
  if (FARING.test(fact.text)) return said(pronoun, `is ${lowered(fact.text)}`);
  const [, name = '', rest = ''] = /^(.+?); (.+)$/.exec(fact.text) ?? [];
  const repeats =
    HEDGED.test(name) &&
    fact.kind === 'suspected' &&
    onlyNames({ ...fact, text: name });
  return withVerb(repeats ? capitalised(rest) : fact.text);
}

/** The assessment under a heading, less what only repeats the heading. */
export function assessmentSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  const told = beyondHeading(facts).map((fact) => ({
    fact,
    status: statusOf(fact),
  }));
  const isPlain = ({ fact, status }: (typeof told)[number]) =>
    status !== undefined &&
    namesProblem(fact.kind) &&
    !fact.doubt &&
    !QUALIFIED.test(status);
  // After another sentence, "this" would no longer be the heading.
  const [opening = []] = runsOf(told, (run, next) =>
    [...run, next].every(isPlain),
  );
  const statuses = opening.flatMap(({ status }) => status ?? []);
  const rest = told
    .slice(statuses.length)
    .map(({ fact }) => sentence(remark(fact, pronoun), [fact]));
  if (statuses.length === 0) return rest;
  return [
    sentence(
      `This is ${listed(statuses)}.`,
      opening.map(({ fact }) => fact),
    ),
    ...rest,
  ];
}
