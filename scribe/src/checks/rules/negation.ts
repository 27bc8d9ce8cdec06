import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { isFiled } from '../../findings/format';
import { covers } from '../../note/reading/currentDrugs';
import { capitalised } from '../../text/words';
import { contextAt } from '../context';
import { ALL_WELL, isTakenBack, NEGATIVE } from '../talk/answers';
import { inOwnWords } from '../talk/ownWords';
import { around, textIn, type Span } from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import {
  occurrences,
  stancesOn,
  type Occurrence,
  type Stance,
} from '../talk/stance';
import { CONDITIONS, SYMPTOMS, termsIn, type TermMention } from '../terms';
import { indirectNo, UNCLEAR_NO } from './denial';
import { firstFault, GUESSED, type Check, type Fault } from './fault';
import { withoutPartAt } from './listItems';

type Polarity = 'present' | 'denied';

const DENIAL = /\b(?:no|denies|without|negative for)\b/i;
/** Past one of these, a "no" is seldom still about the term. */
const ENDS_DENIAL = /\b(?:and|with|mild|longer|since|that|the|of)\b|\bin $/;
const NOT_AFFIRMED =
  /resolved|\b(?:rather than|instead of|(?<!a )little|relief from|worried about)\b/i;
/** "Does the pain spread?" and "any other pain?" take the pain as given. */
const GIVEN =
  /(?<!\b(?:ha(?:ve|d|s)|having|g[eo]t|getting|feel|felt|without|of) )\b(?:the|this) $|\bother (?:\w+ )?$/i;
const NEVER_BEFORE =
  /(?<!\b(?:not|n't) (?:the |my )?)\bfirst time\W*$|\bnever had (?:that|this|it) before/im;

function isQualified(text: string): boolean {
  return [NEGATIVE, ALL_WELL, NOT_AFFIRMED].some((words) => words.test(text));
}

function isGiven({ index, start, named }: Occurrence, lines: Line[]): boolean {
  const text = lines[index]?.text ?? '';
  return (
    (named && GIVEN.test(text.slice(0, start))) ||
    /^[^,]*\b(?:elsewhere|anywhere else)\b/.test(text.slice(start))
  );
}

/** Talk without punctuation is cut anywhere: "there is no" "carotid bruit". */
function isDeniedOverCut(
  { index, start, end }: Occurrence,
  lines: Line[],
): boolean {
  const [before, line] = [lines[index - 1], lines[index]];
  if (!before || before.role !== line?.role) return false;
  const offset = before.text.length + 1;
  const { negated, asked } = contextAt(
    `${before.text} ${line.text}`,
    offset + start,
    offset + end,
  );
  const isCut =
    /\b(?:no|any|n?or)(?: \w+)?$/.test(before.text) || /^n?or /.test(line.text);
  return (
    isCut &&
    /^(?:\S+ ){0,2}$/.test(line.text.slice(0, start)) &&
    negated &&
    !asked
  );
}

/** A reaction belongs to the drug that was last named on its own. */
function reactionSpan(finding: Finding, lines: Line[]): Span | undefined {
  const [drug] = finding.kind === 'allergy' ? findDrugs(finding.text) : [];
  if (!drug) return undefined;
  const said = spokenDrugs(lines, around(finding, 0, 10));
  const others = said
    .filter((it) => !covers(drug, it.drug))
    .map(({ index }) => index);
  const first = said.find(({ index }) => !others.includes(index))?.index;
  if (first === undefined) return undefined;
  return {
    first,
    last: (others.find((index) => index > first) ?? first + 8) - 1,
  };
}

/** How the finding holds the term, when that is beyond doubt. */
function polarityOf(
  { start, end }: TermMention,
  text: string,
): Polarity | undefined {
  const { negated, conditional, uncertain } = contextAt(text, start, end);
  // "Nontender" is itself a denial.
  if (conditional || uncertain || /^(?:non|afeb)/i.test(text.slice(start)))
    return undefined;
  if (!negated) return isQualified(text) ? undefined : 'present';
  const [before = '', ...denials] = text.slice(0, start).split(DENIAL);
  const scope = denials.at(-1);
  const isAlsoAffirmed = before
    .toLowerCase()
    .includes(text.slice(start, end).toLowerCase());
  const isPlain =
    scope !== undefined &&
    !ENDS_DENIAL.test(scope) &&
    !/\b(?:cannot|unable)\b/i.test(text);
  return isPlain && !isAlsoAffirmed ? 'denied' : undefined;
}

function agrees(polarity: Polarity, stances: Set<Stance>): boolean {
  if (polarity === 'present')
    return !(
      (stances.has('absent') || stances.has('echoed')) &&
      [...stances].every((it) =>
        ['absent', 'maybeAbsent', 'echoed'].includes(it),
      )
    );
  return (
    stances.size === 0 ||
    stances.has('absent') ||
    (stances.has('maybeAbsent') && !stances.has('present'))
  );
}

function termFault(
  mention: TermMention,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const { text, kind } = finding;
  const isGuess =
    kind === 'story' && finding.confidence < GUESSED && !isQualified(text);
  const polarity =
    polarityOf(mention, text) ?? (isGuess ? 'present' : undefined);
  if (!polarity) return undefined;
  const denies = polarity === 'denied';
  const stancesIn = (span: Span) => stancesOn(mention.term, lines, span);
  const cited = stancesIn(
    reactionSpan(finding, lines) ?? around(finding, Number(denies), 0),
  );
  const isCited = cited.size > 0;
  const stances = isCited
    ? cited
    : stancesIn(around(finding, 3, denies ? 2 : 6));
  const words = text.slice(mention.start, mention.end);
  const lastSaid = occurrences(mention.term, lines, finding).at(-1);
  if (!denies && lastSaid && isTakenBack(lines, lastSaid.index))
    return { doubt: `${capitalised(words)} was taken back.`, mend: [] };
  if (agrees(polarity, stances)) return undefined;
  const lead = text.slice(0, mention.start);
  // A pain that is asked about nearby is seldom the same pain.
  const isAnyPain = denies && /(?:Denies|No|,|or) $/.test(lead);
  if (mention.term.name === 'pain' && !isCited && !isAnyPain) return undefined;
  if (!denies && lastSaid && isGiven(lastSaid, lines)) return undefined;
  if (denies) {
    if (lastSaid && isDeniedOverCut(lastSaid, lines)) return undefined;
    if (/^No prior /.test(lead) && NEVER_BEFORE.test(textIn(lines, finding)))
      return undefined;
    // A reply that owns one symptom of several is no "no" to that one.
    const isOwned =
      stances.has('present') &&
      termsIn(lines[finding.first]?.text ?? '', ...SYMPTOMS).length > 1;
    const indirect = isCited && !isOwned && indirectNo(finding, lines);
    const isFlatNo =
      !stances.has('present') && /\?\nno\.$/im.test(textIn(lines, finding));
    if (indirect === 'hinted' || (isFlatNo && !stances.has('unanswered')))
      return undefined;
    if (indirect) return UNCLEAR_NO;
  }

  const doubt = stances.has('unanswered')
    ? `The question about ${words} was not answered with a no.`
    : `${capitalised(words)} was heard as ${denies ? 'present' : 'denied'}.`;
  const shorter = withoutPartAt(text, mention.start);
  if (shorter) return { doubt, mend: [{ ...finding, text: shorter }] };
  if (kind === 'negative' || stances.has('echoed')) return { doubt, mend: [] };
  const own = inOwnWords(
    { ...finding, ...around(finding, 0, isCited ? 0 : 2) },
    lines,
  );
  if (own) return { doubt, mend: [own] };
  return isCited && !isGuess ? { doubt } : { doubt, mend: [] };
}

/** What is denied was denied, and what is present was not. */
export const checkNegation: Check = (finding, lines) => {
  const { kind, text } = finding;
  if (isFiled(kind) || kind === 'family' || text.startsWith('States,'))
    return undefined;
  const terms = termsIn(text, ...SYMPTOMS, 'sign', ...CONDITIONS);
  return firstFault(terms, (mention) => termFault(mention, finding, lines));
};
