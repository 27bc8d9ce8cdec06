import type { Line } from '../findings/finding';
import { sitesOf, withSideIn } from '../note/assembly/problemNames';
import { capitalised, spliced } from '../text/words';
import type { Claim } from './claim';
import { citing } from './recovery/recovered';
import {
  affectedSides,
  findSides,
  isPaired,
  PAIRED_PART,
  type Side,
} from './sides';
import { around, lineTerms, linesIn, textIn } from './talk/passage';
import { settledSides } from './talk/settledSides';
import { termsIn } from './terms';

/** Diseases of one place, whose names do not say which. */
const LOCAL =
  /^(?:(?:mild|acute|minor|simple|(?:stage|grade) \d|\w+-degree|stress|infected) )*(?:(?:pressure|venous) (?:ulcer|sore)|cellulitis|abscess|(?:osteo)?arthritis|bursitis|tend[io]n(?:itis|opathy)|sprain|strain|fracture|contusion|bruise|laceration|abrasion|wound|burn|lump)$/i;
const REACH = 12;
/** A sentence of these kinds may be of an older trouble on the other side. */
const TELLING = ['story', 'exam', 'result'];
const OF_THE_PAST = ['history', 'family'];

function textsOf(claims: Claim[], ...kinds: string[]): string[] {
  return claims.flatMap(({ kind, doubt, text }) =>
    !doubt && kinds.includes(kind) ? text : [],
  );
}

/** A side that was put right later in the visit is put right in all that came before. */
export function withSidesCorrected(claims: Claim[], lines: Line[]): Claim[] {
  // A side of the past or of a relative corrects nothing of today.
  const past = claims.filter(({ kind }) => OF_THE_PAST.includes(kind));
  const corrections = new Map(
    [...settledSides(lines)].filter(
      ([, { correctedAt = -1 }]) => citing(past, correctedAt).length === 0,
    ),
  );
  const corrected = (text: string, from: number) => {
    const [written, another] = affectedSides(text);
    if (!written || another || written.side === 'bilateral') return text;
    const later = (written.site ? [written.site] : sitesOf(text))
      .map((part) => corrections.get(part))
      .find((it) => (it?.correctedAt ?? -1) >= from);
    return later && later.side !== written.side
      ? capitalised(spliced(text, written, later.side))
      : text;
  };
  const names = new Map<string, string>();
  return claims.map((claim) => {
    const { problem: name, first, kind } = claim;
    if (name && !names.has(name)) names.set(name, corrected(name, first));
    const problem = name && (names.get(name) ?? name);
    const text = corrected(claim.text, first);
    if (text === claim.text || OF_THE_PAST.includes(kind))
      return problem === name ? claim : { ...claim, problem };
    return TELLING.includes(kind)
      ? { ...claim, doubt: claim.doubt ?? 'The side was corrected later.' }
      : { ...claim, problem, text };
  });
}

/** The one place that the examination gives, or else the story, the talk or the complaint. */
function onlyPlace(claims: Claim[], lines: Line[]) {
  const sided = (...kinds: string[]) =>
    textsOf(claims, ...kinds)
      .flatMap(affectedSides)
      .filter(({ site }) => site);
  const complained = textsOf(claims, 'reason')
    .flatMap(sitesOf)
    .filter(isPaired);
  const sources: { side?: Side; site: string | null }[][] = [
    sided('exam'),
    sided('reason', 'story'),
    complained.map((site) => ({ site })),
    [...settledSides(lines).keys()].map((site) => ({ site })),
  ];
  const [place, ...others] = sources.find(({ length }) => length > 0) ?? [];
  const isDisputed = textsOf(claims, 'exam')
    .flatMap(affectedSides)
    .some(({ side, site }) => !site && place?.side && side !== place.side);
  return !isDisputed &&
    others.every(
      ({ side, site }) => side === place?.side && site === place?.site,
    )
    ? place
    : undefined;
}

/** "Cellulitis" is named for its place, when the visit was about just one. */
export function withPlacesNamed(claims: Claim[], lines: Line[]): Claim[] {
  const named = claims.find(({ problem }) => LOCAL.test(problem ?? ''));
  const place = named && onlyPlace(claims, lines);
  if (!named?.problem || !place?.site) return claims;
  const isOnlyProblem = claims.every(
    ({ kind, problem }) =>
      kind !== 'diagnosis' ||
      problem === named.problem ||
      termsIn(problem ?? '', 'chronic condition').length > 0,
  );
  const near = linesIn(lines, around(named, REACH, 0)).flatMap(([, line]) =>
    lineTerms(line).map(({ term }) => term.name),
  );
  const isComplaint =
    settledSides(lines).has(place.site) ||
    textsOf(claims, 'reason').flatMap(sitesOf).includes(place.site);
  const isChronic = termsIn(named.problem, 'chronic condition').length > 0;
  const isNear = near.includes(place.site) || (isComplaint && !isChronic);
  const own = sitesOf(textIn(lines, named));
  const isElsewhere = own.length > 0 && !own.includes(place.site);
  if (!isOnlyProblem || !isNear || isElsewhere) return claims;
  const problem = capitalised(
    `${place.side ?? ''} ${place.site} ${named.problem.toLowerCase()}`.trim(),
  );
  return claims.map((claim) =>
    claim.problem === named.problem ? { ...claim, problem } : claim,
  );
}

/** The one side that was stated for the complaint, and the part that it is of. */
function complaintSide(claims: Claim[]) {
  const reason = claims.find(({ kind }) => kind === 'reason')?.text ?? '';
  const part = reason.toLowerCase().match(PAIRED_PART)?.[0];
  const [place, ...others] = [
    ...textsOf(claims, 'reason', 'story', 'exam').flatMap(affectedSides),
    ...claims.flatMap(({ problem }) => findSides(problem ?? '')),
  ];
  return part &&
    place &&
    (place.site ?? part) === part &&
    others.every(({ side }) => side === place.side)
    ? { part, side: place.side }
    : undefined;
}

/** A problem takes the side that the talk settled on for its part, or the complaint's. */
export function withSidesNamed(claims: Claim[], lines: Line[]): Claim[] {
  const complaint = complaintSide(claims);
  const sideOf = (name: string) => {
    const [settled] = sitesOf(name).flatMap(
      (it) => settledSides(lines).get(it) ?? [],
    );
    const part = name.toLowerCase().match(PAIRED_PART)?.[0];
    return (
      settled ?? (part && part === complaint?.part ? complaint : undefined)
    )?.side;
  };
  return claims.map((claim) => {
    const { problem } = claim;
    if (!problem || findSides(problem).length > 0) return claim;
    const side = sideOf(problem);
    return side ? { ...claim, problem: withSideIn(problem, side) } : claim;
  });
}
