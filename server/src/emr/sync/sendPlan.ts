import { ChartwrenError, type SyncItem, type SyncKind } from '@chartwren/core';
import { isEmrError } from '../emrErrors';
import type { FhirClient } from '../fhir/fhirClient';
import { createOnce, requireSameEmr } from './createOnce';
import type { SyncPlan } from './plan';
import { noteFile, resourceFor } from './resources';

const MOST_NAMED = 6;

const NAMES: Partial<Record<SyncKind, string>> = {
  encounter: 'the encounter',
  note: 'the note',
  assessmentPlan: 'Assessment & Plan',
};

function named(items: SyncItem[], state: SyncItem['state']): string {
  const names = items
    .filter((item) => item.state === state)
    .map(({ kind, text }) => NAMES[kind] ?? text);
  const rest = names.splice(MOST_NAMED).length;
  return names.join(', ') + (rest ? ` and ${rest} more` : '');
}

/** The failure, with what arrived and what did not. */
function accountFor(failure: ChartwrenError, { items }: SyncPlan) {
  const lists = Object.entries({
    Rejected: named(items, 'rejected'),
    Sent: named(items, 'sent'),
    'Not sent': named(items, 'new'),
  }).flatMap(([title, names]) => (names ? `${title}: ${names}.` : []));
  return new ChartwrenError(
    failure.code,
    [failure.message, ...lists].join(' '),
  );
}

/**
 * Writes what the plan still lacks, in order, marking each item in place and
 * calling `save` after each reply. Nothing is ever undone.
 */
export async function sendPlan(
  emr: FhirClient,
  visitId: string,
  plan: SyncPlan,
  save: () => void,
): Promise<void> {
  requireSameEmr(emr, plan);
  let failure: ChartwrenError | undefined;
  for (const item of plan.items) {
    if (item.state !== 'new' && item.state !== 'rejected') continue;
    try {
      if (item.kind === 'note' && !plan.binary) {
        plan.binary = await emr.create(noteFile(plan));
        save();
      }
      const entry = resourceFor(item, plan);
      const identifier = `${visitId}.${item.key}`;
      item.reference = await createOnce(emr, plan, identifier, entry);
      item.state = 'sent';
      save();
    } catch (error) {
      if (!isEmrError(error)) throw error;
      failure = error;
      if (
        !isEmrError(error, 'emr_rejected', 'emr_forbidden', 'emr_not_found')
      ) {
        break;
      }
      item.state = 'rejected';
      // The other entries name the encounter; nothing else holds them up.
      if (item.kind === 'encounter') break;
    }
  }
  if (failure) throw accountFor(failure, plan);
}
