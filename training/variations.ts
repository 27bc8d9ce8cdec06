// Ways in which one labelled visit gives a different example on each pass.

import { findDrugs } from '@chartwren/scribe/drugs/lexicon';
import type { Line } from '@chartwren/scribe/findings/finding';

/** Returns numbers from 0 up to 1. */
export type Random = () => number;

export interface Example {
  source: string;
  target: string;
}

const SIDE =
  /\b(?:left|right)(?=[ -](?:side|knee|arm|leg|hand|foot|ankle|hip|shoulder|elbow|wrist|eye|ear|lower|upper))/gi;
const OTHER_SIDE: Record<string, string> = {
  left: 'right',
  right: 'left',
  Left: 'Right',
  Right: 'Left',
};

function inBoth(example: Example, change: (text: string) => string): Example {
  return { source: change(example.source), target: change(example.target) };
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
      varied = inBoth(varied, (text) =>
        text.replace(new RegExp(`\\b${name}\\b`, 'gi'), other),
      );
    } else if (draw > 0.85 && isOnlyDrug) {
      const unnamed = random() < 0.7 ? 'it' : 'that one';
      varied = {
        source: varied.source.replace(mention, unnamed),
        target: varied.target.replace(mention, 'the medication'),
      };
    }
  }
  return varied;
}

/** Left for right, where each of those words plainly means a side. */
export function withOtherSides(example: Example, random: Random): Example {
  const rest = `${example.source} ${example.target}`.replace(SIDE, '');
  if (random() < 0.5 || /\b(?:left|right)\b/i.test(rest)) return example;
  return inBoth(example, (text) =>
    text.replace(SIDE, (side) => OTHER_SIDE[side] ?? side),
  );
}
