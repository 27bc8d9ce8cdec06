import { patientQuerySchema } from '@chartwren/core';
import { useDebounce } from 'use-debounce';
import { useRouteQuery } from './routeQuery';

const SEARCH_AFTER_MS = 250;

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** It is read again each time it comes back into view. */
export function useSchedule(date: string, inView: boolean) {
  const query = { date, timeZone: deviceTimeZone() };
  const options = { persist: true, enabled: inView };
  return useRouteQuery('getSchedule', { query }, options);
}

export function isSearchable(typed: string): boolean {
  return patientQuerySchema.safeParse(typed).success;
}

/** Never shows the patients of an earlier search under newer text. */
export function usePatientSearch(typed: string) {
  const q = typed.trim();
  const [settled] = useDebounce(q, SEARCH_AFTER_MS);
  const options = { enabled: q === settled };
  return useRouteQuery('searchEmrPatients', { query: { q } }, options);
}
