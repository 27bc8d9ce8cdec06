import { BULLET } from '@chartwren/core';

/** A heading over its list, or nothing where the list is empty. */
export function headedList(heading: string, lines: string[]): string {
  const items = [...new Set(lines)].map((line) => BULLET + line);
  return items.length > 0 ? [heading, ...items].join('\n') : '';
}

export function paragraphs(...parts: string[]): string {
  return parts.filter(Boolean).join('\n\n');
}

export function signature(clinician: string): string {
  return `Sincerely,\n${clinician}`;
}
