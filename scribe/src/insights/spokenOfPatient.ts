import { isQuestion } from '../checks/context';
import { isCommand } from '../checks/talk/commands';
import { literally } from '../checks/talk/figures';
import { remembered } from '../checks/talk/passage';
import { whose } from '../checks/talk/whose';
import type { Line } from '../findings/finding';
import type { Patient, Statement } from './patient';

const OF_ONESELF = /\b(?:I|my|me|s?he|his|her)\b/i;
const BY_COMPANION = /\b(?:s?he|his|her)\b/i;

const literalText = remembered(({ text }: Line) => literally(text));

/** What is said in passing is just what a note is most likely to lack. */
export function spokenOfPatient(
  { lines }: Patient,
  words: RegExp,
): (Statement & { at: number })[] {
  return lines.flatMap((line, at) => {
    const { role, text, utterance } = line;
    const match = role !== 'clinician' && words.exec(literalText(line));
    const subject = role === 'other' ? BY_COMPANION : OF_ONESELF;
    if (!match || !subject.test(text) || isQuestion(text)) return [];
    const end = match.index + match[0].length;
    const isOwn = !whose(lines, at, match.index, end) && !isCommand(lines, at);
    return isOwn ? { text: literalText(line), evidence: [utterance], at } : [];
  });
}
