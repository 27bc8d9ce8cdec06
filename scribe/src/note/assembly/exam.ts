import { PART_LABELS, topicsOf, type Topic } from '@chartwren/core';
import { termsIn } from '../../checks/terms';
import { capitalised, withoutStop } from '../../checks/words';
import { lowered } from './grammar';
import {
  asWritten,
  joined,
  paragraph,
  partition,
  prefixed,
  sentence,
  type CheckedFact,
  type Pieces,
} from './pieces';

/** Head to toe. */
const SYSTEMS: [Topic, string][] = [
  ['exam', 'General'],
  ['eyeExam', 'Eyes'],
  ['headExam', 'Head and neck'],
  ['heartExam', 'Cardiovascular'],
  ['lungExam', 'Respiratory'],
  ['abdomenExam', 'Abdomen'],
  ['jointExam', 'Musculoskeletal'],
  ['skinExam', 'Skin'],
  ['nerveExam', 'Neurological'],
  ['mentalStatus', 'Mental status'],
];
const FEWEST_BY_SYSTEM = 4;
const SKIN_LESION =
  /\b(?:rash|lesion|mole|ulcer|wound|plaque|papule|vesicle|abscess)/i;
const GENERAL =
  /\b(?:distress|appear(?:s|ing|ance)|alert|comfortable|toxic)\b/i;

function isVital({ text }: CheckedFact): boolean {
  const [first] = termsIn(text, 'vital');
  if (
    /^(?:(?:other )?vital|afebrile|(?:no|slight|low-grade) fever\.|normal (?:temp|blood pressure))/i.test(
      text,
    )
  )
    return true;
  return first?.start === 0 && !/^(?:pulses|weight[- ]?bearing)/i.test(text);
}

function vitalPieces(facts: CheckedFact[]): Pieces {
  const [short, others] = partition(
    facts,
    ({ text, doubt }) => !doubt && /^[^,;]*\d[^,;]*$/.test(text),
  );
  const values = short.map(({ text }) => lowered(withoutStop(text))).join(', ');
  const merged = values ? [sentence(`${capitalised(values)}.`, short)] : [];
  return paragraph([...merged, ...others.map(asWritten)]);
}

/** A knee's redness or strength belongs with the knee; its pulses do not. */
function systemNamed(fact: CheckedFact, current?: Topic): Topic | undefined {
  const named = topicsOf(fact).filter(
    (topic) => topic !== 'exam' && SYSTEMS.some(([system]) => system === topic),
  );
  if (current && named.includes(current)) return current;
  if (
    named.includes('jointExam') &&
    named[0] !== 'heartExam' &&
    !SKIN_LESION.test(fact.text)
  )
    return 'jointExam';
  return named[0] ?? (GENERAL.test(fact.text) ? 'exam' : undefined);
}

/** A finding that names no system is of the one that was being examined. */
function bySystem(facts: CheckedFact[]): [string, CheckedFact[]][] {
  let current = facts.map((fact) => systemNamed(fact)).find(Boolean) ?? 'exam';
  const systems = facts.map(
    (fact) => (current = systemNamed(fact, current) ?? current),
  );
  return SYSTEMS.map(([system, label]): [string, CheckedFact[]] => [
    label,
    facts.filter((_, at) => systems[at] === system),
  ]).filter(([, found]) => found.length > 0);
}

/** Vitals first, then the findings, by system when there are enough of them. */
export function examPieces(facts: CheckedFact[], labelled: boolean): Pieces {
  const [vitals, findings] = partition(facts, isVital);
  const systems = bySystem(findings);
  const isLong = findings.length >= FEWEST_BY_SYSTEM && systems.length > 1;
  const lines = isLong
    ? systems.map(([label, found]) =>
        prefixed(`${label}: `, paragraph(found.map(asWritten))),
      )
    : [paragraph(findings.map(asWritten))];
  const needsLabels = labelled || (vitals.length > 0 && findings.length > 0);
  const label = `${PART_LABELS.exam}:${isLong ? '\n' : ' '}`;
  return joined(
    [
      prefixed(needsLabels ? 'Vitals: ' : '', vitalPieces(vitals)),
      prefixed(needsLabels ? label : '', joined(lines, '\n')),
    ],
    '\n\n',
  );
}
