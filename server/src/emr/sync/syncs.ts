import {
  ChartwrenError,
  emrPatientIdOf,
  syncPreviewSchema,
  type RouteRequest,
  type SyncItem,
  type SyncPreview,
  type VisitDetail,
} from '@chartwren/core';
import type { Caller } from '../../http/handler';
import type { Owner } from '../../storage/owner';
import { Turns } from '../../storage/turns';
import { wrongState } from '../../visits/visitRows';
import type { Visits } from '../../visits/visits';
import type { Connections } from '../connection/connections';
import { emrError, isEmrError } from '../emrErrors';
import type { FhirClient } from '../fhir/fhirClient';
import { planSync, type FinalVisit, type SyncPlan } from './plan';
import { sendPlan } from './sendPlan';
import { findSync, frozenPlan, saveSync } from './syncRows';

type SyncRequest = RouteRequest<'syncVisit'>['body'];

const changedMeanwhile = () =>
  new ChartwrenError(
    'stale_revision',
    'This visit has changed since you approved it. Review it and sync again.',
  );

/** A typed identifier is never matched to a chart: the clinician chooses. */
function chartFor(visit: FinalVisit, chosen: string | undefined): string {
  const own = emrPatientIdOf(visit.patientKey);
  if (own && chosen && own !== chosen) throw changedMeanwhile();
  const id = own ?? chosen;
  if (!id) throw emrError('emr_patient_needed');
  return id;
}

function restate(
  { items }: SyncPlan,
  keys: string[],
  from: SyncItem['state'],
  to: SyncItem['state'],
): void {
  for (const item of items) {
    if (item.state === from && keys.includes(item.key)) item.state = to;
  }
}

/** Takes a final visit to `synced`, over as many tries as that needs. */
export class Syncs {
  readonly #turns = new Turns();

  constructor(
    private readonly visits: Visits,
    private readonly connections: Connections,
  ) {}

  async preview(
    owner: Owner,
    id: string,
    chosen?: string,
  ): Promise<SyncPreview> {
    const visit = this.#final(owner, id);
    const emr = this.connections.client(owner);
    return syncPreviewSchema.parse(await this.#plan(owner, emr, visit, chosen));
  }

  sync(caller: Caller, id: string, request: SyncRequest): Promise<VisitDetail> {
    return this.#turns.take(`${caller.userId} ${id}`, async () => {
      if (this.visits.summary(caller, id).status !== 'synced') {
        await this.#run(caller, id, request).catch((error: unknown) => {
          if (isEmrError(error)) {
            const { code, message } = error;
            this.visits.setError(caller, id, { code, message });
          }
          throw error;
        });
      }
      return this.visits.detail(caller, id);
    });
  }

  async #run(caller: Caller, id: string, request: SyncRequest): Promise<void> {
    const visit = this.#final(caller, id);
    const emr = this.connections.client(caller);
    const wasBegun = frozenPlan(caller, id) !== undefined;
    const plan = await this.#plan(caller, emr, visit, request.emrPatientId);

    const { revision = visit.note.revision, skip = [] } = request;
    const now = this.#final(caller, id);
    if (now.note.revision !== revision) throw changedMeanwhile();
    if (now.finalisedAt !== visit.finalisedAt) throw changedMeanwhile();
    restate(plan, skip, 'rejected', 'skipped');
    if (
      plan.items.every(({ state }) => ['skipped', 'inChart'].includes(state))
    ) {
      throw emrError('emr_rejected', 'The EMR accepts no part of this note.');
    }

    const save = (begun = true): void => {
      // This throws, and so ends the sync, once the visit has been deleted.
      this.visits.summary(caller, id);
      saveSync(caller, id, { begun, plan });
    };
    caller.transaction(() => {
      save();
      this.visits.linkPatient(caller, id, plan.patient);
      caller.audit('sync', id);
    });
    try {
      await sendPlan(emr, id, plan, save);
    } finally {
      save(wasBegun || emr.mayHaveWritten);
    }
    this.visits.markSynced(caller, id);
  }

  async #plan(
    owner: Owner,
    emr: FhirClient,
    visit: FinalVisit,
    chosen?: string,
  ) {
    const patientId = chartFor(visit, chosen);
    const earlier = findSync(owner, visit.id);
    if (earlier?.begun) return earlier.plan;
    const plan = await planSync(emr, visit, patientId);
    const rejected = (earlier?.plan.items ?? [])
      .filter(({ state }) => state === 'rejected' || state === 'skipped')
      .map(({ key }) => key);
    restate(plan, rejected, 'new', 'rejected');
    return plan;
  }

  #final(owner: Owner, id: string): FinalVisit {
    const visit = this.visits.detail(owner, id);
    const { status, note, finalisedAt } = visit;
    if (status !== 'final' || !note || !finalisedAt) throw wrongState(visit);
    return { ...visit, note, finalisedAt };
  }
}
