import type { NoteTemplate } from '../templates/template';
import { sectionKinds } from '../templates/understandSection';
import type { FactKind } from './fact';
import { ASSESSMENT_PLAN_KINDS, emptyBody, isEmptyBody } from './layout';
import type { Note } from './note';

/** The kinds of fact that a section of the template collects. */
export function kindsHeld(template: NoteTemplate, key: string): FactKind[] {
  const section = template.sections.find((other) => other.key === key);
  return section ? sectionKinds(section) : [];
}

/**
 * The text of the sections that hold the assessment and plan. A template may
 * have none; the text written with the draft then stands.
 */
export function assessmentPlanOf(
  note: Pick<Note, 'sections' | 'template' | 'assessmentPlan'>,
): string {
  const holders = note.sections.filter(({ key }) =>
    kindsHeld(note.template, key).some((kind) =>
      ASSESSMENT_PLAN_KINDS.includes(kind),
    ),
  );
  if (holders.length === 0) return note.assessmentPlan;
  const filled = holders.filter(({ body }) => !isEmptyBody(body));
  const texts = filled.map(({ title, body }) =>
    filled.length > 1 ? `${title}\n${body}` : body,
  );
  return texts.join('\n\n') || emptyBody(ASSESSMENT_PLAN_KINDS);
}
