import type { Line } from '../findings/finding';
import { namesProblem } from '../findings/format';
import { spelledOut, usualCareOf } from '../note/assembly/problemTable';
import { capitalised } from '../text/words';
import { drugActionsOf, type Claim } from './claim';
import { contextAt, isStated } from './context';
import { around, isClinician, lineTerms, linesIn } from './talk/passage';
import {
  CONDITIONS,
  SYMPTOMS,
  termsIn,
  type Term,
  type TermMention,
} from './terms';

const TREATS = ['start', 'increase', 'continue', 'refill'];
const REACH = 24;

function affirmedIn({ kind, text, doubt }: Claim): Term[] {
  if (doubt || !['reason', 'story', 'history'].includes(kind)) return [];
  return termsIn(text, 'chronic condition').flatMap(({ term, start, end }) =>
    isStated(contextAt(text, start, end), 'past') ? term : [],
  );
}

/** "And the asthma?" takes it as the patient's own. */
export function isBroughtUp(
  text: string,
  { start, end }: TermMention,
): boolean {
  return (
    /\b(?:the|your|his|her|another) $/i.test(text.slice(0, start)) &&
    isStated(contextAt(text, start, end), 'asked')
  );
}

/** True unless the heading could be what the drug is for. */
function lacksHome(problem: string | null, spelled: string): boolean {
  if (!problem) return true;
  const care = usualCareOf(problem);
  if (care) return !care.test(spelled);
  return termsIn(problem, ...CONDITIONS, ...SYMPTOMS, 'site').length === 0;
}

/** A chronic condition that the clinician brings up and then treats is a problem of the visit. */
export function withTreatedProblems(claims: Claim[], lines: Line[]): Claim[] {
  const open = new Set(claims.flatMap(affirmedIn));
  for (const { kind, problem } of claims) {
    for (const { term } of termsIn(problem ?? '', 'chronic condition'))
      if (namesProblem(kind)) open.delete(term);
  }
  return claims.flatMap((claim): Claim | Claim[] => {
    const [order] = claim.kind === 'plan' ? drugActionsOf(claim) : [];
    const hasPurpose = / (?:for|to) \D/.test(claim.text);
    if (!order?.drug || !TREATS.includes(order.action) || hasPurpose)
      return claim;
    const spelled = spelledOut(order.name);
    const [at, term] =
      linesIn(lines, around(claim, REACH, 0))
        .filter(([at]) => isClinician(lines, at))
        .flatMap(([at, line]) =>
          lineTerms(line)
            .filter((it) => isBroughtUp(line.text, it))
            .map(({ term }) => [at, term] as const),
        )
        .findLast(([, { group }]) => CONDITIONS.includes(group)) ?? [];
    const isFor =
      term && open.has(term) && usualCareOf(term.name)?.test(spelled);
    if (at === undefined || !isFor || !lacksHome(claim.problem, spelled))
      return claim;
    const filed = { ...claim, problem: capitalised(term.name) };
    const named = { first: at, text: '', doubt: null, confidence: 1 };
    return [{ ...filed, ...named, kind: 'diagnosis' }, filed];
  });
}
