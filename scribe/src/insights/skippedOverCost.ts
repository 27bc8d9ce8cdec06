import { findDrugs } from '../drugs/lexicon';
import { patientTalk, wasAddressed } from './discussed';
import type { Flag } from './insight';
import { findingRules } from './insightRules';
import type { Patient } from './patient';

export function skippedOverCost(patient: Patient): Flag[] {
  const { words, skipping, addressed } = findingRules().cost;
  const found = [...patient.reading.facts, ...patientTalk(patient)].find(
    ({ text }) =>
      words.test(text) &&
      skipping.test(text) &&
      (findDrugs(text).length > 0 || /pill|dose|medic|inhaler|tak/i.test(text)),
  );
  if (!found || wasAddressed(patient, found, addressed)) return [];
  const name = findDrugs(found.text)[0]?.name ?? 'medication';
  return [
    {
      kind: 'cost',
      severity: 'info',
      subject: '',
      text: `Doses of ${name} are being skipped because of cost; consider a cheaper drug or an assistance program.`,
      sources: [found],
    },
  ];
}
