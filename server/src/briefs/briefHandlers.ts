import {
  ChartwrenError,
  chosenPatient,
  emrPatientIdOf,
  withTick,
  type Brief,
} from '@chartwren/core';
import { writeBrief } from '@chartwren/scribe/brief/brief';
import { chartFromNotes } from '@chartwren/scribe/brief/fromNotes';
import { randomUUID } from 'node:crypto';
import { auditView } from '../audit/views';
import { findAppointment, reasonFor } from '../emr/appointments';
import { entry } from '../emr/chart/entries';
import { readChart } from '../emr/chart/readChart';
import type { FhirClient } from '../emr/fhir/fhirClient';
import { toPatient } from '../emr/fhir/values';
import { todayIn } from '../timeZones';
import type { Handlers } from '../http/handler';
import type { Owner } from '../storage/owner';
import {
  findBrief,
  findBriefFor,
  saveBrief,
  updateBrief,
  type BriefSubject,
} from './briefRows';
import { earlierNotes, type HistorySources } from './patientHistory';

interface BriefRequest {
  patientKey: string;
  appointmentId?: string | null;
  timeZone?: string;
}

const subjectOf = (request: BriefRequest): BriefSubject => ({
  patientKey: chosenPatient(request).key,
  appointmentId: request.appointmentId ?? null,
  today: todayIn(request.timeZone),
});

async function fromEmr(emr: FhirClient, id: string, request: BriefRequest) {
  const [{ chart, patient }, appointment] = await Promise.all([
    readChart(emr, id, { timeZone: request.timeZone }),
    findAppointment(emr, request.appointmentId, id),
  ]);
  const reason = appointment && reasonFor(appointment);
  if (reason) chart.reason = entry(appointment, reason, undefined);
  return { chart, patient: toPatient(patient), visitIds: [] };
}

export function briefHandlers(sources: HistorySources): Handlers {
  function fromNotes(owner: Owner, subject: BriefSubject) {
    const patient = chosenPatient(subject);
    const notes = earlierNotes(sources, owner, patient.key);
    const visitIds = notes.map(({ visitId }) => visitId);
    return { chart: chartFromNotes(notes, subject.today), patient, visitIds };
  }

  return {
    buildBrief: async ({ body }, caller) => {
      const subject = subjectOf(body);
      const emrId = emrPatientIdOf(subject.patientKey);
      const { chart, patient, visitIds } = emrId
        ? await fromEmr(sources.connections.client(caller), emrId, body)
        : fromNotes(caller, subject);

      const earlier = findBriefFor(caller, subject);
      const brief: Brief = {
        id: earlier?.id ?? randomUUID(),
        patientKey: subject.patientKey,
        appointmentId: subject.appointmentId,
        origin: chart.origin,
        ...writeBrief(chart, subject.today, earlier?.checklist),
        createdAt: new Date().toISOString(),
      };
      const patientLabel = patient.displayLabel;
      saveBrief(caller, subject, { brief, patientLabel }, visitIds);
      auditView(caller, brief.id);
      return brief;
    },

    findBrief: ({ query }, caller) => {
      const brief = findBriefFor(caller, subjectOf(query)) ?? null;
      if (brief) auditView(caller, brief.id);
      return { brief };
    },

    tickChecklistItem: ({ params: { id, itemId }, body }, caller) => {
      const stored = findBrief(caller, id);
      if (!stored) throw new ChartwrenError('not_found', 'No such brief');
      // A tick that waited offline may be for an item that Rebuild has dropped.
      const brief = withTick(stored.brief, itemId, body.done);
      updateBrief(caller, { ...stored, brief });
      return brief;
    },
  };
}
