import type { Line } from '../findings/finding';
import { namesProblem } from '../findings/format';
import { isSymptomName } from '../note/assembly/problemNames';
import { spelledOut, usualCareOf } from '../note/assembly/problemTable';
import { capitalised } from '../text/words';
import { settled } from './checkFindings';
import type { Claim } from './claim';
import { contextAt, isStated } from './context';
import { recovered } from './recovery/recovered';
import { affectedSides } from './sides';
import { isOutsideVisit } from './talk/interruptions';
import { qualifiersIn } from './talk/namings';
import {
  around,
  isClinician,
  lineTerms,
  linesIn,
  only,
  textIn,
} from './talk/passage';
import { whose } from './talk/whose';
import { CONDITIONS, termsIn, type Term } from './terms';
import { isBroughtUp } from './treated';

const DECLARES =
  /\b(?:this is|that's|you have|you've got) (?:[^,.]+, )?(?:an? )?$/i;
const REACH = 6;
const ENDS_NAME = /^(?:[,.?]| (?:on|in|of|is|has|does|needs|been|doing)\b)/;
const KIND_OF = /\b\w{3,}(?:ic|al) $/i;
/** These are no problem without a word that says which, or no disease. */
const TOO_VAGUE =
  /^(?:infection|cancer|tear|strain|sprain|fracture|pregnancy|anaphylaxis|angioedema)$/;
const WOUND = /\b(?:lacerat|slic|gash|wound|cut\b)/i;
const CLOSED =
  /^(?:Performed|Closed|Placed|Applied)\b.*\b(?:stitch|sutur|staple|glue|dermabond|strips)/;
const SURGICAL = /\b(?:remov|excis|biops|incis|surg|operat|ulcer)/i;
const WELL =
  /^Healthy(?:$| (?:[\w-]+ )?(?:baby|infant|newborn|toddler|child|kid|boy|girl|teen\w*|adult|wom[ae]n|m[ae]n|[\w-]+-old)$)/;
const CHILD =
  /\b(?:baby|infant|newborn|toddler|child|kid|boy|girl|teen\w*|(?:\d+[- ](?:week|month)|(?:1[0-7]|\d)[- ]year)[- ]old)\b/i;

function diagnosis(problem: string, at: number, lines: Line[]): Claim[] {
  const found = recovered('diagnosis', '', only(at));
  return settled({ ...found, problem: capitalised(problem) }, lines).filter(
    ({ kind, doubt }) => kind === 'diagnosis' && !doubt,
  );
}

/** The conditions that sound claims of these kinds state. */
function conditionsIn(claims: Claim[], ...kinds: string[]): Set<Term> {
  return new Set(
    claims.flatMap(({ kind, text, doubt }) =>
      doubt || !kinds.includes(kind)
        ? []
        : termsIn(text, ...CONDITIONS).flatMap(({ term, start, end }) =>
            kind === 'family' || isStated(contextAt(text, start, end))
              ? term
              : [],
          ),
    ),
  );
}

/** A heading that only actions gave is a diagnosis if the clinician declared it. */
export function withHeadingsDeclared(claims: Claim[], lines: Line[]): Claim[] {
  const seen = new Set(
    claims.flatMap(({ kind, problem }) => (namesProblem(kind) ? problem : [])),
  );
  return claims.flatMap((claim) => {
    const { problem } = claim;
    if (!problem || seen.has(problem)) return claim;
    seen.add(problem);
    const [at] =
      linesIn(lines, around(claim, REACH, 0)).find(([index, { text }]) => {
        const start = text.toLowerCase().indexOf(problem.toLowerCase());
        return (
          start > 0 &&
          DECLARES.test(text.slice(0, start)) &&
          ENDS_NAME.test(text.slice(start + problem.length)) &&
          isStated(contextAt(text, start, start + problem.length)) &&
          isClinician(lines, index)
        );
      }) ?? [];
    return at === undefined || isSymptomName(problem)
      ? claim
      : [...diagnosis(problem, at, lines), claim];
  });
}

/**
 * A visit with a plan and no problem is about the condition that the clinician
 * speaks of as the patient's, if it was found or has its drug.
 */
export function withVisitProblem(claims: Claim[], lines: Line[]): Claim[] {
  const hasPlan = claims.some(({ kind }) => kind === 'plan');
  if (!hasPlan || claims.some(({ problem }) => problem)) return claims;
  const found = conditionsIn(claims, 'exam', 'result');
  const inherited = conditionsIn(claims, 'family');
  const hasReason = claims.some(({ kind }) => kind === 'reason');
  const care = spelledOut(
    claims
      .flatMap(({ kind, text, doubt }) =>
        !hasReason && !doubt && ['medication', 'plan'].includes(kind)
          ? text
          : [],
      )
      .join(' '),
  );
  const spoken = lines.flatMap((line, at) =>
    lineTerms(line).flatMap((mention) => {
      const { term, start, end } = mention;
      if (!CONDITIONS.includes(term.group) || TOO_VAGUE.test(term.name))
        return [];
      // "The diabetes drug" and "hepatitis B antibody" name something else.
      const endsName = ENDS_NAME.test(line.text.slice(end));
      const isOwn =
        endsName &&
        (found.has(term)
          ? isStated(contextAt(line.text, start, end))
          : term.group === 'chronic condition' &&
            isBroughtUp(line.text, mention) &&
            usualCareOf(term.name)?.test(care));
      if (!isOwn || inherited.has(term) || whose(lines, at, start, end))
        return [];
      if (!isClinician(lines, at) || isOutsideVisit(lines, at)) return [];
      const lead = line.text.slice(0, start);
      const kind = qualifiersIn(lead) || (KIND_OF.exec(lead)?.[0] ?? '');
      return {
        at,
        name: kind + line.text.slice(start, end).replace(/'s$/, ''),
      };
    }),
  );
  const last = spoken.at(-1);
  return last ? [...claims, ...diagnosis(last.name, last.at, lines)] : claims;
}

function placeOfCut(text: string): string[] {
  const clauses = text.split(/ and |[,;]/).filter((it) => WOUND.test(it));
  return clauses.flatMap((clause) =>
    affectedSides(clause).flatMap(({ side, site, end }) => {
      const [digit = ''] =
        /^ (?:index|middle|ring|little)\b/.exec(clause.slice(end)) ?? [];
      return site ? `${side}${digit} ${site}` : [];
    }),
  );
}

/** A visit that closes a cut and names no problem is about that cut. */
export function withClosedWound(claims: Claim[]): Claim[] {
  const told = claims.filter(
    ({ kind, text }) =>
      ['reason', 'story', 'exam'].includes(kind) && WOUND.test(text),
  );
  const closing = claims.find(
    ({ kind, text, doubt }) => kind === 'plan' && !doubt && CLOSED.test(text),
  );
  const [place, another] = new Set(
    told.flatMap(({ text }) => placeOfCut(text)),
  );
  if (!closing || !place || another) return claims;
  if (claims.some(({ problem }) => problem)) return claims;
  if ([closing, ...told].some(({ text }) => SURGICAL.test(text))) return claims;
  const problem = capitalised(`${place} laceration`);
  return [...claims, { ...closing, kind: 'diagnosis', text: '', problem }];
}

/** "A healthy baby" is the finding of a well-child visit, and no disease. */
export function withWellVisitNamed(claims: Claim[], lines: Line[]): Claim[] {
  const named = claims.find(({ problem }) => WELL.test(problem ?? ''));
  if (!named) return claims;
  const isOfChild = CHILD.test(textIn(lines, around(named, 1, 0)));
  const name = isOfChild ? 'Well child' : 'Health maintenance';
  return claims.map((it) =>
    it.problem === named.problem ? { ...it, problem: name } : it,
  );
}
