import {
  exportText,
  isEmptyBody,
  type Note,
  type SyncPreview,
  type VisitDetail,
} from '@chartwren/core';
import { currentDrugs } from '@chartwren/scribe/note/reading/currentDrugs';
import { standingFacts } from '@chartwren/scribe/note/standingFacts';
import dayjs from 'dayjs';
import { findAppointment } from '../appointments';
import { readChart } from '../chart/readChart';
import { emrError } from '../emrErrors';
import { referenceTo, type FhirClient } from '../fhir/fhirClient';
import { toPatient } from '../fhir/values';
import { compareLists, foundAs, newItem } from './listItems';
import { namesSameDrug } from './sameEntry';

/** All that a sync writes, fixed before its first write, and its progress. */
export interface SyncPlan extends SyncPreview {
  baseUrl: string;
  practitioner: string;
  appointment: string | null;
  period: { start: string; end: string };
  finalisedAt: string;
  noteText: string;
  /** Keys of the drugs that are on hold, or were only prescribed today. */
  notTaken: string[];
  /** The note's file, once it is in the EMR. */
  binary: string | null;
}

export type FinalVisit = VisitDetail & { note: Note; finalisedAt: string };

/** The visit's appointment, and the encounter that the EMR opened for it. */
async function findBooking(
  emr: FhirClient,
  { appointmentId }: FinalVisit,
  patientId: string,
): Promise<{ appointment?: string; encounter?: string }> {
  const booked = await findAppointment(emr, appointmentId, patientId);
  if (!booked) return {};
  const appointment = referenceTo(booked);
  const { matches } = await emr.search('Encounter', {
    patient: `Patient/${patientId}`,
    appointment,
  });
  const open = matches.find(
    ({ status }) => status !== 'cancelled' && status !== 'entered-in-error',
  );
  return { appointment, encounter: open && referenceTo(open) };
}

export async function planSync(
  emr: FhirClient,
  visit: FinalVisit,
  patientId: string,
): Promise<SyncPlan> {
  const { note, codes, status, startedAt, durationSec } = visit;
  const [{ chart, patient: record }, booking] = await Promise.all([
    readChart(emr, patientId, {
      parts: ['problems', 'allergies', 'medications', 'familyHistory'],
      strict: true,
    }),
    findBooking(emr, visit, patientId),
  ]);
  if (Object.keys(chart.gaps).length) {
    throw emrError(
      'emr_rejected',
      'The chart is too long to check for duplicates, so nothing was sent. Copy the note into the EMR instead.',
    );
  }

  const patient = toPatient(record);
  const date = dayjs(visit.localDate).format('D MMM YYYY');
  const lists = compareLists(note, codes, chart);
  const waiting = currentDrugs(standingFacts(note)).filter(
    ({ action }) => action === 'start' || action === 'hold',
  );
  const patientLabel = patient.displayLabel;
  return {
    patient,
    items: [
      foundAs(newItem('enc', 'encounter', date), booking.encounter),
      newItem('note', 'note', note.template.name),
      ...(isEmptyBody(note.assessmentPlan)
        ? []
        : [newItem('ap', 'assessmentPlan', note.assessmentPlan)]),
      ...lists.items,
    ],
    stoppedMedications: note.stoppedMedications,
    changedMedications: lists.changedMedications,
    baseUrl: emr.baseUrl,
    practitioner: emr.practitioner,
    appointment: booking.appointment ?? null,
    period: {
      start: dayjs(startedAt).toISOString(),
      end: dayjs(startedAt).add(durationSec, 'second').toISOString(),
    },
    finalisedAt: visit.finalisedAt,
    noteText: exportText({ note, codes, status, patientLabel, date }),
    notTaken: lists.items
      .filter(({ text }) =>
        waiting.some(({ name }) => namesSameDrug(name, text)),
      )
      .map(({ key }) => key),
    binary: null,
  };
}
