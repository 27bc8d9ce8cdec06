import { splitSentences } from '@chartwren/core';
import { isQuestion } from '../checks/context';
import { isCommand } from '../checks/talk/commands';
import { whose } from '../checks/talk/whose';
import type { Line } from '../findings/finding';
import { toLines } from '../findings/lines';
import { clinicianTalk, decisions } from './discussed';
import type { Flag } from './insight';
import { findingRules } from './insightRules';
import { findStated, type Patient, type Statement } from './patient';

/** "Go to the ER if it gets worse" deals with nothing that was reported. */
const SAFETY_NET = /\b(?:if|unless|in case)\b/i;
/** Longer "sentences" are unpunctuated talk, in which an "if" means little. */
const LONGEST_ADVICE = 200;
const OF_ONESELF = /\b(?:I|my|me|s?he|his|her)\b/i;

/** What is said in passing is just what a note is most likely to lack. */
function spokenOfPatient(lines: Line[], words: RegExp): Statement[] {
  return lines.flatMap(({ role, text, utterance }, at) => {
    const match = role !== 'clinician' && words.exec(text);
    if (!match || !OF_ONESELF.test(text) || isQuestion(text)) return [];
    const end = match.index + match[0].length;
    const isOwn = !whose(lines, at, match.index, end) && !isCommand(lines, at);
    return isOwn ? { text, evidence: [utterance] } : [];
  });
}

function wasTakenUp(patient: Patient, { evidence }: Statement, words: RegExp) {
  return [decisions(patient), clinicianTalk(patient, evidence[0] ?? Infinity)]
    .flatMap(splitSentences)
    .filter((it) => it.length > LONGEST_ADVICE || !SAFETY_NET.test(it))
    .some((sentence) => words.test(sentence));
}

export function redFlags(patient: Patient): Flag[] {
  const { facts } = patient.reading;
  // With no plan at all, nothing can be said to have been passed over.
  if (!facts.some(({ kind }) => kind === 'plan')) return [];
  const lines = toLines(patient.utterances);
  const find = (written: Statement[], words: RegExp, mustBeCurrent: boolean) =>
    findStated([...written, ...spokenOfPatient(lines, words)], words, {
      mustBeCurrent,
    });
  const reported = facts.filter(
    ({ kind }) => kind === 'story' || kind === 'reason',
  );

  const raised: string[] = [];
  return findingRules().redFlags.flatMap((rule): Flag | [] => {
    const { name, words, alongside, addressed, step } = rule;
    // "Chest pain" adds nothing to "Chest pain on exertion".
    if (raised.some((other) => other.startsWith(name))) return [];
    const found = find(reported, words, true);
    if (!found || (alongside && !find(patient.statements, alongside, false)))
      return [];
    raised.push(name);
    if (wasTakenUp(patient, found, addressed)) return [];
    const isPlain = name.toLowerCase().includes(found.said.toLowerCase());
    const quote = isPlain ? '' : ` ("${found.said}")`;
    return {
      kind: 'redFlag',
      severity: 'caution',
      subject: name,
      text: `${name}${quote} came up and the plan does not address it; ${step}.`,
      sources: [found],
    };
  });
}
