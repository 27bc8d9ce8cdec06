import type { Finding, Line } from '../findings/finding';
import { namesProblem } from '../findings/format';
import type { Claim } from './claim';
import { faultsOf } from './faults';
import { around } from './talk/passage';
import { tidied } from './tidy';

const MOST_REPAIRS = 6;

/** A repair is checked like any finding. What cannot be repaired is marked. */
export function settled(finding: Finding, lines: Line[], repairs = 0): Claim[] {
  const faults = faultsOf(finding, lines);
  const mend = faults.find((fault) => fault.mend)?.mend;
  if (!mend || repairs === MOST_REPAIRS) {
    return [{ ...finding, doubt: faults[0]?.doubt ?? null }];
  }
  return mend
    .flatMap(tidied)
    .flatMap((next) => settled(next, lines, repairs + 1));
}

/** A heading that no diagnosis gave must still be one that the talk bears out. */
function heading(finding: Finding, lines: Line[]): string | null {
  const span = around(finding, 3, 0);
  const [claim] = settled(
    { ...finding, ...span, kind: 'suspected', text: '' },
    lines,
  );
  return !claim || claim.doubt ? null : claim.problem;
}

/** Each finding repaired, dropped or marked, in the order of the talk. */
export function checkFindings(findings: Finding[], lines: Line[]): Claim[] {
  const headings = new Map<string, string | null>();
  return findings
    .filter(
      ({ first, last }) => 0 <= first && first <= last && last < lines.length,
    )
    .flatMap(tidied)
    .flatMap((finding) => {
      const claims = settled(finding, lines);
      const { problem: written } = finding;
      if (!written) return claims;
      if (namesProblem(finding.kind)) {
        headings.set(
          written,
          claims[0]?.problem ?? headings.get(written) ?? null,
        );
        return claims;
      }
      if (!headings.has(written))
        headings.set(written, heading(finding, lines));
      const problem = headings.get(written) ?? null;
      return claims.map((claim) => ({ ...claim, problem }));
    });
}
