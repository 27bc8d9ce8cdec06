import {
  PART_LABELS,
  topicsOf,
  type Sentence,
  type Topic,
} from '@chartwren/core';
import { sidesOf } from '../../checks/sides';
import { termsIn } from '../../checks/terms';
import { asSentence, capitalised, withoutStop } from '../../text/words';
import { lowered } from './grammar';
import { withVerb } from './linkingVerb';
import { observationSentences } from './observations';
import {
  joined,
  paragraph,
  partition,
  prefixed,
  sentence,
  type CheckedFact,
  type Pieces,
} from './pieces';

type System = Topic | 'breastExam' | 'genitalExam' | 'remainder';

/** Head to toe. */
const SYSTEMS: [System, string][] = [
  ['exam', 'General'],
  ['eyeExam', 'Eyes'],
  ['headExam', 'Head and neck'],
  ['heartExam', 'Cardiovascular'],
  ['lungExam', 'Respiratory'],
  ['breastExam', 'Breasts'],
  ['abdomenExam', 'Abdomen'],
  ['genitalExam', 'Genitourinary'],
  ['jointExam', 'Musculoskeletal'],
  ['skinExam', 'Skin'],
  ['nerveExam', 'Neurological'],
  ['mentalStatus', 'Mental status'],
  ['remainder', 'Other'],
];
const FEWEST_BY_SYSTEM = 2;
const SKIN_LESION =
  /\b(?:rash|lesion|mole|ulcer|wound|plaque|papule|vesicle|abscess|necro|cellulitis|blister)/i;
/** Words that settle a finding's system, whatever else it names. */
const DECISIVE: [System, RegExp][] = [
  [
    'genitalExam',
    /\b(?:genital|prostate|testic|testes|scrot|vagin|vulva|cervix|cervical motion|adnex|uter|labia\b|pelvic exam)/i,
  ],
  ['exam', /\b(?:well|ill)-appearing|^No (?:acute |apparent )?distress/i],
  ['jointExam', /retinacul/],
  ['eyeExam', /opia\b/],
  ['headExam', /tonsil|uvula|\b(?:throat|thrush|tongue|lips|temples?)\b/i],
  [
    'heartExam',
    /^(?!.*sensat).*\b(?:(?:radial|pedal|pedis|tibial)(?: artery)? pulse|cap(?:illary)? refill|pitting(?! of the nails)|[1-4]\+ swelling)/i,
  ],
  ['breastExam', /\b(?:breast|nipple)s?\b(?! ?bone)/i],
  ['mentalStatus', /\b(?:agitat|anxi|tearful)/i],
  ['nerveExam', /\b(?:heel-(?:to-)?toe|tandem|neurologic)/i],
  [
    'remainder',
    /^(?:(?:rest|remainder) of (?:the )?|all other )?(?:physical )?exam\w* (?:\w+ ){0,2}(?:normal|unremarkable)\.$/i,
  ],
];
const LIMB =
  /\b(?:arms?|forearms?|legs?|thighs?|calf|calves|heels?|extremit|bony|muscle|phalan|malleol|patell|epicondyl)/i;
const HEART_AND_LUNGS =
  /^Heart and lungs (?:are |sound |appear |look )?(normal(?: on auscultation)?)$/;
const GENERAL =
  /\b(?:distress|appear(?:s|ing|ance)|alert|comfortable|toxic|nourished)\b/i;

function isVital({ text }: CheckedFact): boolean {
  const [first] = termsIn(text, 'vital');
  if (
    /^(?:(?:other )?vital|afebrile|breathing rate|(?:(?:no|slight|low-grade) )?fever(?:\.| of| today)|oxygen|normal (?:temp|blood pressure))/i.test(
      text,
    )
  )
    return true;
  return (
    first?.start === 0 &&
    !/^(?:pulses|weight[- ]?bearing|heart rate and rhythm)/i.test(text)
  );
}

function vitalPieces(facts: CheckedFact[]): Pieces {
  const [short, others] = partition(
    facts,
    ({ text, doubt }) => !doubt && /^[^,;]*\d[^,;]*$/.test(text),
  );
  // One reading takes in what was said of it: "elevated at 150/90".
  if (short.length === 1 && /\d%?\.$/.test(short[0]?.text ?? ''))
    return paragraph(observationSentences([...short, ...others]));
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
  const decided = DECISIVE.find(([, words]) => words.test(fact.text));
  if (decided) return decided[0];
  // A finding that is "thought to be" something is no mental status.
  const text = fact.text.replace('thought to', '');
  const named: System[] = topicsOf({ ...fact, text }).filter(
    (topic) => topic !== 'exam' && SYSTEMS.some(([system]) => system === topic),
  );
  if (named[0] === 'skinExam' && LIMB.test(fact.text)) named.push('jointExam');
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

/** "Lungs clear; no murmur" is two findings, unless a part leans on another. */
function apart(fact: CheckedFact): CheckedFact[] {
  const texts = withoutStop(fact.text)
    .replace(HEART_AND_LUNGS, 'Heart is $1; lungs are $1')
    .split(
      /^No /.test(fact.text) ? /; |, (?=no )/ : /[;,] (?!with |and |but )/,
    );
  const parts = texts.map((text) => ({ ...fact, text: asSentence(text) }));
  if (parts.length < 2 || fact.doubt || sidesOf(fact.text).size > 0)
    return [fact];
  const systems = parts.map((part) => systemNamed(part));
  const leans = systems.some(
    (it) => !it || it === 'jointExam' || it === 'skinExam',
  );
  return leans ||
    /\bor\b/.test(fact.text) ||
    new Set(systems).size < parts.length
    ? [fact]
    : parts;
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

/** After "Abdomen:", "Abdomen is soft" is "Soft". */
function underSystem(label: string, facts: CheckedFact[]): Sentence[] {
  return observationSentences(facts).map((it) => ({
    ...it,
    text: capitalised(it.text.replace(new RegExp(`^${label} (?:is|are) `), '')),
  }));
}

/** Vitals first, then the findings, by system when there are enough of them. */
export function examPieces(facts: CheckedFact[], labelled: boolean): Pieces {
  const [vitals, examined] = partition(facts, isVital);
  const findings = examined.flatMap(apart);
  const systems = bySystem(findings);
  const placed = findings.filter((fact) => systemNamed(fact)).length;
  const isLong =
    placed >= FEWEST_BY_SYSTEM &&
    (placed > findings.length / 2 || systems.length > 1);
  const lines = isLong
    ? systems.map(([label, found]) =>
        prefixed(`${label}: `, paragraph(underSystem(label, found))),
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
