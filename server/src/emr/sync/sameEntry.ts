import type { Medication } from '@chartwren/scribe/brief/chart';
import { drugLabel } from '@chartwren/scribe/brief/drugNames';
import { singleKindOf } from '@chartwren/scribe/brief/problems';
import { shortName } from '@chartwren/scribe/brief/wording';
import { findDrugs } from '@chartwren/scribe/drugs/lexicon';
import { drugKey } from '@chartwren/scribe/note/reading/currentDrugs';
import { readDosing } from '@chartwren/scribe/note/reading/dosing';
import { familyEntry } from './relatives';

// In doubt, two entries differ: a near-duplicate does less harm than an
// allergy or a new dose that never reaches the chart.

const MICROGRAMS = new Map([
  ['mcg', 1],
  ['mg', 1e3],
  ['g', 1e6],
]);
const FILLER = /^(?:of|the|to|s)$/;

/** Equal whatever the case, punctuation, plurals and order of the words. */
export function wordsKey(text: string): string {
  const words = shortName(text)
    .toLowerCase()
    .match(/[\p{L}\p{N}]+(?:\.\d+)?/gu);
  return (words ?? [text])
    .filter((word) => !FILLER.test(word))
    .map((word) => word.replace(/(?<=...)s$/, ''))
    .sort()
    .join(' ');
}

/** "Diabetes" adds nothing to "Type 2 diabetes", though the reverse does. */
export function restatesProblem(ours: string, charted: string): boolean {
  const [mine, theirs] = [wordsKey(ours), wordsKey(charted)];
  if (mine === theirs) return true;
  const kind = singleKindOf(ours);
  return (
    kind !== undefined &&
    kind === singleKindOf(charted) &&
    mine.split(' ').every((word) => theirs.split(' ').includes(word))
  );
}

/** The substance alone: "Penicillin (hives)" is "Allergy to penicillin V". */
export function allergyKey(text: string): string {
  const substance = shortName(shortName(text).replace(/ \(.*\)$/, '')).replace(
    /(?<=^penicillin) [VG]$/i,
    '',
  );
  const [drug] = findDrugs(substance);
  return (drug?.spoken === substance && drugKey(drug)) || wordsKey(substance);
}

export function isIntolerance(text: string): boolean {
  return /\bintoleran/i.test(text);
}

export function familyKey(text: string): string {
  const { relative, disease } = familyEntry(text);
  return `${relative?.code ?? wordsKey(relative?.text ?? '')} ${wordsKey(disease)}`;
}

/** Equal for "75 mcg" and "0.075 MG", and for "20/25 mg" and "25/20 mg". */
function doseKey(dose: string): string {
  const unit = /[a-z]+$/i.exec(dose)?.[0].toLowerCase() ?? 'mg';
  const micrograms = MICROGRAMS.get(unit);
  const amounts = (dose.replaceAll(',', '').match(/[\d.]+/g) ?? []).map(
    (amount) => (Number(amount) * (micrograms ?? 1)).toFixed(3),
  );
  return amounts.sort().join('/') + (micrograms ? '' : unit);
}

function regimenOf(text: string) {
  const { name, withDose } = drugLabel(text);
  const drugs = findDrugs(withDose);
  const { dose, frequency } = readDosing(withDose.slice(drugs.at(-1)?.end));
  return {
    drug: drugs.map(drugKey).sort().join('/') || wordsKey(name),
    dose: dose && doseKey(dose),
    frequency: frequency
      ?.toLowerCase()
      .replace(/\b(?:a|per|each|every) day/, 'daily')
      .replace(/^once /, ''),
  };
}

/** `changed` is the same drug at another dose or frequency. */
export function compareMedication(
  ours: { text: string; code: string | null },
  charted: Medication,
): 'same' | 'changed' | 'other' {
  const [mine, theirs] = [regimenOf(ours.text), regimenOf(charted.text)];
  const sharesCode = ours.code !== null && charted.rxnorm.includes(ours.code);
  if (mine.drug !== theirs.drug && !sharesCode) return 'other';
  const differs = (part: 'dose' | 'frequency') =>
    mine[part] && theirs[part] && mine[part] !== theirs[part];
  return differs('dose') || differs('frequency') ? 'changed' : 'same';
}

export function differsInDose(one: string, other: string): boolean {
  const [mine, theirs] = [regimenOf(one).dose, regimenOf(other).dose];
  return Boolean(mine && theirs) && mine !== theirs;
}

export function namesSameDrug(one: string, other: string): boolean {
  return regimenOf(one).drug === regimenOf(other).drug;
}
