import { emrPatientIdOf, type Visit } from '@chartwren/core';
import type { EarlierNote } from '@chartwren/scribe/brief/fromNotes';
import { historyOf } from '@chartwren/scribe/brief/history';
import { pictureOf } from '@chartwren/scribe/brief/picture';
import type { PatientHistory } from '@chartwren/scribe/history';
import { historyFromNotes } from '@chartwren/scribe/insights/noteHistory';
import { readChart } from '../emr/chart/readChart';
import type { Connections } from '../emr/connection/connections';
import type { Owner } from '../storage/owner';
import type { Visits } from '../visits/visits';

export interface HistorySources {
  visits: Visits;
  connections: Connections;
}

/** An allergy may be in the first note only, so this reaches far back. */
const MOST_NOTES = 100;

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

/** What was known before a visit. Fails if there is a chart that is unread. */
export async function patientHistory(
  sources: HistorySources,
  owner: Owner,
  { patientKey, startedAt, localDate }: Visit,
): Promise<PatientHistory> {
  const notes = earlierNotes(sources, owner, patientKey).filter(
    ({ visit }) => Date.parse(visit.startedAt) < Date.parse(startedAt),
  );
  const emrId = emrPatientIdOf(patientKey);
  if (!emrId) return historyFromNotes(notes, localDate);

  const { chart } = await readChart(sources.connections.client(owner), emrId, {
    parts: ['problems', 'allergies', 'medications', 'familyHistory', 'results'],
    strict: true,
  });
  // A synced note speaks through the chart, where it may have been corrected.
  const unsynced = notes.filter(({ visit }) => visit.status !== 'synced');
  const fromNotes = historyFromNotes(unsynced, localDate);
  return historyOf(pictureOf(chart, localDate), fromNotes).history;
}
