import type { FactKind } from '@chartwren/core';
import type { Finding, Line } from '../../findings/finding';
import { asSentence, withoutStop } from '../../text/words';
import { isQuestion } from '../context';
import { CONDITIONS, ideasOf, shareWithin, SYMPTOMS, termsIn } from '../terms';
import { isClinician, linesIn, only } from './passage';
import { whose } from './whose';

const LONGEST = 26;
/** A clinician's longer sentences are explanation, and read badly in a note. */
const LONGEST_UNQUOTED = 14;
const SHORTEST = 4;
/** What the clinician is about to do is not what was found. */
const NEXT_STEP = /\b(?:going to|gonna|let me)\b/i;

const FILLERS: [RegExp, string][] = [
  [
    /,? ?\b(?:you know|i mean|kind of|kinda|sort of|basically|honestly|go ahead and)\b,?|, like,/gi,
    '',
  ],
  [/\b([a-z']+(?: [a-z']+)?)(?:,? \1\b)+/gi, '$1'],
  [
    /^(?:\W*\b(?:so|okay|ok|well|and|but|oh|yeah|yes|no(?=,)|now|all right|alright|right(?=,)|good(?=,)|also|then|anyway|plus|mm|hmm|let's see)\b)+\W*/i,
    '',
  ],
  [/, (?:okay|ok|all right|alright|good|though|too)\W*$/i, ''],
  [/\.,/g, ','],
  [/ {2,}/g, ' '],
];
const IMPERSONAL: [RegExp, string][] = [
  [
    /^(?:you(?:'ve| have)(?: got)?|you do have|you're|there(?:'s| is| are)|i (?:do |can )?(?:see|hear|feel|appreciate)|it's|s?he's(?: got)?) (?:an? |some )?/i,
    '',
  ],
  [/\bi (?:don't|do not) (?:see|hear|feel|appreciate) (?:any |an? )?/gi, 'no '],
  [
    /^(?:i(?:'d like| want| need) you to|(?:i'm|we're) (?:going to|gonna)|(?:i|we)(?:'ll| will| wanna| want to|'d like to)|let's|you (?:can|should|need to)|please) /i,
    '',
  ],
  // "Deep breath, okay, no wheeze" begins with words to the patient.
  [/^(?:(?:big|deep) breath|say ah|[^,]*, (?:yep|(?:oh )?yeah|okay)), /i, ''],
  [/^on (?:physical )?exam(?:ination)?,? /i, ''],
  [/\byour\b/gi, 'the'],
  [
    /(?<=\p{L})(?<!\b(?:it|that|let|there|he|she))'s(?= (?:a|an|not|normal|fine|good|clear|soft|red|regular|intact|negative|positive|\d+)\b)/giu,
    ' is',
  ],
];

function rewritten(text: string, rules: [RegExp, string][]): string {
  return rules
    .reduce((result, [from, to]) => result.replace(from, to), text)
    .trim();
}

/** Spoken words as a sentence of the note: a patient's are quoted. */
export function asCharted(
  words: string,
  byClinician: boolean,
): string | undefined {
  const plain = rewritten(words, FILLERS).replace(/[.!]+$/, '');
  const length = plain.split(' ').length;
  if (
    length < (byClinician ? 2 : SHORTEST) ||
    length > LONGEST ||
    isQuestion(plain)
  )
    return undefined;
  if (!byClinician)
    return `States, "${withoutStop(asSentence(plain)).replace(/\bi\b/g, 'I')}."`;
  const text = rewritten(plain, IMPERSONAL);
  return /\b(?:i|we|you|me)\b/i.test(text) ? undefined : asSentence(text);
}

const FROM_PATIENT: FactKind[] = [
  'reason',
  'story',
  'negative',
  'social',
  'history',
];
const FROM_CLINICIAN: FactKind[] = ['exam', 'result', 'reasoning', 'plan'];

/** The cited line that a finding came from, in place of the finding. */
export function inOwnWords(
  finding: Finding,
  lines: Line[],
): Finding | undefined {
  const byClinician = FROM_CLINICIAN.includes(finding.kind);
  if (!byClinician && !FROM_PATIENT.includes(finding.kind)) return undefined;
  const ideas = ideasOf(finding.text);
  const [source] = linesIn(lines, finding)
    .filter(([index]) => isClinician(lines, index) === byClinician)
    .map(([index, { text }]) => ({
      index,
      text,
      share: shareWithin(ideas, ideasOf(text)),
    }))
    .sort((a, b) => b.share - a.share);
  const text = source?.share ? asCharted(source.text, byClinician) : undefined;
  if (!source || !text || (byClinician && NEXT_STEP.test(source.text)))
    return undefined;
  const [subject] = termsIn(
    source.text,
    ...SYMPTOMS,
    ...CONDITIONS,
    'sign',
    'site',
  );
  const isOfPatient =
    subject && !whose(lines, source.index, subject.start, subject.end);
  const isFluent =
    /^[A-Z].*[.!]$/.test(source.text) && !/\w- /.test(source.text);
  if (
    byClinician
      ? ideasOf(text).size < 2 || text.split(' ').length > LONGEST_UNQUOTED
      : !(isOfPatient && isFluent)
  )
    return undefined;
  const kind = ['reason', 'negative'].includes(finding.kind)
    ? 'story'
    : finding.kind;
  return { ...finding, ...only(source.index), kind, text, confidence: 1 };
}

/** Quoted words are the patient's, unless a companion said them. */
export function withSpeakerNamed<Told extends Finding>(
  finding: Told,
  lines: Line[],
): Told {
  const roles = linesIn(lines, finding).map(([, { role }]) => role);
  return roles.includes('other') && !roles.includes('patient')
    ? {
        ...finding,
        text: finding.text.replace(/^States, /, 'A companion states, '),
      }
    : finding;
}
