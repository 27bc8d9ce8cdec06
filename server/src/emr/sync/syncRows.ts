import type { Owner } from '../../storage/owner';
import type { SyncPlan } from './plan';

export interface StoredSync {
  /** A write may have landed, so the plan can no longer change. */
  begun: boolean;
  plan: SyncPlan;
}

export function findSync(owner: Owner, id: string): StoredSync | undefined {
  const row = owner.get<{ begun: number; plan: Buffer }>(
    'SELECT begun, plan FROM emr_syncs WHERE user_id = @user AND visit_id = @id',
    { id },
  );
  return row && { begun: row.begun === 1, plan: owner.open(row.plan) };
}

export function frozenPlan(owner: Owner, id: string): SyncPlan | undefined {
  const stored = findSync(owner, id);
  return stored?.begun ? stored.plan : undefined;
}

export function saveSync(owner: Owner, id: string, sync: StoredSync): void {
  owner.run(
    `REPLACE INTO emr_syncs (user_id, visit_id, begun, plan)
     VALUES (@user, @id, @begun, @plan)`,
    { id, begun: Number(sync.begun), plan: owner.seal(sync.plan) },
  );
}
