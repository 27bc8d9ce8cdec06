import { splitSentences } from '@chartwren/core';
import { isTakenBack } from '../checks/talk/answers';
import { isEchoed } from '../checks/talk/echoes';
import { isAmong } from '../drugs/drugTable';
import { clinicianTalk, decisions } from './discussed';
import type { Flag } from './insight';
import { findingRules } from './insightRules';
import { findStated, type Patient, type Statement } from './patient';
import { spokenOfPatient } from './spokenOfPatient';

/** "Go to the ER if it gets worse" deals with nothing that was reported. */
const SAFETY_NET = /\b(?:if|unless|in case)\b/i;
/** Longer "sentences" are unpunctuated talk, in which an "if" means little. */
const LONGEST_ADVICE = 200;

function wasTakenUp(patient: Patient, { evidence }: Statement, words: RegExp) {
  return [decisions(patient), clinicianTalk(patient, evidence[0] ?? Infinity)]
    .flatMap(splitSentences)
    .filter((it) => it.length > LONGEST_ADVICE || !SAFETY_NET.test(it))
    .some((sentence) => words.test(sentence));
}

export function redFlags(patient: Patient): Flag[] {
  const { lines } = patient;
  const { facts } = patient.reading;
  // While only a history has been taken, nothing can be said to have been passed over.
  if (!facts.some(({ kind }) => ['plan', 'exam', 'diagnosis'].includes(kind)))
    return [];
  const spoken = (words: RegExp) =>
    spokenOfPatient(patient, words).filter(
      ({ at }) => !isTakenBack(lines, at) && !isEchoed(lines, at),
    );
  const find = (written: Statement[], words: RegExp, mustBeCurrent: boolean) =>
    findStated([...written, ...spoken(words)], words, { mustBeCurrent });
  const reported = facts.filter(
    ({ kind }) => kind === 'story' || kind === 'reason',
  );

  const raised: string[] = [];
  return findingRules().redFlags.flatMap((rule): Flag | [] => {
    const { name, words, alongside, drugs, addressed, step } = rule;
    // "Chest pain" adds nothing to "Chest pain on exertion".
    if (raised.some((other) => other.startsWith(name))) return [];
    const taken =
      drugs &&
      patient.drugs.find(
        (it) => !it.isLocal && !it.isNew && isAmong(it.drug, drugs),
      );
    if (drugs && !taken) return [];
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
      text: `${name}${quote}${taken ? ` on ${taken.name}` : ''} came up and the plan does not address it; ${step}.`,
      sources: [found],
    };
  });
}
