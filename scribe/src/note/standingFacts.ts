import {
  ASSESSMENT_PLAN_KINDS,
  kindsHeld,
  locateSentences,
  problemBlocks,
  type Fact,
  type FactKind,
  type Note,
  type NoteSection,
} from '@chartwren/core';
import { namesProblem } from '../findings/format';
import { labelKinds, namesSystem, typedFacts } from './typedFacts';

/** The kinds under the nearest label above, as far back as a blank line. */
function labelledKinds(body: string, start: number): FactKind[] | undefined {
  const part = body.slice(body.lastIndexOf('\n\n', start) + 1, start);
  const [own = '', ...above] = part.split('\n').reverse();
  // A label with text after it speaks only for its own line.
  const [first, heading] = [own, ...above.filter((line) => /:\s*$/.test(line))]
    .map(labelKinds)
    .filter((kinds) => kinds.length > 0);
  return first && heading && namesSystem(first, heading) ? heading : first;
}

/** A heading that was edited, marked or removed takes its diagnosis with it. */
function refiled(fact: Fact, heading: Fact[], problem: string | null): Fact {
  if (!ASSESSMENT_PLAN_KINDS.includes(fact.kind)) return fact;
  const agrees = heading.some(({ kind }) => kind === fact.kind);
  return {
    ...fact,
    problem,
    kind: namesProblem(fact.kind) && !agrees ? 'reasoning' : fact.kind,
  };
}

function sectionFacts(section: NoteSection, held: FactKind[]): Fact[] {
  const { body } = section;
  const decides = held.some((kind) => ASSESSMENT_PLAN_KINDS.includes(kind));
  const blocks = decides ? problemBlocks(body) : [];
  const headings = new Map<
    unknown,
    { facts: Fact[]; problem: string | null }
  >();
  return locateSentences(section).flatMap(({ sentence, start }) => {
    const block = blocks.find(
      (it) => it.start <= start && start < it.start + it.text.length,
    );
    const heading = block && headings.get(block);
    const stated = sentence.supported ? sentence.facts : [];
    const facts =
      sentence.origin === 'typed'
        ? typedFacts(sentence.text, {
            kinds: (decides ? undefined : labelledKinds(body, start)) ?? held,
            problem: heading?.problem ?? null,
            numbered: Boolean(block && !heading),
          })
        : stated;
    if (heading) {
      return facts.map((fact) => refiled(fact, heading.facts, heading.problem));
    }
    if (block) {
      const isBare = sentence.supported && sentence.origin !== 'typed';
      const problem = facts[0]?.problem ?? (isBare ? sentence.text : null);
      headings.set(block, { facts, problem });
      return facts;
    }
    const lostHeading = /(?:^|\n)General:\n[^]*$/.test(body.slice(0, start));
    return lostHeading ? facts.map((fact) => refiled(fact, [], null)) : facts;
  });
}

/**
 * What the note states as it stands: its supported, kept and typed sentences.
 * Marked sentences and a template's fixed text state nothing.
 */
export function standingFacts(
  note: Pick<Note, 'sections' | 'template' | 'omissions'>,
): Fact[] {
  const facts = note.sections.flatMap((section) =>
    sectionFacts(section, kindsHeld(note.template, section.key)),
  );
  // A template with no place for an allergy must not silence its caution.
  facts.push(
    ...note.omissions.flatMap(({ fact, checked }) => (checked ? fact : [])),
  );
  const distinct = new Map(facts.map((fact) => [JSON.stringify(fact), fact]));
  return [...distinct.values()];
}
