import type { Line } from '../findings/finding';
import { namesProblem } from '../findings/format';
import { spelledOut, usualCareOf } from '../note/assembly/problemTable';
import { capitalised } from '../text/words';
import { drugActionsOf, type Claim } from './claim';
import { contextAt, isStated } from './context';
import { recovered } from './recovery/recovered';
import {
  around,
  isClinician,
  lineTerms,
  linesIn,
  only,
  textIn,
} from './talk/passage';
import { whose } from './talk/whose';
import {
  CONDITIONS,
  SYMPTOMS,
  termsIn,
  type Term,
  type TermMention,
} from './terms';

const TREATS = ['start', 'increase', 'continue', 'refill'];
const REACH = 24;
const WELL = /^Healthy(?: [\w-]+){0,2}$(?<!diet|weight|eating|lifestyle)/;
const CHILD =
  /\b(?:baby|infant|newborn|toddler|child|kid|boy|girl|teen\w*|(?:\d+[- ](?:week|month)|(?:1[0-7]|\d)[- ]year)[- ]old)\b/i;

function affirmedIn({ kind, text, doubt }: Claim): Term[] {
  if (doubt || !['reason', 'story', 'history'].includes(kind)) return [];
  return termsIn(text, 'chronic condition').flatMap(({ term, start, end }) =>
    isStated(contextAt(text, start, end), 'past') ? term : [],
  );
}

/** "And the asthma?" takes it as the patient's own. */
function isBroughtUp(text: string, { start, end }: TermMention): boolean {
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

/** A visit that names no problem is about the chronic one that was asked after and has a drug. */
export function withReviewedProblem(claims: Claim[], lines: Line[]): Claim[] {
  if (claims.some(({ kind, problem }) => problem || kind === 'reason'))
    return claims;
  const drugs = claims.flatMap(({ kind, text, doubt }) =>
    !doubt && (kind === 'medication' || kind === 'plan') ? text : [],
  );
  const care = spelledOut(drugs.join(' '));
  for (const [at, line] of lines.entries()) {
    const reviewed = lineTerms(line).find(
      (it) =>
        it.term.group === 'chronic condition' &&
        isBroughtUp(line.text, it) &&
        usualCareOf(it.term.name)?.test(care),
    );
    if (
      !reviewed ||
      !isClinician(lines, at) ||
      whose(lines, at, reviewed.start, reviewed.end)
    )
      continue;
    const problem = capitalised(reviewed.term.name);
    const named = recovered('diagnosis', '', only(at));
    return [...claims, { ...named, problem, doubt: null }];
  }
  return claims;
}

/** "A healthy baby" is the finding of a well-child visit, and no disease. */
export function withWellVisitNamed(claims: Claim[], lines: Line[]): Claim[] {
  const named = claims.find(({ problem }) => WELL.test(problem ?? ''));
  if (!named) return claims;
  const isOfChild = CHILD.test(textIn(lines, around(named, 1, 0)));
  const problem = isOfChild ? 'Well child' : 'Health maintenance';
  return claims.map((claim) =>
    claim.problem === named.problem ? { ...claim, problem } : claim,
  );
}
