import dayjs from 'dayjs';
import type { Caller } from '../http/handler';

const SAME_VIEW_MINUTES = 5;
const RECENT_ENTRIES = 20;

/** A device that polls or refetches a record has viewed it once. */
export function auditView(caller: Caller, recordId: string): void {
  const alreadyLogged = caller.get(
    `SELECT 1 FROM (
       SELECT * FROM audit_log WHERE user_id = @user
       ORDER BY id DESC LIMIT ${RECENT_ENTRIES}
     )
     WHERE action = 'view' AND record_id = @recordId
       AND device_id = @deviceId AND at > @since`,
    {
      recordId,
      deviceId: caller.deviceId,
      since: dayjs().subtract(SAME_VIEW_MINUTES, 'minute').toISOString(),
    },
  );
  if (!alreadyLogged) caller.audit('view', recordId);
}
