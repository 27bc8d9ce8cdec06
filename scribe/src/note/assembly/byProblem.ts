import {
  BULLET,
  CLOSING_LABEL,
  GENERAL_LABEL,
  topicsOf,
  type Sentence,
  type Topic,
} from '@chartwren/core';
import { ideasOf, shareWithin } from '../../checks/terms';
import { capitalised, withoutStop } from '../../checks/words';
import { namesProblem } from '../../findings/format';
import { lowered } from './grammar';
import {
  asWritten,
  joined,
  paragraph,
  partition,
  prefixed,
  sentence,
  type CheckedFact,
  type Pieces,
} from './pieces';

const HEDGED =
  /^(?:(?:most |very )?likely|probabl[ey]|possibl[ey]|suspected|presumed|concern for)\b/i;
/** These close a plan. Other actions keep the order they were spoken in. */
const CLOSING: Topic[] = ['followUp', 'precautions'];

/** True when it says no more than "Likely sinusitis". */
function onlyNames(fact: CheckedFact): boolean {
  if (!namesProblem(fact.kind)) return false;
  const ideas = ideasOf(fact.text);
  const adds = /\b(?:no|not|unlikely|new|persistent)\b/i.test(fact.text);
  const repeats = shareWithin(ideas, ideasOf(fact.problem ?? '')) === 1;
  return !fact.text || (repeats && !adds);
}

/** A heading keeps the clinician's certainty. */
export function headingOf(name: string, facts: CheckedFact[]): Sentence {
  const naming = facts.filter(({ kind }) => namesProblem(kind));
  const [marked, sound] = partition(naming, ({ doubt }) => doubt);
  const basis = sound.length > 0 ? sound : marked;
  const stated = basis.map((fact) => ({
    ...fact,
    text: onlyNames(fact) ? fact.text : '',
  }));
  if (basis.length === 0) {
    const { evidence } = sentence(name, facts);
    return { ...sentence(name, []), evidence };
  }
  if (basis.some(({ kind }) => kind === 'diagnosis'))
    return sentence(name, stated);
  const hedge = basis
    .map(({ text }) => HEDGED.exec(text)?.[0])
    .findLast(Boolean);
  return sentence(`${hedge ?? 'Suspected'} ${lowered(name)}`, stated);
}

/** Under "Likely strain", "Likely strain from lifting." is "From lifting.". */
function beyondHeading(fact: CheckedFact): string {
  const [, opening, rest = ''] =
    /^(.+?),? ((?:from|given|due to|caused by|with|after|based on|because of) .+)$/.exec(
      fact.text,
    ) ?? [];
  return opening && onlyNames({ ...fact, text: opening })
    ? capitalised(rest)
    : fact.text;
}

/** The sentences under a heading, less those that only repeat it. */
function underHeading(facts: CheckedFact[]) {
  const told = facts.filter((fact) => !onlyNames(fact));
  const [actions, assessment] = partition(told, ({ kind }) => kind === 'plan');
  const rank = (fact: CheckedFact) =>
    Math.max(...topicsOf(fact).map((topic) => CLOSING.indexOf(topic)));
  return {
    assessment: assessment.map((fact) => sentence(beyondHeading(fact), [fact])),
    actions: actions.sort((a, b) => rank(a) - rank(b)).map(asWritten),
  };
}

function block(facts: CheckedFact[]): Pieces {
  const { assessment, actions } = underHeading(facts);
  const lines = actions.map((action) => [BULLET, action]);
  return joined([paragraph(assessment), ...lines], '\n');
}

function grouped(facts: CheckedFact[]) {
  const names = new Set(facts.flatMap(({ problem }) => problem ?? []));
  const under = (name: string | null) =>
    facts.filter(({ problem }) => problem === name);
  return { names: [...names], under };
}

/** `all` is every fact of the note: Assessment and Plan may be two sections. */
export function problemPieces(
  facts: CheckedFact[],
  all: CheckedFact[],
): Pieces {
  const { names, under } = grouped(facts);
  const problems = names.map((name, at) => {
    const own = headingOf(name, under(name));
    const { text } = headingOf(name, grouped(all).under(name));
    return joined(
      [[`${at + 1}. `, { ...own, text }], block(under(name))],
      '\n',
    );
  });
  const general = under(null);
  const isClosing = general.every((fact) =>
    topicsOf(fact).some((topic) => CLOSING.includes(topic)),
  );
  const label = `${isClosing ? CLOSING_LABEL : GENERAL_LABEL}:\n`;
  const rest = prefixed(names.length > 0 ? label : '', block(general));
  return joined([...problems, rest], '\n\n');
}

/** The same as running sentences, for a paragraph or a plain list. */
export function problemSentences(facts: CheckedFact[]): Sentence[] {
  const { names, under } = grouped(facts);
  return [...names, null].flatMap((name) => {
    const { assessment, actions } = underHeading(under(name));
    if (!name || !under(name).some(({ kind }) => namesProblem(kind)))
      return [...assessment, ...actions];
    const heading = headingOf(name, under(name));
    const text = `${withoutStop(heading.text)}.`;
    return [{ ...heading, text }, ...assessment, ...actions];
  });
}
