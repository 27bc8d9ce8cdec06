import type { Sentence } from '@chartwren/core';
import { termsIn } from '../../checks/terms';
import { listed, withoutStop } from '../../text/words';
import { evidenceOf } from '../reading/problems';
import { hasVerb, LINK, lowered } from './grammar';
import { PAST, withVerb } from './linkingVerb';
import { partition, runsOf, sentence, type CheckedFact } from './pieces';
import { inChartWords } from './wording';

/** Each item keeps its preposition, so that no word of one reaches another. */
const SHARED_OPENING = new RegExp(
  String.raw`^\w+(?: \w+)? (?:positive|negative) for (?=[\w -]+\.$)|^(?:No |Mild )?(?:pain|tenderness) (?:to palpation )?(?=(?:over|with|at|of|along|on|in) (?!.*(?:[,;]| (?:and|or|but) )))|^No (?!other|.* ${LINK} )(?=[\w -]+(?<!ly|ed|present|seen)\.$)`,
  'i',
);
const SHARED_ENDING =
  /^(?<no>No )?(?!.*\b(?:no|not|without)\b)(?<things>[^;]+?) (?:(?:is|are) (?<verdict>normal|negative|intact|satisfactory|elevated)|(?<spot>(?:over|of|at|in) the [a-z ]+))\.$/i;
/** Said of a study's first finding, these would seem to be said of its next. */
const REACHES_ON =
  /\b(?:no|not|without|possibl[ey]|probabl[ey]|likely|suspected|questionable|old|healed|resolv\w+|stable|unchanged)\b/;
const UNNAMED_STUDY = /^(?:X-rays?|MRI|CT(?: scan)?|Ultrasound) show/i;
const STATEMENT = /^([^,;]+?) (is|are|was|were|shows?|showed) (.+)\.$/;

function isOneName(item: string): boolean {
  const [vital] = termsIn(item, 'vital');
  return (
    !item.includes(' ') || (vital?.start === 0 && vital.end === item.length)
  );
}

/** "Pulses are normal" and "Gait is normal", or two findings present or absent at one spot. */
function withEndingShared(first: string, next: string): string | undefined {
  const [a, b] = [first, next].map((text) => SHARED_ENDING.exec(text)?.groups);
  if (!a || !b || ['no', 'verdict', 'spot'].some((part) => a[part] !== b[part]))
    return undefined;
  const { no, things = '', verdict, spot = '' } = a;
  const both = `${things}, ${lowered(b.things ?? '')}`;
  const all = [...new Set(both.split(no ? /, | or / : /, | and /))];
  // A first item's "possible" or "urine" would be said of the others too.
  if (hasVerb(both) || !all.slice(0, -1).every(isOneName)) return undefined;
  // In "swelling or pain with flexion", the swelling would seem to come with it too.
  if (spot && / (?:with|on|to|when|during) /.test(both)) return undefined;
  if (no) return verdict ? undefined : `No ${listed(all, 'or')} ${spot}.`;
  return `${listed(all)} ${verdict ? `are ${verdict}` : spot}.`;
}

/** Two sentences about one study or value, as one. */
function withSubjectShared(first: string, next: string): string | undefined {
  const [, subject = '', verb = '', found = ''] = STATEMENT.exec(first) ?? [];
  const [, again = '', nextVerb = '', more = ''] =
    STATEMENT.exec(next.replace(/^Show/, () => `${subject} show`)) ?? [];
  const isStudy = verb.startsWith('show') && nextVerb.startsWith('show');
  // "X-ray shows" goes on about the "X-ray of the knee" before it.
  const isSame =
    subject !== '' &&
    (subject === again ||
      (nextVerb.startsWith('show') &&
        subject.startsWith(`${again} of `) &&
        termsIn(more, 'site').every(({ term }) =>
          termsIn(subject, 'site').some((it) => it.term === term),
        )));
  if (
    !isSame ||
    PAST.test(first) !== PAST.test(`${again} ${more}`) ||
    /;/.test(first + next)
  )
    return undefined;
  if (!isStudy && verb !== nextVerb)
    return nextVerb.startsWith('show') &&
      /^(?:(?:ab)?normal|negative|unremarkable|clear)$/.test(found)
      ? `${withoutStop(first)} and ${nextVerb} ${more}.`
      : undefined;
  const [[value], [reading]] = partition([found, more], (it) => /^\d/.test(it));
  if (!isStudy && value) {
    return reading && /^(?:\w+ )?(?:elevated|high|low|normal)$/.test(reading)
      ? `${subject} ${verb} ${reading} at ${value}.`
      : undefined;
  }
  // A "no" in the first would seem to deny the second too.
  if (
    isStudy &&
    found.startsWith('no ') &&
    !/,|\b(?:no|not|without)\b/.test(more)
  )
    return `${subject} ${verb} ${more} and ${found}.`;
  if (REACHES_ON.test(found) && !more.startsWith('no ')) return undefined;
  if (!/,| and /.test(found)) return `${withoutStop(first)} and ${more}.`;
  return isStudy && !found.includes(',')
    ? `${withoutStop(first)}, and ${more}.`
    : undefined;
}

function withOpeningShared(run: [CheckedFact, ...CheckedFact[]]): string {
  if (run.length === 1) return withVerb(run[0].text);
  const opening = openingOf(run[0]);
  const items = run.map(({ text }) => withoutStop(text).slice(opening.length));
  // In "no bony tenderness or swelling", the swelling too would be bony.
  if (opening === 'No ')
    items.sort((a, b) => Number(a.includes(' ')) - Number(b.includes(' ')));
  return `${opening}${listed(items, opening.startsWith('No ') ? 'or' : 'and')}.`;
}

function openingOf({ text, doubt }: CheckedFact): string {
  return doubt ? '' : (SHARED_OPENING.exec(text)?.[0] ?? '');
}

/** An unnamed X-ray that is told in another turn may be of another part. */
function mayBeAnotherStudy(next: CheckedFact, earlier: CheckedFact[]): boolean {
  return (
    UNNAMED_STUDY.test(next.text) &&
    !evidenceOf(earlier).some((at) => next.evidence.includes(at))
  );
}

/** Exam findings or results as sentences, with those that open alike in one. */
export function observationSentences(facts: CheckedFact[]): Sentence[] {
  const written: { text: string; facts: CheckedFact[] }[] = [];
  const runs = runsOf(
    facts,
    ([first], next) =>
      openingOf(next) !== '' && openingOf(next) === openingOf(first),
  );
  for (const run of runs) {
    const worded = withOpeningShared(run);
    const text = run[0].doubt ? worded : inChartWords(worded, run[0].kind);
    const last = written.at(-1);
    const both = [...(last?.facts ?? []), ...run];
    const one =
      last &&
      !both.some(({ doubt }) => doubt) &&
      !mayBeAnotherStudy(run[0], last.facts) &&
      (withSubjectShared(last.text, text) ?? withEndingShared(last.text, text));
    if (one) written.splice(-1, 1, { text: one, facts: both });
    else written.push({ text, facts: run });
  }
  return written.map((it) => sentence(it.text, it.facts));
}
