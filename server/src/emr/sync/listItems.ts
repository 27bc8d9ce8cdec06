import type { CodeSuggestion, Note, SyncItem, SyncKind } from '@chartwren/core';
import {
  firstOfEach,
  type Chart,
  type Entry,
} from '@chartwren/scribe/brief/chart';
import { drugLabel } from '@chartwren/scribe/brief/drugNames';
import { createHash } from 'node:crypto';
import {
  allergyKey,
  compareMedication,
  differsInDose,
  familyKey,
  isIntolerance,
  namesSameDrug,
  restatesProblem,
} from './sameEntry';

/** "No known allergies" must never become an allergy. */
const NOTHING =
  /^(?:(?:no|not|denies|takes no|negative for) |(?:none|nil|nk[df]?a|n\/a|unknown)(?: known| reported)?\.?$)/i;

export function newItem(key: string, kind: SyncKind, text: string): SyncItem {
  return { key, kind, text, code: null, state: 'new', reference: null };
}

export function foundAs(item: SyncItem, reference?: string): SyncItem {
  return reference ? { ...item, state: 'inChart', reference } : item;
}

function listed(prefix: string, kind: SyncKind, texts: string[]): SyncItem[] {
  const items = texts
    .filter((text) => !NOTHING.test(text))
    .map((text) => {
      const plain = text.normalize().toLowerCase().replace(/\s+/g, ' ');
      const hash = createHash('sha256').update(plain).digest('hex');
      return newItem(`${prefix}.${hash.slice(0, 16)}`, kind, text);
    });
  return firstOfEach(items, ({ key }) => key);
}

function against(entries: Entry[], keyOf: (text: string) => string) {
  const sources = new Map(entries.map((one) => [keyOf(one.text), one.source]));
  return (item: SyncItem) => foundAs(item, sources.get(keyOf(item.text)));
}

/** One drug may be listed at two strengths, or have had its dose edited. */
function codeFor(text: string, accepted: CodeSuggestion[]): string | null {
  const forDrug = accepted.filter(({ label }) => namesSameDrug(label, text));
  const fits = forDrug.find(
    ({ label, basis }) => !differsInDose(basis ?? label, text),
  );
  return fits?.code ?? null;
}

/** An allergy is news to a chart that knows only of a side effect. */
function againstAllergies({ allergies }: Chart) {
  return (item: SyncItem) => {
    const alike = allergies.filter(
      ({ intolerance }) => !intolerance || isIntolerance(item.text),
    );
    return against(alike, allergyKey)(item);
  };
}

/** The note's lists and accepted codes, each held against the chart. */
export function compareLists(
  note: Note,
  codes: CodeSuggestion[],
  chart: Chart,
): { items: SyncItem[]; changedMedications: string[] } {
  const accepted = (kind: CodeSuggestion['kind']) =>
    codes.filter((code) => code.state === 'accepted' && code.kind === kind);

  const diagnoses = accepted('diagnosis').map(({ code, label }) =>
    foundAs(
      { ...newItem(`dx.${code}`, 'diagnosis', label), code },
      chart.problems.find(({ icd10 }) => icd10.includes(code))?.source,
    ),
  );

  const drugs = listed('med', 'medication', note.medications).map((item) => {
    const coded = { ...item, code: codeFor(item.text, accepted('medication')) };
    const charted = (how: 'same' | 'changed') =>
      chart.medications.filter((one) => compareMedication(coded, one) === how);
    return {
      item: foundAs(coded, charted('same')[0]?.source),
      outdated: charted('changed'),
    };
  });
  const stillTaken = drugs.map(({ item }) => item.reference);

  const ongoing = chart.problems.filter((problem) => problem.ongoing);
  return {
    items: [
      ...listed('problem', 'problem', note.problems).map((item) =>
        foundAs(
          item,
          ongoing.find(({ text }) => restatesProblem(item.text, text))?.source,
        ),
      ),
      ...diagnoses,
      ...listed('allergy', 'allergy', note.allergies).map(
        againstAllergies(chart),
      ),
      ...drugs.map(({ item }) => item),
      ...listed('family', 'familyHistory', note.familyHistory).map(
        against(chart.familyHistory, familyKey),
      ),
    ],
    changedMedications: drugs
      .flatMap(({ outdated }) => outdated)
      .filter(({ source }) => !stillTaken.includes(source))
      .map(({ text }) => drugLabel(text).withDose),
  };
}
