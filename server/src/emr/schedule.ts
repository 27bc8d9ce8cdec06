import type { Appointment, Schedule } from '@chartwren/core';
import dayjs from 'dayjs';
import type { Owner } from '../storage/owner';
import { readAppointments } from './appointments';
import { isEmrError } from './emrErrors';
import type { FhirClient } from './fhir/fhirClient';
import { dayBounds } from '../timeZones';

const KEPT_DAYS = 7;

function keep(owner: Owner, startsAt: string, schedule: Schedule): void {
  const { cachedAt, appointments } = schedule;
  const oldest = dayjs().subtract(KEPT_DAYS, 'day').toISOString();
  owner.transaction(() => {
    owner.run(
      'DELETE FROM emr_schedules WHERE user_id = @user AND cached_at < @oldest',
      { oldest },
    );
    // Nothing is kept if the clinician disconnected while it was being read.
    owner.run(
      `REPLACE INTO emr_schedules (user_id, starts_at, cached_at, appointments)
       SELECT user_id, @startsAt, @cachedAt, @appointments
       FROM emr_connections WHERE user_id = @user`,
      { startsAt, cachedAt, appointments: owner.seal(appointments) },
    );
  });
}

function kept(owner: Owner, startsAt: string): Schedule | undefined {
  const row = owner.get<{ cached_at: string; appointments: Buffer }>(
    `SELECT cached_at, appointments FROM emr_schedules
     WHERE user_id = @user AND starts_at = @startsAt`,
    { startsAt },
  );
  if (!row) return undefined;
  const appointments = owner.open<Appointment[]>(row.appointments);
  return { appointments, cachedAt: row.cached_at, stale: true };
}

/** The day as the EMR has it now or, while the EMR is down, as last read. */
export async function readSchedule(
  owner: Owner,
  emr: FhirClient,
  { date, timeZone }: { date: string; timeZone?: string },
): Promise<Schedule> {
  const day = dayBounds(date, timeZone);
  try {
    const read = await readAppointments(emr, day);
    const cachedAt = new Date().toISOString();
    const appointments = read.map((one) => ({ ...one, cachedAt }));
    const schedule = { appointments, cachedAt, stale: false };
    keep(owner, day.start, schedule);
    return schedule;
  } catch (error) {
    const isDown = isEmrError(error, 'emr_unavailable', 'emr_busy');
    const copy = isDown && kept(owner, day.start);
    if (copy) return copy;
    throw error;
  }
}
