import { findTerms } from '../../checks/terms';
import { drugNamed } from '../../drugs/lexicon';
import { lazy, readTable } from '../../tables';

export type Pronoun = 'He' | 'She' | null;

/** What a finding lacks to be a whole sentence. */
export type Shape = 'patientVerb' | 'symptomVerb' | 'state' | 'noun' | 'whole';

const verbs = lazy(
  () =>
    new Map(
      readTable('note/verbs.tsv', ['subject', 'verbs']).flatMap((row) =>
        row.verbs.split(' ').map((verb) => [verb, row.subject] as const),
      ),
    ),
);

const EPONYM =
  /^(?:(?!Daughter|Son|Mother|Father|Wife|Husband|Patient|Today|Athlete|Swimmer)[A-Z][a-z]+'s|Graves|Lyme|Achilles|Pap|Down syndrome|Medicare|Holter|Lisfranc|Colles|Epley|Doppler|Tdap|Dr\b|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day)/;
const ADVERBS =
  /^(?:(?:sometimes|still|usually|previously|currently|recently|occasionally|often|always|never|normally|also|now|only|first|initially|then|rarely|no longer|last(?= (?:saw|took|had|ate|used)))\s)+/;
const STATE =
  /^(?:(?:not|very|more|less|pretty|a (?:bit|little)) )?(?:able|unable|unsure|worried|concerned|scared|afraid|interested|short of breath|(?:right|left)-hand(?:ed| dominant)|\d+ weeks pregnant|pregnant|doing|taking|feeling|trying|using|struggling|tolerating|staying|(?:eating|sleeping|drinking) (?:well|like|normally|poorly|less|more|and))\b/;
/** After a helping verb these are said of the symptom, not of the patient. */
const OF_SYMPTOM =
  /^(?:(?:has|had|does|did|is|was|not|been|much|gotten|getting|gradually|slowly) )+(?:radiat|wors|improv|spread|resolv|persist|present|constant|intermittent|going on|ongoing|chang|grow|hurt|happen|occur|last|sharp|dull|there|painful|itch|bleed|go away|come|moved?(?! the)\b|help|reliev|wake|bother|interfer|affect|increas|locat)|^(?:feels|felt) like|^wakes (?:the patient|from sleep)/;
/** "Coughing produces mucus", "itches a lot". */
const UNLISTED_VERB =
  /^\w+ing (?!and|episodes|spells|fits|problems|sugars|symptoms)\w+[^su]s\b|\w[^su\W]s (?:a|an|the)\b(?! (?:day|week|month|night|year|few|couple))/;
const PLURAL_NOUN =
  /^(?:symptom|episode|problem|issue|change|spell|attack|bout|spot|reading)s$/;
const NOT_A_NOUN =
  /^(?:no|not|none|nothing|when|if|after|before|at|in|on|since|with|without|worse|worst|better|present|about|maybe|probably|possibly|mainly|mostly|otherwise|both|told|seen|stung|bitten|struck|cut|very|too|much|more|less|so|now|still|sick|ill|weak|dizzy|unconscious|irritable|same|\w+ly|\w+ed)\b(?<!belly|daily|decreased|increased|blurred|generalized|reduced|associated|\bred)/;

/** For the middle of a sentence: names and abbreviations keep their capitals. */
export function lowered(text: string): string {
  const [first = ''] = text.split(/[\s,.;(]/);
  const keepsCapital =
    /^.+[A-Z\d]|^[B-Z](?:-|$)/.test(first) ||
    EPONYM.test(text) ||
    drugNamed(first)?.kind === 'brand';
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

export function isVerb(word: string): boolean {
  return verbs().has(word) || /^\w{3,}ed$/.test(word);
}

export function shapeOf(text: string): Shape {
  const bare = text.toLowerCase().replace(ADVERBS, '');
  const [clause = ''] = bare.split(
    /[;(]| (?:that|which|when|if|after|since|while|because) /,
  );
  const [first = '', ...rest] = clause.split(/[^a-z\d'-]+/);
  if (OF_SYMPTOM.test(bare)) return 'symptomVerb';
  if (
    /^(?:started|began) (?:\w+ing|an?|to)\b(?<!morning|evening|during)(?! (?:few|couple|day|week|month|year|while))/.test(
      bare,
    )
  ) {
    return 'patientVerb';
  }
  if (verbs().get(first) === 'patient') return 'patientVerb';
  if (verbs().get(first) === 'symptom') {
    return drugNamed(rest[0] ?? '') ? 'patientVerb' : 'symptomVerb';
  }
  if (rest.some((word) => verbs().has(word))) return 'whole';
  if (STATE.test(bare)) return 'state';
  const mayBeVerb =
    /[^su]s$/.test(first) &&
    !PLURAL_NOUN.test(first) &&
    findTerms(first).length === 0;
  if (mayBeVerb || UNLISTED_VERB.test(clause)) return 'whole';
  return rest.some(isVerb) || NOT_A_NOUN.test(text.toLowerCase())
    ? 'whole'
    : 'noun';
}

/** "He tried ice", or "Tried ice" when the talk gave no sex. */
export function said(pronoun: Pronoun, predicate: string): string {
  return pronoun
    ? `${pronoun} ${predicate}`
    : predicate.charAt(0).toUpperCase() + predicate.slice(1);
}
