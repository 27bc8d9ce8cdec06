import { findDrugs, type DrugMention } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { stemsOf } from '../../text/words';
import { isQuestion } from '../context';
import { termsIn, type Term } from '../terms';
import { isOutsideVisit } from './interruptions';
import { isClinician, lineTerms, remembered } from './passage';
import { vaccinesIn } from './vaccines';

/** A drug, test, referral or treatment, where it is named. */
export interface Subject {
  start: number;
  end: number;
  drug?: DrugMention;
  term?: Term;
  /** For a vaccine, the disease that it prevents. */
  against?: string;
  /** For a drug that was only described, the words for it: "the bedtime one". */
  described?: string;
}

/** A line, or the part of one, with what it is about. */
export interface Remark {
  index: number;
  text: string;
  byClinician: boolean;
  asked: boolean;
  about: Subject[];
  /** How many lines ago its subjects were named. */
  distance: number;
  /** Since then, talk has turned to a symptom, sign or disease, or to some unnamed drug. */
  strayed: boolean;
}

export const ANOTHER_DRUG =
  /\b(?:a(?= bottle)|some|old|leftover) (?:\w+ ){0,2}(?:pill|tablet|bottle|medic)/i;
export const MOVES_ON =
  /\b(?:(?:anything|what) else|supplements|over.the.counter|how(?:'s| is| are) (?!it|that|they)).*\?$/i;
const LONGEST_THREAD = 12;
const IN_ONE_LIST =
  /^(?: [\d.]+(?: \w+)?)?,? (?:(?:and|or|plus) )?(?:the |your |my |an? )?$/;
const CLAUSE_BREAK = /[,;] (?:(?:and|but|so) )?| (?:and|but|so) /g;
const DESCRIBED =
  /\b(?:the|that|your|my|his|her) (?:(?!new|old|same|first|last|next|only|right|wrong|best|whole)(?:[a-z]+ )??([a-z]{3,}) (?:one|pill|tablet|capsule|medicine|medication)s?|(vitamin|patch|inhaler|cream|spray|drops))\b(?!-)/i;

export function subjectsIn(text: string): Subject[] {
  const found: Subject[] = [
    ...vaccinesIn(text),
    ...findDrugs(text).map((drug) => ({ ...drug, drug })),
    ...termsIn(text, 'test', 'service', 'treatment'),
  ];
  return found
    .filter(
      ({ start, end }, at) =>
        found.findIndex((it) => it.start < end && start < it.end) === at,
    )
    .sort((a, b) => a.start - b.start);
}

/** Each word that was said beside just one drug, with that drug; null if beside several. */
type Marks = Map<string, DrugMention | null>;

function noteMarks(marks: Marks, text: string): void {
  const drugs = findDrugs(text);
  for (const [at, drug] of drugs.entries()) {
    const [own = ''] = text
      .slice(drug.start, drugs[at + 1]?.start)
      .split(/ and (?:an?|the|i|use)\b/i);
    for (const stem of stemsOf(own)) {
      const known = marks.get(stem);
      const isOwn = known === undefined || (known && covers(known, drug));
      marks.set(stem, isOwn ? drug : null);
    }
  }
}

/** "The bedtime one" is the drug that was said to be taken at bedtime. */
function describedIn(text: string, marks: Marks): Subject[] | undefined {
  const match = DESCRIBED.exec(text);
  if (!match) return undefined;
  const { 0: described, index: start } = match;
  const drug = marks.get(stemsOf(match[1] ?? match[2] ?? '')[0] ?? '');
  if (drug) return [{ start, end: start + described.length, drug, described }];
  // "The white one" sets some drug apart from the one that was just named.
  return / ones?$/.test(described) ? [] : undefined;
}

/** A class stands for its drug: "a statin" goes on as "the Lipitor". */
export function isSameSubject(a: Subject, b: Subject): boolean {
  if (a.against && b.against) return a.against === b.against;
  if (a.against ?? b.against) return (a.term ?? b.term)?.name === 'vaccine';
  if (a.drug && b.drug) return covers(a.drug, b.drug) || covers(b.drug, a.drug);
  return a.term !== undefined && a.term === b.term;
}

/** A line cut where it passes from one subject to the next. */
function clausesOf(text: string): Pick<Remark, 'text' | 'about'>[] {
  const parts: { from: number; about: Subject[] }[] = [];
  for (const subject of subjectsIn(text)) {
    const part = parts.at(-1);
    const previous = part?.about.at(-1);
    if (!part || !previous) {
      parts.push({ from: 0, about: [subject] });
      continue;
    }
    const gap = text.slice(previous.end, subject.start);
    const cut = [...gap.matchAll(CLAUSE_BREAK)].at(-1);
    if (!cut || IN_ONE_LIST.test(gap) || isSameSubject(previous, subject)) {
      part.about.push(subject);
    } else parts.push({ from: previous.end + cut.index, about: [subject] });
  }
  return parts.map(({ from, about }, at) => ({
    text: text.slice(from, parts[at + 1]?.from).replace(/^\W+/, ''),
    about,
  }));
}

/** Talk stays on what was last named, until something else is. */
export const remarksIn = remembered((lines: Line[]): Remark[] => {
  let topic = { about: [] as Subject[], since: 0, strayed: false };
  const marks: Marks = new Map();
  return lines.flatMap((line, index) => {
    if (isOutsideVisit(lines, index)) return [];
    const { text } = line;
    const byClinician = isClinician(lines, index);
    const said = { index, byClinician, asked: isQuestion(text) };
    const clauses = clausesOf(text);
    const described = clauses.length > 0 ? undefined : describedIn(text, marks);
    if (described?.length) clauses.push({ text, about: described });
    else if (described && topic.about.some(({ drug }) => drug))
      topic = { ...topic, about: [] };
    noteMarks(marks, text);
    if (clauses.length > 0) {
      const about = clauses.flatMap((clause) => clause.about);
      topic = { about, since: index, strayed: false };
      return clauses.map((it) => ({
        ...said,
        ...it,
        distance: 0,
        strayed: false,
      }));
    }
    topic.strayed ||= byClinician
      ? lineTerms(line).some(({ term }) => term.group !== 'word') ||
        MOVES_ON.test(text)
      : ANOTHER_DRUG.test(text);
    const distance = index - topic.since;
    const about = distance <= LONGEST_THREAD ? topic.about : [];
    return { ...said, text, about, distance, strayed: topic.strayed };
  });
});

/** All that was said of this drug and of nothing else, through the whole visit. */
export function threadOf(drug: DrugMention, lines: Line[]): Remark[] {
  return remarksIn(lines).filter(
    ({ about }) =>
      about.length > 0 &&
      about.every((subject) => isSameSubject(subject, { ...drug, drug })),
  );
}
