import {
  EMPTY_CHART,
  firstOfEach,
  type Chart,
  type ChartLists,
  type ChartPart,
  type Entry,
} from '@chartwren/scribe/brief/chart';
import { judgedLoincCodes } from '@chartwren/scribe/brief/results';
import { isEmrError } from '../emrErrors';
import { referenceTo, type FhirClient, type Found } from '../fhir/fhirClient';
import { calendarIn } from '../../timeZones';
import * as entries from './entries';
import { results } from './results';

interface List<T> {
  entries: T[];
  cutOff: boolean;
}

async function gather<Resource, T>(
  toEntries: (resource: Resource, included: Found<unknown>['included']) => T[],
  ...searches: Promise<Found<NoInfer<Resource>>>[]
): Promise<List<T>> {
  const found = await Promise.all(searches);
  return {
    entries: found.flatMap(({ matches, included }) =>
      matches.flatMap((resource) => toEntries(resource, included)),
    ),
    cutOff: found.some(({ cutOff }) => cutOff),
  };
}

type Readers = {
  [Part in ChartPart]: () => Promise<List<ChartLists[Part][number]>>;
};

function readersFor(emr: FhirClient, patientId: string): Readers {
  const patient = `Patient/${patientId}`;
  const all: FhirClient['search'] = (type, query, pages) =>
    emr.search(type, { patient, ...query }, pages);
  const newest: FhirClient['search'] = (type, query, pages) =>
    all(type, { ...query, _sort: '-date,_id' }, pages);
  /** Just the latest few are wanted, so the rest is not missed. */
  const latest: FhirClient['search'] = async (type, query) => ({
    ...(await newest(type, query, 1)),
    cutOff: false,
  });

  return {
    problems: () => gather(entries.problems, all('Condition', {})),
    allergies: () => gather(entries.allergies, all('AllergyIntolerance', {})),
    medications: () =>
      gather(
        entries.medications,
        all('MedicationRequest', {
          status: 'active',
          _include: 'MedicationRequest:medication',
        }),
        all('MedicationStatement', {
          _include: 'MedicationStatement:medication',
        }),
      ),
    familyHistory: () =>
      gather(entries.familyHistory, all('FamilyMemberHistory', {})),
    // One hospital stay can fill the latest fifty, and so hide the last A1c.
    results: () =>
      gather(
        results,
        latest('Observation', { _count: '50' }),
        newest('Observation', { code: judgedLoincCodes().join(',') }, 3),
      ),
    encounters: () =>
      gather(
        entries.encounters,
        latest('Encounter', { status: 'finished', _count: '10' }),
      ),
    plans: () =>
      gather(entries.plans, latest('ClinicalImpression', { _count: '5' })),
    orders: () =>
      gather(entries.orders, all('ServiceRequest', { status: 'active' })),
    procedures: () =>
      gather(entries.procedures, newest('Procedure', { status: 'completed' })),
    vaccines: () =>
      gather(entries.vaccines, newest('Immunization', { status: 'completed' })),
  };
}

function inOrder(list: Entry[], dayOf: (moment: string) => string): Entry[] {
  const time = ({ date }: Entry) =>
    date ? Date.parse(date) : Number.MIN_SAFE_INTEGER;
  return firstOfEach(list, ({ source, text }) => source + text)
    .toSorted((a, b) => time(b) - time(a))
    .map((entry) => ({ ...entry, date: entry.date && dayOf(entry.date) }));
}

interface ChartOptions {
  parts?: ChartPart[];
  timeZone?: string;
  /** A list that cannot be read fails the call, rather than leaving a gap. */
  strict?: boolean;
}

/** Reads the patient and the lists of their chart, all at once. */
export async function readChart(
  emr: FhirClient,
  patientId: string,
  { parts, timeZone, strict }: ChartOptions = {},
) {
  const patient = await emr.read('Patient', patientId);
  const { birthDate = null, gender } = patient;
  const chart: Chart = {
    ...EMPTY_CHART,
    gaps: {},
    patient: {
      birthDate,
      sex: gender === 'female' || gender === 'male' ? gender : null,
      deceased: Boolean(patient.deceasedBoolean ?? patient.deceasedDateTime),
      source: referenceTo(patient),
    },
  };
  const readers = readersFor(emr, patientId);
  const dayOf = calendarIn(timeZone);
  await Promise.all(
    (parts ?? (Object.keys(readers) as ChartPart[])).map(async (part) => {
      try {
        const list = await readers[part]();
        Object.assign(chart, { [part]: inOrder(list.entries, dayOf) });
        if (list.cutOff) chart.gaps[part] = 'cutOff';
      } catch (error) {
        const signedOut = isEmrError(error, 'emr_expired', 'emr_disconnected');
        if (strict || signedOut || !isEmrError(error)) throw error;
        chart.gaps[part] = 'unavailable';
      }
    }),
  );
  return { chart, patient };
}
