import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import { isOutsideVisit } from '../talk/interruptions';
import { isClinician, linesIn, turnOf, widened } from '../talk/passage';
import { ideasOf, shareWithin } from '../terms';
import { namesProblem } from '../../findings/format';
import { wordCount } from '../../findings/stretches';
import type { Check } from './fault';

const CLINICIANS_KINDS: FactKind[] = [
  'exam',
  'diagnosis',
  'suspected',
  'reasoning',
  'plan',
];
const SHOW_ME = /^(?:hey,? \w+[,.?]? )?(?:show me|pull up|bring up|open)\b/i;
/** A bare "yeah" or "okay" only shows that the clinician is listening. */
const CONFIRMS =
  /^(?:\w+,? ){0,2}(?<!not )(?:correct|exactly|that's (?:right|correct|a good idea))[.!]?$/i;

/** A longer line may go on to read the result out. */
const LONGEST_REQUEST = 7;

/** Nothing is written that was said only to the AI, or about another patient. */
export const checkCommand: Check = (finding, lines) => {
  const cited = linesIn(lines, finding);
  const ideasWhere = (commanded: boolean) =>
    ideasOf(
      cited
        .flatMap(([at, { text }]) =>
          isOutsideVisit(lines, at) === commanded ? text : [],
        )
        .join('\n'),
    );
  if (!cited.some(([at]) => isOutsideVisit(lines, at))) return undefined;
  const [commanded, spoken] = [ideasWhere(true), ideasWhere(false)];
  const ideas = [
    ...ideasOf(`${finding.text} ${finding.text ? '' : finding.problem}`),
  ];
  const rests = ideas.some((idea) => commanded.has(idea) && !spoken.has(idea));
  if (!rests && ideas.some((idea) => spoken.has(idea))) return undefined;
  return { doubt: 'This was no part of the visit.', mend: [] };
};

/** Findings, diagnoses and plans are the clinician's to give. */
export const checkSpeaker: Check = (finding, lines) => {
  const { kind, text } = finding;
  const cited = linesIn(lines, finding);
  if (
    (kind === 'plan' || kind === 'result') &&
    cited.every(
      ([, line]) =>
        (SHOW_ME.test(line.text) &&
          (kind === 'plan' || wordCount(line) <= LONGEST_REQUEST)) ||
        (/^hey\b/i.test(line.text) && line.text.length < 16),
    )
  ) {
    return { doubt: 'This was only looked up.', mend: [] };
  }
  if (!CLINICIANS_KINDS.includes(kind) || /^Declined\b/.test(text))
    return undefined;
  if (
    cited.some(
      ([at, { role }]) => role === 'clinician' || isClinician(lines, at),
    )
  )
    return undefined;
  // A nurse may call out the vitals, and a speaker tag may be wrong.
  if (
    kind === 'exam' &&
    cited.every(([, line]) => !/\b(?:i|my|me)\b/i.test(line.text))
  )
    return undefined;
  const doubt = 'The clinician was not heard to say this.';
  const reply = finding.last + 1;
  const ideas = ideasOf(namesProblem(kind) ? (finding.problem ?? '') : text);
  const answer = lines[reply]?.text ?? '';
  if (isClinician(lines, reply) && shareWithin(ideas, ideasOf(answer)) >= 0.5) {
    return { doubt, mend: [widened(finding, reply)] };
  }
  if (kind === 'plan' && isClinician(lines, reply) && CONFIRMS.test(answer))
    return undefined;
  const said = cited.map(([, line]) => line.text).join(' ');
  // Words aimed at "you" may be the clinician's under the wrong speaker.
  if (
    /\b(?:your?\b(?! know)|we will|let's|i do see)/i.test(said) &&
    !/\b(?:my|me)\b|\?/i.test(said)
  ) {
    const isMistagged = linesIn(lines, turnOf(lines, finding.first)).some(
      ([at]) => isClinician(lines, at),
    );
    return findDrugs(text).length > 0 && !isMistagged ? { doubt } : undefined;
  }
  return {
    doubt,
    mend: kind === 'exam' ? [{ ...finding, kind: 'story' }] : [],
  };
};
