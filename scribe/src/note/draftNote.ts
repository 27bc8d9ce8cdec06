import { createHash } from 'node:crypto';
import {
  ASSESSMENT_PLAN_KINDS,
  assessmentPlanOf,
  emptyBody,
  placeFacts,
  type FactKind,
  type Note,
  type NoteTemplate,
  type Omission,
  type PlacedSection,
  type Utterance,
} from '@chartwren/core';
import type { Finding } from '../findings/finding';
import { problemPieces } from './assembly/byProblem';
import { headingOf } from './assembly/heading';
import { pronounOf } from './assembly/pronoun';
import { partition, toSectionText, type CheckedFact } from './assembly/pieces';
import { sectionText } from './assembly/sectionText';
import { gapNotices } from './gapNotices';
import { gatherFacts } from './gatherFacts';
import { withLists } from './lists';

export interface DraftSource {
  utterances: Utterance[];
  findings: Finding[];
  template: NoteTemplate;
  notices?: string[];
}

const BRIEF_FACTS = 6;
const MOST_IMPORTANT: FactKind[] = [
  'reason',
  'diagnosis',
  'suspected',
  'allergy',
  'plan',
  'medication',
];

/** A brief section keeps every decision, drug and allergy, and little else. */
function shortened({ reading, facts }: PlacedSection<CheckedFact>) {
  if (reading.layout !== 'brief') return { kept: facts, cut: [] };
  const [vital, others] = partition(facts, ({ kind }) =>
    MOST_IMPORTANT.includes(kind),
  );
  const cut = others.slice(Math.max(0, BRIEF_FACTS - vital.length));
  return { kept: facts.filter((fact) => !cut.includes(fact)), cut };
}

function omission(checked: CheckedFact, sectionKey: string): Omission[] {
  const { doubt, ...fact } = checked;
  // One tap would put it in the note as checked.
  if (doubt) return [];
  const text = fact.text || `${headingOf(fact.problem ?? '', [checked]).text}.`;
  const id = createHash('sha256')
    .update(`${fact.kind} ${fact.problem} ${text}`)
    .digest('hex')
    .slice(0, 16);
  return [{ id, fact: { ...fact, text }, sectionKey }];
}

function offered(template: NoteTemplate, facts: CheckedFact[]): Omission[] {
  const { sections, unplaced } = placeFacts(template, facts);
  return facts.flatMap((fact) => {
    const key =
      sections.find((placed) => placed.facts.includes(fact))?.section.key ??
      unplaced.find((left) => left.fact === fact)?.sectionKey;
    return key ? omission(fact, key) : [];
  });
}

/** Checks a writer's findings against the talk, and writes the note from them. */
export function draftNote(source: DraftSource): Note {
  const { utterances, findings, template, notices = [] } = source;
  const { facts, heard } = gatherFacts(utterances, findings);
  const pronoun = pronounOf(facts, utterances);
  const placement = placeFacts(template, facts);
  const leftOut = placement.unplaced.flatMap(({ fact, sectionKey }) =>
    omission(fact, sectionKey),
  );
  const sections = placement.sections.map((placed) => {
    const { key, title, order } = placed.section;
    const { kept, cut } = shortened(placed);
    leftOut.push(...cut.flatMap((fact) => omission(fact, key)));
    const text = sectionText({ ...placed, facts: kept }, facts, pronoun);
    return {
      key,
      title,
      order,
      ...text,
      revision: 0,
      edited: false,
      offered: null,
    };
  });
  const decisions = facts.filter(({ kind }) =>
    ASSESSMENT_PLAN_KINDS.includes(kind),
  );
  const assessmentPlan =
    toSectionText(problemPieces(decisions, decisions, pronoun)).body ||
    emptyBody(ASSESSMENT_PLAN_KINDS);
  return withLists({
    sections,
    problems: [],
    allergies: [],
    medications: [],
    familyHistory: [],
    assessmentPlan: assessmentPlanOf({ sections, template, assessmentPlan }),
    stoppedMedications: [],
    listEdits: [],
    omissions: [
      ...offered(template, heard),
      ...leftOut.map((it) => ({ ...it, checked: true })),
    ],
    notices: [...gapNotices(utterances), ...notices],
    template: { name: template.name, sections: template.sections },
    revision: 0,
    editedAt: new Date().toISOString(),
  });
}
