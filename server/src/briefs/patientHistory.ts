import { emrPatientIdOf, type Visit } from '@chartwren/core';
import {
  EMPTY_CHART,
  type Chart,
  type ChartPart,
} from '@chartwren/scribe/brief/chart';
import type { EarlierNote } from '@chartwren/scribe/brief/fromNotes';
import { historyOf } from '@chartwren/scribe/brief/history';
import { pictureOf } from '@chartwren/scribe/brief/picture';
import { historyFromNotes } from '@chartwren/scribe/insights/noteHistory';
import { readChart } from '../emr/chart/readChart';
import type { Connections } from '../emr/connection/connections';
import { isEmrError } from '../emr/emrErrors';
import type { Owner } from '../storage/owner';
import type { VisitHistory } from '../visits/links';
import type { Visits } from '../visits/visits';

export interface HistorySources {
  visits: Visits;
  connections: Connections;
}

/** An allergy may be in the first note only, so this reaches far back. */
const MOST_NOTES = 100;

const PARTS: ChartPart[] = [
  'problems',
  'allergies',
  'medications',
  'familyHistory',
  'results',
];

export function earlierNotes(
  { visits }: HistorySources,
  owner: Owner,
  patientKey: string,
): (EarlierNote & { visit: Visit })[] {
  return visits
    .finalNotes(owner, patientKey, MOST_NOTES)
    .map(({ visit, note }) => ({
      visit,
      note,
      visitId: visit.id,
      date: visit.localDate,
    }));
}

async function readWhatWeCan(
  { connections }: HistorySources,
  owner: Owner,
  patientId: string,
): Promise<Chart | undefined> {
  try {
    const emr = connections.client(owner);
    return (await readChart(emr, patientId, { parts: PARTS })).chart;
  } catch (error) {
    if (isEmrError(error)) return undefined;
    throw error;
  }
}

/** Results are read from the newest back, so their end is not missed. */
function hasGaps({ gaps: { results, ...others } }: Chart): boolean {
  return results === 'unavailable' || Object.keys(others).length > 0;
}

/** What was known before a visit. Trouble with the EMR never fails it. */
export async function patientHistory(
  sources: HistorySources,
  owner: Owner,
  { patientKey, startedAt, localDate }: Visit,
): Promise<VisitHistory> {
  const notes = earlierNotes(sources, owner, patientKey).filter(
    ({ visit }) => Date.parse(visit.startedAt) < Date.parse(startedAt),
  );
  const emrId = emrPatientIdOf(patientKey);
  if (!emrId) return historyFromNotes(notes, localDate);

  const chart = await readWhatWeCan(sources, owner, emrId);
  const incomplete = !chart || hasGaps(chart);
  // A synced note speaks through the chart, where it may have been corrected.
  const told = notes.filter(({ visit }) => incomplete || !visit.syncedAt);
  const { history } = historyOf(
    pictureOf(chart ?? EMPTY_CHART, localDate),
    historyFromNotes(told, localDate),
  );
  return { ...history, incomplete };
}
