import { ideasOf, shareWithin } from '../../checks/terms';
import { namesProblem } from '../../findings/format';
import { withoutStop } from '../../text/words';
import { hasVerb, LINK, lowered } from './grammar';
import type { CheckedFact } from './pieces';
import { readName } from './problemNames';

export const HEDGED =
  /^(?:(?:most |very )?likely|probabl[ey]|possibl[ey]|suspected|presumed|concern for)\b/i;
/** How a problem stands, said without "this is". */
const STATUS = new RegExp(
  String.raw`^(?:(?:not|still|now|very|most|somewhat|well|\w+ly)[ -])*(?:(?:un)?controlled|managed|stable|improving|improved|worsening|worse|better|flaring|resolving|mild|moderate|severe|benign|new|ongoing|chronic|diagnosed|discovered|healing|unchanged|expected(?= to (?:settle|heal|pass|resolve|improve|clear))|thought|related|due|secondary|caused|consistent|(?:at|above|below) (?:goal|target)|under (?:good )?control|in remission)(?:[.,;]| ${LINK}\b)`,
  'i',
);

/** Under "ACL tear", "anterior cruciate ligament" is "ACL". */
function withInitialsOf(problem: string, text: string): string {
  const [initials] = /\b[A-Z]{3,}\b/.exec(problem) ?? [];
  if (!initials) return text;
  const words = initials.replace(/./g, '$&\\w+ ').trim();
  return text.replace(new RegExp(`\\b${words}`, 'i'), initials);
}

/** True when it says no more than "Likely sinusitis". */
export function onlyNames(fact: CheckedFact): boolean {
  if (!namesProblem(fact.kind)) return false;
  const { sites } = readName(fact.problem ?? '');
  const ideas = ideasOf(
    withInitialsOf(fact.problem ?? '', fact.text.replace(/^Positive for /, '')),
  );
  const adds = /\b(?:no|not|unlikely|new|persistent|doing)\b/i.test(fact.text);
  const repeats =
    shareWithin(
      ideas,
      new Set([...ideasOf(fact.problem ?? ''), ...sites.slice(0, 1)]),
    ) === 1;
  return !fact.text || (repeats && !adds);
}

/** What a sentence says of its heading, as it would follow "This is". */
export function statusOf(fact: CheckedFact): string | undefined {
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
    /^(.+?),? (is|(?:maybe |possibly |probably |likely )?(?:from|due to|caused by)|given|based on) (.+)$/.exec(
      text,
    ) ?? [];
  const hedge = HEDGED.exec(name)?.[0].toLowerCase() ?? '';
  if (!name || hasVerb(name) || !onlyNames({ ...fact, text: name }))
    return undefined;
  // Only the heading of a suspected problem keeps the hedge.
  if (link === 'given' || link === 'based on')
    return hedge && fact.kind !== 'suspected' ? undefined : `based on ${rest}`;
  if (link === 'is')
    return name.toLowerCase() === fact.problem.toLowerCase() ? rest : undefined;
  if (/^(?:maybe|\w+ly) /.test(link))
    return `${link.replace('maybe', 'possibly')} ${rest}`;
  if (/suspected|presumed|concern/.test(hedge)) return undefined;
  return `${hedge.replace(/ble$/, 'bly')} ${link} ${rest}`.trim();
}
