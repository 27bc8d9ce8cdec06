import { LIMITS } from '../limits';
import { factKindSchema, type FactKind } from '../notes/fact';
import {
  fixedTextOf,
  layoutAskedFor,
  readClauses,
  type Clause,
} from './instruction';
import { findNamings, isWithin, plainWords, topicsNamed } from './namedTopics';
import type { Layout, TemplateSection } from './template';
import { topicKinds, type Topic } from './topics';
import type { Wording } from './wordings/wording';

export type SectionWording = Pick<
  TemplateSection,
  'title' | 'instruction' | 'override'
>;

/** What a section's title and instruction were taken to mean. */
export interface SectionReading {
  topics: Topic[];
  /** Parts of those topics that it leaves out. */
  without: Topic[];
  /**
   * Words that name no topic, such as "knee". With no topics, the section
   * collects what mentions them; with topics, it has first call on that.
   */
  mentioning: string[];
  layout: Layout;
  /** The section's whole text, when its layout is `fixed`. */
  fixedText: string;
  /** The sentences of the instruction that cannot be followed. */
  unfollowed: string[];
}

const SAYS_NOTHING = new Set(
  plainWords(`a an and or all also anything everything each every this that these
    those it its is are was were be been has have had do does did will should can
    what when where which who why how we i you your my they them he she not no
    patient today current recent new other relevant pertinent general brief key
    main full complete focused detailed clinical initial final additional visit
    section detail information info status use list include mention mentioned
    record document describe write summarize summarise capture put keep give
    state said say discussed related only just here please care item check up
    thing working program now made given done about`),
);

const LISTED: Topic[] = [
  'history',
  'medications',
  'allergies',
  'family',
  'results',
  'plan',
];
const FEW_TOPICS = 3;
const DECIDED =
  /\b(?:order(?:ed|ing)?|request(?:ed)?|arranged?|planned|recommended|prescribed|(?<!(?:it|when|they|symptoms) )(?:start|stopp?|chang|adjust)(?:e|ed|es|s)?|to be d(?:one|rawn)|(?<!as )needed|required|upcoming|future|outstanding)\b/i;
const ALREADY_SO =
  /\b(?:current|existing|regular|results?|reviewed|tak(?:es?|ing))/i;
const NARROWS =
  /\b(?:only|just|nothing (?:else|but)|limit(?:ed)? to|solely)\b/i;
const WIDENS = /\b(?:also|too|as well|plus|add|includ\w+)\b/i;
const SUBJECT =
  /\b(?:about|regarding|concerning|mention(?:s|ing)?(?: of)?|relat\w+ to|to do with)\b(.*)/i;
const STANDARD_TEXT =
  /\b(?:attest\w*|disclaimer|signature|signed|sign[- ]off|footer|boilerplate|disclosure)\b/i;

const unique = <T>(values: T[]) => [...new Set(values)];
const isClear = (item: Wording[]) => item.some(({ weak }) => !weak);

/** The words of a text that name no topic and yet say something. */
function keywords(text: string): string[] {
  const { unknown } = findNamings(text);
  return (text.toLowerCase().match(/\p{L}{3,}/gu) ?? []).filter((written) =>
    plainWords(written).every(
      (word) => unknown.includes(word) && !SAYS_NOTHING.has(word),
    ),
  );
}

function readTitle(title: string) {
  const { items } = findNamings(title);
  // In "Labs and referrals" the labs are orders; in "Results and plan", not.
  const planned = items.some((item) =>
    topicsNamed(item, []).some(
      (topic) => topic !== 'plan' && isWithin(topic, 'plan'),
    ),
  );
  const context: Topic[] = planned || DECIDED.test(title) ? ['plan'] : [];
  const wordings = items.flat();
  const deciding = isClear(wordings)
    ? wordings.filter(({ weak }) => !weak)
    : wordings;
  return {
    topics: unique(items.flatMap((item) => topicsNamed(item, context))),
    open: items.length < 2 && deciding.every(({ open }) => open),
    vague: !isClear(wordings),
    senses: deciding.flatMap(({ means, beside = {} }) => [
      ...means,
      ...Object.values(beside).flat(),
    ]),
    /** What it means if the instruction speaks of what was decided. */
    asDecided: items.flatMap((item) => topicsNamed(item, ['plan'])),
  };
}
type Title = ReturnType<typeof readTitle>;

/** An everyday word may pick a sense of the title, but adds nothing to it. */
function allowedBy(title: Title, topics: Topic[]): Topic[] {
  if (!title.open) return [];
  const isUnbounded = title.topics.every((topic) => topic === 'summary');
  return topics.filter(
    (topic) => isUnbounded || overlaps([topic], title.senses),
  );
}

function topicsAskedFor({ wanted }: Clause, title: Title): Topic[] {
  const found = findNamings(wanted).items;
  // "Note any allergies" asks for allergies, and not for a whole note.
  const specific = found.filter(
    (item) =>
      isClear(item) || item.some(({ means }) => means.length <= FEW_TOPICS),
  );
  const items = specific.length > 0 ? specific : found;
  const named = (context: Topic[]) =>
    items.flatMap((item) => {
      const topics = topicsNamed(item, context);
      return isClear(item) ? topics : allowedBy(title, topics);
    });
  if (!title.open || !DECIDED.test(wanted)) {
    const isPlan = title.topics.every((topic) => isWithin(topic, 'plan'));
    return named(title.vague && !isPlan ? [] : title.topics);
  }
  const decided = items.length > 0 ? named(['plan']) : title.asDecided;
  return ALREADY_SO.test(wanted)
    ? [...named([]), ...decided, ...(title.vague ? [] : title.asDecided)]
    : decided;
}

function overlaps(some: Topic[], others: Topic[]): boolean {
  const isAssessment = (topic: Topic) =>
    topic === 'diagnoses' || topic === 'reasoning';
  return some.some((a) =>
    others.some(
      (b) =>
        isWithin(a, b) ||
        isWithin(b, a) ||
        (isAssessment(a) && isAssessment(b)),
    ),
  );
}

function collected(title: Title, clauses: Clause[]): Topic[] {
  const asking = clauses.filter(
    (clause) => topicsAskedFor(clause, title).length > 0,
  );
  const asked = unique(
    asking.flatMap((clause) => topicsAskedFor(clause, title)),
  );
  const says = (words: RegExp) =>
    asking.some(({ wanted }) => words.test(wanted));
  const picksSense =
    title.open &&
    !says(WIDENS) &&
    asked.length > 0 &&
    (title.vague || overlaps(asked, title.senses));
  const kept = title.topics.filter((topic) => {
    if (topic === 'summary') return true;
    if (says(NARROWS)) return false;
    return !picksSense || (!title.vague && overlaps([topic], asked));
  });
  return unique([...kept, ...asked]);
}

function topicsRefused({ unwanted }: Clause, context: Topic[]): Topic[] {
  const { items } = findNamings(unwanted);
  return items.filter(isClear).flatMap((item) => topicsNamed(item, context));
}

function isFollowed(clause: Clause, mentioning: string[]): boolean {
  if (clause.beyondUs) return false;
  if (clause.unwanted) return topicsRefused(clause, []).length > 0;
  return (
    clause.aboutForm ||
    DECIDED.test(clause.wanted) ||
    findNamings(clause.wanted).items.length > 0 ||
    keywords(clause.wanted).every((word) => mentioning.includes(word))
  );
}

function usualLayout(topics: Topic[]): Layout {
  const all = (wholes: Topic[]) =>
    topics.length > 0 &&
    topics.every((topic) => wholes.some((whole) => isWithin(topic, whole)));
  const decides = topics.includes('diagnoses') || topics.includes('plan');
  if (decides && all(['diagnoses', 'reasoning', 'plan'])) return 'byProblem';
  return all([...LISTED, 'diagnoses']) ? 'list' : 'paragraph';
}

function fixedReading(fixedText: string): SectionReading {
  const nothing = { topics: [], without: [], mentioning: [], unfollowed: [] };
  return { ...nothing, layout: 'fixed', fixedText };
}

export function understandSection(section: SectionWording): SectionReading {
  const { override = {} } = section;
  // The editor also reads text that is too long to save, and must stay quick.
  const heading = section.title.slice(0, LIMITS.titleCharacters);
  const instruction = section.instruction.slice(
    0,
    LIMITS.instructionCharacters,
  );
  const quoted = fixedTextOf(instruction);
  const fixed = quoted !== undefined || STANDARD_TEXT.test(heading);
  if (
    override.layout ? override.layout === 'fixed' : fixed && !override.topics
  ) {
    return fixedReading(quoted ?? instruction.trim());
  }

  const title = readTitle(heading);
  const clauses = readClauses(instruction);
  const named = collected(title, clauses);
  const refused = clauses.flatMap((clause) => topicsRefused(clause, named));
  const kept = named.filter((topic) => !refused.includes(topic));
  // "Allergies. Omit food allergies" must not empty the section.
  const wanted = kept.length > 0 ? kept : named;
  const topics =
    override.topics ??
    wanted.filter(
      (topic) =>
        !wanted.some((whole) => whole !== topic && isWithin(topic, whole)),
    );
  const subjects = clauses.map(({ wanted }) =>
    topics.length === 0 ? (SUBJECT.exec(wanted)?.[1] ?? '') : '',
  );
  const mentioning = unique([heading, ...subjects].flatMap(keywords));
  return {
    topics,
    without: override.topics
      ? []
      : unique(refused).filter((topic) =>
          topics.some((whole) => whole !== topic && isWithin(topic, whole)),
        ),
    mentioning,
    layout:
      override.layout ??
      layoutAskedFor(instruction) ??
      layoutAskedFor(heading) ??
      usualLayout(topics),
    fixedText: '',
    unfollowed: clauses
      .filter(
        (clause) =>
          !isFollowed(clause, mentioning) ||
          (clause.unwanted !== '' && kept.length === 0),
      )
      .map(({ text }) => text),
  };
}

/** The kinds of fact that a section is meant for. */
export function sectionKinds(section: SectionWording): FactKind[] {
  const { topics } = understandSection(section);
  return factKindSchema.options.filter((kind) =>
    topics.some((topic) => {
      const kinds = topicKinds(topic);
      return kind === 'suspected' ? kinds.includes(kind) : kinds[0] === kind;
    }),
  );
}
