import type { Fact } from './fact';
import {
  ASSESSMENT_PLAN_KINDS,
  BULLET,
  GENERAL_LABEL,
  isEmptyBody,
  PART_LABELS,
  problemBlocks,
} from './layout';
import type { SectionText, Sentence } from './note';
import { withBody, type LocatedSentence } from './sentences';

const BARE_NUMBER = /^\s*\d+[.)]\s*$/;
const BARE_LAYOUT = /^\s*(?:[•*-]\s*)?(?:[A-Z][A-Za-z &/-]*:\s*)?$/;
const EMPTY_PART = /^[A-Z][A-Za-z &/-]*:(?:\n\n|\n?$(?![^]))/gm;

function renumbered(body: string): string {
  let count = 0;
  return body.replace(/^\d{1,2}(?=\. )/gm, () => String(++count));
}

/** Takes the sentence out, with any label, bullet or number left bare. */
export function withoutSentence(
  section: SectionText,
  { index, start, end }: LocatedSentence,
): SectionText {
  const above = section.body.slice(0, start).split('\n');
  const below = section.body.slice(end).split('\n');
  const line = `${above.pop()}${below.shift()?.trimStart()}`.trimEnd();
  const wasHeading = BARE_NUMBER.test(line);
  if (wasHeading && below[0]) above.push(`${GENERAL_LABEL}:`);
  if (!wasHeading && !BARE_LAYOUT.test(line)) above.push(line);
  const body = [...above, ...below]
    .join('\n')
    .replace(EMPTY_PART, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  const others = section.sentences.filter((_, at) => at !== index);
  return withBody(others, wasHeading ? renumbered(body) : body);
}

function inserted(body: string, at: number, text: string): string {
  return body.slice(0, at) + text + body.slice(at);
}

function bodyWith(body: string, fact: Fact): string {
  const filed = ASSESSMENT_PLAN_KINDS.includes(fact.kind);
  const label = filed ? GENERAL_LABEL : PART_LABELS[fact.kind];
  const line = `\n${BULLET}${fact.text}`;
  if (isEmptyBody(body)) return filed ? fact.text : `${label}: ${fact.text}`;
  if (body.startsWith(BULLET)) return body + line;

  const problem = fact.problem?.toLowerCase();
  const block = problemBlocks(body).find(
    ({ heading }) => problem && heading.toLowerCase().includes(problem),
  );
  if (block) return inserted(body, block.start + block.text.length, line);

  const part = new RegExp(`^${label}:.*(?:\\n.+)*`, 'm').exec(body);
  if (!part) return `${body}\n\n${label}:${filed ? line : ` ${fact.text}`}`;
  const joint = part[0].includes('\n') ? '\n' : ' ';
  const text = part[0].includes(BULLET) ? line : joint + fact.text;
  return inserted(body, part.index + part[0].length, text);
}

/** Adds the fact under its problem, or to the part that holds its kind. */
export function withFact(section: SectionText, fact: Fact): SectionText {
  const sentence: Sentence = {
    text: fact.text,
    evidence: fact.evidence,
    supported: true,
    doubt: null,
    origin: 'confirmed',
    facts: [fact],
  };
  const sentences = [...section.sentences, sentence];
  return withBody(sentences, bodyWith(section.body, fact));
}
