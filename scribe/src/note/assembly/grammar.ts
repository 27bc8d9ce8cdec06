import { findTerms } from '../../checks/terms';
import { drugNamed } from '../../drugs/lexicon';
import { lazy, readTable } from '../../tables';

/** What a finding lacks to be a whole sentence. */
export type Shape =
  | 'patientVerb'
  | 'symptomVerb'
  | 'state'
  | 'symptomState'
  | 'passive'
  | 'noun'
  | 'whole';

type WordClass =
  'countable' | 'done to' | 'feeling' | 'describing' | 'owned' | 'observed';

/** Words that end a noun phrase. */
export const LINK =
  '(?:about|across|after|along|and|around|as|at|because|before|behind|but|by|during|for|from|if|in|into|near|of|on|or|over|since|that|to|under|until|when|whether|which|while|with|within|without|today|tomorrow|yesterday|this|last|next|every|daily|weekly|twice|once|now|again|lately|recently|regularly|closely|regarding)';

const wordClasses = lazy(
  () =>
    new Map(
      readTable('note/wordClasses.tsv', ['name', 'words']).map(
        ({ name, words }) => [name, new Set(words.split(' '))],
      ),
    ),
);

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
/** Words that may stand between a subject and its verb. */
export const ADVERB =
  '(?:sometimes|still|usually|previously|currently|recently|occasionally|generally|typically|frequently|regularly|reportedly|mostly(?= \\w+(?:s|ing)\\b)|at times|often|always|never|normally|also|now|only|first|initially|then|rarely|maybe(?= (?:lost|gained|had))|probably(?= (?:has|had|does|ate|\\w+ing)\\b)|no longer|last(?= (?:saw|seen|took|had|ate|used)))';
const ADVERBS = new RegExp(`^(?:${ADVERB} )+`);
const DEGREE =
  /^(?:(?:not|really|very|slightly|mildly|somewhat|extremely|increasingly|more|less|pretty|quite|otherwise|sexually|physically|a (?:little bit|bit|little)) )+/;
const STATE =
  /^(?:short of breath|(?:right|left)-hand(?:ed| dominant)|\d+ weeks (?:\d days? )?pregnant|(?:about )?\d+ (?:year|month|week)s old(?! at| when)|under (?:\w+ ){0,4}stress|about to|back (?:to|at) (?:work|school))\b/;
const ACTIVITY =
  /^(?:doing|taking|feeling(?! of)|trying|using|struggling|tolerating|staying|studying|having|exercising|watching|living|attending|breastfeeding|managing|limping(?=$|[.,])|avoiding|considering|following(?= (?:an? |the )?(?:\S+ )?diet)|training for|(?:coughing|bringing) up|coughing a lot|urinating (?:more|less)|(?:eating|sleeping|drinking|walking) (?:plenty|well|like|normally|poorly|less|more|very|and))\b/;
const STANDS_ALONE = new RegExp(`^\\w+(?:$|[.,;]| ${LINK}\\b)`);
const HAS_AGENT =
  /^(?:(?:told|advised|instructed) (?:to|that|by)|(?!told)\w+ (?:by|with|for|in|at|to|on|from))\b/;
const OF_COURSE =
  /^(?:(?:much|slightly) )?(?:worse|worst|better) (?:with|when|on|in|at|after|during)\b/;
/** After a helping verb these are said of the symptom, not of the patient. */
const OF_SYMPTOM =
  /^(?!has had )(?:(?:has|had|does|did|is|was|not|been|much|gotten|getting|gradually|slowly) )+(?:radiat|wors|improv|spread|resolv|persist|present|constant|intermittent|going on|ongoing|chang(?=\w*(?:$|[.,;]| (?:in|with|since|over|much|colou?r|size|shape)\b))|grow|hurt(?! the)|happen|occur|last|sharp|dull|there|painful|itch|bleed|go away|come|moved?(?! the)\b|help|reliev|wake|bother|interfer|affect|increas(?!ingly|ed (?:the|his|her) )|locat|cross|blanch|drain|ooz)|^(?:feels|felt) like|^wakes (?:the patient|from sleep)/;
/** Verbs that a symptom could take too, in wordings that only a person does. */
const OF_PATIENT =
  /^(?:(?:gets|got|became|becomes|seems) (?:\w+ ){0,3}?(?:short of breath|winded|dizzy|lightheaded|tired|shaky|nauseated|anxious|confused)|goes to (?:the (?:toilet|bathroom|gym)|bed|school|work)|(?:made|got|ordered) an? (?!little|bit|lot)\w+|brings up|came down (?:on|with)|falls asleep|followed up|became (?:\w+ )?(?:ill|sick)|(?:may|might) have had|keeps (?:active|fluids|food)|continues to (?:take|use|smoke|drink|work|have))\b/;
/** "Coughing produces mucus", "itches a lot". */
const UNLISTED_VERB =
  /^\w+ing (?!and|episodes|spells|fits|problems|sugars|symptoms)\w+[^su]s\b|\w[^su\W]s (?:a|an|the)\b(?! (?:day|week|month|night|year|few|couple))/;
/** In "exercises helped", the first word is no verb. */
const NOUN_THEN_VERB =
  /^(?!has|was|is|does)\w+s (?:are|were|have|helped|seem|make|made|caused?|occur|showed|d(?:o|id) not)\b/;
/** Here "last" is no verb. */
const LAST_IN_TIME =
  /(?<=^|\b(?:the|at|since) )last |\blast (?=night|week\b|weekend|month\b|year\b|visit|time|\w+day\b)/g;
const PLURAL_NOUN =
  /^(?:symptom|episode|problem|issue|change|spell|attack|bout|spot|reading|contact|craving|nightmare)s$/;
const NOT_A_NOUN =
  /^(?:no|not|none|nothing|when|if|after|before|at|in|on|since|with|without|worse|worst|better|present|about|maybe|probably|possibly|mainly|mostly|otherwise|both|told|seen|stung|bitten|struck|cut|very|too|much|more|less|so|now|still|sick|ill|weak|dizzy|unconscious|irritable|same|last|almost|always|\d+ \w+ old|born|open(?= to)|\w+-free|day(?= \d)|painful(?= to)|(?:a (?:little|bit) )?(?:tender|sore|stiff)(?= (?:with|to|in|on|when|after))|(?:itchy|sore|painful|red)(?= and \w+(?:$|[.,])|[.,]|$)|\w+ly|\w+ed)\b(?<!belly|daily|decreased|increased|blurred|generalized|reduced|associated|\bred)/;

/** For the middle of a sentence: names and abbreviations keep their capitals. */
export function lowered(text: string): string {
  const [first = ''] = text.split(/[\s,.;(]/);
  const keepsCapital =
    /^.+[A-Z\d]|^[B-Z](?:-|$)/.test(first) ||
    EPONYM.test(text) ||
    drugNamed(first)?.kind === 'brand';
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

export function isOfClass(name: WordClass, word: string): boolean {
  return wordClasses().get(name)?.has(word.toLowerCase()) ?? false;
}

/** Whose verb it is: "patient", "symptom" or "any". None for other words. */
export function subjectOfVerb(word: string): string | undefined {
  return verbs().get(word);
}

export function isVerb(word: string): boolean {
  return verbs().has(word) || /^\w{3,}ed$/.test(word);
}

/** True when it has a verb that could not be a participle or an adjective. */
export function hasVerb(text: string): boolean {
  return text
    .toLowerCase()
    .replace(LAST_IN_TIME, '')
    .split(/[^a-z\d'-]+/)
    .some((word) => verbs().has(word) && !word.endsWith('ed'));
}

/** The shape of a finding that lacks "is" or "was" as well as a subject. */
function verblessShape(bare: string): Shape | undefined {
  const plain = bare.replace(DEGREE, '');
  const [first = ''] = plain.split(/[^a-z]/);
  const [head = ''] = plain.split(/[;(]|,? (?:but|though|that|which|when) /);
  // It is the clinician who was "unable to obtain" a history.
  if (
    /^unable to (?:obtain|assess|examine|elicit)|^weight (?:up|down)/.test(
      plain,
    )
  )
    return 'whole';
  if (STATE.test(plain)) return 'state';
  if (isOfClass('feeling', first) && STANDS_ALONE.test(plain)) return 'state';
  if (isOfClass('done to', first) && HAS_AGENT.test(plain)) return 'passive';
  if (hasVerb(head)) return undefined;
  if (ACTIVITY.test(plain))
    return / \w+ed(?:$|[.,]| a | the )/.test(
      head.replace(/ as \w+ed|^(?:feeling|staying).*/, ''),
    )
      ? 'whole'
      : 'state';
  const describes = isOfClass('describing', first) && HAS_AGENT.test(plain);
  // A patient, too, can be "accompanied by" someone.
  return OF_COURSE.test(plain) || (describes && first !== 'accompanied')
    ? 'symptomState'
    : undefined;
}

export function shapeOf(text: string): Shape {
  const bare = text.toLowerCase().replace(ADVERBS, '');
  const [clause = ''] = bare
    .replace(LAST_IN_TIME, '')
    .split(
      /[;(]|, (?:thought|\w+ed) (?:to|by|with|as) | (?:that|which|when|if|after|since|while|because|whether) /,
    );
  const [first = '', ...rest] = clause.split(/[^a-z\d'-]+/);
  if (OF_SYMPTOM.test(bare)) return 'symptomVerb';
  if (/^(?:injured|found|hit) (?:by|while|during)\b/.test(bare))
    return 'passive';
  if (NOUN_THEN_VERB.test(bare)) return 'whole';
  if (
    /^(?:started|began) (?:\w+ing|an?|to)\b(?<!morning|evening|during)(?! (?:few|couple|day|week|month|year|while))/.test(
      bare,
    )
  ) {
    return 'patientVerb';
  }
  if (/^(?:noticed|felt) (?:when|while|with|by|on|in|after)\b/.test(bare))
    return 'whole';
  if (verbs().get(first) === 'patient' || OF_PATIENT.test(bare))
    return 'patientVerb';
  if (verbs().get(first) === 'symptom') {
    return drugNamed(rest[0] ?? '') ? 'patientVerb' : 'symptomVerb';
  }
  const verbless = verblessShape(bare);
  if (verbless) return verbless;
  if ([first, ...rest].some((word) => verbs().has(word))) return 'whole';
  const mayBeVerb =
    /[^su]s$/.test(first) &&
    !PLURAL_NOUN.test(first) &&
    findTerms(first).length === 0;
  if (mayBeVerb || UNLISTED_VERB.test(clause)) return 'whole';
  if (/^(?:slightly|mildly) (?:de|in)creased \w+\.?$/.test(bare)) return 'noun';
  return rest.some(isVerb) || NOT_A_NOUN.test(text.toLowerCase())
    ? 'whole'
    : 'noun';
}
