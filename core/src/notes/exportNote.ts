import { ChartwrenError } from '../errors';
import type { VisitStatus } from '../visits/states';
import { problemBlocks } from './layout';
import type { Note } from './note';
import { pageText, printablePage, type Page } from './printablePage';
import type { CodeSuggestion } from './suggestions';

export interface NoteExport {
  note: Pick<Note, 'sections' | 'notices'>;
  status: VisitStatus;
  patientLabel: string;
  /** The day of the visit, as it should be shown. */
  date: string;
  clinician?: string;
  /** All of the visit's codes: only accepted ones are written. */
  codes: CodeSuggestion[];
  /** Each `date` is as it should be shown. */
  addenda?: { date: string; text: string }[];
}

/** One section, or one of its numbered problems, counted from 0. */
export interface NotePart {
  sectionKey: string;
  problem?: number;
}

function partBlock({ note }: NoteExport, part: NotePart) {
  const section = note.sections.find(({ key }) => key === part.sectionKey);
  const text =
    section && part.problem !== undefined
      ? problemBlocks(section.body)[part.problem]?.text
      : section?.body;
  if (section && text !== undefined) return { heading: section.title, text };
  throw new ChartwrenError('not_found', 'The note has no such part');
}

function wholeBlocks({ note, codes, addenda = [] }: NoteExport) {
  const accepted = codes
    .filter(({ state }) => state === 'accepted')
    .map(({ system, code, label }) => `${system} ${code}: ${label}`);
  const extras = [
    { heading: 'About this note', text: note.notices.join('\n') },
    { heading: 'Codes', text: accepted.join('\n') },
  ];
  return [
    ...[...note.sections]
      .sort((a, b) => a.order - b.order)
      .map(({ title, body }) => ({ heading: title, text: body })),
    ...extras.filter(({ text }) => text),
    ...addenda.map(({ date, text }) => ({
      heading: `Addendum, ${date}`,
      text,
    })),
  ];
}

function notePage(source: NoteExport, part?: NotePart): Page {
  const { status, patientLabel, date, clinician } = source;
  return {
    title: 'Visit note',
    details: [
      `Patient: ${patientLabel}`,
      `Date: ${date}`,
      ...(clinician ? [`Clinician: ${clinician}`] : []),
    ],
    draft: status !== 'final' && status !== 'synced',
    blocks: part ? [partBlock(source, part)] : wholeBlocks(source),
  };
}

/** A part is pasted into a field of a chart, so it comes with no titles. */
export function exportText(source: NoteExport, part?: NotePart): string {
  const page = notePage(source, part);
  if (!part) return pageText(page);
  const blocks = page.blocks.map(({ text }) => ({ text }));
  return pageText({ title: '', draft: page.draft, blocks });
}

export function exportHtml(source: NoteExport, part?: NotePart): string {
  return printablePage(notePage(source, part));
}
