import type { Fact } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { findDrugs, type DrugMention } from '../../drugs/lexicon';
import { withoutStop } from '../../text/words';
import { readDosing, type Dosing } from './dosing';

export type DrugVerb =
  | 'takes'
  | 'start'
  | 'continue'
  | 'refill'
  | 'increase'
  | 'decrease'
  | 'stop'
  | 'hold'
  /** Tried or stopped before this visit, or not taken at all. */
  | 'past'
  /** Refused by the patient, or decided against. */
  | 'declined'
  | 'avoid'
  | 'conditional'
  /** Administered at this visit. */
  | 'given'
  | 'mentioned';

/** After one of these, the drug is not being taken. */
export const OUT_OF_USE: DrugVerb[] = [
  'stop',
  'hold',
  'past',
  'avoid',
  'declined',
];

export interface DrugAction extends Dosing {
  action: DrugVerb;
  /** As it is written in the fact. */
  name: string;
  /** Null for a name that the drug table lacks. */
  drug: DrugMention | null;
  /** All that follows the name: "gel 4 g 4 times daily for 2 weeks". */
  directions: string;
  fact: Fact;
}

/** Of two that start at the same word, the earlier row wins. */
const VERBS: [DrugVerb, string][] = [
  [
    'mentioned',
    'avoid (?:stopp|miss|skipp)ing|no longer needs? to (?:hold|stop|avoid|skip)|(?:while|when|after|before|since|without) (?:tak|us|stopp|start)ing|(?:do not|not to|never(?: to)?) (?:increase|decrease|exceed|stop|skip|miss|double|change|combine|refill)|declined (?:an? |to )?(?:increas|decreas|stop|higher)\\w*|discuss\\w*|order(?:ed)?|refer|schedule|check|requests?|asks?|wants?|allerg\\w+|intoleran\\w+',
  ],
  ['continue', 'no changes? (?:to|in)|continu\\w+|stay on|keep|remain on'],
  [
    'past',
    '(?:no longer|never|previously|formerly|(?:does|has|did|is) not|not|denies)(?: currently| been| yet)? (?:tak\\w+|took|us\\w+|started|tried|filled|picked up|on)|used to take|no longer needs? to (?:take|use)|(?:has |have )?(?:tried|stopped|finished|completed)|quit|took|used|was (?:on|taking|given|prescribed)|received|treated with',
  ],
  [
    'avoid',
    '(?:do not|not to|never|cannot|unable to) (?:take|use)|avoid\\w*(?: taking| using)?|stay off',
  ],
  ['stop', 'no more|stop(?:ping)?|discontinu\\w+|d/c|come off'],
  ['declined', '(?:do|will) not (?:start|give)|declin\\w+|refus\\w+|no'],
  ['hold', '(?:is )?on hold|hold(?:ing)?|pause|skip'],
  ['increase', 'increas\\w+|raise|double|titrate'],
  ['decrease', 'decreas\\w+|reduc\\w+|lower|taper|wean|cut'],
  ['refill', 'refill\\w*|renew\\w*'],
  ['conditional', 'consider\\w*(?: \\w+ing)?|may (?:need|start|add)'],
  ['given', 'administered|performed|gave|given|injected'],
  [
    'takes',
    'takes|uses|applies|injects|receives|carries|taking|using|(?:is|currently|still|remains) on|^on|ran out of',
  ],
  [
    'start',
    '(?:re)?start\\w*|begin|resume|add|initiate|prescribed?|rx|try|trial of|take|use|apply|advised|recommend\\w*|(?:switch|change)\\w* to',
  ],
  ['stop', '(?:switch|change|replace)\\w*(?: from)?'],
];
const VERB = new RegExp(
  VERBS.map(([, words]) => `\\b(${words})\\b`).join('|'),
  'gi',
);

/** A drug after one of these is not what the verb acts on. */
const ASIDE =
  /\b(?:with|while|after|before|for|because|due to|if|when|on|until|(?<!other )than|that|not|to (?!take|use|try)\w+|of (?:the )?effects?|from|but|despite)\b/i;
const JOINED =
  /(?:,|\b(?:and|or|plus|then|such as|like)|[/(])\s*(?:an? |the )?$/i;
const NOT_AGAIN =
  /\b(?:do not|not to|will not|never) (?:restart|resume|go back (?:to|on)) (?:the )?$/i;
const FOR_GOOD = /^ (?:\w+ )?(?:again|any ?more)\W*$/;
const REPLACED =
  /\b(?:instead of|in place of|replac(?:es|ing)|to replace) (?:the )?$/i;
const ONLY_IF =
  /\b(?:(?<!see )if(?! (?:needed|necessary|tolerated))|pending)\b/i;
const UNNAMED =
  /^(?:(?:an?|the|this|that|all|any|no|other|current|same|usual|home|\d+|of) )*(?:medic(?:ation|ine)s?|meds|pills?|tablets?|inhalers|doses?|nothing|it|them)?$|^no\b/i;
const NAME_END =
  /[,;(]|\.$| (?=\d|(?:at|to|for|as|in|on|with|from|every|each|once|twice|daily|nightly|weekly|but|because|almost|most|about|when|maybe|after|\w+ly)\b)/i;
const RELEASE = /\b\w+-(?:release|acting) $/i;
const DOSE_FORM =
  /\b(?:cream|ointment|gel|lotion|drops|spray|inhaler|patch|suppositor|supplement|shampoo|syrup|lozenge|vitamin|tears)/i;

function verbsIn(text: string) {
  return [...text.matchAll(VERB)].map((match) => ({
    verb: VERBS[match.slice(1).findIndex(Boolean)]?.[0] ?? 'mentioned',
    isSwitch: /^(?:switch|change|replace)/i.test(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Only a plan orders anything; elsewhere the same verbs tell the story. */
function inKind(verb: DrugVerb, clause: string, { kind }: Fact): DrugVerb {
  if (verb === 'mentioned') return verb;
  if (kind === 'plan') {
    if (/^(?:Performed|Administered)\b/.test(clause)) return 'given';
    const standing = ['continue', 'avoid', 'declined', 'given'].includes(verb);
    const conditional = standing ? /^\s*if\b/i : ONLY_IF;
    if (conditional.test(clause)) return 'conditional';
    if (verb === 'takes') return 'continue';
    return verb === 'past' && /^stopped/i.test(clause) ? 'stop' : verb;
  }
  if (verb === 'takes' || verb === 'continue') return 'takes';
  if (verb === 'conditional') return 'mentioned';
  if (verb === 'hold') return verb;
  const begun = ['start', 'increase', 'decrease', 'refill'].includes(verb);
  return begun && kind === 'medication' ? 'takes' : 'past';
}

function bareVerb(after: string, { kind }: Fact): DrugVerb {
  const [later] = verbsIn(after.split(/[,;(]| for | to /)[0] ?? '');
  if (later && !['declined', 'takes'].includes(later.verb)) {
    return kind === 'plan' && later.verb === 'past' ? 'stop' : later.verb;
  }
  if (/^\W*(?:was )?(?:declined|refused)/i.test(after)) return 'declined';
  if (kind === 'medication') return 'takes';
  const { dose, frequency } = readDosing(after);
  return kind === 'plan' && (dose ?? frequency) ? 'start' : 'mentioned';
}

function verbFor(
  clause: string,
  drug: DrugMention,
  fact: Fact,
  previous?: { verb: DrugVerb; end: number },
): DrugVerb {
  const lead = clause.slice(0, drug.start);
  if (contextAt(clause, drug.start, drug.end).other) return 'mentioned';
  if (REPLACED.test(lead)) return 'stop';
  if (NOT_AGAIN.test(lead))
    return /^ (?:until|before|for \d)/.test(clause.slice(drug.end))
      ? 'mentioned'
      : 'avoid';
  if (/\bmedications (?:other than|besides|except) $/i.test(lead))
    return 'takes';
  const last = verbsIn(lead).at(-1);
  if (previous && previous.end > (last?.end ?? 0)) {
    const gap = lead.slice(previous.end);
    if (last?.isSwitch && /\b(?:to|with) $/.test(gap)) return 'start';
    return JOINED.test(gap) || !gap.trim() ? previous.verb : 'mentioned';
  }
  if (!last) return bareVerb(clause.slice(drug.end), fact);
  const isTalkedOf = /^\s*(?:discussed|advised that)/i.test(lead);
  if (isTalkedOf || ASIDE.test(lead.slice(last.end))) return 'mentioned';
  // "Never takes albuterol at night" is of a drug that is taken.
  const isOfTiming =
    /^ (?:at|in the|with|before|ahead|on|near|more|regularly|as (?:directed|prescribed)|every|daily)\b/.test(
      clause.slice(drug.end),
    );
  const isLimited =
    last.verb === 'avoid' ||
    (last.verb === 'declined' &&
      /^ (?:with|before) (?:food|milk|meals|alcohol)/.test(
        clause.slice(drug.end),
      )) ||
    (last.verb === 'past' && /\b(?:never|not)\b/i.test(lead));
  if (isLimited && isOfTiming) return 'mentioned';
  if (last.verb === 'declined' && FOR_GOOD.test(clause.slice(drug.end)))
    return 'avoid';
  const isNewDose =
    last.isSwitch && /^[^,;]* to \d/.test(clause.slice(drug.end));
  return isNewDose ? 'continue' : last.verb;
}

/** "From 10 mg to 20 mg daily" is "20 mg daily" from now on. */
function directionsIn(after: string): string {
  return withoutStop(after)
    .replace(
      /^([\d.]*) ?again(?: to(?:day|night))?\b(?: at\b)?|^.*, then resume (?:at )?(?=\d)/,
      '$1',
    )
    .replace(
      /(?<=^\d[\d.]*(?: \w+)?) (?:from .+ )?to (?=daily|every|once|twice|\d times)/,
      ' ',
    )
    .replace(
      /, (?!\d|(?:then|half|one|once|twice|daily|every|as|at|with(?! no)|up to|no more|about|maybe|usually|plus|keeping|(?:in|de)creasing|repeat\w*)\b).*/,
      '',
    )
    .replace(
      /^(?:(?:dose|dosage) )?(?:from )?\d[^,;]*?(?<=[a-z]) to (?=\d)/,
      (old) => (/^(?:dos|from)/.test(old) ? '' : old),
    )
    .replace(
      /^(?:(?:dose|dosage) )?(?:from [\d.]+ )?(?:to|at) (?=\d|once|twice)/,
      '',
    )
    .replace(
      /(?:,? (?:and|or|plus|to|with|then|instead of|in place of)|\()$/,
      '',
    )
    .replace(/^(?:and|or|to|with)$|^[,)] ?/, '')
    .trim();
}

function unlistedDrug(clause: string, fact: Fact): DrugAction[] {
  const [first] = verbsIn(clause);
  const opening = first?.start === 0 ? first : undefined;
  const verb = opening?.verb ?? (fact.evidence.length ? 'mentioned' : 'takes');
  const rest = clause.slice(opening?.end ?? 0).trim();
  const [written = ''] = rest.split(NAME_END);
  const directions = directionsIn(rest.slice(written.length));
  const dosing = readDosing(directions);
  const isDrug =
    fact.kind === 'medication' ||
    (fact.kind === 'plan' &&
      opening &&
      (DOSE_FORM.test(written) ||
        (/m?c?g|units/.test(dosing.dose ?? '') &&
          !/^advised|sodium|salt|fiber|protein|caffeine/i.test(clause))));
  if (!isDrug || verb === 'mentioned' || UNNAMED.test(written)) return [];
  const name = written.replace(/^(?:an?|the) /, '');
  const action = inKind(verb, clause, fact);
  return [{ action, name, drug: null, directions, ...dosing, fact }];
}

function readClause(clause: string, offset: number, fact: Fact): DrugAction[] {
  const drugs = findDrugs(clause);
  if (drugs.length === 0) return offset ? [] : unlistedDrug(clause, fact);
  let previous: { verb: DrugVerb; end: number } | undefined;
  return drugs.map((drug, at) => {
    const verb = verbFor(clause, drug, fact, previous);
    const before = clause.slice(previous?.end ?? 0, drug.start);
    previous = { verb, end: drug.end };
    const leadingDose = /\d[\d.,]* (?:mg|mcg|g|units|mL)(?= (?:of )?$)/.exec(
      before,
    );
    const after = directionsIn(clause.slice(drug.end, drugs[at + 1]?.start));
    const dosing = `${leadingDose?.[0] ?? ''} ${after}`.trim();
    const directions = `${RELEASE.exec(before)?.[0] ?? ''}${dosing}`.trim();
    return {
      action: inKind(verb, clause, fact),
      name: drug.spoken,
      drug: { ...drug, start: drug.start + offset, end: drug.end + offset },
      directions,
      ...readDosing(dosing),
      fact,
    };
  });
}

/** What each fact does with each drug that it names, in the facts' order. */
export function readDrugActions(facts: Fact[]): DrugAction[] {
  return facts
    .filter(({ kind }) => ['medication', 'plan', 'story'].includes(kind))
    .flatMap((fact) =>
      [...fact.text.matchAll(/[^;]+/g)].flatMap((clause) =>
        readClause(clause[0], clause.index, fact),
      ),
    );
}
