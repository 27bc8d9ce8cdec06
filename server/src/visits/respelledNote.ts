import {
  assessmentPlanOf,
  locateSentences,
  type Fact,
  type Note,
  type SectionText,
} from '@chartwren/core';
import { withLists } from '@chartwren/scribe/note/lists';

const DOUBT =
  "A drug's name had been spelled from the chart of the patient this visit was moved from. Check which drug was meant.";

/** New words, by the lower-case spelling that each replaces. */
export type Spellings = ReadonlyMap<string, string>;

const respelled = (text: string, spellings: Spellings): string =>
  text.replace(/\p{L}+/gu, (word) => spellings.get(word.toLowerCase()) ?? word);

const respelledFact = (fact: Fact, spellings: Spellings): Fact => ({
  ...fact,
  text: respelled(fact.text, spellings),
  problem: fact.problem && respelled(fact.problem, spellings),
});

function respelledSection(
  section: SectionText,
  spellings: Spellings,
): SectionText {
  let { body } = section;
  const sentences = [...section.sentences];
  for (const { sentence, index, start, end } of locateSentences(
    section,
  ).reverse()) {
    const text = respelled(sentence.text, spellings);
    const wasHeard = ['generated', 'confirmed'].includes(sentence.origin);
    if (!wasHeard || text === sentence.text) continue;
    body = body.slice(0, start) + text + body.slice(end);
    sentences[index] = {
      ...sentence,
      text,
      facts: sentence.facts.map((fact) => respelledFact(fact, spellings)),
      origin: 'generated',
      supported: false,
      doubt: DOUBT,
    };
  }
  return { body, sentences };
}

/** Marks each sentence that it changes. Typed text stays the clinician's. */
export function respelledNote(note: Note, spellings: Spellings): Note {
  if (spellings.size === 0) return note;
  const sections = note.sections.map((section) => {
    const text = respelledSection(section, spellings);
    return {
      ...section,
      ...text,
      offered: section.offered && respelledSection(section.offered, spellings),
      revision: section.revision + Number(text.body !== section.body),
    };
  });
  const omissions = note.omissions.map((omission) => {
    const fact = respelledFact(omission.fact, spellings);
    const checked = omission.checked && fact.text === omission.fact.text;
    return { ...omission, fact, checked };
  });
  const next = {
    ...note,
    sections,
    omissions,
    assessmentPlan: respelled(note.assessmentPlan, spellings),
    revision: note.revision + 1,
  };
  return withLists({ ...next, assessmentPlan: assessmentPlanOf(next) });
}
