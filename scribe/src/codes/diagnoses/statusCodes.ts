import { ASSESSMENT_PLAN_KINDS } from '@chartwren/core';
import { RELATIVE } from '../../checks/people';
import { isAmong } from '../../drugs/drugTable';
import { findDrugs } from '../../drugs/lexicon';
import { capitalised, withoutStop } from '../../text/words';
import { citedSentences } from './asserted';
import { codedFrom, type Coded, type Visit } from './coded';
import { codeName } from './codeName';
import { codingRules, isUnder } from './codingRules';

const OTHER_DRUG_ALLERGY = 'Z88.8';
const SHORT_COURSE = /\bfor \d+ (?:more )?(?:day|week)s?\b|taper|burst|pack/i;
const OF_FAMILY = new RegExp(`\\b(?:famil(?:y|ial)|${RELATIVE})\\b`, 'i');

function longTermDrugCodes({ reading, table }: Visit, codes: Coded[]): Coded[] {
  return codingRules().longTermDrugs.flatMap((rule) => {
    const taken = reading.drugs.find(
      ({ drug, directions }) =>
        drug && isAmong(drug, rule.drugs) && !SHORT_COURSE.test(directions),
    );
    const row = taken && table.row(rule.code);
    if (!row || !codes.some((coded) => isUnder(coded, rule.for))) return [];
    const { name, fact } = taken;
    return { ...row, basis: capitalised(name), evidence: fact.evidence };
  });
}

function allergyCodes({ reading, table }: Visit): Coded[] {
  return reading.allergies.flatMap(({ status, uncertain, substance, fact }) => {
    const [drug] = findDrugs(substance);
    if (!drug || status !== 'allergy' || uncertain) return [];
    const rule = codingRules().drugAllergies.find(({ drugs }) =>
      isAmong(drug, drugs),
    );
    const row = table.row(rule?.code ?? OTHER_DRUG_ALLERGY);
    const basis = `Allergy to ${substance}`;
    return row ? { ...row, basis, evidence: fact.evidence } : [];
  });
}

/** Cancer in the family always bears on care; the rest, if the clinician says so. */
function familyCodes({ reading, utterances, table }: Visit): Coded[] {
  const isWeighed = reading.facts
    .filter(({ kind }) => ['reason', ...ASSESSMENT_PLAN_KINDS].includes(kind))
    .flatMap(({ problem, text, evidence }) => [
      `${problem} ${text}`,
      ...citedSentences(evidence, utterances),
    ])
    .some((text) => OF_FAMILY.test(text));
  const wanted = isWeighed ? /^Z8[0-4]/ : /^Z80/;
  return reading.family.flatMap(({ relative, condition, fact }) =>
    condition.split(/,? and |, /).flatMap((part) => {
      const name = `Family history of ${part}`;
      const basis = `${relative}: ${part}`;
      const matches = codeName({ name }, table);
      return codedFrom(matches, { basis, evidence: fact.evidence }).filter(
        ({ code }) => wanted.test(code),
      );
    }),
  );
}

/** What the plan itself is the reason for: contraception, a vaccine. */
function encounterCodes({ reading, table }: Visit, codes: Coded[]): Coded[] {
  const plans = reading.facts.filter(({ kind }) => kind === 'plan');
  return codingRules().plannedEncounters.flatMap(
    ({ words, drugs, unless = [], code }) => {
      const fact = plans.find(
        ({ text }) =>
          words.test(text) &&
          (!drugs || findDrugs(text).some((drug) => isAmong(drug, drugs))),
      );
      const row = table.row(code);
      if (!fact || !row || codes.some((coded) => isUnder(coded, unless)))
        return [];
      return { ...row, basis: withoutStop(fact.text), evidence: fact.evidence };
    },
  );
}

/** Encounters, long-term drugs, drug allergies and family history. */
export function statusCodes(visit: Visit, codes: Coded[]): Coded[] {
  return [
    ...encounterCodes(visit, codes),
    ...longTermDrugCodes(visit, codes),
    ...allergyCodes(visit),
    ...familyCodes(visit),
  ];
}
