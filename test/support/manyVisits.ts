import { localPatient } from '@chartwren/core';
import type { Owner } from '@chartwren/server/storage/owner';
import { insertVisit } from '@chartwren/server/visits/visitRows';

const FIRST_START = Date.UTC(2015, 0, 1);
const HOUR_MS = 3_600_000;

/** Adds visits with no audio or note straight to storage, each its own patient. */
export function addManyVisits(owner: Owner, count: number): void {
  owner.transaction(() => {
    for (let n = 0; n < count; n += 1) {
      const at = new Date(FIRST_START + n * HOUR_MS).toISOString();
      insertVisit(owner, {
        id: `many-${n}`,
        patient: localPatient(`PT-${String(n).padStart(6, '0')}`),
        appointmentId: null,
        deviceId: 'old-phone',
        templateId: 'soap',
        consentAt: at,
        startedAt: at,
      });
    }
    owner.run(
      `UPDATE visits SET status = iif(number % 500, 'final', 'draft')
       WHERE user_id = @user AND device_id = 'old-phone'`,
    );
  });
}
