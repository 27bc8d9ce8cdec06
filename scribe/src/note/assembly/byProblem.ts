import {
  BULLET,
  CLOSING_LABEL,
  GENERAL_LABEL,
  topicsOf,
  type Sentence,
} from '@chartwren/core';
import { namesProblem } from '../../findings/format';
import { withoutStop } from '../../text/words';
import { actionSentences, CLOSING } from './actions';
import { assessmentSentences, headingOf } from './assessment';
import type { Pronoun } from './grammar';
import {
  groupedBy,
  joined,
  paragraph,
  partition,
  prefixed,
  type CheckedFact,
  type Pieces,
} from './pieces';

const byProblem = (facts: CheckedFact[]) =>
  groupedBy(facts, ({ problem }) => problem);

function underHeading(facts: CheckedFact[], pronoun: Pronoun) {
  const [actions, assessment] = partition(facts, ({ kind }) => kind === 'plan');
  return {
    assessment: assessmentSentences(assessment, pronoun),
    actions: actionSentences(actions, pronoun),
  };
}

function block(facts: CheckedFact[], pronoun: Pronoun): Pieces {
  const { assessment, actions } = underHeading(facts, pronoun);
  const lines = actions.map((action) => [BULLET, action]);
  return joined([paragraph(assessment), ...lines], '\n');
}

/** `all` is every decision of the note: Assessment and Plan may be two sections. */
export function problemPieces(
  facts: CheckedFact[],
  all: CheckedFact[],
  pronoun: Pronoun = null,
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
  const isClosing = general.every((fact) =>
    topicsOf(fact).some((topic) => CLOSING.includes(topic)),
  );
  const label = `${isClosing ? CLOSING_LABEL : GENERAL_LABEL}:\n`;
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
      return [...assessment, ...actions];
    const heading = headingOf(name, under);
    const text = `${withoutStop(heading.text)}.`;
    return [{ ...heading, text }, ...assessment, ...actions];
  });
}
