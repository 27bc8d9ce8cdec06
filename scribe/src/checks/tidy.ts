import { stripMarkup, type FactKind } from '@chartwren/core';
import { findDrugs } from '../drugs/lexicon';
import type { Finding } from '../findings/finding';
import { isFiled, namesProblem } from '../findings/format';
import {
  asSentence,
  capitalised,
  spliced,
  uncapitalised,
  withoutStop,
} from '../text/words';
import { RELATIVE } from './people';
import { sidesOf } from './sides';
import { termsIn } from './terms';

/** Spellings that are misread on a chart, and what to write for them. */
const SAFE_SPELLING: [RegExp, string][] = [
  [/(?<![\w.])\.(?=\d)/g, '0.'],
  [/(?<=\d) ?(?:µg|μg|ug)\b/g, ' mcg'],
  [/(?<=\d) ?(?:IU|U)\b(?!\/)/g, ' units'],
  [/(?<=\d) ?(?:ccs?|mi?ls?)\b/g, ' mL'],
  [/(?<=\d)(?=(?:mg|mcg|mL|mEq)\b)/g, ' '],
  [/(?:\.0+|(\.\d*[1-9])0+)(?= (?:mg|mcg|g|mL|mEq|units?)\b(?!\/d?L))/g, '$1'],
  [
    /\bq\.? ?(\d+(?:-\d+)?)\.? ?(?:h|hrs?|hours?)\b(?:\.(?= [a-z]))?/gi,
    'every $1 hours',
  ],
  [/\bq\.?o\.?d\b/gi, 'every other day'],
  [/\bq\.?d\b/gi, 'daily'],
  [/\bb\.?i\.?d\b/gi, 'twice daily'],
  [/\bt\.?i\.?d\b/gi, '3 times daily'],
  [/\bq\.?i\.?d\b/gi, '4 times daily'],
  [/\b(?:qhs|QHS|HS)\b(?!-)/g, 'at bedtime'],
  [/\bp\.?r\.?n\b/gi, 'as needed'],
  [/(?<=\d) (?=\d+ times\b)/g, ', '],
  [/^D\/C\b/i, 'Stop'],
  [/\bHCTZ\b/gi, 'hydrochlorothiazide'],
  [/\bMTX\b/g, 'methotrexate'],
  [/\bPCN\b/g, 'penicillin'],
  [/\bAPAP\b/g, 'acetaminophen'],
  [/\bnitro\b/gi, 'nitroglycerin'],
];
const PLAINER: [RegExp, string][] = [
  [
    /^Start (?=(?:an? )?(?:ice|heat|rest|brace|humidifier|fluids|sling)\b)/,
    'Advised ',
  ],
  [/^Order refills? (?:of|for) /, 'Refill '],
  [/^Endorse[sd] /, 'Reports '],
  [
    /^Denies no (?=sleep\b|energy|appetite|bowel movement|urine\b)/,
    'Denies lack of ',
  ],
  [/^Denies no /, 'Denies '],
  [/^Possible allergic to /, 'Possible allergy to '],
  [/^(Not allergic to [^(]+) \((?:rash|hives|swelling)[^)]*\)/, '$1'],
  [
    /^Advised (?=(?:ice|elevate|rest|use|wear|take|keep|apply|drink|eat|check) (?:the|an?) )/,
    'Advised to ',
  ],
  [/^Advised to avoid /, 'Avoid '],
  [/^Advised to weigh (?:\w*self )?daily/, 'Advised daily weights'],
  [
    /^(?:(?:the )?patient )?(?:presents|here|comes in)(?: today)? (?:with|for) /i,
    '',
  ],
  [/\bmyself\b(?![^"]*"$)/g, 'self'],
  [/^(?:Is )?(\d+) (year|month|week)s? old\.?$/, '$1-$2-old'],
  [/\b([1-4]) plus\b/g, '$1+'],
  [/^Symptoms: /, ''],
  [/ \((?:\w+ )?allerg(?:y|ic)(?: to \w+)?\)/, ''],
  [/^[:,;] ?/, ''],
  [/,? to see how (?:well )?[\w ]+ (?:is|are) (?:doing|going)\b/, ''],
  [
    /(?<=\b(?:keeps?|wakes?|woke) )(?:one|you|me)(?= up| awake)(?![^"]*"$)/,
    'the patient',
  ],
  [/^Positive for (?=pain|tender)/, ''],
  [/^Contact if /, 'Call if '],
  [/ with (?:you|me)\b(?= on| when|\.)(?<!^Follow.*)(?![^"]*"$)/, ''],
  [/(?<=^(?:If|Call|Return) .*) at that (?:time|point)\b/, ''],
  [/\bdr\. /g, 'Dr. '],
  [/^Family: (?=no )/, ''],
  [/\b([Ff])eeled\b/g, '$1elt'],
  [/\byour\b(?![^"]*"$)/g, 'the'],
];
const HEDGE = /^(?:suspected|possible|probable|likely) /i;
const NAMED_ALLERGY =
  /^((?:pea|tree )?nut|(?:shell)?fish|egg|milk|soy|sesame|bee(?: sting)?|latex|sulfa|\w+cillin|codeine|aspirin|contrast) allergy\.?$/i;
const BOTH_SIDES = /^(?:(?:On b|B)oth sides|Bilateral)\.$/;
const OF_RELATIVE = new RegExp(`^${RELATIVE}: `, 'i');
const INITIALS =
  /\b(?:cbc|[bc]mp|crp|esr|tsh|psa|inr|mri|ct|e[ck]g|egd|copd|uti|chf|gerd|dvt|[ampl]cl)\b/g;
const LOOP =
  /\b((?:an? )?\p{L}{3,}(?: \p{L}+){0,3})(?:(?:,? (?:and|or) |, | )\1\b)+/giu;

function tidyText(written: string): string {
  const plain = stripMarkup(written)
    .replace(/\s+/g, ' ')
    .replace(LOOP, (loop, once: string) =>
      /^(?:more|over|again|less|worse)$/.test(once) ? loop : once,
    );
  const safe = [...SAFE_SPELLING, ...PLAINER].reduce(
    (text, [from, to]) => text.replace(from, to),
    plain,
  );
  const spelled = safe.replace(INITIALS, (letters) => letters.toUpperCase());
  return findDrugs(spelled).reduceRight(
    (text, drug) =>
      drug.name.toLowerCase() === drug.spoken.toLowerCase()
        ? spliced(text, drug, drug.name)
        : text,
    spelled,
  );
}

/** A relative's disease, as opposed to something that the patient may have caught. */
function isFamilyHistory(text: string): boolean {
  return (
    OF_RELATIVE.test(text) &&
    (/\bat age\b|cancer/.test(text) ||
      termsIn(text, 'chronic condition').length > 0)
  );
}

function withAllergyPlaced(text: string, kind: FactKind): string {
  // Whether a complaint is an allergy is what the visit will decide.
  if (kind === 'reason')
    return text.replace(
      /^(?:(?:Possible|Suspected) a|A)llergic (?:reaction )?to /,
      'Symptoms attributed to ',
    );
  const allergen = kind === 'history' && NAMED_ALLERGY.exec(text)?.[1];
  return allergen ? `Allergic to ${allergen.toLowerCase()}` : text;
}

function kindShown({ kind, text, problem }: Finding): FactKind {
  if (/^\d+-\w+-old(?: \w+)?\.$/.test(text)) return 'story';
  if (
    (kind === 'story' || kind === 'negative') &&
    /\b(?:with|to|on) (?:light |deep )?palpation/.test(text)
  )
    return 'exam';
  if (kind === 'history' && /^No known (?:drug )?allergies\.$/.test(text))
    return 'allergy';
  if (kind === 'history' && text.startsWith('Allergic to ')) return 'allergy';
  if ((kind === 'story' || kind === 'history') && isFamilyHistory(text))
    return 'family';
  if (!namesProblem(kind)) return kind;
  if (!problem) return 'reasoning';
  return HEDGE.test(problem) ? 'suspected' : kind;
}

/** A finding in chart spelling, of the kind that its wording shows. None if empty. */
export function tidied(finding: Finding): Finding[] {
  const spelled = tidyText(finding.text);
  const words = withAllergyPlaced(spelled, finding.kind);
  const text = /[\p{L}\d]/u.test(words) ? asSentence(words) : '';
  const name = withoutStop(tidyText(finding.problem ?? ''));
  const heading = isFiled(finding.kind) && /\p{L}/u.test(name) ? name : null;
  const kind = kindShown({ ...finding, text, problem: heading });
  const problem = heading && capitalised(heading.replace(HEDGE, ''));
  if (
    problem &&
    namesProblem(kind) &&
    BOTH_SIDES.test(text) &&
    sidesOf(problem).size === 0
  )
    return [
      {
        ...finding,
        kind,
        text: '',
        problem: `Bilateral ${uncapitalised(problem)}`,
      },
    ];
  const charted = kind === 'exam' ? text.replace(/^Denies /, 'No ') : text;
  return text || namesProblem(kind)
    ? [{ ...finding, kind, text: charted, problem }]
    : [];
}
