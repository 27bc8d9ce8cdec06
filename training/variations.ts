// Ways in which one labelled visit gives a different example on each pass.

import { findDrugs } from '@chartwren/scribe/drugs/lexicon';
import type { Line } from '@chartwren/scribe/findings/finding';

/** Returns numbers from 0 up to 1. */
export type Random = () => number;

export interface Example {
  source: string;
  target: string;
  /** Each is the answer as far as one finding, which is as the writer miswrote it. */
  mistakes: string[];
}

const SIDE =
  /\b(?:left|right)(?=[ -](?:side|knee|arm|leg|hand|foot|ankle|hip|shoulder|elbow|wrist|eye|ear|lower|upper))/gi;
const OTHER_SIDE: Record<string, string> = {
  left: 'right',
  right: 'left',
  Left: 'Right',
  Right: 'Left',
};

type Change = (text: string) => string;

function changed(
  example: Example,
  inTalk: Change,
  inAnswers = inTalk,
): Example {
  return {
    source: inTalk(example.source),
    target: inAnswers(example.target),
    mistakes: example.mistakes.map(inAnswers),
  };
}

/** The talk with wrong speaker tags, with none, or with no punctuation. */
export function misheard(lines: Line[], random: Random): Line[] {
  const draw = random();
  return lines.map((line) => {
    if (draw < 0.15 && random() < 0.15) {
      return {
        ...line,
        role: line.role === 'clinician' ? 'patient' : 'clinician',
      };
    }
    if (draw > 0.94) return { ...line, role: 'unknown' };
    if (draw > 0.88) {
      return {
        ...line,
        text: line.text.toLowerCase().replace(/[.,?!](?!\d)/g, ''),
      };
    }
    return line;
  });
}

/**
 * Swaps a drug for another, so that the model must copy it, or takes its name
 * out of the talk, so that the model must not supply one.
 */
export function withOtherDrugs(
  example: Example,
  drugs: string[],
  random: Random,
): Example {
  const names = findDrugs(example.target)
    .filter(({ kind, spoken }) => kind !== 'class' && /^\w+$/.test(spoken))
    .map(({ spoken }) => spoken.toLowerCase());
  let varied = example;
  for (const name of new Set(names)) {
    const mention = new RegExp(`(?:\\b(?:the|your|my) )?\\b${name}\\b`, 'gi');
    const draw = random();
    const isOnlyDrug =
      names.length === 1 && findDrugs(varied.source).length === 1;
    if (!varied.source.match(mention)) continue;
    if (draw < 0.3) {
      const other = drugs[Math.floor(random() * drugs.length)] ?? name;
      varied = changed(varied, (text) =>
        text.replace(new RegExp(`\\b${name}\\b`, 'gi'), other),
      );
    } else if (draw > 0.85 && isOnlyDrug) {
      const unnamed = random() < 0.7 ? 'it' : 'that one';
      varied = changed(
        varied,
        (talk) => talk.replace(mention, unnamed),
        (answer) => answer.replace(mention, 'the medication'),
      );
    }
  }
  return varied;
}

/** Left for right, where each of those words plainly means a side. */
export function withOtherSides(example: Example, random: Random): Example {
  const rest = `${example.source} ${example.target}`.replace(SIDE, '');
  if (random() < 0.5 || /\b(?:left|right)\b/i.test(rest)) return example;
  return changed(example, (text) =>
    text.replace(SIDE, (side) => OTHER_SIDE[side] ?? side),
  );
}
