import type { Patient } from '@chartwren/core';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import type { FhirClient } from './fhir/fhirClient';
import { toPatient } from './fhir/values';

dayjs.extend(customParseFormat);

const SHOWN = 20;
const DATE_FORMATS = [
  'YYYY M D',
  ...['M', 'MMM', 'MMMM'].flatMap((m) => [`${m} D YYYY`, `D ${m} YYYY`]),
];

/** Each day that the text could mean: 3/4/1968 is two, and both are shown. */
function datesMeantBy(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|\b0+(?=\d)/g, '')
    .replace(/[\s,./-]+/g, ' ')
    .replace(/[a-z]/, (initial) => initial.toUpperCase());
  return DATE_FORMATS.map((format) => dayjs(plain, format, true))
    .filter((date) => date.isValid())
    .map((date) => date.format('YYYY-MM-DD'));
}

/** By record number first, then by birth date, then by name. */
export async function searchPatients(
  emr: FhirClient,
  text: string,
): Promise<{ patients: Patient[]; more: boolean }> {
  // To FHIR, a bare comma means "or".
  const searches = {
    identifier: text.replace(/[\\,|]/g, '\\$&'),
    birthdate: datesMeantBy(text).join(','),
    name: text.replace(/[\\,\s]+/g, ' ').trim(),
  };
  const found = await Promise.all(
    Object.entries(searches)
      .filter(([, value]) => value)
      .map(([by, value]) => emr.searchDiscreetly('Patient', { [by]: value })),
  );
  const all = found.flatMap(({ matches }) =>
    matches
      .map(toPatient)
      .toSorted((a, b) => a.displayLabel.localeCompare(b.displayLabel)),
  );
  const patients = [...new Map(all.map((one) => [one.key, one])).values()];
  return { patients: patients.slice(0, SHOWN), more: patients.length > SHOWN };
}
