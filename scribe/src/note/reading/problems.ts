import type { Fact } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { areTwoDiseases } from '../../checks/talk/namings';
import { CONDITIONS, ideasOf, shareWithin, termsIn } from '../../checks/terms';
import { capitalised, withoutStop } from '../../text/words';

export interface Problem {
  name: string;
  /**
   * `established` and `suspected` were assessed at this visit. `history` is a
   * condition that the patient has; `resolved` is one that is over.
   */
  status: 'established' | 'suspected' | 'history' | 'resolved';
  /** Everything that is filed under it. */
  facts: Fact[];
  evidence: number[];
}

export function evidenceOf(facts: { evidence: number[] }[]): number[] {
  const indexes = new Set(facts.flatMap(({ evidence }) => evidence));
  return [...indexes].sort((a, b) => a - b);
}

function assessed(facts: Fact[]): Problem[] {
  const naming = facts.filter(
    ({ kind }) => kind === 'diagnosis' || kind === 'suspected',
  );
  const names = new Set(naming.flatMap(({ problem }) => problem ?? []));
  return [...names].map((name) => {
    const own = naming.filter(({ problem }) => problem === name);
    const isCertain = own.some(({ kind }) => kind === 'diagnosis');
    const isOver = own.some(({ text }) => /^(?:now )?resolved\b/i.test(text));
    const certain = isOver ? 'resolved' : 'established';
    return {
      name,
      status: isCertain ? certain : 'suspected',
      facts: facts.filter(({ problem }) => problem === name),
      evidence: evidenceOf(own),
    };
  });
}

const HAS =
  /^(?:(?:has (?:an? )?)?(?:(?:past |medical |known |longstanding )*history of|h\/o|hx of)|(?:recently |newly )?diagnosed with|known|has(?! not| never| had| been| seen)) /i;
const OVER =
  /\b(?:resolved|remission|childhood|as an? (?:child|kid)|outgr[eo]w|gestational|no longer)/i;
const NAME_END =
  /[(;]| (?:for (?=\d|about|many|several|years|a )|since|every|from|preceded|during|in the setting|for maybe|diagnosed|at age|in (?:\d|childhood)|(?:about )?\d+ \w+ ago|as an? |managed|controlled|treated|followed)/;

function fromHistory(fact: Fact): Problem[] {
  const [text = ''] = withoutStop(fact.text).split(';');
  const items = text.replace(HAS, '').split(/,? and |, /);
  return items.flatMap((item, at): Problem[] => {
    const [name = ''] = item.split(NAME_END);
    const [known] = termsIn(name, ...CONDITIONS);
    if (!name.trim() || (!known && !(at === 0 && HAS.test(text)))) return [];
    const start = text.indexOf(item) + (known?.start ?? 0);
    const context = contextAt(text, start, start + 1);
    if (context.negated || context.other || context.uncertain) return [];
    if (termsIn(name, 'treatment', 'test').length > 0) return [];
    const isOver =
      OVER.test(text) ||
      (known?.term.group === 'condition' &&
        context.past &&
        !/\b(?:chronic|recurrent|current\w*|active)\b/i.test(text));
    return [
      {
        name: capitalised(name.replace(/^(?:an?|prior) /i, '').trim()),
        status: isOver ? 'resolved' : 'history',
        facts: [fact],
        evidence: fact.evidence,
      },
    ];
  });
}

/** Those assessed at this visit come first, in the order of the note. */
export function readProblems(facts: Fact[]): Problem[] {
  const problems = assessed(facts);
  const history = facts.filter(
    ({ kind, text }) => kind === 'history' && !text.includes('"'),
  );
  for (const problem of history.flatMap(fromHistory)) {
    const ideas = ideasOf(problem.name);
    const isListed = problems.some(({ name, status }) => {
      const others = ideasOf(name);
      const shared = Math.max(
        shareWithin(ideas, others),
        shareWithin(others, ideas),
      );
      return (
        status !== 'suspected' &&
        shared === 1 &&
        !areTwoDiseases(name, problem.name)
      );
    });
    if (!isListed) problems.push(problem);
  }
  return problems;
}
