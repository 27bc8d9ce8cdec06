import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { readAllergies } from '../note/reading/allergies';
import { covers } from '../note/reading/currentDrugs';
import { drugActionsOf, type Claim } from './claim';
import { contextAt } from './context';
import { laterDrug, type OfDrugs } from './drugCorrections';
import { withoutPartAt } from './rules/listItems';
import { ideasOf, shareWithin, SYMPTOMS, termsIn, type Term } from './terms';

/** What a later claim leaves of an earlier one; undefined if it has no bearing. */
type Override = (
  earlier: Read,
  later: Read,
  lines: Line[],
) => Claim[] | undefined;

interface Read extends OfDrugs {
  allergies: ReturnType<typeof readAllergies>;
  ideas: Set<string>;
  /** The symptoms in it that outweigh an earlier denial. */
  admitted: Term[];
}

const ONE_OCCASION =
  /^(?:Took|Used|(?:Has|Did) not (?:take|use)[nd]?)\b(?!.*\b(?:last (?!night)|final|until|since|stopp|finish)).*\b(?:this morning|today|last night|yesterday)\b/;

/** One dose, taken or missed, does not say that the drug is over. */
function asEvent(claim: Claim): Claim {
  return claim.kind === 'medication' && ONE_OCCASION.test(claim.text)
    ? { ...claim, kind: 'story' }
    : claim;
}

function admittedIn({ kind, text, corrects }: Claim): Term[] {
  if (kind !== 'story') return [];
  return termsIn(text, ...(corrects ? SYMPTOMS : ['red flag'])).flatMap(
    ({ term, start, end }) => {
      const { negated, past } = contextAt(text, start, end);
      return negated || past ? [] : term;
    },
  );
}

function read(claim: Claim): Read {
  return {
    claim,
    drugs: drugActionsOf(claim).filter(
      ({ action, drug }) => drug && action !== 'mentioned',
    ),
    allergies:
      claim.kind === 'allergy'
        ? readAllergies([{ ...claim, evidence: [] }])
        : [],
    ideas: ideasOf(claim.text),
    admitted: admittedIn(claim),
  };
}

const laterAllergy: Override = (earlier, later) => {
  const [old, another] = earlier.allergies;
  if (!old || another) return undefined;
  const isSame = ({ substance }: typeof old) =>
    substance.toLowerCase() === old.substance.toLowerCase() ||
    (later.claim.corrects &&
      findDrugs(old.substance).some((wide) =>
        findDrugs(substance).some((drug) => covers(wide, drug)),
      ));
  const overturns = later.allergies.some((next) =>
    old.status === 'noneKnown'
      ? next.status === 'allergy' &&
        !/other|food/.test(earlier.claim.text) &&
        findDrugs(next.substance).length > 0
      : isSame(next) &&
        (next.status !== old.status || !old.reaction) &&
        !(old.status === 'intolerance' && next.status === 'denied'),
  );
  return overturns ? [] : undefined;
};

/** A symptom that was denied, and then admitted after all. */
const laterAdmission: Override = ({ claim }, later) => {
  if (claim.kind !== 'negative' || later.admitted.length === 0)
    return undefined;
  const denied = termsIn(claim.text, ...SYMPTOMS).find(
    ({ term, start, end }) =>
      later.admitted.includes(term) &&
      /(?:Denies|,|or) $/.test(claim.text.slice(0, start)) &&
      /^(?:[,.]| or)/.test(claim.text.slice(end)),
  );
  if (!denied) return undefined;
  const rest = withoutPartAt(claim.text, denied.start);
  return rest ? [{ ...claim, text: rest }] : [];
};

const laterRefusal: Override = ({ claim, ideas }, later) => {
  if (claim.kind !== 'plan' || later.claim.kind !== 'plan') return undefined;
  if (!/^(?:Order|Refer|Schedule|Start|Administered)\b/.test(claim.text))
    return undefined;
  const refused =
    /^(?:Declined|No|Do not \w+) (.+?)(?:[;,.]| because| for | due | today)/.exec(
      later.claim.text,
    )?.[1];
  if (
    !refused ||
    (!later.claim.corrects && !later.claim.text.startsWith('Declined'))
  )
    return undefined;
  if (shareWithin(ideasOf(refused), ideas) < 1) return undefined;
  const text = claim.text.replace(
    /(?<!vaccine|shot) and (\w+) (vaccine|shot)s?\b/,
    ' $2 and $1 $2',
  );
  const at = text.toLowerCase().indexOf(refused.toLowerCase());
  const rest =
    at > 0 && / and /.test(text) ? withoutPartAt(text, at) : undefined;
  return rest ? [{ ...claim, text: rest }] : [];
};

/** The writer said that it corrects something: the likest claim of its kind. */
function correctedBy(later: Read, standing: Read[]): Read | undefined {
  const { corrects, kind, text } = later.claim;
  if (!corrects || (later.allergies.length > 0 && !/\bnot (?!an? )/.test(text)))
    return undefined;
  const subject = ({ ideas }: Read) =>
    new Set(
      [...ideas].filter(
        (idea) =>
          !/^(?:\d|left$|right$|mg$|dai$|week$|month$|year$)/.test(idea),
      ),
    );
  const likeness = (earlier: Read) =>
    shareWithin(subject(earlier), subject(later));
  const verb = (words: string) => (kind === 'plan' ? words.split(' ')[0] : '');
  return standing
    .filter(
      (earlier) =>
        earlier.claim.kind === kind &&
        verb(earlier.claim.text) === verb(text) &&
        likeness(earlier) > 0.6,
    )
    .filter(
      (earlier) =>
        earlier.drugs.length === 0 ||
        /\d/.test(text) ||
        !/\d/.test(earlier.claim.text),
    )
    .sort((a, b) => likeness(a) - likeness(b))
    .at(-1);
}

/** A drug named only for the reaction that it causes is not taken. */
const namedAsAllergy: Override = ({ claim, drugs: [taken] }, later) => {
  const isSameTalk =
    claim.kind === 'medication' && later.claim.first <= claim.last;
  const isAllergen = later.allergies.some(
    ({ status, substance }) =>
      status === 'allergy' && substance === taken?.name,
  );
  return isSameTalk && isAllergen && taken?.action === 'takes' ? [] : undefined;
};

const OVERRULED = ['medication', 'allergy', 'negative', 'plan'];
const OVERRIDES: Override[] = [
  namedAsAllergy,
  laterDrug,
  laterAllergy,
  laterAdmission,
  laterRefusal,
];

const leftOf: Override = (earlier, later, lines) => {
  if (!OVERRULED.includes(earlier.claim.kind)) return undefined;
  for (const override of OVERRIDES) {
    const left = override(earlier, later, lines);
    if (left) return left;
  }
  return undefined;
};

/** Corrections and refusals win over what was said before them. */
export function applyCorrections(claims: Claim[], lines: Line[]): Claim[] {
  const standing: Read[] = [];
  for (const later of claims.map(asEvent).map(read)) {
    // What is itself in doubt overturns nothing.
    if (!later.claim.doubt) {
      const corrected = correctedBy(later, standing);
      for (let at = standing.length - 1; at >= 0; at--) {
        const earlier = standing[at]!;
        const left = earlier === corrected ? [] : leftOf(earlier, later, lines);
        if (left) standing.splice(at, 1, ...left.map(read));
      }
    }
    standing.push(later);
  }
  return standing.map(({ claim }) => claim);
}
