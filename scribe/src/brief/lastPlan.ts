import { splitSentences } from '@chartwren/core';
import { capitalised } from '../text/words';
import type { Entry } from './chart';
import { clipped } from './wording';

const LAYOUT = /^\s*(?:[-*•]|\d+[.)])?\s*(?:plan:\s*)?/i;
const CHANGE = /^(?:start|stop|hold|increase|decrease|switch|discontinue)\b/i;
const LOOP = /^(?:order|refer|schedule|(?:re)?check|repeat|obtain)\b/i;
const FOLLOW_UP = /^(?:follow[- ]up (?!of|for)|return in|review in|declined)/i;

export interface PlanStep extends Entry {
  /** A `loop` is a test or referral whose outcome someone must look at. */
  kind: 'change' | 'loop' | 'other';
}

/**
 * The steps of an Assessment & Plan that bear on the next visit. One written
 * with none of the usual verbs is represented by its opening.
 */
export function stepsOf(plan: Entry | undefined): PlanStep[] {
  if (!plan) return [];
  const sentences = plan.text
    .split(/[\r\n]+/)
    .flatMap((line) => splitSentences(line.replace(LAYOUT, '')))
    .map((sentence) => capitalised(clipped(sentence)));
  const steps = sentences.flatMap((text): PlanStep[] => {
    if (CHANGE.test(text)) return [{ ...plan, text, kind: 'change' }];
    if (LOOP.test(text)) return [{ ...plan, text, kind: 'loop' }];
    return FOLLOW_UP.test(text) ? [{ ...plan, text, kind: 'other' }] : [];
  });
  if (steps.length) return steps;
  return sentences
    .slice(0, 3)
    .map((text) => ({ ...plan, text, kind: 'other' }));
}
