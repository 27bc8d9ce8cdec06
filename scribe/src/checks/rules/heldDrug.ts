import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import type { DrugAction } from '../../note/reading/drugActions';
import { capitalised } from '../../text/words';
import { drugActionsOf } from '../claim';
import { around, FAR, isClinician, only, textIn } from '../talk/passage';
import { spokenDrugs, type Intent, type SpokenDrug } from '../talk/spokenDrugs';
import { firstFault, type Check, type Fault } from './fault';

/** One drug of a finding, beside what was said of it. */
export interface Held {
  finding: Finding;
  lines: Line[];
  written: DrugAction;
  /** Each time that the drug comes up in the cited lines. */
  said: SpokenDrug[];
}

/** The talk from a mention up to the next drug that is another one. */
export function followedBy(
  { lines, finding }: Held,
  { drug, index }: SpokenDrug,
  reach: number,
): string {
  const rest = textIn(lines, {
    first: index,
    last: finding.last + reach,
  }).slice(drug.end);
  return rest.slice(
    0,
    findDrugs(rest).find((next) => !covers(next, drug))?.start,
  );
}

/** A drug that is first named to be prescribed is not the one that is being stopped. */
export function isNewlyOffered(said: SpokenDrug, lines: Line[]): boolean {
  return (
    isClinician(lines, said.index) &&
    (said.intent ? said.intent === 'start' : said.dose !== null) &&
    !spokenDrugs(lines, around(only(said.index), FAR, -1)).some(({ drug }) =>
      covers(drug, said.drug),
    )
  );
}

export function movesDose(action: string): boolean {
  return action === 'increase' || action === 'decrease';
}

/** An order in the writer's wording, from the words that were spoken. */
export function spokenOrder(
  intent: Intent,
  { drug, dose, directions }: SpokenDrug,
): string {
  const order = `${capitalised(intent.replace('rejected', 'no'))} ${drug.spoken}`;
  if (!directions || intent === 'stop' || intent === 'rejected')
    return `${order}.`;
  return `${order}${movesDose(intent) && dose ? ' to' : ''} ${directions}.`;
}

export function forEachDrug(faultOf: (held: Held) => Fault | undefined): Check {
  return (finding, lines) =>
    firstFault(drugActionsOf(finding), (written) => {
      const said = spokenDrugs(lines, finding).filter(
        ({ drug }) => written.drug && covers(written.drug, drug),
      );
      // Two brands of one drug may be given different orders.
      const byName = said.filter(
        ({ drug }) => drug.name === written.drug?.name,
      );
      return faultOf({
        finding,
        lines,
        written,
        said: byName.length > 0 ? byName : said,
      });
    });
}

export function rewritten(
  { finding, written }: Held,
  intent: Intent,
  spoken: SpokenDrug,
): Fault {
  const doubt = `What was said of ${written.name} differs from this.`;
  // Only the plainest sentence is rewritten; a person judges the rest.
  if (
    !/^(?:\w+|Do not start) $/.test(finding.text.slice(0, written.drug?.start))
  )
    return { doubt };
  const told = intent === 'past' ? 'Previously took' : 'Does not take';
  const text =
    finding.kind === 'plan'
      ? spokenOrder(intent, spoken)
      : `${told} ${written.name}.`;
  return { doubt, mend: [{ ...finding, text }] };
}
