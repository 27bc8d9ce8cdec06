import { factKindSchema, type Fact, type FactKind } from '../notes/fact';
import { plainWords } from './namedTopics';
import {
  sectionsInOrder,
  type NoteTemplate,
  type TemplateSection,
} from './template';
import {
  ALL_TOPICS,
  isBroadTopic,
  topicKinds,
  topicsOf,
  type Topic,
} from './topics';
import { understandSection, type SectionReading } from './understandSection';

type Placeable = Pick<Fact, 'kind' | 'text' | 'problem'>;

export interface PlacedSection<F> {
  section: TemplateSection;
  reading: SectionReading;
  facts: F[];
}

export interface Placement<F> {
  /** In the template's order. */
  sections: PlacedSection<F>[];
  /** What no section wants, with the section that comes nearest. */
  unplaced: { fact: F; sectionKey: string }[];
}

const KINDS = factKindSchema.options;
const DECISIONS: FactKind[] = ['diagnosis', 'suspected', 'reasoning', 'plan'];

/** How a section comes to want a fact, the strongest claim first. */
const CLAIM = { topicAndWord: 0, word: 1, topic: 2, leftOver: 3 };

/** "Diabetic" mentions diabetes; "heart" does not mention "ear". */
function mentions(words: string[], written: string): boolean {
  const [keyword = written] = plainWords(written);
  if (keyword.length < 6) return words.includes(keyword);
  const stem = keyword.slice(0, Math.max(5, keyword.length - 3));
  return words.some((word) => word.startsWith(stem));
}

function breadth(topics: Topic[]): number {
  return topics.reduce((sum, topic) => sum + (isBroadTopic(topic) ? 10 : 1), 0);
}

/** A section's claim on a fact, as figures to compare in turn: lowest wins. */
function claimOn(
  fact: Placeable,
  about: Topic[],
  { topics, without, mentioning }: SectionReading,
): number[] | undefined {
  if (about.some((topic) => without.includes(topic))) return undefined;
  const words =
    mentioning.length > 0
      ? plainWords(`${fact.problem ?? ''} ${fact.text}`)
      : [];
  const mentioned = mentioning.filter((word) => mentions(words, word)).length;
  if (topics.length === 0) {
    // A problem's plan stays whole where the template has a place for it.
    const claim = DECISIONS.includes(fact.kind) ? CLAIM.leftOver : CLAIM.word;
    return mentioned > 0 ? [claim, -mentioned] : undefined;
  }
  const topic = about.find((candidate) => topics.includes(candidate));
  if (!topic) return undefined;
  if (topics.includes('summary')) return [CLAIM.leftOver, 0];
  return [
    mentioned > 0 ? CLAIM.topicAndWord : CLAIM.topic,
    -mentioned,

    about.indexOf(topic),
    breadth(topics),
    mentioning.length,
  ];
}

function lowest<T>(
  candidates: T[],
  figuresOf: (candidate: T) => number[] | undefined,
): T | undefined {
  let best: { candidate: T; figures: number[] } | undefined;
  for (const candidate of candidates) {
    const figures = figuresOf(candidate);
    if (!figures) continue;
    const gaps = figures.map((figure, at) => figure - (best?.figures[at] ?? 0));
    if (!best || (gaps.find(Boolean) ?? 0) < 0) best = { candidate, figures };
  }
  return best?.candidate;
}

/** Kinds are listed in a note's usual order, so near ones belong together. */
function distance(
  kind: FactKind,
  { topics, layout }: SectionReading,
): number[] {
  const held = topics.flatMap((topic) => topicKinds(topic).slice(0, 1));
  const gaps = held.map(
    (other) =>
      Math.abs(KINDS.indexOf(other) - KINDS.indexOf(kind)) +
      (DECISIONS.includes(other) === DECISIONS.includes(kind)
        ? 0
        : KINDS.length),
  );
  return [
    layout === 'fixed' ? 1 : 0,
    Math.min(2 * KINDS.length, ...gaps),
    -breadth(topics),
  ];
}

/**
 * Gives each fact to the section that asks for it most specifically. Only a
 * summary repeats what another section holds: the reason and the diagnoses.
 */
export function placeFacts<F extends Placeable>(
  template: Pick<NoteTemplate, 'sections'>,
  facts: readonly F[],
): Placement<F> {
  const candidates = sectionsInOrder(template.sections).map(
    (section): PlacedSection<F> => ({
      section,
      reading: understandSection(section),

      facts: [],
    }),
  );
  const summaries = candidates.filter(({ reading }) =>
    reading.topics.includes('summary'),
  );
  const unplaced: Placement<F>['unplaced'] = [];
  for (const fact of facts) {
    const about = topicsOf(fact);
    const home = lowest(candidates, (each) =>
      claimOn(fact, about, each.reading),
    );
    if (home) {
      const repeats = about.includes('summary') ? summaries : [];
      for (const holder of new Set([home, ...repeats])) holder.facts.push(fact);
      continue;
    }
    const near = lowest(candidates, (each) =>
      distance(fact.kind, each.reading),
    );
    if (near) unplaced.push({ fact, sectionKey: near.section.key });
  }
  return {
    sections: candidates,
    unplaced,
  };
}

/** The broad topics whose facts can be left with no section. */
export function uncollectedTopics(sections: TemplateSection[]): Topic[] {
  const collected = sections.flatMap(
    (section) => understandSection(section).topics,
  );
  const kinds = collected.filter(isBroadTopic).flatMap(topicKinds);
  return ALL_TOPICS.filter(
    (topic) =>
      topic !== 'summary' &&
      isBroadTopic(topic) &&
      !topicKinds(topic).every((kind) => kinds.includes(kind)),
  );
}
