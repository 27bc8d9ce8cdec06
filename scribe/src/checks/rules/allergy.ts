import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { readAllergies, type Allergy } from '../../note/reading/allergies';
import { covers } from '../../note/reading/currentDrugs';
import { stemsOf } from '../../text/words';
import { isQuestion } from '../context';
import { storyOf } from '../talk/allergyStory';
import { answerTo, isNo } from '../talk/answers';
import {
  around,
  isClinician,
  linesIn,
  only,
  stemsIn,
  textIn,
  widened,
} from '../talk/passage';
import { sideEffects } from '../talk/reactions';
import { spokenDrugs } from '../talk/spokenDrugs';
import { SYMPTOMS, termsIn } from '../terms';
import { firstFault, GUESSED, type Check, type Fault } from './fault';

const NOT_AN_ALLERGY =
  /(?:\bnot|n't) (?:(?:really|actually|truly|an?|true|real|actual|make|mean|call|count|label|consider|say|list|going (?:in|down)|as|the same|that|it|you|you're|him|her) )*allerg|\boff (?:of )?(?:the|your|his|her) allergy list|'s no allergy|\bno allergy (?:there|here|at all)|\bside effect|\bintoleran/i;
const IS_AN_ALLERGY =
  /\bnot (?:just )?a side effect|(?<!(?:not|n't) a )\b(?:real|true) (?:one|allergy)|\?$/i;
const CLEARED =
  /(?:\bnot|n't|never been|no longer) allergic|\b(?:s?he's|i'm) not\b(?=[,.]|$)|\b(?:no|never had (?:an?|any)|without (?:an?y? )?) ?(?:trouble|problems?|issues?|reactions?)\b|(?<!n't |not )\btolerate|(?:\b(?:is|are|was|do|did)|'s|'m) (?:just |always |been )*(?:fine|okay)\b|\bnever\b/i;
const HARM =
  /(?<!not |n't |been |longer )\ballergic\b|\b(?:hives|rash|welts|sw[eo]ll\w*|anaphyl\w+|throat|blister\w*|itch\w*|puffed)\b/i;
const REACTED =
  /allerg(?!ist)|react|tolera|side effect|\b(?:g[ai]ves?|ma[dk]es?|caus\w+|can(?:'t|not)|couldn't|agree|had to|sick|happen\w*)\b/i;
const HAY_FEVER =
  /\b(?:how (?:are|have)|for) (?:the |your |his |her |my |those )?allergies(?=.*\?)/i;
const REACH = 12;

/** The statement that last names the substance, or the answer if it was asked about. */
function lastWordOn(
  { substance }: Allergy,
  finding: Finding,
  lines: Line[],
): string | undefined {
  const [stem = ''] = stemsOf(substance).sort((a, b) => b.length - a.length);
  const [index, line] =
    linesIn(lines, finding).findLast(([at]) =>
      stemsIn(lines, { first: at, last: at }).has(stem),
    ) ?? [];
  if (index === undefined || !line) return undefined;
  if (!isQuestion(line.text)) {
    return line.text
      .split(/\bbut\b|;|, (?=just|only|s?he does)/)
      .findLast((clause) => stemsOf(clause).includes(stem));
  }
  if (/\b(?:besides|other than|apart from|except)\b/i.test(line.text))
    return undefined;
  const reply = answerTo(lines, index);
  const answer = reply ? textIn(lines, reply) : '';
  return /allerg|react|trouble|problem/i.test(line.text) && isNo(answer)
    ? 'not allergic'
    : answer;
}

/** The line where someone calls the reaction to this drug a side effect. */
function verdictOn(
  { substance }: Allergy,
  finding: Finding,
  lines: Line[],
): number | undefined {
  const [drug] = findDrugs(substance);
  const span = around(finding, 0, REACH);
  const said = spokenDrugs(lines, span).filter(
    (it) => !drug || covers(drug, it.drug) || !covers(it.drug, drug),
  );
  return linesIn(lines, span).find(([index, { text }]) => {
    const at = text.search(NOT_AN_ALLERGY);
    if (
      !drug ||
      at < 0 ||
      IS_AN_ALLERGY.test(text) ||
      (index > finding.last && !isClinician(lines, index))
    )
      return false;
    const subject =
      said.findLast((it) => it.index === index && it.drug.start < at) ??
      said.findLast((it) => it.index < index);
    const rivals = said.filter(
      (it) => it.index === subject?.index && it.index < index,
    );
    return subject && [subject, ...rivals].every((it) => covers(drug, it.drug));
  })?.[0];
}

/** Only the clinician names the drug, to order it, and no reaction is told in reply. */
function isOnlyPrescribed(substance: string, lines: Line[]): boolean {
  const [drug] = findDrugs(substance);
  const said = spokenDrugs(lines, { first: 0, last: lines.length }).filter(
    (it) => drug && (covers(drug, it.drug) || covers(it.drug, drug)),
  );
  return (
    said.length > 0 &&
    said.every(({ index, dose, intent }) => {
      const after = textIn(lines, around(only(index), 0, REACH));
      return (
        isClinician(lines, index) &&
        (dose !== null || intent === 'start') &&
        !REACTED.test(after) &&
        !HARM.test(after) &&
        sideEffects(after).length === 0
      );
    })
  );
}

function allergyFault(
  allergy: Allergy,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const { status, substance } = allergy;
  if (status === 'noneKnown') return undefined;
  if (status !== 'denied' && isOnlyPrescribed(substance, lines)) {
    return {
      doubt: `Only a prescription of ${substance} was heard.`,
      mend: HARM.test(textIn(lines, around(finding, 0, 4))) ? undefined : [],
    };
  }
  if (status !== 'denied' && finding.confidence < GUESSED) {
    const [naming, more] = storyOf(substance, finding, lines);
    const isUnnamed =
      !naming &&
      findDrugs(substance).length === 0 &&
      !/allerg/i.test(textIn(lines, finding));
    // "We use nitrile here" names the safe choice.
    const isSubstitute =
      !more &&
      naming?.[1].text
        .toLowerCase()
        .includes(`we use ${substance.toLowerCase()} `);
    if (isUnnamed || isSubstitute)
      return { doubt: `No allergy to ${substance} was heard.`, mend: [] };
  }
  const talk = textIn(lines, around(finding, 4, 4));
  const isSymptom =
    termsIn(
      substance.replace(/^(?:an?|some|feeling)(?: little| bit)? /, ''),
      ...SYMPTOMS,
    )[0]?.start === 0;
  if (
    status !== 'denied' &&
    (isSymptom ||
      !(
        REACTED.test(talk) ||
        HARM.test(talk) ||
        (status === 'intolerance' &&
          sideEffects(textIn(lines, finding)).length > 0)
      ))
  ) {
    return {
      doubt: `No reaction to ${substance} was heard.`,
      mend: isSymptom ? [] : undefined,
    };
  }
  if (status === 'intolerance') return undefined;
  const isVague = /^(?:some|all|any|certain)\b/.test(substance);
  if (isVague && finding.confidence < GUESSED)
    return { doubt: 'No substance was heard.', mend: [] };
  const words = lastWordOn(allergy, finding, lines) ?? '';
  const verdict = verdictOn(allergy, finding, lines);
  if (status === 'denied') {
    const isCleared =
      verdict !== undefined ||
      NOT_AN_ALLERGY.test(textIn(lines, finding)) ||
      CLEARED.test(textIn(lines, finding)) ||
      CLEARED.test(words) ||
      (/\b(?:no|not|passed|negative)\b/i.test(words) && !HARM.test(words));
    return isCleared
      ? undefined
      : { doubt: `An allergy to ${substance} was not heard to be denied.` };
  }
  // "How are your allergies?" asks about hay fever, and is answered with its remedy.
  const cited = textIn(lines, around(finding, 1, 1));
  if (
    HAY_FEVER.test(cited) &&
    findDrugs(substance).length > 0 &&
    !HARM.test(cited) &&
    !REACTED.test(cited.replace(HAY_FEVER, ''))
  )
    return { doubt: `No reaction to ${substance} was heard.`, mend: [] };
  if (verdict !== undefined && !/(?:\bnot|n't) allergic to/i.test(words)) {
    const text = finding.text.replace(
      /^(?:Allergic|Possible allergy) to (?=[^,]*(?:\(|$))(?![^(]* and )/,
      'Intolerance to ',
    );
    return {
      doubt: `The reaction to ${substance} was called a side effect.`,
      mend:
        text === finding.text || CLEARED.test(words)
          ? undefined
          : [widened({ ...finding, text }, verdict)],
    };
  }
  return CLEARED.test(words) && !HARM.test(words)
    ? { doubt: `An allergy to ${substance} was heard as denied.` }
    : undefined;
}

/** An allergy was neither denied nor called a side effect, and a denied one was denied. */
export const checkAllergy: Check = (finding, lines) => {
  if (finding.kind !== 'allergy') return undefined;
  if (
    /^No\b/.test(finding.text) &&
    !/allerg|intoleran|reaction/i.test(finding.text)
  ) {
    return { doubt: 'This is not about allergies.', mend: [] };
  }
  if (
    !/allerg|toleran|tolerat|reaction|nkda/i.test(
      `${finding.text} ${textIn(lines, around(finding, 2, 0))}`,
    )
  ) {
    return {
      doubt: 'This is not about allergies.',
      mend: [{ ...finding, kind: 'story', corrects: false }],
    };
  }
  const denied = /^No (?:known )?allerg\w+ to (.+)/.exec(finding.text)?.[1];
  if (denied && termsIn(denied, ...SYMPTOMS)[0]?.start === 0) {
    const isAsked = /\ballergies[?,]/i.test(
      textIn(lines, around(finding, 2, 0)),
    );
    return {
      doubt: 'A symptom is no allergen.',
      mend: isAsked ? [{ ...finding, text: 'No known allergies.' }] : [],
    };
  }
  const allergies = readAllergies([{ ...finding, evidence: [] }]);
  return firstFault(allergies, (allergy) =>
    allergyFault(allergy, finding, lines),
  );
};
