import { findDrugs, type DrugMention } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { isQuestion } from '../context';
import { termsIn, type Term } from '../terms';
import { isOutsideVisit } from './interruptions';
import { isClinician, lineTerms, remembered } from './passage';

/** A drug, test, referral or treatment, where it is named. */
export interface Subject {
  start: number;
  end: number;
  drug?: DrugMention;
  term?: Term;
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
  /** Since then, the clinician has turned to a symptom, sign or disease. */
  strayed: boolean;
}

const LONGEST_THREAD = 12;
const IN_ONE_LIST =
  /^(?: [\d.]+(?: \w+)?)?,? (?:(?:and|or|plus) )?(?:the |your |my |an? )?$/;
const CLAUSE_BREAK = /[,;] (?:(?:and|but|so) )?| (?:and|but|so) /g;

export function subjectsIn(text: string): Subject[] {
  const drugs = findDrugs(text).map((drug) => ({ ...drug, drug }));
  const terms = termsIn(text, 'test', 'service', 'treatment').filter(
    ({ start, end }) => !drugs.some((it) => it.start < end && start < it.end),
  );
  return [...drugs, ...terms].sort((a, b) => a.start - b.start);
}

/** A class stands for its drug: "a statin" goes on as "the Lipitor". */
export function isSameSubject(a: Subject, b: Subject): boolean {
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
  return lines.flatMap((line, index) => {
    if (isOutsideVisit(lines, index)) return [];
    const { text } = line;
    const byClinician = isClinician(lines, index);
    const said = { index, byClinician, asked: isQuestion(text) };
    const clauses = clausesOf(text);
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
    topic.strayed ||=
      byClinician && lineTerms(line).some(({ term }) => term.group !== 'word');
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
