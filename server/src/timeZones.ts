import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// Throughout, no zone means the server's own.

/** The two midnights of a day, which may be 23 or 25 hours apart. */
export function dayBounds(date: string, timeZone = dayjs.tz.guess()) {
  const next = dayjs.utc(date).add(1, 'day').format('YYYY-MM-DD');
  const midnight = (day: string) => dayjs.tz(day, timeZone).toISOString();
  return { start: midnight(date), end: midnight(next) };
}

/** Gives the day on which an instant fell. A bare date stays as it is. */
export function calendarIn(timeZone?: string): (moment: string) => string {
  // Swedish dates are YYYY-MM-DD.
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone });
  return (moment) =>
    moment.includes('T') ? format.format(new Date(moment)) : moment;
}

export function todayIn(timeZone?: string): string {
  return calendarIn(timeZone)(new Date().toISOString());
}
