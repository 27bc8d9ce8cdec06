import type * as chart from '@chartwren/scribe/brief/chart';
import type * as fhir from '@medplum/fhirtypes';
import { referenceTo, type Found } from '../fhir/fhirClient';
import { codesOf, SYSTEMS, textOf } from '../fhir/values';

// Each function gives a resource as chart entries: none if it is not current.

const ENDED = ['inactive', 'resolved', 'remission'];
const UNTRUE = ['refuted', 'entered-in-error'];
const UNPROVEN = ['provisional', 'differential'];
const TAKEN = ['active', 'intended', 'unknown'];

const SETTINGS: Record<string, chart.Encounter['setting']> = {
  EMER: 'emergency',
  IMP: 'inpatient',
  ACUTE: 'inpatient',
  NONAC: 'inpatient',
  OBSENC: 'inpatient',
  SS: 'inpatient',
};

const isAny = (concept: fhir.CodeableConcept | undefined, codes: string[]) =>
  codesOf(concept).some((code) => codes.includes(code));

export function entry(
  resource: fhir.Resource,
  text: string | undefined,
  date: string | undefined,
): chart.Entry {
  const source = referenceTo(resource);
  return { text: text ?? 'Unnamed entry', date: date ?? null, source };
}

export function problems(condition: fhir.Condition): chart.Problem[] {
  const { code, clinicalStatus, verificationStatus, category } = condition;
  const hasEnded = clinicalStatus
    ? isAny(clinicalStatus, ENDED)
    : Object.keys(condition).some((key) => key.startsWith('abatement'));
  if (hasEnded || isAny(verificationStatus, [...UNTRUE, ...UNPROVEN]))
    return [];
  const { onsetDateTime, onsetPeriod, recordedDate } = condition;
  const date = onsetDateTime ?? onsetPeriod?.start ?? recordedDate;
  const ofOneVisit = isAny(category?.[0], ['encounter-diagnosis']);
  return [
    {
      ...entry(condition, textOf(code) ?? codesOf(code)[0], date),
      icd10: codesOf(code, SYSTEMS.icd10),
      ongoing: Boolean(clinicalStatus) || !ofOneVisit,
    },
  ];
}

export function allergies(allergy: fhir.AllergyIntolerance): chart.Allergy[] {
  const { code, clinicalStatus, verificationStatus, reaction = [] } = allergy;
  if (isAny(clinicalStatus, ENDED) || isAny(verificationStatus, UNTRUE)) {
    return [];
  }
  const name = textOf(code, ...reaction.map(({ substance }) => substance));
  const date = allergy.onsetDateTime ?? allergy.recordedDate;
  return [
    {
      ...entry(allergy, name ?? codesOf(code)[0], date),
      reactions: reaction
        .flatMap(({ manifestation }) => manifestation)
        .flatMap((sign) => textOf(sign) ?? []),
      severe:
        allergy.criticality === 'high' ||
        reaction.some(({ severity }) => severity === 'severe'),
      intolerance: allergy.type === 'intolerance',
    },
  ];
}

export function medications(
  drug: fhir.MedicationRequest | fhir.MedicationStatement,
  included: Found<unknown>['included'],
): chart.Medication[] {
  const isOrder = drug.resourceType === 'MedicationRequest';
  const isCurrent = isOrder
    ? drug.status === 'active' && !drug.doNotPerform
    : TAKEN.includes(drug.status);
  if (!isCurrent) return [];

  const { medicationCodeableConcept, medicationReference } = drug;
  const reference = medicationReference?.reference;
  const product =
    included.get(reference) ??
    drug.contained?.find(({ id }) => `#${id}` === reference);
  const concept =
    product?.resourceType === 'Medication'
      ? product.code
      : medicationCodeableConcept;
  const date = isOrder
    ? drug.authoredOn
    : (drug.dateAsserted ??
      drug.effectiveDateTime ??
      drug.effectivePeriod?.start);
  const validUntil = isOrder && drug.dispenseRequest?.validityPeriod?.end;
  return [
    {
      ...entry(drug, textOf(concept) ?? medicationReference?.display, date),
      rxnorm: codesOf(concept, SYSTEMS.rxnorm),
      treats: (drug.reasonReference ?? []).flatMap((to) => to.reference ?? []),
      validUntil: validUntil ? validUntil.slice(0, 10) : null,
    },
  ];
}

export function familyHistory(kin: fhir.FamilyMemberHistory): chart.Entry[] {
  if (kin.status === 'entered-in-error') return [];
  const relative = textOf(kin.relationship) ?? 'Relative';
  return (kin.condition ?? [])
    .flatMap(({ code }) => textOf(code) ?? [])
    .map((condition) => entry(kin, `${relative}: ${condition}`, kin.date));
}

export function encounters(visit: fhir.Encounter): chart.Encounter[] {
  const { type = [], reasonCode = [], period } = visit;
  const date = period?.end ?? period?.start;
  if (!date) return [];
  const isUrgent = /urgent care/i.test(textOf(...type) ?? '');
  const setting =
    SETTINGS[visit.class.code ?? ''] ?? (isUrgent ? 'urgent' : 'office');
  const text = textOf(...reasonCode, ...(setting === 'office' ? type : []));
  return [{ ...entry(visit, text ?? '', date), setting }];
}

export function plans(impression: fhir.ClinicalImpression): chart.Entry[] {
  // Medplum's own charting app keeps the whole note in `note`.
  const text = impression.summary ?? impression.note?.[0]?.text;
  if (!text || impression.status === 'entered-in-error') return [];
  return [entry(impression, text, impression.date)];
}

export function orders(order: fhir.ServiceRequest): chart.Entry[] {
  if (order.doNotPerform) return [];
  return [entry(order, textOf(order.code), order.authoredOn)];
}

export function procedures(done: fhir.Procedure): chart.Entry[] {
  const date = done.performedDateTime ?? done.performedPeriod?.start;
  return [entry(done, textOf(done.code), date)];
}

export function vaccines(dose: fhir.Immunization): chart.Entry[] {
  return [entry(dose, textOf(dose.vaccineCode), dose.occurrenceDateTime)];
}
