import { asSentence } from '../text/words';
import { inPlainTerms } from './plainTerms';

type Rewording = [from: RegExp, to: string];

const ABOUT_DRUGS: Rewording[] = [
  [/^(?:prescribed?|rx:?|begin) /i, 'Start '],
  [/^d\/c /i, 'Stop '],
  [/^hold /i, 'Pause '],
  [/^increase /i, 'Raise '],
  [/^(?:decrease|reduce) /i, 'Lower '],
  [/^continue (?!to |\w+ing |with |on )/i, 'Stay on '],
  [/^(?:refill|renew)(?:ed)? /i, 'We will refill '],
];

/** The note speaks to a colleague. These turn its openings to the patient. */
const OPENINGS: Rewording[] = [
  [/^(?:advised|counsel+ed|instructed) (?:not to|to not) /i, 'Do not '],
  [/^(?:advised|counsel+ed|instructed|encouraged|discussed) (?:to|that) /i, ''],
  [
    /^(?:advised|counsel+ed|educated) (?:on|about) |^discussed /i,
    'We talked about ',
  ],
  [/^(?:advised|recommend(?:ed)?|encouraged) /i, 'We advise '],
  [/^order(?:ed)? /i, ''],
  [/^schedule /i, 'To be set up: '],
  [/^refer(?:red|ral)? (?=to|for|back)/i, 'We are sending you '],
  [/^administered /i, 'We gave you '],
  [/^performed /i, ''],
  [/^consider /i, 'We may think about '],
  [/^declined to /i, 'You chose not to '],
  [/^declined /i, 'You said no to '],
  [/^(?:follow[- ]?up|f\/u|rtc|return) (?=\d)/i, 'Come back in '],
  [
    /^(?:follow[- ]?up|f\/u|rtc|return) (?=in |if |as |after |for |next |once |sooner|or |tomorrow)/i,
    'Come back ',
  ],
  [/^seek /i, 'Get '],
  [/^continue (?=\w+ing\b)/i, 'Keep '],
  [/^continue (?!to |on )(?:with )?/i, 'Keep on with '],
];

/** After "If…,", a patient must not take the clinician's next step as theirs. */
const AFTER_IF: Rewording[] = [
  [/, (?:may )?consider /i, ', we may think about '],
  [
    /, (may|will) (?=order|refer|start|add|give|prescribe|schedule|increase|switch|repeat|try|do|get)/i,
    ', we $1 ',
  ],
  [
    /, (?=(?:order|refer|start|add|give|prescribe|schedule|increase|decrease|switch|obtain|perform) )/i,
    ', the plan is to ',
  ],
  [/\brefer (?=to|for)/i, 'send you '],
  [/, (?:follow up|return)(?! to| with)/i, ', come back'],
  [/, seek /i, ', get '],
];

/** Where a long sentence can end and a new one begin. */
const BREAKS: Rewording[] = [
  [/(?<!&\w+); /g, '. '],
  [/\. Will need /, '. You will need '],
  [/, (?:and )?then /g, '. Then '],
  [/, which (?=can|may|will|should|is)/, '. This '],
  [
    /(?<=^(?:\S+ ){3,}\S*\w) to (?=help |look for |find out |rule out |prevent )/,
    '. This is to ',
  ],
];

function reworded(text: string, rewordings: Rewording[]): string {
  return rewordings.reduce(
    (words, [from, to]) => words.replace(from, to),
    text,
  );
}

/** A condition or a "not" governs its whole sentence, which so stays whole. */
function inShortSentences(text: string): string {
  if (/\b(?:if|unless|not|no)\b|\([^)]*[;,]/i.test(text)) return text;
  return reworded(
    text.replace(/(?<=; )\p{Ll}(?!\p{Lu})/gu, (first) => first.toUpperCase()),
    BREAKS,
  );
}

/** One sentence of the plan, in words for the patient. It adds no fact. */
export function toPatient(text: string, isAboutDrugs: boolean): string {
  const rewordings = isAboutDrugs ? [...ABOUT_DRUGS, ...OPENINGS] : OPENINGS;
  const applied = /^if\b/i.test(text)
    ? AFTER_IF
    : rewordings.filter(([opening]) => opening.test(text)).slice(0, 1);
  return asSentence(inShortSentences(inPlainTerms(reworded(text, applied))));
}
