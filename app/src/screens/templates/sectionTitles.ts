import { sectionsInOrder, type NoteTemplate } from '@chartwren/core';

const SHOWN = 4;

/** "Subjective, Objective, Assessment & Plan" */
export function sectionTitles({ sections }: NoteTemplate): string {
  const titles = sectionsInOrder(sections).map(({ title }) => title);
  return titles.slice(0, SHOWN).join(', ') + (titles.length > SHOWN ? '…' : '');
}
