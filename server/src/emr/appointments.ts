import type { Appointment } from '@chartwren/core';
import type * as fhir from '@medplum/fhirtypes';
import dayjs from 'dayjs';
import { emrError, isEmrError } from './emrErrors';
import type { FhirClient } from './fhir/fhirClient';
import { emrPatient, textOf, toPatient } from './fhir/values';

const NOT_HAPPENING = ['cancelled', 'noshow', 'entered-in-error'];

function bookedFor({ participant }: fhir.Appointment) {
  return participant.flatMap(({ actor }) => {
    const [type, id] = actor?.reference?.split('/') ?? [];
    return type === 'Patient' && id ? { id, name: actor?.display } : [];
  })[0];
}

export function reasonFor(appointment: fhir.Appointment): string {
  const { reasonCode = [], description, serviceType = [] } = appointment;
  return textOf(...reasonCode, { text: description }, ...serviceType) ?? '';
}

/** The clinician's appointments from `start` up to `end`, in order. */
export async function readAppointments(
  emr: FhirClient,
  day: { start: string; end: string },
): Promise<Omit<Appointment, 'cachedAt'>[]> {
  const { matches, included, cutOff } = await emr.search('Appointment', {
    practitioner: emr.practitioner,
    date: [`ge${day.start}`, `lt${day.end}`],
    _include: 'Appointment:patient',
  });
  if (cutOff) {
    throw emrError('emr_unavailable', 'The EMR gave only part of this day.');
  }
  return matches
    .flatMap((appointment) => {
      const { id = '', status, start, end, minutesDuration } = appointment;
      const booked = bookedFor(appointment);
      if (!booked || !start || NOT_HAPPENING.includes(status)) return [];
      const record = included.get(`Patient/${booked.id}`);
      const patient =
        record?.resourceType === 'Patient'
          ? toPatient(record)
          : emrPatient(booked.id, booked.name);
      const minutes = end ? dayjs(end).diff(start, 'minute') : minutesDuration;
      return {
        emrAppointmentId: id,
        patientKey: patient.key,
        patient,
        start: new Date(start).toISOString(),
        durationMin: Math.max(0, minutes ?? 0),
        reason: reasonFor(appointment),
      };
    })
    .toSorted((a, b) => a.start.localeCompare(b.start));
}

/** Undefined if it is gone, or turns out to be another patient's. */
export async function findAppointment(
  emr: FhirClient,
  id: string | null | undefined,
  patientId: string,
): Promise<fhir.Appointment | undefined> {
  if (!id) return undefined;
  try {
    const appointment = await emr.read('Appointment', id);
    return bookedFor(appointment)?.id === patientId ? appointment : undefined;
  } catch (error) {
    if (isEmrError(error, 'emr_not_found')) return undefined;
    throw error;
  }
}
