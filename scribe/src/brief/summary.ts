import type { BriefLine } from '@chartwren/core';
import { findDrugs } from '../drugs/lexicon';
import {
  firstOfEach,
  type Allergy,
  type Chart,
  type ChartPart,
  type Encounter,
  type Entry,
  type Medication,
} from './chart';
import { drugLabel, type DrugLabel } from './drugNames';
import { fit, RANK, type RankedStatement, type Topic } from './fit';
import { SETTING_NAMES, type Picture } from './picture';
import { problemTreatedBy } from './problems';
import { clipped, dated, elapsed, shortName } from './wording';

/** So many of a long list outrank an ordinary problem. */
const LEADING = { acuteCare: 2, steps: 4, results: 4 };
/** Acute care this recent is shown even if a visit has followed it. */
const RECENT_DAYS = 90;
const DANGEROUS = /anaphyla|angioedema|stevens|dyspnea|wheez/i;

const PART_NAMES: Record<ChartPart, string> = {
  allergies: 'allergies',
  problems: 'problems',
  medications: 'medications',
  familyHistory: 'family history',
  results: 'results',
  encounters: 'visits',
  plans: 'last plan',
  orders: 'orders',
  procedures: 'procedures',
  vaccines: 'vaccines',
};

const remark = (text: string, sources: string[] = []): RankedStatement => ({
  text,
  sources,
  rank: RANK.always,
});

function stated(
  { text, date, source }: Entry,
  to: Parameters<typeof dated>[1],
  rank: number,
): RankedStatement {
  const when = dated(date, to);
  return { text: shortName(text), when, sources: [source], rank };
}

/** An empty list never reads as "none": it may be unrecorded, or unread. */
function ifEmpty(chart: Chart, part: ChartPart): RankedStatement[] {
  if (chart[part].length) return [];
  if (chart.gaps[part]) return [remark('Could not load')];
  const where = chart.origin === 'chart' ? 'chart' : 'earlier notes';
  return [remark(`Not in ${where}`)];
}

function identity({ chart, today }: Picture): RankedStatement[] {
  const { patient, reason } = chart;
  if (!patient) return [];
  const { birthDate, sex, deceased, source } = patient;
  const age = (['year', 'month', 'day'] as const).flatMap((unit) => {
    const count = birthDate ? elapsed(birthDate, today, unit) : 0;
    return count >= 2 ? `${count}-${unit}-old ` : [];
  })[0];
  return [
    remark(`${age ?? ''}${sex ?? 'patient'}`, [source]),
    ...(deceased ? [remark('recorded as deceased', [source])] : []),
    ...(reason
      ? [remark(`reason for visit: ${shortName(reason.text)}`, [reason.source])]
      : []),
  ];
}

/** Drugs and dangerous reactions lead, and only they name the reaction. */
function allergies({ chart }: Picture): RankedStatement[] {
  const worst = ({ reactions }: Allergy) =>
    reactions.find((reaction) => /anaphyla/i.test(reaction)) ??
    reactions.find((reaction) => DANGEROUS.test(reaction));
  const weight = (allergy: Allergy) =>
    (findDrugs(allergy.text).length ? 2 : 0) +
    (allergy.severe || worst(allergy) ? 1 : 0);
  const ordered = chart.allergies.toSorted((a, b) => weight(b) - weight(a));
  return firstOfEach(ordered, ({ text }) => shortName(text)).map((allergy) => {
    const reaction = worst(allergy) ?? allergy.reactions[0];
    const details = [
      allergy.intolerance && 'intolerance',
      weight(allergy) && reaction && shortName(reaction).toLowerCase(),
    ];
    const detail = details.filter(Boolean).join(', ');
    return { ...stated(allergy, 'year', RANK.allergy), detail };
  });
}

function acuteCare(picture: Picture): RankedStatement[] {
  const isRecent = ({ setting, date }: Encounter) =>
    setting !== 'office' &&
    date !== null &&
    elapsed(date, picture.today, 'day') <= RECENT_DAYS;
  const stays = picture.chart.encounters.filter(
    (stay) => picture.acuteCare.includes(stay) || isRecent(stay),
  );
  return stays.map((stay, at) => ({
    ...stated(stay, 'day', at < LEADING.acuteCare ? RANK.danger : RANK.minor),
    text: SETTING_NAMES[stay.setting],
    detail: shortName(stay.text),
  }));
}

function lastSeen({ lastSeen: visit }: Picture): RankedStatement[] {
  if (!visit) return [];
  const text = dated(visit.date, 'day');
  const detail = shortName(visit.text);
  return [{ text, detail, sources: [visit.source], rank: RANK.plan }];
}

function steps(entries: Entry[]): RankedStatement[] {
  return entries.map((entry, at) =>
    stated(entry, 'month', at < LEADING.steps ? RANK.plan : RANK.usual),
  );
}

function results({ concerns }: Picture): RankedStatement[] {
  return concerns.map(({ result, reading, trend, urgent }, at) => {
    const rank = at < LEADING.results ? RANK.result : RANK.minor;
    return {
      text: reading,
      detail: trend?.text,
      when: dated(result.date, 'month'),
      sources: trend ? [result.source, trend.source] : [result.source],
      rank: urgent ? RANK.danger : rank,
    };
  });
}

function problemsAndDrugs(picture: Picture, label: keyof DrugLabel): Topic[] {
  const { chart, medications } = picture;
  const problems = picture.problems.filter(({ weight }) => weight !== 'social');
  const treated = medications.map((drug) => problemTreatedBy(drug, problems));
  const drug = (medication: Medication): RankedStatement => ({
    ...stated(medication, 'year', RANK.drug),
    text: drugLabel(medication.text)[label],
  });
  const listed = problems.map((problem) => {
    const drugs = medications.filter((_, at) => treated[at] === problem);
    const { weight } = problem;
    const own = weight === 'major' || weight === 'minor' ? weight : 'usual';
    const rank = Math.max(RANK[own], drugs.length ? RANK.drug : 0);
    return { ...stated(problem, 'year', rank), drugs: drugs.map(drug) };
  });
  const others = medications.filter((_, at) => !treated[at]);
  return [
    {
      title: 'Problems',
      statements: [...listed, ...ifEmpty(chart, 'problems')],
    },
    {
      title: treated.some(Boolean) ? 'Other medications' : 'Medications',
      statements: [...others.map(drug), ...ifEmpty(chart, 'medications')],
    },
  ];
}

function background({ chart, problems }: Picture): Topic[] {
  const family = chart.familyHistory.map((entry) => ({
    ...stated(entry, 'year', RANK.minor),
    text: clipped(entry.text).replace(/^([^:]+): (.+)/, '$2 ($1)'),
  }));
  const social = problems
    .filter(({ weight }) => weight === 'social')
    .map((finding) => stated(finding, 'year', RANK.background));
  return [
    { title: 'Family history', statements: family, optional: true },
    { title: 'Social', statements: social, optional: true },
  ];
}

function gaps({ chart }: Picture): Topic[] {
  const named = (gap: string, parts: ChartPart[]) =>
    parts
      .filter((part) => chart.gaps[part] === gap)
      .map((part) => remark(PART_NAMES[part]));
  // The other lists are read from the newest back, so their end is not missed.
  const whole: ChartPart[] = ['allergies', 'problems', 'medications'];
  const all = Object.keys(PART_NAMES) as ChartPart[];
  const unsaid = all.filter((part) => !whole.includes(part));
  return [
    { title: 'Could not load', statements: named('unavailable', unsaid) },
    { title: 'Only partly read', statements: named('cutOff', whole) },
  ];
}

/** The summary, with doses unless they would crowd out a real problem. */
export function summarise(picture: Picture): BriefLine[] {
  const { chart } = picture;
  const opening: Topic[] = [
    { title: null, statements: identity(picture) },
    {
      title: 'Allergies',
      statements: [...allergies(picture), ...ifEmpty(chart, 'allergies')],
    },
    { title: 'Acute care', statements: acuteCare(picture) },
    { title: 'Last seen', statements: lastSeen(picture), optional: true },
    { title: 'Last plan', statements: steps(picture.planSteps) },
    { title: 'Open orders', statements: steps(chart.orders) },
    { title: 'Results', statements: results(picture) },
  ];
  const closing = [...background(picture), ...gaps(picture)];
  const fitted = (label: keyof DrugLabel) =>
    fit([...opening, ...problemsAndDrugs(picture, label), ...closing]);
  const full = fitted('withDose');
  return (full.lostRank < RANK.usual ? full : fitted('name')).lines;
}
