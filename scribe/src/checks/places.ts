import type { Line } from '../findings/finding';
import { capitalised, uncapitalised } from '../text/words';
import type { Claim } from './claim';
import { findSides, PAIRED_PART } from './sides';
import { around, lineTerms, linesIn } from './talk/passage';
import { termsIn } from './terms';

/** Diseases of one place, whose names do not say which. */
const LOCAL =
  /^(?:cellulitis|abscess|(?:osteo)?arthritis|bursitis|tend[io]nitis|sprain|strain|fracture|contusion|laceration)$/i;
const UNAFFECTED =
  /\b(?:no|denies|normal|fine|good|better|resolved|(?<!since )last (?:year|month))\b/i;
const REACH = 12;

function affectedSides(claims: Claim[]) {
  return claims
    .filter(
      ({ kind, doubt }) => !doubt && ['reason', 'story', 'exam'].includes(kind),
    )
    .flatMap(({ text }) => text.split(/[;,]/))
    .filter((text) => !UNAFFECTED.test(text))
    .flatMap(findSides);
}

/** "Cellulitis" is named for its place, when the visit was about just one. */
export function withPlacesNamed(claims: Claim[], lines: Line[]): Claim[] {
  const named = claims.find(({ problem }) => LOCAL.test(problem ?? ''));
  if (!named?.problem) return claims;
  const [place, ...others] = affectedSides(claims).filter(({ site }) => site);
  if (
    !place ||
    others.some(({ side, site }) => side !== place.side || site !== place.site)
  )
    return claims;
  const isOnlyProblem = claims.every(
    ({ kind, problem }) =>
      kind !== 'diagnosis' ||
      problem === named.problem ||
      termsIn(problem ?? '', 'chronic condition').length > 0,
  );
  const isNear = linesIn(lines, around(named, REACH, 0)).some(([, line]) =>
    lineTerms(line).some(({ term }) => term.name === place.site),
  );
  if (!isOnlyProblem || !isNear) return claims;
  const problem = capitalised(
    `${place.side} ${place.site} ${named.problem.toLowerCase()}`,
  );
  return claims.map((claim) =>
    claim.problem === named.problem ? { ...claim, problem } : claim,
  );
}

/** The one side that was stated for the complaint is that of its problem. */
export function withSidesNamed(claims: Claim[]): Claim[] {
  const partOf = (text = '') => text.toLowerCase().match(PAIRED_PART)?.[0];
  const part = partOf(claims.find(({ kind }) => kind === 'reason')?.text);
  const [place, ...others] = [
    ...affectedSides(claims),
    ...claims.flatMap(({ problem }) => findSides(problem ?? '')),
  ];
  if (
    !part ||
    !place ||
    (place.site ?? part) !== part ||
    others.some(({ side }) => side !== place.side)
  )
    return claims;
  return claims.map((claim) => {
    const { problem } = claim;
    if (!problem || partOf(problem) !== part || findSides(problem).length > 0)
      return claim;
    const name = uncapitalised(problem);
    return { ...claim, problem: capitalised(`${place.side} ${name}`) };
  });
}
