import {
  ASSESSMENT_PLAN_KINDS,
  BULLET,
  emptyBody,
  PART_LABELS,
  sectionKinds,
  withBody,
  type FactKind,
  type PlacedSection,
  type SectionText,
  type Sentence,
} from '@chartwren/core';
import {
  backgroundSentences,
  isPlainHistory,
  socialSentences,
  underLabel,
} from './background';
import { problemPieces, problemSentences } from './byProblem';
import { denialPieces } from './denials';
import { examPieces } from './exam';
import { observationSentences } from './observations';
import {
  complaintSentences,
  isPlainReason,
  isWho,
  openingSentence,
  withItsTelling,
} from './opening';
import {
  asWritten,
  joined,
  paragraph,
  partition,
  prefixed,
  toSectionText,
  type CheckedFact,
  type Pieces,
} from './pieces';
import { storyPieces } from './story';
import type { Pronoun } from './voice';

const BACKGROUND: FactKind[] = ['history', 'medication', 'allergy', 'family'];

/** With less of a story, a complaint line above it would only repeat it. */
const FEWEST_UNDER_COMPLAINT = 3;

const isDecision = ({ kind }: CheckedFact) =>
  ASSESSMENT_PLAN_KINDS.includes(kind);

/** Takes who and why out of the facts, with the history that introduced them. */
function introduce(facts: CheckedFact[], tellsStory: boolean) {
  const who = facts.find(isWho);
  const conditions = facts.filter(
    (fact) =>
      isPlainHistory(fact) && who?.evidence.includes(fact.evidence[0] ?? -1),
  );
  const reasons = tellsStory ? facts.filter(isPlainReason) : [];
  const told = reasons.map((reason) =>
    withItsTelling(reason, facts, reasons.length === 1),
  );
  const used = new Set([who, ...conditions, ...told.flatMap((it) => it.facts)]);
  return {
    opening: openingSentence(who, conditions, told),
    reasons,
    ofKind: (...kinds: FactKind[]) =>
      facts.filter((fact) => kinds.includes(fact.kind) && !used.has(fact)),
  };
}

function inParts(
  { section, reading, facts }: PlacedSection<CheckedFact>,
  all: CheckedFact[],
  pronoun: Pronoun,
): Pieces {
  const kinds = [...sectionKinds(section), ...facts.map(({ kind }) => kind)];
  const parts = new Set(
    kinds.map((kind) => (kind === 'reason' ? 'story' : kind)),
  );
  const labelled = parts.size > 1;
  const isTitle = (label: string) =>
    label.toLowerCase() === section.title.toLowerCase();
  const labelOf = (kind: FactKind) =>
    labelled && !isTitle(PART_LABELS[kind]) ? `${PART_LABELS[kind]}:` : '';
  const part = (kind: FactKind, run: Pieces) =>
    prefixed(labelOf(kind) && `${labelOf(kind)} `, run);
  const { opening, reasons, ofKind } = introduce(
    facts,
    facts.some(({ kind }) => kind === 'story'),
  );
  const written = (
    kind: FactKind,
    write: (facts: CheckedFact[]) => Sentence[],
  ) =>
    part(
      kind,
      paragraph(
        labelled && kind !== 'social'
          ? underLabel(write(ofKind(kind)))
          : write(ofKind(kind)),
      ),
    );

  const story = ofKind('story');
  const headsStory = labelled && story.length >= FEWEST_UNDER_COMPLAINT;
  const complaint = [...(headsStory ? reasons : []), ...ofKind('reason')];
  const decisions = facts.filter(isDecision);
  return joined(
    [
      part('reason', paragraph(complaintSentences(complaint))),
      part(
        'story',
        storyPieces(opening, story, pronoun, all.find(isPlainReason)?.text),
      ),
      denialPieces(ofKind('negative'), pronoun, labelOf('negative')),
      ...BACKGROUND.map((kind) => written(kind, backgroundSentences)),
      written('social', (habits) => socialSentences(habits, pronoun)),
      examPieces(ofKind('exam'), labelled),
      written('result', observationSentences),
      reading.layout === 'byProblem'
        ? problemPieces(decisions, all.filter(isDecision), pronoun)
        : paragraph(problemSentences(decisions, pronoun)),
    ],
    '\n\n',
  );
}

function layOut(
  placed: PlacedSection<CheckedFact>,
  all: CheckedFact[],
  pronoun: Pronoun,
): Pieces {
  const { layout } = placed.reading;
  if (layout !== 'list' && layout !== 'brief')
    return inParts(placed, all, pronoun);
  const [decisions, told] = partition(placed.facts, isDecision);
  const decided = problemSentences(decisions, pronoun);
  if (layout === 'list') {
    const items = [...told.map(asWritten), ...decided];
    return joined(
      items.map((item) => [BULLET, item]),
      '\n',
    );
  }
  const { opening, ofKind } = introduce(told, placed.facts.length > 1);
  const rest = ofKind(...told.map(({ kind }) => kind));
  return paragraph([...opening, ...rest.map(asWritten), ...decided]);
}

/** Writes a section's facts in its layout. `all` is every fact of the note. */
export function sectionText(
  placed: PlacedSection<CheckedFact>,
  all: CheckedFact[],
  pronoun: Pronoun,
): SectionText {
  if (placed.reading.layout === 'fixed') {
    const { body, sentences } = withBody([], placed.reading.fixedText);
    return {
      body,
      sentences: sentences.map((fixed) => ({ ...fixed, origin: 'template' })),
    };
  }
  const { body, sentences } = toSectionText(layOut(placed, all, pronoun));
  return { body: body || emptyBody(sectionKinds(placed.section)), sentences };
}
