import type * as fhir from '@medplum/fhirtypes';
import dayjs from 'dayjs';
import { EMR_LOGINS } from './logins';

const HL7 = 'http://terminology.hl7.org/CodeSystem/';

const daysAgo = (days: number): string =>
  dayjs().subtract(days, 'day').hour(12).startOf('hour').toISOString();

const concept = (system: string, code: string, text?: string) => ({
  coding: [{ system, code }],
  text,
});

const loinc = (code: string, text?: string) =>
  concept('http://loinc.org', code, text);

/** Short ways to write one patient's chart. Times are in days before today. */
export function chartOf(id: string) {
  const subject = { reference: `Patient/${id}` };
  const observation = (code: fhir.CodeableConcept, days: number) =>
    ({
      resourceType: 'Observation',
      status: 'final',
      subject,
      code,
      effectiveDateTime: daysAgo(days),
    }) satisfies fhir.Observation;

  return {
    patient: (
      given: string,
      family: string,
      gender: fhir.Patient['gender'],
      birthDate: string,
      recordNumber: string,
    ): fhir.Patient => ({
      resourceType: 'Patient',
      id,
      name: [{ given: [given], family }],
      gender,
      birthDate,
      identifier: [{ value: recordNumber }],
    }),

    /** Today at `time` (HH:mm) on this machine's clock. */
    appointment(
      time: string,
      minutes: number,
      reason: string,
      practitioner = EMR_LOGINS.clinician.profile,
    ): fhir.Appointment {
      const start = dayjs(`${dayjs().format('YYYY-MM-DD')}T${time}`);
      return {
        resourceType: 'Appointment',
        id: `${id}-${time.replace(':', '')}`,
        status: 'booked',
        start: start.toISOString(),
        end: start.add(minutes, 'minute').toISOString(),
        reasonCode: [{ text: reason }],
        participant: [
          { actor: subject, status: 'accepted' },
          { actor: { reference: practitioner }, status: 'accepted' },
        ],
      };
    },

    problem: (text: string, code: string, days: number): fhir.Condition => ({
      resourceType: 'Condition',
      subject,
      clinicalStatus: concept(`${HL7}condition-clinical`, 'active'),
      category: [concept(`${HL7}condition-category`, 'problem-list-item')],
      code: concept('http://hl7.org/fhir/sid/icd-10-cm', code, text),
      onsetDateTime: daysAgo(days),
    }),

    allergy: (
      text: string,
      reaction: string,
      days: number,
    ): fhir.AllergyIntolerance => ({
      resourceType: 'AllergyIntolerance',
      patient: subject,
      clinicalStatus: concept(`${HL7}allergyintolerance-clinical`, 'active'),
      code: { text },
      reaction: [{ manifestation: [{ text: reaction }] }],
      recordedDate: daysAgo(days),
    }),

    prescription: (text: string, days: number): fhir.MedicationRequest => ({
      resourceType: 'MedicationRequest',
      status: 'active',
      intent: 'order',
      subject,
      medicationCodeableConcept: { text },
      authoredOn: daysAgo(days),
    }),

    result: (
      [code, text, unit]: readonly [string, string, string],
      value: number,
      days: number,
    ): fhir.Observation => ({
      ...observation(loinc(code, text), days),
      valueQuantity: { value, unit },
    }),

    bloodPressure: (
      systolic: number,
      diastolic: number,
      days: number,
    ): fhir.Observation => ({
      ...observation(loinc('85354-9', 'Blood pressure'), days),
      component: [
        { code: loinc('8480-6'), valueQuantity: { value: systolic } },
        { code: loinc('8462-4'), valueQuantity: { value: diastolic } },
      ],
    }),

    encounter: (
      code: 'AMB' | 'EMER' | 'IMP',
      reason: string,
      days: number,
    ): fhir.Encounter => ({
      resourceType: 'Encounter',
      status: 'finished',
      class: { system: `${HL7}v3-ActCode`, code },
      subject,
      reasonCode: [{ text: reason }],
      period: { start: daysAgo(days), end: daysAgo(days) },
    }),

    plan: (summary: string, days: number): fhir.ClinicalImpression => ({
      resourceType: 'ClinicalImpression',
      status: 'completed',
      subject,
      summary,
      date: daysAgo(days),
    }),

    order: (text: string, days: number): fhir.ServiceRequest => ({
      resourceType: 'ServiceRequest',
      status: 'active',
      intent: 'order',
      subject,
      code: { text },
      authoredOn: daysAgo(days),
    }),

    procedure: (text: string, days: number): fhir.Procedure => ({
      resourceType: 'Procedure',
      status: 'completed',
      subject,
      code: { text },
      performedDateTime: daysAgo(days),
    }),

    vaccine: (text: string, days: number): fhir.Immunization => ({
      resourceType: 'Immunization',
      status: 'completed',
      patient: subject,
      vaccineCode: { text },
      occurrenceDateTime: daysAgo(days),
    }),

    relative: (
      relative: string,
      text: string,
      days: number,
    ): fhir.FamilyMemberHistory => ({
      resourceType: 'FamilyMemberHistory',
      status: 'partial',
      patient: subject,
      date: daysAgo(days),
      relationship: { text: relative },
      condition: [{ code: { text } }],
    }),
  };
}
