import { PART_LABELS, topicsOf, type Topic } from '@chartwren/core';
import { termsIn } from '../../checks/terms';
import { capitalised, withoutStop } from '../../text/words';
import { lowered } from './grammar';
import { observationSentences, withVerb } from './observations';
import {
  joined,
  paragraph,
  partition,
  prefixed,
  sentence,
  type CheckedFact,
  type Pieces,
} from './pieces';

type System = Topic | 'genitalExam';

/** Head to toe. */
const SYSTEMS: [System, string][] = [
  ['exam', 'General'],
  ['eyeExam', 'Eyes'],
  ['headExam', 'Head and neck'],
  ['heartExam', 'Cardiovascular'],
  ['lungExam', 'Respiratory'],
  ['abdomenExam', 'Abdomen'],
  ['genitalExam', 'Genitourinary'],
  ['jointExam', 'Musculoskeletal'],
  ['skinExam', 'Skin'],
  ['nerveExam', 'Neurological'],
  ['mentalStatus', 'Mental status'],
];
const FEWEST_BY_SYSTEM = 3;
const SKIN_LESION =
  /\b(?:rash|lesion|mole|ulcer|wound|plaque|papule|vesicle|abscess|necro|cellulitis|blister)/i;
const GENITAL =
  /\b(?:genital|prostate|testic|testes|scrot|vagin|vulva|cervix|cervical motion|adnex|uter)/i;
const LIMB =
  /\b(?:arms?|forearms?|legs?|thighs?|calf|calves|heels?|extremit|bony|muscle|phalan|malleol|patell|epicondyl)/i;
const GENERAL =
  /\b(?:distress|appear(?:s|ing|ance)|alert|comfortable|toxic|nourished)\b/i;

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
  const text = `${capitalised(values)}.`;
  const merged = sentence(short.length > 1 ? text : withVerb(text), short);
  return paragraph([
    ...(values ? [merged] : []),
    ...observationSentences(others),
  ]);
}

/** A knee's redness or strength belongs with the knee; its pulses do not. */
function systemNamed(fact: CheckedFact, current?: System): System | undefined {
  if (GENITAL.test(fact.text)) return 'genitalExam';
  if (/opia\b/.test(fact.text)) return 'eyeExam';
  const named: System[] = topicsOf(fact).filter(
    (topic) => topic !== 'exam' && SYSTEMS.some(([system]) => system === topic),
  );
  if (current && named.includes(current)) return current;
  if (
    named.includes('jointExam') &&
    named[0] !== 'heartExam' &&
    !SKIN_LESION.test(fact.text)
  )
    return 'jointExam';
  if (named[0]) return named[0];
  if (SKIN_LESION.test(fact.text) && !/^No /.test(fact.text)) return 'skinExam';
  if (LIMB.test(fact.text))
    return /edema/i.test(fact.text) && current !== 'jointExam'
      ? 'heartExam'
      : 'jointExam';
  return GENERAL.test(fact.text) ? 'exam' : undefined;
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
        prefixed(`${label}: `, paragraph(observationSentences(found))),
      )
    : [paragraph(observationSentences(findings))];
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
