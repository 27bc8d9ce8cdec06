import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { contextAt } from '../context';
import {
  around,
  isClinician,
  lineTerms,
  linesIn,
  lineWords,
  runningOn,
  textIn,
} from '../talk/passage';
import { answerTo, isNo, occurrences, type Occurrence } from '../talk/stance';
import { unsaidParts } from '../talk/unsaid';
import { whose } from '../talk/whose';
import { CONDITIONS, findTerms, otherWords, termsIn } from '../terms';
import { capitalised, spliced, wordsOf } from '../words';
import { GUESSED, type Check } from './fault';

const QUALIFIERS =
  /(?:\b(?:mild|moderate|severe|persistent|intermittent|acute|chronic|recurrent|bacterial|viral|allergic|essential|paroxysmal|major|generalized|gestational|diabetic|iron[- ]deficiency|type [12]|stage \d[ab]?) )+$/i;
const PRESUPPOSED = /\b(?:your|his|her|for the|the)(?: \w+){0,2} $/i;
const NO_DISEASE =
  /^(?:left|right|bilater|acut|chronic|syndrom|diseas|disord|type|pain|health|mainten|induc|relat|well|\d)/;

/** Where the lines name the problem: by its terms, or failing that its rarest word. */
export function namings(
  name: string,
  lines: Line[],
  span: Pick<Finding, 'first' | 'last'>,
): Occurrence[] {
  const terms = findTerms(name).filter(
    ({ term }) => !['site', 'word'].includes(term.group),
  );
  const main = terms.find(
    ({ term }) => CONDITIONS.includes(term.group) && term.name !== 'infection',
  );
  const [word] = otherWords(name)
    .filter(({ stem }) => !NO_DISEASE.test(stem))
    .sort((a, b) => b.stem.length - a.stem.length);
  const term = (main ?? (word ? undefined : terms[0]))?.term;
  if (term) {
    const found = occurrences(term, lines, span);
    return found.some(({ named }) => named)
      ? found.filter(({ named }) => named)
      : found;
  }
  return linesIn(lines, span).flatMap(([index, line]) =>
    lineWords(line)
      .filter(({ stem }) => stem === word?.stem)
      .map(({ start, end }) => ({ index, start, end, named: true })),
  );
}

/** What was said where the name has an unheard word: "tension headaches". */
function spokenName(
  name: string,
  unsaid: { start: number; end: number },
  finding: Finding,
  lines: Line[],
) {
  const cited = linesIn(lines, finding).filter(([index]) =>
    isClinician(lines, index),
  );
  const conditions = cited.flatMap(([, line]) =>
    lineTerms(line)
      .filter(({ term }) => CONDITIONS.includes(term.group))
      .map(({ term, start }) => ({
        term,
        opening: line.text.slice(start, start + 3).toLowerCase(),
      })),
  );
  const garbled = conditions.find(({ opening }) =>
    name.toLowerCase().startsWith(opening, unsaid.start),
  );
  if (garbled) return name.slice(0, unsaid.start) + garbled.term.name;
  const [next] = wordsOf(name.slice(unsaid.end));
  for (const [, line] of cited) {
    const at = lineWords(line).findIndex(({ stem }) => stem === next?.stem);
    const before = lineWords(line)[at - 1];
    const word = before && line.text.slice(before.start, before.end);
    if (
      !word ||
      (word.length === 1 && word !== 'a') ||
      name[unsaid.end] !== ' '
    )
      continue;
    const isQualifier =
      otherWords(word).length > 0 &&
      !name.toLowerCase().includes(word.toLowerCase());
    return spliced(name, unsaid, isQualifier ? word : '');
  }
  const [only, another] = new Set(conditions.map(({ term }) => term));
  return another ? undefined : only?.name;
}

/** A problem is named in words that were said, with the qualifiers said of it. */
export const checkProblemName: Check = (finding, lines) => {
  const { problem } = finding;
  if (!namesProblem(finding.kind) || !problem) return undefined;
  const renamed = (name: string) => [
    {
      ...finding,
      problem: capitalised(name),
      text: finding.text.replace(problem.toLowerCase(), name.toLowerCase()),
    },
  ];
  // "That blister is a cold sore": the writer may head it with the blister.
  const [, verdict = '', remark = ''] =
    /^([^,.;]+?)(?:(?: (?=from )|, )(.+)|\.)$/.exec(finding.text) ?? [];
  const talk = textIn(lines, finding).toLowerCase();
  const isVerdict =
    termsIn(problem, ...CONDITIONS).length === 0 &&
    (['a', 'an'].some((article) =>
      talk.includes(` is ${article} ${verdict.toLowerCase()}`),
    ) ||
      (talk.includes(` is ${verdict.toLowerCase()}`) &&
        termsIn(verdict, ...CONDITIONS).length > 0));
  if (
    verdict &&
    isVerdict &&
    finding.kind === 'diagnosis' &&
    !/^(?:little|bit|lot|good|mild|big)\b/i.test(verdict)
  ) {
    return {
      doubt: `It was called ${verdict}.`,
      mend: [{ ...finding, problem: verdict, text: remark }],
    };
  }
  const [unsaid] = unsaidParts(problem, finding, lines).filter(
    ({ elsewhere, start, end }) =>
      !elsewhere && !NO_DISEASE.test(problem.slice(start, end).toLowerCase()),
  );
  if (unsaid) {
    const name = spokenName(problem, unsaid, finding, lines);
    const doubt = `"${problem.slice(unsaid.start, unsaid.end)}" was not heard.`;
    return {
      doubt,
      mend: name && name !== problem ? renamed(name) : undefined,
    };
  }
  const [main, ...others] = findTerms(problem);
  if (!main || others.length > 0 || main.start > 0 || main.end < problem.length)
    return undefined;
  const [at] = namings(problem, lines, finding).filter(({ named }) => named);
  const qualifiers =
    at && QUALIFIERS.exec(lines[at.index]?.text.slice(0, at.start) ?? '')?.[0];
  if (!qualifiers) return undefined;
  const name =
    qualifiers +
    (/^[A-Z][a-z]/.test(problem) ? problem.toLowerCase() : problem);
  return {
    doubt: `It was called ${name}.`,
    mend: [{ ...finding, problem: capitalised(name) }],
  };
};

type Holding = 'certain' | 'uncertain' | 'unfounded';

function holding(at: Occurrence, lines: Line[]): Holding {
  const { index } = at;
  const { text, offset } = runningOn(lines, index);
  const [start, end] = [at.start + offset, at.end + offset];
  // Only the words close by count: talk runs on without stops.
  const from = text.slice(0, start).split(' ').slice(0, -11).join(' ').length;
  const context = contextAt(text.slice(from), start - from, end - from);
  const lead = text.slice(from, start);
  const reply = context.asked ? answerTo(lines, index) : undefined;
  if (
    /\b(?:your|for the|how(?:'s| is) the|regarding|problem (?:\w+ ){0,2}(?:of|the|is))(?: \w+){0,2} $/i.test(
      lead,
    ) &&
    !context.other
  )
    return 'certain';
  if (
    (context.other && whose(lines, index, at.start, at.end)) ||
    context.negated ||
    (reply &&
      (/\b(?:who|whose|anyone|anybody)\b/i.test(lead) ||
        (/\b(?:any|ever)\b/i.test(lead) && isNo(textIn(lines, reply)))))
  )
    return 'unfounded';
  if (
    (context.conditional && !context.uncertain) ||
    /\b(?:screen\w*|vaccine|shot|risk|prevent\w*|chance) (?:\w+ ){0,2}$/i.test(
      lead,
    ) ||
    /^ (?:screen|vaccine|shot|test)/i.test(text.slice(end))
  )
    return 'unfounded';
  return context.uncertain &&
    !(PRESUPPOSED.test(lead) && /^(?:'s| is| has)/.test(text.slice(end)))
    ? 'uncertain'
    : 'certain';
}

/** A diagnosis keeps the clinician's certainty, and one that was ruled out goes. */
export const checkCertainty: Check = (finding, lines) => {
  const { kind, problem } = finding;
  if (!namesProblem(finding.kind) || !problem) return undefined;
  const cited = namings(problem, lines, finding);
  const spoken = (
    cited.length > 0 ? cited : namings(problem, lines, around(finding, 400, 3))
  ).filter(({ index }) => isClinician(lines, index));
  if (spoken.length === 0) {
    const isAgreed = namings(problem, lines, around(finding, 3, 0)).length > 0;
    const isDisease = findTerms(problem).some(({ term }) =>
      CONDITIONS.includes(term.group),
    );
    const isNearly =
      unsaidParts(problem, finding, lines).length === 0 && cited.length === 0;
    if (isAgreed || isNearly || !isDisease) return undefined;
    const doubt = 'The clinician was not heard to name this.';
    return { doubt, mend: finding.confidence < 0.3 ? [] : undefined };
  }
  const held = new Set(spoken.map((at) => holding(at, lines)));
  if (held.has('certain') || (held.has('uncertain') && kind === 'suspected'))
    return undefined;
  if (held.has('uncertain')) {
    return {
      doubt: 'The clinician was not certain of this.',
      mend: [{ ...finding, kind: 'suspected' }],
    };
  }
  const doubt = `${problem} was heard as denied, hypothetical or someone else's.`;
  const isPlain = spoken.every(
    ({ named, index }) => named && /[.?]$/.test(lines[index]?.text ?? ''),
  );
  return { doubt, mend: isPlain ? [] : undefined };
};

const ONLY_RAISED =
  /\b(?:you mentioned(?! (?:that )?you)|worried|afraid|scared|concern\w*|wonder\w*|internet|google\w*|read|could be|might (?:be|have)|is it|think it(?:'s| is))\b[^,]*$/i;

/** A disease that was only feared or asked about is no part of the history. */
export const checkHistory: Check = (finding, lines) => {
  const name = /^History of (.+)\.$/.exec(finding.text)?.[1];
  const places = name ? namings(name, lines, finding) : [];
  const isRaised = ({ index, start }: Occurrence) =>
    ONLY_RAISED.test(
      lines[index]?.text.slice(Math.max(0, start - 30), start) ?? '',
    );
  if (places.length === 0 || !places.every(isRaised)) return undefined;
  return {
    doubt: `The patient was not heard to have ${name}.`,
    mend: finding.confidence < GUESSED ? [] : undefined,
  };
};
