import type { Device } from '@chartwren/core';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../http/handler';
import type { Owner } from '../storage/owner';

export type DeviceClaim = Pick<Device, 'id' | 'name'>;

const UNNAMED = 'unnamed-';

/** For a client that signs in without saying which device it is. */
export const unnamedDevice = (): DeviceClaim => ({
  id: UNNAMED + randomUUID(),
  name: 'Unnamed device',
});

/** Unnamed clients cannot be told apart, and must not lose their recordings. */
export const isSameDevice = (a: string, b: string): boolean =>
  a === b || (a.startsWith(UNNAMED) && b.startsWith(UNNAMED));

/** A device stays on record after sign-out, to be named in the access log. */
export function registerDevice(owner: Owner, { id, name }: DeviceClaim): void {
  owner.run(
    `INSERT INTO devices (user_id, id, name, last_seen_at)
     VALUES (@user, @id, @name, @now)
     ON CONFLICT DO UPDATE SET name = @name, last_seen_at = @now`,
    { id, name: owner.seal(name), now: new Date().toISOString() },
  );
}

export function markDeviceSeen(owner: Owner, id: string): void {
  owner.run(
    'UPDATE devices SET last_seen_at = @now WHERE user_id = @user AND id = @id',
    { id, now: new Date().toISOString() },
  );
}

export function signedInDevices(caller: Caller): Device[] {
  return caller
    .all<{ id: string; name: Buffer; lastSeenAt: string }>(
      `SELECT id, name, last_seen_at AS lastSeenAt FROM devices
       WHERE user_id = @user AND id IN (
         SELECT device_id FROM tokens WHERE user_id = @user AND expires_at > @now)
       ORDER BY last_seen_at DESC`,
      { now: Date.now() },
    )
    .map((row) => ({
      ...row,
      name: caller.open<string>(row.name),
      current: row.id === caller.deviceId,
    }));
}
