import type { Sentence } from '@chartwren/core';
import { ideasOf, shareWithin } from '../../checks/terms';
import { namesProblem } from '../../findings/format';
import { capitalised, listed, withoutStop } from '../../text/words';
import { hasVerb, LINK, lowered, said, type Pronoun } from './grammar';
import { withVerb } from './observations';
import { partition, runsOf, sentence, type CheckedFact } from './pieces';

const HEDGED =
  /^(?:(?:most |very )?likely|probabl[ey]|possibl[ey]|suspected|presumed|concern for)\b/i;
const LONGEST_HEADING = 60;
/** How a problem stands, said without "this is". */
const STATUS = new RegExp(
  String.raw`^(?:(?:not|still|now|very|most|somewhat|well|\w+ly)[ -])*(?:(?:un)?controlled|managed|stable|improving|improved|worsening|worse|better|flaring|resolving|mild|moderate|severe|benign|new|ongoing|chronic|diagnosed|discovered|healing|unchanged|expected(?= to (?:settle|heal|pass|resolve|improve|clear))|thought|related|due|secondary|caused|consistent|(?:at|above|below) (?:goal|target)|under (?:good )?control|in remission)(?:[.,;]| ${LINK}\b)`,
  'i',
);
const QUALIFIED = /[,;]|\b(?:and|but|not|based|likely|probably|possibly)\b/;
const FARING =
  /^(?:(?:not|still|currently) )?(?:doing|managing|recovering|tolerating)\b/i;

/** True when it says no more than "Likely sinusitis". */
function onlyNames(fact: CheckedFact): boolean {
  if (!namesProblem(fact.kind)) return false;
  const ideas = ideasOf(fact.text);
  const adds = /\b(?:no|not|unlikely|new|persistent)\b/i.test(fact.text);
  const repeats = shareWithin(ideas, ideasOf(fact.problem ?? '')) === 1;
  return !fact.text || (repeats && !adds);
}

/** "Likely strain from lifting" can head its problem, and need not follow it. */
function fullerName(facts: CheckedFact[]): CheckedFact | undefined {
  const sound = facts.filter(({ kind, doubt }) => namesProblem(kind) && !doubt);
  if (sound.some(({ kind }) => kind === 'diagnosis')) return undefined;
  const last = sound.findLast(({ text }) => HEDGED.test(text));
  if (!last || onlyNames(last)) return undefined;
  const { text, problem } = last;
  const isName =
    text.length <= LONGEST_HEADING && !/[,;:]/.test(text) && !hasVerb(text);
  return isName && shareWithin(ideasOf(problem ?? ''), ideasOf(text)) === 1
    ? last
    : undefined;
}

/** A heading keeps the clinician's certainty. */
export function headingOf(name: string, facts: CheckedFact[]): Sentence {
  const naming = facts.filter(({ kind }) => namesProblem(kind));
  const [marked, sound] = partition(naming, ({ doubt }) => doubt);
  const basis = sound.length > 0 ? sound : marked;
  const fuller = fullerName(facts);
  const stated = basis.map((fact) => ({
    ...fact,
    text: fact === fuller || onlyNames(fact) ? fact.text : '',
  }));
  if (basis.length === 0) {
    const { evidence } = sentence(name, facts);
    return { ...sentence(name, []), evidence };
  }
  if (fuller) return sentence(withoutStop(fuller.text), stated);
  if (basis.some(({ kind }) => kind === 'diagnosis'))
    return sentence(name, stated);
  const hedge = basis
    .map(({ text }) => HEDGED.exec(text)?.[0])
    .findLast(Boolean);
  return sentence(`${hedge ?? 'Suspected'} ${lowered(name)}`, stated);
}

/** What a sentence says of its heading, as it would follow "This is". */
function statusOf(fact: CheckedFact): string | undefined {
  if (!fact.problem) return undefined;
  const text = withoutStop(fact.text);
  const [head = ''] = text.split(/[,;]| (?:and|but|to) /);
  if (
    STATUS.test(fact.text) &&
    !hasVerb(head) &&
    !/^\w+ to (?:moderate|severe) /.test(text)
  )
    return lowered(text);
  const [, name = '', link = '', rest = ''] =
    /^(.+?),? (is|from|due to|caused by|given|based on) (.+)$/.exec(text) ?? [];
  const hedge = HEDGED.exec(name)?.[0].toLowerCase() ?? '';
  const isName = name
    .slice(hedge.length)
    .trim()
    .toLowerCase()
    .split(' ')
    .every((word) => fact.problem?.toLowerCase().includes(word));
  if (!name || !isName || !onlyNames({ ...fact, text: name })) return undefined;
  if (link === 'given' || link === 'based on') return `based on ${rest}`;
  if (link === 'is')
    return name.toLowerCase() === fact.problem.toLowerCase() ? rest : undefined;
  if (/suspected|presumed|concern/.test(hedge)) return undefined;
  return `${hedge.replace(/ble$/, 'bly')} ${link} ${rest}`.trim();
}

/** Under "Likely strain", "Likely strain; X-ray is normal." is its second half. */
function remark(fact: CheckedFact, pronoun: Pronoun): string {
  if (FARING.test(fact.text)) return said(pronoun, `is ${lowered(fact.text)}`);
  const [, name = '', rest = ''] = /^(.+?); (.+)$/.exec(fact.text) ?? [];
  const repeats =
    fact.kind === 'suspected' &&
    name.replace(HEDGED, '').trim().toLowerCase() ===
      fact.problem?.toLowerCase();
  return withVerb(repeats && hasVerb(rest) ? capitalised(rest) : fact.text);
}

/** The assessment under a heading, less what only repeats the heading. */
export function assessmentSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  const fuller = fullerName(facts);
  const told = facts
    .filter((fact) => fact !== fuller && !onlyNames(fact))
    .map((fact) => ({ fact, status: statusOf(fact) }));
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
