import { distance } from 'fastest-levenshtein';
import { findDrugs, type DrugMention } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { covers } from '../../note/reading/currentDrugs';
import { capitalised, spliced } from '../../text/words';
import { inOwnWords } from '../talk/ownWords';
import {
  around,
  FAR,
  isClinician,
  only,
  runningOn,
  stemsIn,
  textIn,
  widened,
} from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import { whose } from '../talk/whose';
import { findTerms, isSupported, otherWords } from '../terms';
import { firstFault, GUESSED, type Check, type Fault } from './fault';
import { isNewlyOffered } from './heldDrug';

const NEAR = 8;
const ONE_WORD_ORDER =
  /^(?:Start|Continue|Refill|Stop|Hold|Increase|Decrease|Takes) (\p{L}{7,})(?<!ing|s)(?=\.| (?:to )?\d)/u;

/** The writer may mend a misheard name, but only from a word that is no drug. */
function wasMisheard(
  { spoken }: Pick<DrugMention, 'spoken'>,
  talk: string,
): boolean {
  const name = spoken.toLowerCase().replace(/\W/g, '');
  const unknown = findDrugs(talk).reduceRight(
    (text, drug) => spliced(text, drug, '#'),
    talk,
  );
  const words = unknown.toLowerCase().match(/[a-z\d#]+/g) ?? [];
  return words.some((word, at) =>
    [word, word + (words[at + 1] ?? '')].some(
      (heard) =>
        distance(heard, name) <= Math.floor(name.length / 3.3) ||
        (heard.length >= 4 && name.startsWith(heard)) ||
        (/\d/.test(heard) && /[a-z]/.test(heard) && name.endsWith(heard)),
    ),
  );
}

function drugFault(
  drug: DrugMention,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const isIt = (said: { drug: DrugMention }) =>
    covers(drug, said.drug) ||
    (drug.ingredients.length > 1 &&
      said.drug.ingredients.some((part) => drug.ingredients.includes(part)));
  const cited = spokenDrugs(lines, finding);
  if (cited.some(isIt) || wasMisheard(drug, textIn(lines, finding)))
    return undefined;
  // Under "Vitamin D deficiency", a dose needs no name.
  if (
    finding.problem?.toLowerCase() ===
      `${drug.spoken.toLowerCase()} deficiency` &&
    cited.length === 0
  )
    return undefined;
  const near = stemsIn(lines, around(finding, NEAR, 2));
  const terms = findTerms(drug.spoken);
  if (
    drug.kind === 'class' &&
    terms.some(({ term }) => isSupported(term, near))
  )
    return undefined;

  const doubt = `${capitalised(drug.spoken)} was not heard here.`;
  // A sentence that was cut may name it just outside the cited lines.
  const beside = [finding.last + 1, finding.first - 1].find(
    (at) =>
      runningOn(lines, Math.max(at, finding.first)).offset > 0 &&
      spokenDrugs(lines, only(at)).some(isIt),
  );
  if (beside !== undefined) return { doubt, mend: [widened(finding, beside)] };
  const written = findDrugs(finding.text);
  const unused = cited.filter(
    (said) =>
      !written.some((it) => covers(it, said.drug) || covers(said.drug, it)) &&
      !(finding.text.startsWith('Stop ') && isNewlyOffered(said, lines)),
  );
  const [instead] = unused;
  if (instead) {
    const dose = /\d+/.exec(finding.text.slice(drug.end))?.[0];
    const isOnly =
      unused.every((said) => covers(said.drug, instead.drug)) &&
      (dose === undefined
        ? finding.kind === 'allergy'
        : /\d+/.exec(instead.directions)?.[0] === dose);
    const text = spliced(finding.text, drug, instead.drug.spoken);
    const isKnown = spokenDrugs(lines, around(finding, NEAR, 0)).some(isIt);
    return {
      doubt,
      mend: isOnly && !isKnown ? [{ ...finding, text }] : undefined,
    };
  }
  const isUnsure = finding.confidence < 0.5;
  if (isUnsure && namesProblem(finding.kind))
    return { doubt, mend: [{ ...finding, text: '' }] };
  if (
    finding.kind === 'result' &&
    !/\b(?:level|it|that)\b/i.test(textIn(lines, finding).split(',')[0] ?? '')
  ) {
    const own = inOwnWords(finding, lines);
    return { doubt, mend: own && [own] };
  }
  // "It" is a drug that was named before, most surely the last one.
  const earlier = spokenDrugs(lines, around(finding, FAR, 2));
  const source = earlier.findLast(isIt);
  const guess = finding.confidence < GUESSED ? [] : undefined;
  if (!source) {
    return wasMisheard(drug, textIn(lines, around(finding, NEAR, 2)))
      ? undefined
      : { doubt, mend: guess };
  }
  const intent =
    source.intent ??
    (isClinician(lines, source.index) && !source.asked ? 'start' : 'takes');
  const isInUse = /^(?:Takes|Uses|Continue|Refill|Increase|Decrease)\b/.test(
    finding.text,
  );
  const wasOnlyOffered =
    finding.kind === 'medication' &&
    intent === 'start' &&
    (source.intent !== null || isClinician(lines, finding.last)) &&
    source.index < finding.first &&
    !source.dose;
  if (
    isInUse &&
    (wasOnlyOffered || ['stop', 'past', 'rejected'].includes(intent))
  ) {
    return { doubt, mend: guess };
  }
  const isLatest = earlier.every(
    ({ index, drug: { start, end } }) =>
      index <= source.index ||
      index > finding.last ||
      whose(lines, index, start, end),
  );
  if (source.index >= finding.first - NEAR && (isLatest || !guess)) {
    return { doubt, mend: [widened(finding, source.index)] };
  }
  return isLatest || cited.length > 0 ? undefined : { doubt };
}

/** A name that no table holds and nobody said is the writer's own coinage. */
function coinedFault(finding: Finding, lines: Line[]): Fault | undefined {
  const spoken = ONE_WORD_ORDER.exec(finding.text)?.[1] ?? '';
  const [word] = findDrugs(spoken).length > 0 ? [] : otherWords(spoken);
  return !word ||
    stemsIn(lines, around(finding, FAR, 2)).has(word.stem) ||
    wasMisheard({ spoken }, textIn(lines, around(finding, NEAR, 2)))
    ? undefined
    : { doubt: `${capitalised(spoken)} was not heard.` };
}

/** Every drug that is written was said. */
export const checkDrug: Check = (finding, lines) =>
  firstFault(findDrugs(finding.text), (drug) =>
    drugFault(drug, finding, lines),
  ) ?? coinedFault(finding, lines);
