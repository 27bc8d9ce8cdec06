import { emrError } from '../emrErrors';
import type { FhirClient } from '../fhir/fhirClient';
import type { SyncPlan } from './plan';
import type { ChartEntry } from './resources';

/** Marks what Chartwren wrote. Changing it would let a retry write twice. */
const IDENTIFIER_SYSTEM = 'urn:uuid:5d1c0b0e-7f43-4a8e-9c26-c4a27e3b91f6';

/** Creates an entry unless an earlier try did, and returns its reference. */
export function createOnce(
  emr: FhirClient,
  plan: SyncPlan,
  value: string,
  entry: ChartEntry,
): Promise<string> {
  const system = IDENTIFIER_SYSTEM;
  // Devices mint visit ids, so one is unique only within a patient's chart.
  const patient = `Patient/${plan.patient.emrPatientId}`;
  return emr.create(
    { ...entry, identifier: [{ system, value }] },
    `identifier=${system}|${value}&patient=${patient}`,
  );
}

/** A plan's references mean nothing in any other EMR. */
export function requireSameEmr(emr: FhirClient, plan: SyncPlan): void {
  if (plan.baseUrl === emr.baseUrl) return;
  throw emrError('emr_not_found', 'This note was sent to a different EMR.');
}
