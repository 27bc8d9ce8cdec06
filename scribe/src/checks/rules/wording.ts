import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { spliced } from '../../text/words';
import { inOwnWords } from '../talk/ownWords';
import { around, textIn } from '../talk/passage';
import { unsaidParts, type UnsaidPart } from '../talk/unsaid';
import { ideasOf, termsIn } from '../terms';
import { GUESSED, type Check, type Fault } from './fault';
import { withoutPartAt } from './listItems';

/** Below this, the writer's own doubt confirms that of the words. */
const UNSURE = 0.7;
const CERTAIN = 0.85;
const DISPENSABLE: FactKind[] = [
  'reason',
  'story',
  'negative',
  'social',
  'reasoning',
];
const DISPENSABLE_IF_GUESSED: FactKind[] = ['plan', 'history', 'exam'];
/** The word after one of these is what the whole sentence is about. */
const NAMES_SUBSTANCE = /^(?:Takes|Uses|(?:Allergic|Intolerance) to) $/;
const NAMES_SUBJECT = /^(?:Order|Refer to|History of) \S*$/;

function unheard(
  { text }: Finding,
  { start, end }: UnsaidPart,
  mend?: Finding[],
): Fault {
  return { doubt: `"${text.slice(start, end)}" was not heard.`, mend };
}

function mended(
  finding: Finding,
  part: UnsaidPart,
  lines: Line[],
): Finding[] | undefined {
  const { kind, text, confidence } = finding;
  const shorter = namesProblem(kind) ? '' : withoutPartAt(text, part.start);
  if (shorter !== undefined) return [{ ...finding, text: shorter }];
  if (findDrugs(text).length > 0)
    return DISPENSABLE.includes(kind) ? [] : undefined;
  const own = kind !== 'plan' && inOwnWords(finding, lines);
  if (own) return [own];
  const isGuess = confidence < GUESSED && DISPENSABLE_IF_GUESSED.includes(kind);
  return DISPENSABLE.includes(kind) || isGuess ? [] : undefined;
}

/** An everyday word is the writer's paraphrase, unless it is the subject or most of a guess. */
function worstPart({ kind, text, confidence }: Finding, unsaid: UnsaidPart[]) {
  const invented = unsaid.filter(({ elsewhere }) => !elsewhere);
  // A denial is of what was asked just then, whatever was said elsewhere.
  const isDenied = ({ start, end }: UnsaidPart) =>
    kind === 'negative' &&
    termsIn(text.slice(start, end), 'treatment').length === 0;
  const clinical = unsaid.find(
    (part) => part.clinical && (!part.elsewhere || isDenied(part)),
  );
  if (confidence >= UNSURE)
    return DISPENSABLE.includes(kind) ? undefined : clinical;
  const isMostlyUnsaid = invented.length > Math.max(1, ideasOf(text).size / 2);
  const matters = ({ start }: UnsaidPart) =>
    (!DISPENSABLE.includes(kind) &&
      NAMES_SUBSTANCE.test(text.slice(0, start))) ||
    (confidence < GUESSED &&
      (isMostlyUnsaid || NAMES_SUBJECT.test(text.slice(0, start))));
  return clinical ?? invented.find(matters);
}

/** A part of the body that nobody named gives way to the one that was. */
function siteFault(
  finding: Finding,
  invented: UnsaidPart[],
  lines: Line[],
): Fault | undefined {
  const { kind, text, confidence } = finding;
  const part = invented.find(
    ({ start, end }) => termsIn(text.slice(start, end), 'site').length > 0,
  );
  if (!part || confidence >= CERTAIN) return undefined;
  const [site, another] = new Set(
    termsIn(textIn(lines, finding), 'site').map(({ term }) => term.name),
  );
  if (confidence < GUESSED && site && !another && !ideasOf(text).has(site))
    return unheard(finding, part, [
      { ...finding, text: spliced(text, part, site) },
    ]);
  const own = kind === 'story' && inOwnWords(finding, lines);
  return own ? unheard(finding, part, [own]) : undefined;
}

/** Nothing of substance is written that nobody said, in any words. */
export const checkWording: Check = (finding, lines) => {
  const { kind, text } = finding;
  // A reaction is often asked about well after its drug is named.
  const unsaid = unsaidParts(
    text,
    around(finding, 0, kind === 'allergy' ? 8 : 0),
    lines,
  );
  const part = worstPart(finding, unsaid);
  if (part) return unheard(finding, part, mended(finding, part, lines));
  const invented = unsaid.filter(({ elsewhere }) => !elsewhere);
  return siteFault(finding, invented, lines);
};
