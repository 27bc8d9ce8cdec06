import { dateSchema, type Patient } from '@chartwren/core';
import type * as fhir from '@medplum/fhirtypes';

const HL7 = 'http://terminology.hl7.org/CodeSystem/';

/** These name code systems. Nothing ever fetches them. */
export const SYSTEMS = {
  loinc: 'http://loinc.org',
  icd10: 'http://hl7.org/fhir/sid/icd-10-cm',
  rxnorm: 'http://www.nlm.nih.gov/research/umls/rxnorm',
  encounterClass: `${HL7}v3-ActCode`,
  relative: `${HL7}v3-RoleCode`,
  conditionCategory: `${HL7}condition-category`,
  conditionStatus: `${HL7}condition-clinical`,
  allergyStatus: `${HL7}allergyintolerance-clinical`,
  allergyVerification: `${HL7}allergyintolerance-verification`,
};

/** The words for the first of these concepts that has any. */
export function textOf(
  ...concepts: (fhir.CodeableConcept | undefined)[]
): string | undefined {
  return concepts
    .flatMap((concept) => [
      concept?.text,
      ...(concept?.coding ?? []).map(({ display }) => display),
    ])
    .find((text) => text?.trim());
}

export function codesOf(
  concept: fhir.CodeableConcept | undefined,
  system?: string,
): string[] {
  return (concept?.coding ?? [])
    .filter((coding) => !system || coding.system === system)
    .flatMap(({ code }) => code ?? []);
}

export function emrPatient(id: string, name?: string, born?: string): Patient {
  return {
    key: `emr:${id}`,
    emrPatientId: id,
    displayLabel: name?.trim().slice(0, 200) || 'Unnamed patient',
    dob: dateSchema.safeParse(born).data ?? null,
  };
}

export function toPatient(patient: fhir.Patient): Patient {
  const { id = '', name: names = [], birthDate } = patient;
  const name =
    names.find(({ use }) => use === 'official') ??
    names.find(({ use }) => use !== 'old' && use !== 'maiden') ??
    names[0];
  const parts = [...(name?.given ?? []), name?.family].join(' ').trim();
  return emrPatient(id, parts || name?.text, birthDate);
}
