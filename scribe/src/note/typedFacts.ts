import {
  ASSESSMENT_PLAN_KINDS,
  sectionKinds,
  type Fact,
  type FactKind,
} from '@chartwren/core';
import { contextAt } from '../checks/context';
import { RELATIVE } from '../checks/people';
import { CONDITIONS, termsIn } from '../checks/terms';
import { findDrugs } from '../drugs/lexicon';
import { capitalised, withoutStop } from '../text/words';
import { shapeOf } from './assembly/grammar';
import { readDosing } from './reading/dosing';

/** Where a typed sentence stands. */
export interface Place {
  /** The kinds that its section, or the labelled part of it, holds. */
  kinds: FactKind[];
  /** The problem that it is under. */
  problem: string | null;
  /** It opens a numbered line. */
  numbered: boolean;
}

const LABELLED = /^([A-Za-z][A-Za-z &/-]{0,40}):\s*/;
const HEDGE =
  /^(?:\?|(?:most |very )?likely|probabl[ey]|possibl[ey]|suspect(?:ed)?|presumed|concern for|rule out|r\/o|consistent with|query)\s*|[ ,(]+(?:suspected|likely|probable|possible)\)?$|\?$/gi;
const ACTION =
  /^(?:(?:i|we|(?:s?he|the patient) was)(?: also)? )?(?:(?:will|to|please|do not|don't) )?(?:(?:re)?start|begin|add|stop|discontinue|d\/c|hold|continue|resume|increase|decrease|reduce|taper|switch|change|refill|prescribe|rx|order|check|recheck|obtain|repeat|refer|schedule|administer|perform|give|gave|advise|counsel|recommend|avoid|discuss|consider|decline|follow|f\/u|rtc|return|seek|call|if|take|use|apply|try)(?:e?d|ped|red)?\b/i;

/** The first that matches, among the kinds that the place may hold. */
const WORDINGS: [FactKind, RegExp][] = [
  [
    'family',
    new RegExp(
      `^(?:no )?family history|^(?:\\w+ )?${RELATIVE}\\b(?! (?:reports|says|states|notes))`,
      'i',
    ),
  ],
  [
    'allergy',
    /\b(?:allergic to|allerg(?:y|ies)\b(?! (?:symptoms|shots|test))|intoleran\w+ (?:to|of)|nkda)/i,
  ],
  [
    'medication',
    /^(?:(?:he|she|patient|the patient|pt|also|still|currently|is|has been|no longer|not) )*(?:takes|taking|uses|using|on|stopped|started)\b/i,
  ],
  ['history', /\b(?:history of|h\/o|hx of|diagnosed with|s\/p|status post)\b/i],
  ['negative', /^(?:(?:he|she|patient|the patient|pt|also) )*(?:denies|no)\b/i],
  ['social', /\b(?:smok\w+|tobacco|alcohol|drinks|vap\w+|works as|lives)\b/i],
];

/** The kinds that a label such as "Meds:" stands for; none for other words. */
export function labelKinds(text: string): FactKind[] {
  const title = LABELLED.exec(text)?.[1];
  if (!title || new RegExp(`^(?:\\w+ )?${RELATIVE}$`, 'i').test(title))
    return [];
  if (termsIn(title, ...CONDITIONS).length + findDrugs(title).length > 0)
    return [];
  return sectionKinds({ title, instruction: '' });
}

/** Under "Review of systems:", a label such as "Respiratory:" is no examination. */
export function namesSystem(own: FactKind[], above: FactKind[]): boolean {
  return own.includes('exam') && above.join() === 'negative';
}

/** "Likely gout, left foot - improving" is a name, a certainty and a remark. */
function problemFact(text: string): Fact {
  const [, head = text, remark = ''] =
    /^(.+?)(?::| [-–—] |;|, (?!left|right|bilateral|type|stage|suspected|likely|probable|possible))(.*)$/.exec(
      withoutStop(text),
    ) ?? [];
  const name = capitalised(withoutStop(head).replace(HEDGE, '').trim());
  const [term] = termsIn(text, ...CONDITIONS);
  const context = contextAt(
    text,
    term?.start ?? head.length,
    term?.end ?? head.length,
  );
  if (context.negated || /\bruled out\b/i.test(head)) {
    return { kind: 'reasoning', text, problem: null, evidence: [] };
  }
  const isHedged =
    name.length < withoutStop(head).length || /\bv(?:ersu)?s\b/i.test(head);
  return isHedged
    ? { kind: 'suspected', text, problem: name, evidence: [] }
    : {
        kind: 'diagnosis',
        text: capitalised(remark.trim()),
        problem: name,
        evidence: [],
      };
}

function startsWithDrug(text: string): boolean {
  const [drug] = findDrugs(text);
  return drug?.start === 0;
}

function decisionFacts(
  text: string,
  { problem, numbered, kinds }: Place,
): Fact[] {
  const fact = (kind: FactKind) => [{ kind, text, problem, evidence: [] }];
  if (ACTION.test(text) || startsWithDrug(text)) return fact('plan');
  const [condition] = termsIn(text.replace(HEDGE, ''), ...CONDITIONS);
  const opensWithName =
    condition !== undefined &&
    (condition.start === 0 || shapeOf(text) === 'noun');
  if (numbered || (!problem && opensWithName && kinds.includes('diagnosis'))) {
    const named = problemFact(text);
    const under = { kinds, problem: named.problem, numbered: false };
    const isAction =
      named.kind === 'diagnosis' && findDrugs(named.text).length > 0;
    return isAction
      ? [{ ...named, text: '' }, ...decisionFacts(named.text, under)]
      : [named];
  }
  return fact(
    findDrugs(text).length > 0 || !kinds.includes('reasoning')
      ? 'plan'
      : 'reasoning',
  );
}

function toldKind(text: string, kinds: FactKind[]): FactKind {
  const [only] = kinds;
  if (only && kinds.length === 1 && only !== 'story') return only;
  if (kinds.includes('exam') && !kinds.includes('story')) {
    return termsIn(text, 'test').length > 0 ? 'result' : 'exam';
  }
  const [drug] = findDrugs(text);
  const worded = WORDINGS.find(
    ([kind, wording]) => wording.test(text) && (kind !== 'medication' || drug),
  );
  if (worded) return worded[0];
  if (drug?.start === 0 && readDosing(text.slice(drug.end)).dose)
    return 'medication';
  return kinds.includes('story') ? 'story' : (only ?? 'story');
}

/** Reads what a clinician typed into facts, so that lists and codes follow it. */
export function typedFacts(typed: string, place: Place): Fact[] {
  const own = labelKinds(typed);
  const text = own.length > 0 ? typed.replace(LABELLED, '') : typed;
  const kinds =
    own.length > 0 && !namesSystem(own, place.kinds) ? own : place.kinds;
  const decided = kinds.filter((kind) => ASSESSMENT_PLAN_KINDS.includes(kind));
  const isDecision =
    decided.length > 0 &&
    (decided.length === kinds.length ||
      place.numbered ||
      place.problem !== null ||
      ACTION.test(text));
  if (!/[\p{L}\d]/u.test(text)) return [];
  if (isDecision) return decisionFacts(text, { ...place, kinds });
  return [{ kind: toldKind(text, kinds), text, problem: null, evidence: [] }];
}
