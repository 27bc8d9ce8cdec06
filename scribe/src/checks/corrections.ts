import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { readAllergies } from '../note/reading/allergies';
import { covers } from '../note/reading/currentDrugs';
import type { DrugAction } from '../note/reading/drugActions';
import { drugActionsOf, type Claim } from './claim';
import { contextAt } from './context';
import { scheduleIn } from './rules/frequency';
import { movesDose } from './rules/heldDrug';
import { withoutPartAt } from './rules/listItems';
import { textIn } from './talk/passage';
import { COUNTED, findQuantities, type Quantity } from './talk/quantities';
import { OWNS_A_SLIP, SECOND_THOUGHT } from './talk/retractions';
import { ideasOf, shareWithin, SYMPTOMS, termsIn, type Term } from './terms';

/** What a later claim leaves of an earlier one; undefined if it has no bearing. */
type Override = (
  earlier: Read,
  later: Read,
  lines: Line[],
) => Claim[] | undefined;

interface Read {
  claim: Claim;
  drugs: DrugAction[];
  allergies: ReturnType<typeof readAllergies>;
  ideas: Set<string>;
  /** The symptoms in it that outweigh an earlier denial. */
  admitted: Term[];
}

const BEGINS = ['start', 'increase', 'decrease', 'continue', 'refill'];
const ENDS = ['stop', 'declined', 'avoid'];
const ROUTE = /\b(?:IV\b|intravenous|inject|infus|topical|inhaled|nasal)/;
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

/** "Declined statin", "No longer takes the water pill". */
function endsItsClass(old: DrugAction, { fact }: DrugAction): boolean {
  if (old.action === 'takes')
    return fact.text.startsWith('No longer takes the ');
  // To refuse steroid injections is not to refuse prednisone.
  const route = ROUTE.exec(fact.text.split(';')[0] ?? '')?.[0];
  if (route && !old.fact.text.includes(route)) return false;
  return old.action === 'start' && /^(?:Declined|Do not start)/.test(fact.text);
}

/** True when the later action undoes the earlier one, whatever their doses. */
function reverses(
  old: DrugAction,
  next: DrugAction,
  isCorrection: boolean,
): boolean {
  const isOutright = !/\d|\b(?:after|before|when|until|if|while)\b/.test(
    next.directions,
  );
  if (next.fact.kind === 'medication') {
    return (
      old.action !== next.action &&
      (next.action === 'takes' ? isCorrection : isOutright)
    );
  }
  if (ENDS.includes(next.action)) {
    return (
      isOutright &&
      (old.action === 'start' ||
        (next.action === 'stop' && BEGINS.includes(old.action)))
    );
  }
  if (ENDS.includes(old.action))
    return (
      BEGINS.includes(next.action) && isCorrection && old.name === next.name
    );
  return (
    old.action === 'continue' && movesDose(next.action) && old.dose !== null
  );
}

function isRedosed(old: DrugAction, next: DrugAction): boolean {
  const [before, after] = [old, next].map(
    ({ dose }) => findQuantities(dose ?? '')[0],
  );
  if (!before || !after || before.value === after.value) return false;
  // "1 tablet" says nothing against "50 mg".
  const isCount = ({ dose }: DrugAction, { end }: Quantity) =>
    COUNTED.test(dose?.slice(end) ?? '');
  if (isCount(old, before) !== isCount(next, after)) return false;
  return !before.unit || !after.unit || before.unit === after.unit;
}

/** One order with two schedules: a correction settles which, or a person does. */
function rescheduled(
  claim: Claim,
  old: DrugAction,
  next: DrugAction,
  isCorrection: boolean,
): Claim[] | undefined {
  const [before, after] = [old, next].map(({ directions }) =>
    scheduleIn(directions),
  );
  const isSameOrder = old.action === next.action && old.name === next.name;
  if (!isSameOrder || !old.frequency || !before || !after || before === after)
    return undefined;
  if (isCorrection && (after !== 'daily' || !before.endsWith('daily')))
    return [
      {
        ...claim,
        text: claim.text.replace(old.frequency, after),
        last: Math.max(claim.last, ...next.fact.evidence),
      },
    ];
  // "Every day" is also said of what is taken twice a day.
  if (after === 'daily' && before.endsWith('daily')) return undefined;
  return [{ ...claim, doubt: `"${after}" was also heard for ${old.name}.` }];
}

const laterDrug: Override = ({ claim, drugs }, later, lines) => {
  const [old, another] = drugs;
  const next = later.drugs.find(
    ({ drug }) => drug && old?.drug && covers(drug, old.drug),
  );
  if (!old || !next || another || claim.kind !== later.claim.kind)
    return undefined;
  if (next.drug?.kind === 'class' && old.drug?.kind !== 'class')
    return endsItsClass(old, next) ? [] : undefined;
  const between = textIn(lines, { first: claim.last, last: later.claim.last });
  const isCorrection = later.claim.corrects || SECOND_THOUGHT.test(between);
  if (reverses(old, next, isCorrection)) return [];
  if (!isRedosed(old, next))
    return rescheduled(claim, old, next, OWNS_A_SLIP.test(between));
  const isSameAction = old.action === next.action;
  if (isCorrection)
    return isSameAction ||
      [old, next].every(({ action }) => BEGINS.includes(action))
      ? []
      : undefined;
  if (!isSameAction || old.frequency !== next.frequency) return undefined;
  return [{ ...claim, doubt: `${next.dose} was also heard for ${old.name}.` }];
};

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
const OVERRIDES = [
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
