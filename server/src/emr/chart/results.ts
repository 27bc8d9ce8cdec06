import type { Result } from '@chartwren/scribe/brief/chart';
import type { Observation } from '@medplum/fhirtypes';
import { codesOf, SYSTEMS, textOf } from '../fhir/values';
import { entry } from './entries';

const NO_RESULT = ['registered', 'cancelled', 'entered-in-error'];
const SYSTOLIC_AND_DIASTOLIC = ['8480-6', '8462-4'];

const FLAGS = {
  critical: ['HH', 'LL', 'AA'],
  abnormal: ['H', 'HU', 'L', 'LU', 'A', 'POS', 'DET', 'RR'],
  normal: ['N', 'NEG', 'ND', 'NR'],
};

function flagOf(observation: Observation): Result['flag'] {
  const { interpretation = [], referenceRange = [] } = observation;
  const given = interpretation.flatMap((concept) => codesOf(concept));
  for (const flag of ['critical', 'abnormal', 'normal'] as const) {
    if (given.some((code) => FLAGS[flag].includes(code))) return flag;
  }
  // Of several ranges, there is no telling which is this patient's.
  const [{ low, high } = {}, another] = referenceRange;
  const value = observation.valueQuantity?.value;
  if (value === undefined || another || !(low ?? high)) return null;
  const isInside =
    value >= (low?.value ?? -Infinity) && value <= (high?.value ?? Infinity);
  return isInside ? 'normal' : 'abnormal';
}

function valueOf(observation: Observation): Pick<Result, 'values' | 'words'> {
  const { valueQuantity, valueCodeableConcept, valueString } = observation;
  const value = valueQuantity?.value ?? observation.valueInteger;
  if (value !== undefined) {
    const comparator = valueQuantity?.comparator;
    return { values: [value], words: comparator ? comparator + value : null };
  }
  const pressures = SYSTOLIC_AND_DIASTOLIC.flatMap(
    (loinc) =>
      observation.component?.find(({ code }) => codesOf(code).includes(loinc))
        ?.valueQuantity?.value ?? [],
  );
  return {
    values: pressures.length === 2 ? pressures : [],
    words: textOf(valueCodeableConcept) ?? valueString ?? null,
  };
}

export function results(observation: Observation): Result[] {
  const { status, code, effectiveDateTime, effectivePeriod } = observation;
  if (NO_RESULT.includes(status)) return [];
  const date =
    effectiveDateTime ?? effectivePeriod?.start ?? observation.issued;
  const result = {
    ...entry(observation, textOf(code), date),
    ...valueOf(observation),
    loinc: codesOf(code, SYSTEMS.loinc),
    unit: observation.valueQuantity?.unit ?? null,
    flag: flagOf(observation),
  };
  return result.values.length || result.words || result.flag ? [result] : [];
}
