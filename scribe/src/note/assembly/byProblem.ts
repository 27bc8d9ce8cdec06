import {
  BULLET,
  CLOSING_LABEL,
  GENERAL_LABEL,
  type Sentence,
} from '@chartwren/core';
import { namesProblem } from '../../findings/format';
import { withoutStop } from '../../text/words';
import { actionLines, isClosing } from './actions';
import { assessmentSentences } from './assessment';
import { headingOf } from './heading';
import {
  groupedBy,
  joined,
  paragraph,
  partition,
  prefixed,
  type CheckedFact,
  type Pieces,
} from './pieces';
import type { Pronoun } from './voice';

const byProblem = (facts: CheckedFact[]) =>
  groupedBy(facts, ({ problem }) => problem);

function underHeading(facts: CheckedFact[], pronoun: Pronoun) {
  const [actions, assessment] = partition(facts, ({ kind }) => kind === 'plan');
  return {
    assessment: assessmentSentences(assessment, pronoun),
    actions: actionLines(actions, pronoun),
  };
}

function block(facts: CheckedFact[], pronoun: Pronoun): Pieces {
  const { assessment, actions } = underHeading(facts, pronoun);
  const lines = actions.map((line) => [BULLET, ...paragraph(line)]);
  return joined([paragraph(assessment), ...lines], '\n');
}

/** `all` is every decision of the note: Assessment and Plan may be two sections. */
export function problemPieces(
  facts: CheckedFact[],
  all: CheckedFact[],
  pronoun: Pronoun,
): Pieces {
  const [named, general] = partition(facts, ({ problem }) => problem);
  const whole = byProblem(all);
  const problems = [...byProblem(named)].map(([name, under], at) => {
    const own = headingOf(name ?? '', under);
    const { text } = headingOf(name ?? '', whole.get(name) ?? under);
    return joined(
      [[`${at + 1}. `, { ...own, text }], block(under, pronoun)],
      '\n',
    );
  });
  const label = `${general.every(isClosing) ? CLOSING_LABEL : GENERAL_LABEL}:\n`;
  const rest = prefixed(named.length > 0 ? label : '', block(general, pronoun));
  return joined([...problems, rest], '\n\n');
}

/** The same as running sentences, for a paragraph or a plain list. */
export function problemSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  const groups = byProblem(partition(facts, ({ problem }) => problem).flat());
  return [...groups].flatMap(([name, under]) => {
    const { assessment, actions } = underHeading(under, pronoun);
    if (!name || !under.some(({ kind }) => namesProblem(kind)))
      return [...assessment, ...actions.flat()];
    const heading = headingOf(name, under);
    const text = `${withoutStop(heading.text)}.`;
    return [{ ...heading, text }, ...assessment, ...actions.flat()];
  });
}
