import { contextAt } from '../context';

const ALLERGIC: [string, RegExp][] = [
  ['anaphylaxis', /anaphyla/i],
  ['hives', /\b(?:hives|welts|urticaria)\b/i],
  [
    'rash',
    /\brash\b|\b(?:breaks?|broke) out\b(?! in (?:hives|welts|a (?:cold )?sweat))/i,
  ],
  [
    'blistering',
    /\bblistered\b|\bskin (?:\w+ ){0,2}(?:peel|blister|came off)|stevens.johnson/i,
  ],
  [
    'throat closing',
    /\bthroat (?:\w+ ){0,2}(?:clos|tight|sw[eo]ll|shut)|\bclos\w+ (?:up )?(?:my|his|her) throat/i,
  ],
  [
    'swelling',
    /\b(?:lips?|tongue|face|eyes) (?:\w+ ){0,2}(?:sw[eo]ll|blew|blow|puff|balloon)|\b(?:i|s?he|me) (?:swell(?:ed|s)?|puff(?:ed|s)?) up|angioedema/i,
  ],
  [
    'trouble breathing',
    /\b(?:(?:could|can)(?:n't|'t|not| not| barely| hardly)|stop(?:ped|s)?|quit|trouble) breath/i,
  ],
];
const UNPLEASANT: [string, RegExp][] = [
  ['nausea', /nause|queas|\bsick\b/i],
  ['vomiting', /vomit|\bpuk|\bthr[eo]w\w* (?:it )?up/i],
  ['diarrhea', /diarrh|\bthe runs\b|loose stool/i],
  ['stomach upset', /\b(?:stomach|tummy|belly|guts?|heartburn|bloat)/i],
  ['constipation', /constipat/i],
  ['dizziness', /dizz|lighthead|woozy/i],
  ['drowsiness', /drows|sleepy|groggy|loopy|\btired/i],
  ['restlessness', /jitter|restless|\bwired|shaky/i],
  ['racing heart', /heart (?:\w+ )?(?:rac|pound)|palpitat/i],
  ['headache', /headache/i],
  [
    'muscle aches',
    /\b(?:muscles?|legs?) (?:\w+ )?(?:ach|pain|hurt|cramp|sore)|myalgia/i,
  ],
  ['cough', /cough/i],
  ['flushing', /flush|\b(?:went|turn\w*|got|get) (?:\w+ )?red\b/i],
  ['yeast infection', /yeast/i],
];

function affirmed(kinds: [string, RegExp][], text: string): string[] {
  return kinds.flatMap(([name, words]) => {
    const at = words.exec(text)?.index;
    if (at === undefined) return [];
    // "I can't take it, it gives me hives" denies no hives.
    const { negated, asked } = contextAt(text, at, at + 1);
    return negated || asked ? [] : name;
  });
}

/** The signs of a true allergy that these words tell of. */
export function allergicReactions(text: string): string[] {
  return affirmed(ALLERGIC, text);
}

export function sideEffects(text: string): string[] {
  return affirmed(UNPLEASANT, text);
}
