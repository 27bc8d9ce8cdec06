import { ChartwrenError, type Addendum } from '@chartwren/core';
import type { Caller } from '../../http/handler';
import type { Owner } from '../../storage/owner';
import { requireVisit } from '../../visits/visitRows';
import type { Connections } from '../connection/connections';
import { isEmrError } from '../emrErrors';
import { createOnce, requireSameEmr } from './createOnce';
import { addendumResource } from './resources';
import { frozenPlan } from './syncRows';

export function listAddenda(owner: Owner, visitId: string): Addendum[] {
  return owner
    .all<{ addendum: Buffer }>(
      `SELECT addendum FROM addenda
       WHERE user_id = @user AND visit_id = @visitId ORDER BY created_at`,
      { visitId },
    )
    .map((row) => owner.open<Addendum>(row.addendum));
}

function store(
  caller: Caller,
  visitId: string,
  { id, text }: Pick<Addendum, 'id' | 'text'>,
): Addendum {
  const stored = listAddenda(caller, visitId).find((one) => one.id === id);
  if (stored?.text === text) return stored;
  if (stored) {
    throw new ChartwrenError('conflict', 'An addendum cannot be changed.');
  }
  const createdAt = new Date().toISOString();
  const addendum = { id, text, createdAt, syncedAt: null, errorMessage: null };
  caller.run(
    `INSERT INTO addenda (user_id, visit_id, id, created_at, addendum)
     VALUES (@user, @visitId, @id, @createdAt, @addendum)`,
    { visitId, id, createdAt, addendum: caller.seal(addendum) },
  );
  caller.audit('edit', visitId);
  return addendum;
}

/** Keeps the addendum whatever the EMR says, with the outcome of sending it. */
export async function addAddendum(
  caller: Caller,
  connections: Connections,
  visitId: string,
  written: Pick<Addendum, 'id' | 'text'>,
): Promise<void> {
  const plan = frozenPlan(caller, visitId);
  if (requireVisit(caller, visitId).status !== 'synced' || !plan) {
    throw new ChartwrenError(
      'wrong_state',
      'Only a synced note takes addenda. Until then, edit the note itself.',
    );
  }
  const addendum = store(caller, visitId, written);
  if (addendum.syncedAt) return;

  const record = (outcome: Partial<Addendum>): void => {
    const sealed = caller.seal({ ...addendum, ...outcome });
    caller.run(
      `UPDATE addenda SET addendum = @sealed
       WHERE user_id = @user AND visit_id = @visitId AND id = @id`,
      { visitId, id: addendum.id, sealed },
    );
  };
  try {
    const emr = connections.client(caller);
    requireSameEmr(emr, plan);
    const { practitioner } = emr;
    const entry = addendumResource(addendum, { ...plan, practitioner });
    caller.audit('sync', visitId);
    await createOnce(emr, plan, `${visitId}.addendum.${addendum.id}`, entry);
    record({ syncedAt: new Date().toISOString(), errorMessage: null });
  } catch (error) {
    if (!isEmrError(error)) throw error;
    record({ errorMessage: error.message });
  }
}
