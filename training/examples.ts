import { findDrugs } from '@chartwren/scribe/drugs/lexicon';
import type { Finding, Line } from '@chartwren/scribe/findings/finding';
import {
  namesProblem,
  NOTHING,
  sourceText,
  targetText,
  problemAfter,
} from '@chartwren/scribe/findings/format';
import { shifted } from '@chartwren/scribe/findings/readStretch';
import {
  contextStart,
  MAX_STRETCH_LINES,
  stretchEnd,
} from '@chartwren/scribe/findings/stretches';
import { toDigits } from '@chartwren/scribe/text/numbers';
import { stemsOf } from '@chartwren/scribe/text/words';
import type { Label, LabelledVisit } from './labelledVisits';
import {
  misheard,
  withOtherDrugs,
  withOtherSides,
  type Example,
  type Random,
} from './variations';

/** Most stretches with nothing to chart teach nothing new. */
const EMPTY_KEPT = 0.5;

export function withDigits(lines: Line[]): Line[] {
  return lines.map((line) => ({ ...line, text: toDigits(line.text) }));
}

/** The label that a reviewer put in a mistake's place: on its lines, with most of its words. */
function correctionOf(mistake: Label, findings: Label[]): Label | undefined {
  const wordsOf = ({ text, problem }: Label) =>
    stemsOf(text || (problem ?? ''));
  const words = new Set(wordsOf(mistake));
  const likeness = (label: Label) =>
    wordsOf(label).filter((word) => words.has(word)).length;
  return findings
    .filter(({ first, last }) => first <= mistake.last && mistake.first <= last)
    .filter((label) => likeness(label) > 0)
    .sort((a, b) => likeness(b) - likeness(a))[0];
}

interface Corrected {
  mistake: Label;
  correction: Label;
}

function correctedIn({ mistakes, findings }: LabelledVisit): Corrected[] {
  return mistakes.flatMap((mistake) => {
    const correction =
      mistake.judged !== 'extra' && correctionOf(mistake, findings);
    return correction ? { mistake, correction } : [];
  });
}

/** For each mistake, the labels up to its correction, with the mistake in that place. */
function miswritten(own: Label[], corrected: Corrected[]): Finding[][] {
  return corrected.flatMap(({ mistake, correction }) => {
    if (!own.includes(correction)) return [];
    const { first, last } = correction;
    const before = own.slice(0, own.indexOf(correction));
    // Only a diagnosis is mistaken for its heading.
    const { problem } = namesProblem(mistake.kind) ? mistake : correction;
    return [[...before, { ...mistake, first, last, problem }]];
  });
}

/** A visit's stretches as the product cuts them, but never inside a finding. */
export function examplesOf(
  visit: LabelledVisit,
  goal?: () => number,
): Example[] {
  const { findings } = visit;
  const lines = withDigits(visit.lines);
  const corrected = correctedIn(visit);
  const examples: Example[] = [];
  let problem: string | null = null;
  for (let start = 0; start < lines.length;) {
    let end = stretchEnd(lines, start, goal?.()) ?? lines.length;
    const isInside = () =>
      findings.some(({ first, last }) => first < end && end <= last);
    while (isInside() && end - start < MAX_STRETCH_LINES) end++;
    const own = findings.filter(({ last }) => start <= last && last < end);
    const first = Math.min(
      contextStart(lines, start),
      ...own.map((finding) => finding.first),
    );
    const source = sourceText({
      problem,
      lines: lines.slice(first, end),
      start: start - first,
    });
    const answer = (labels: Finding[]) =>
      targetText(shifted(labels, -first), problem, source);
    examples.push({
      source,
      target: answer(own),
      mistakes: miswritten(own, corrected).map(answer),
    });
    problem = problemAfter(own, problem);
    start = end;
  }
  return examples;
}

/** One pass over the visits, varied and shuffled. */
export function trainingPass(
  visits: LabelledVisit[],
  random: Random,
): Example[] {
  const drugs = visits
    .flatMap(({ findings }) => findings.flatMap(({ text }) => findDrugs(text)))
    .flatMap(({ kind, spoken }) =>
      kind === 'class' ? [] : [spoken.toLowerCase()],
    );
  const distinct = [...new Set(drugs)];
  // Short stretches are what a second reading looks like.
  const goal = () => (random() < 0.05 ? 8 : 45 + 40 * random());
  return visits
    .flatMap((visit) =>
      examplesOf({ ...visit, lines: misheard(visit.lines, random) }, goal),
    )
    .filter(({ target }) => target !== NOTHING || random() < EMPTY_KEPT)
    .map((example) => ({
      example: withOtherSides(
        withOtherDrugs(example, distinct, random),
        random,
      ),
      place: random(),
    }))
    .sort((a, b) => a.place - b.place)
    .map(({ example }) => example);
}
