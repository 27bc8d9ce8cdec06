import type { Fact } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { RELATIVE } from '../../checks/people';
import { capitalised, withoutStop } from '../../text/words';

export interface FamilyCondition {
  /** As written: "Father", "Maternal aunt"; "Family" when nobody is named. */
  relative: string;
  condition: string;
  /** The relative's age when it began. */
  age: number | null;
  fact: Fact;
}

const WHO = `(?:(?:maternal|paternal|older|younger|birth|both|half|twin) )*${RELATIVE}`;
const WORDINGS = [
  /^(?<relative>[^:]{1,40}): (?<condition>.+)/,
  new RegExp(
    `^(?:family history of )?(?<condition>.+?) in (?:(?:the|his|her|their|an?) )?(?<relative>${WHO})\\b`,
    'i',
  ),
  /family history (?:of|is (?:positive|significant) for) (?<condition>.+)/i,
  /^(?<condition>.+?) (?:runs? )?(?:in the family|on .+ side)/i,
  new RegExp(
    `\\b(?<relative>${WHO}(?: and ${WHO})?) (?:(?:also|has|have|had|with|was diagnosed with) )*(?<condition>.+)`,
    'i',
  ),
];
const AGE =
  /,? \(?(?:diagnosed |onset )?(?:at(?: about| around)?(?: age)?|aged?) (\d{1,3})\b\)?/;
const NOTHING =
  /^(?:no|not|none|(?:is |are |both )?(?:healthy|alive|well|living)|unknown)\b/i;

/** Relatives' conditions. "No family history of…" gives nothing. */
export function readFamilyHistory(facts: Fact[]): FamilyCondition[] {
  return facts.flatMap((fact) => {
    if (fact.kind !== 'family') return [];
    const text = withoutStop(fact.text);
    const parts = WORDINGS.map((wording) => wording.exec(text)).find(Boolean);
    const { relative = 'Family', condition = text } = parts?.groups ?? {};
    const start = text.indexOf(condition);
    if (NOTHING.test(condition) || /^(?:adopted|unsure)/i.test(text)) return [];
    if (contextAt(text, start, start + condition.length).negated) return [];
    const age = AGE.exec(text)?.[1];
    return {
      relative: capitalised(relative),
      condition: condition.replace(AGE, '').replace(/[,;] no\b.*|, not .*/, ''),
      age: age ? Number(age) : null,
      fact,
    };
  });
}
