import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { sum } from '../../sum';
import { linesIn, textIn } from '../talk/passage';
import { unsaidParts } from '../talk/unsaid';
import { findTerms, ideasOf, otherWords, shareWithin } from '../terms';

/** Named measures of a finding. One that is left out is 0. */
export type Signs = Record<string, number>;

const OPENING = /^(?:Discussed|Advised|Declined|If|No|Follow|Order|Start)\b/;

const surprise = (chance: number) => -Math.log(Math.max(chance, 0.01));

function writersSigns([lines = 1, kind = 1, ...tokens]: number[]): Signs {
  const surprises = tokens.map(surprise).sort((a, b) => b - a);
  return {
    'surprise at lines': surprise(lines),
    'surprise at kind': surprise(kind),
    'worst surprise': surprises[0] ?? 0,
    'mean surprise': sum(surprises) / Math.max(1, tokens.length),
    'whole surprise': Math.log(sum(surprises) + 0.1),
    length: Math.log(tokens.length + 1),
  };
}

function wordingSigns(finding: Finding, lines: Line[]): Signs {
  const { kind, problem } = finding;
  const text = namesProblem(kind)
    ? `${problem}. ${finding.text}`
    : finding.text;
  const ideas = ideasOf(text);
  const shareIn = (talk: string) => shareWithin(ideas, ideasOf(talk));
  const stems = otherWords(finding.text, []).map(({ stem }) => stem);
  const terms = findTerms(text).filter(({ term }) => term.group !== 'word');
  return {
    [kind]: 1,
    [`opens with ${OPENING.exec(text)?.[0] ?? 'another word'}`]: 1,
    corrects: Number(finding.corrects),
    'lines cited': Math.log(finding.last - finding.first + 1),
    'share said': shareIn(textIn(lines, finding)),
    'share in one line': Math.max(
      ...linesIn(lines, finding).map(([, line]) => shareIn(line.text)),
    ),
    'unsaid words': Math.min(2, unsaidParts(text, finding, lines).length),
    'repeats a word': Number(new Set(stems).size < stems.length),
    'has term': Number(terms.length > 0),
    'has drug': Number(findDrugs(text).length > 0),
    'has number': Number(/\d/.test(text)),
    'has clauses': Number(/;|, (?:but|with|which|though|not|so)\b/.test(text)),
  };
}

/** What tells a good finding from a bad one, short of understanding it. */
export function signsOf(
  finding: Finding,
  chances: number[],
  lines: Line[],
): Signs {
  return {
    always: 1,
    ...writersSigns(chances),
    ...wordingSigns(finding, lines),
  };
}
