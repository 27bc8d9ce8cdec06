import type { Addendum, SyncItem, SyncKind } from '@chartwren/core';
import type * as fhir from '@medplum/fhirtypes';
import { SYSTEMS } from '../fhir/values';
import type { SyncPlan } from './plan';
import { familyEntry } from './relatives';
import { isIntolerance } from './sameEntry';

export type ChartEntry =
  | fhir.Encounter
  | fhir.DocumentReference
  | fhir.ClinicalImpression
  | fhir.Condition
  | fhir.AllergyIntolerance
  | fhir.MedicationStatement
  | fhir.FamilyMemberHistory;

const PLAIN_TEXT = 'text/plain';

const base64 = (text: string): string => Buffer.from(text).toString('base64');

const coded = (system: string, code: string, text?: string) => ({
  coding: [{ system, code }],
  text,
});

const to = (reference: string | null | undefined) =>
  reference ? { reference } : undefined;

function linksOf({ patient, practitioner, items }: SyncPlan) {
  const placeOf = (kind: SyncKind) =>
    to(items.find((item) => item.kind === kind)?.reference);
  return {
    subject: { reference: `Patient/${patient.emrPatientId}` },
    clinician: { reference: practitioner },
    encounter: placeOf('encounter'),
    note: placeOf('note'),
  };
}

function finalDocument(plan: SyncPlan) {
  const { subject, clinician, encounter } = linksOf(plan);
  return {
    resourceType: 'DocumentReference',
    status: 'current',
    docStatus: 'final',
    subject,
    author: [clinician],
    context: { encounter: encounter && [encounter], period: plan.period },
  } satisfies Partial<fhir.DocumentReference>;
}

/** Medplum's Provider app can preview a note only from a file of its own. */
export function noteFile(plan: SyncPlan): fhir.Binary {
  return {
    resourceType: 'Binary',
    contentType: `${PLAIN_TEXT}; charset=utf-8`,
    securityContext: linksOf(plan).subject,
    data: base64(plan.noteText),
  };
}

export function addendumResource(
  { text, createdAt }: Addendum,
  plan: SyncPlan,
): fhir.DocumentReference {
  const { note } = linksOf(plan);
  return {
    ...finalDocument(plan),
    type: coded(SYSTEMS.loinc, '55107-7', 'Addendum'),
    date: createdAt,
    relatesTo: note && [{ code: 'appends', target: note }],
    content: [{ attachment: { contentType: PLAIN_TEXT, data: base64(text) } }],
  };
}

export function resourceFor(item: SyncItem, plan: SyncPlan): ChartEntry {
  const { subject, clinician, encounter } = linksOf(plan);
  const { text, code } = item;
  const date = plan.period.start;
  const concept = (system: string) =>
    code ? coded(system, code, text) : { text };
  const recorded = { encounter, recorder: clinician, recordedDate: date };

  switch (item.kind) {
    case 'encounter': {
      const appointment = to(plan.appointment);
      return {
        resourceType: 'Encounter',
        status: 'finished',
        class: { system: SYSTEMS.encounterClass, code: 'AMB' },
        subject,
        participant: [{ individual: clinician }],
        appointment: appointment && [appointment],
        period: plan.period,
      };
    }
    case 'note': {
      const title = 'Visit note';
      const url = plan.binary ?? undefined;
      return {
        ...finalDocument(plan),
        type: coded(SYSTEMS.loinc, '11506-3', 'Progress note'),
        date: plan.finalisedAt,
        content: [{ attachment: { contentType: PLAIN_TEXT, title, url } }],
      };
    }
    case 'assessmentPlan':
      return {
        resourceType: 'ClinicalImpression',
        status: 'completed',
        subject,
        encounter,
        assessor: clinician,
        date,
        summary: text,
        note: [{ text: plan.noteText }],
      };
    case 'problem':
      return {
        resourceType: 'Condition',
        category: [coded(SYSTEMS.conditionCategory, 'problem-list-item')],
        clinicalStatus: coded(SYSTEMS.conditionStatus, 'active'),
        code: { text },
        subject,
        ...recorded,
      };
    case 'diagnosis':
      return {
        resourceType: 'Condition',
        category: [coded(SYSTEMS.conditionCategory, 'encounter-diagnosis')],
        code: concept(SYSTEMS.icd10),
        subject,
        ...recorded,
      };
    case 'allergy':
      return {
        resourceType: 'AllergyIntolerance',
        clinicalStatus: coded(SYSTEMS.allergyStatus, 'active'),
        verificationStatus: coded(SYSTEMS.allergyVerification, 'unconfirmed'),
        type: isIntolerance(text) ? 'intolerance' : undefined,
        code: { text },
        patient: subject,
        ...recorded,
      };
    // Never a MedicationRequest, which would be an order.
    case 'medication':
      return {
        resourceType: 'MedicationStatement',
        status: plan.notTaken.includes(item.key) ? 'unknown' : 'active',
        medicationCodeableConcept: concept(SYSTEMS.rxnorm),
        subject,
        context: encounter,
        informationSource: clinician,
        dateAsserted: date,
      };
    case 'familyHistory': {
      const { relative, condition } = familyEntry(text);
      const role = relative?.code ?? 'FAMMEMB';
      return {
        resourceType: 'FamilyMemberHistory',
        status: 'partial',
        patient: subject,
        date,
        relationship: coded(SYSTEMS.relative, role, relative?.text),
        condition: [{ code: { text: condition } }],
      };
    }
  }
}
