import type { Line } from '../findings/finding';
import { namesProblem } from '../findings/format';
import type { Claim } from './claim';
import { GUESSED } from './rules/fault';
import { findSides } from './sides';
import { isClinician, linesIn } from './talk/passage';
import { CONDITIONS, ideasOf, shareWithin, termsIn } from './terms';

const RECAPPED = 0.8;

/** A test or treatment of the side that the visit was not about is marked. */
export function withSidesCompared(claims: Claim[]): Claim[] {
  const sidesIn = (some: Claim[]) =>
    some.flatMap(({ problem, text, kind }) =>
      findSides(`${namesProblem(kind) ? problem : ''}. ${text}`),
    );
  const complaints = sidesIn(claims.filter(({ kind }) => kind === 'reason'));
  const affected = sidesIn(
    claims.filter(({ kind }) => ['reason', 'story', 'history'].includes(kind)),
  );
  return claims.map((claim) => {
    if (
      claim.doubt ||
      !['result', 'plan', 'diagnosis', 'suspected'].includes(claim.kind)
    )
      return claim;
    const [own, another] = sidesIn([claim]);
    const complaint = complaints.find(({ site }) => site && site === own?.site);
    const agrees = affected.some(
      ({ site, side }) =>
        site === own?.site && (side === own?.side || side === 'bilateral'),
    );
    if (
      !complaint ||
      agrees ||
      (another && another.side !== own?.side) ||
      own?.side === 'bilateral'
    )
      return claim;
    return {
      ...claim,
      doubt: `The complaint was of the ${complaint.side} ${complaint.site}.`,
    };
  });
}

/** Where the clinician gave a test's value, the patient's word for it is no result. */
export function withoutRivalValues(claims: Claim[], lines: Line[]): Claim[] {
  const isReadOut = (claim: Claim) =>
    linesIn(lines, claim).some(([at]) => isClinician(lines, at));
  const testIn = ({ kind, text }: Claim) =>
    kind === 'result' && /\d%?\.$/.test(text)
      ? termsIn(text, 'test')[0]?.term
      : undefined;
  const given = new Set(
    claims.filter((claim) => testIn(claim) && isReadOut(claim)).map(testIn),
  );
  return claims.filter(
    (claim) =>
      !given.has(testIn(claim)) ||
      isReadOut(claim) ||
      /\b(?:was|last|prior|previous|home)\b/i.test(claim.text),
  );
}

/** Drops a clinician's retelling of the story, and a denial of what the patient has. */
export function withoutEchoes(claims: Claim[], lines: Line[]): Claim[] {
  const had = ideasOf(
    claims
      .map(({ kind, text, problem }) =>
        kind === 'diagnosis'
          ? problem
          : kind === 'history' && text.startsWith('History of')
            ? text
            : '',
      )
      .join('. '),
  );
  const complaint = ideasOf(
    claims.find(({ kind }) => kind === 'reason')?.text ?? '',
  );
  const told = new Set<string>();
  return claims.filter((claim) => {
    const { kind, text, confidence } = claim;
    const [denied] = text.startsWith('No history of')
      ? termsIn(text, ...CONDITIONS)
      : [];
    if (denied && had.has(denied.term.name) && confidence < GUESSED)
      return false;
    const ideas = ideasOf(text);
    if (kind === 'negative')
      return (
        /\b(?:other|prior|now|today|current)/.test(text) ||
        shareWithin(ideas, complaint) < 1
      );
    if (kind !== 'story' && kind !== 'reason') return true;
    // A denial or a course ("comes and goes") is not told by the symptom's name.
    const addsToIt =
      /^(?:Denies|No)\b/.test(text) ||
      (ideas.size === 1 && !text.startsWith('Reports'));
    const isRetold =
      !addsToIt &&
      kind === 'story' &&
      !claim.corrects &&
      shareWithin(ideas, told) >= RECAPPED &&
      linesIn(lines, claim).every(([at]) => isClinician(lines, at));
    for (const idea of ideas) told.add(idea);
    return !isRetold;
  });
}
