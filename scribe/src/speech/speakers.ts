import type { Role } from '@chartwren/core';
import { findRoles, type Spoken } from './roles';
import { likenesses } from './voices';

/** Voices are found afresh after each window at first, then now and then. */
const LEARNING_SENTENCES = 60;
const REVIEW_EVERY = 40;
const REMEMBERED = 140;
/**
 * A rare voice is remembered for hours. Utterances further back than this keep
 * their labels, or all the talk since would be read again.
 */
const SETTLED_AFTER = 2 * REMEMBERED;
/** How much the flow of the talk counts for, beside a whole sentence's sound. */
const FLOW = 0.02;
const FULL_WEIGHT = 20;

interface Labelled extends Spoken {
  /** The index of its utterance. */
  index: number;
  role: Role;
}

/** A bounded sample of each voice, however long the visit. Plain data. */
export interface Speakers {
  sentences: Labelled[];
  heard: number;
}

export const newSpeakers = (): Speakers => ({ sentences: [], heard: 0 });

function byRole(sentences: Labelled[]): Map<Role, Labelled[]> {
  const roles = new Set(sentences.map(({ role }) => role));
  return new Map(
    [...roles].map((role) => [role, sentences.filter((s) => s.role === role)]),
  );
}

/** An unfinished sentence goes on in the same voice; a question is answered. */
function leanToSameVoice(last: Labelled, next: Labelled): number {
  if (!/[.?!]$/.test(last.text)) return /^[a-z]/.test(next.text) ? FLOW : 0;
  return last.text.endsWith('?') && !next.text.endsWith('?') ? -FLOW : 0;
}

function label(talk: Labelled[], from: number, roles: Map<Role, Labelled[]>) {
  const voices = [...roles].filter(([, voice]) => voice.length);
  const open = talk.slice(from);
  const alike = likenesses(
    open,
    voices.map(([, voice]) => voice),
  );
  open.forEach((sentence, i) => {
    const last = talk[from + i - 1];
    const trust = Math.min(1, sentence.weight / FULL_WEIGHT);
    const scores = voices.map(
      ([role], voice) =>
        alike[i]![voice]! * Math.sqrt(trust) +
        (last?.role === role ? leanToSameVoice(last, sentence) : 0),
    );
    sentence.role = voices[scores.indexOf(Math.max(...scores))]![0];
  });
}

/** The commonest voice gives way, so a long monologue erases no one. */
function forgetOldest({ sentences }: Speakers): void {
  while (sentences.length > REMEMBERED) {
    const [commonest] = [...byRole(sentences).values()].sort(
      (a, b) => b.length - a.length,
    );
    sentences.splice(sentences.indexOf(commonest![0]!), 1);
  }
}

/**
 * Takes in one window's sentences. Returns their roles, and those of earlier
 * utterances that have changed, by utterance index.
 */
export function hearSpeakers(
  speakers: Speakers,
  added: (Spoken & { index: number })[],
): Map<number, Role> {
  const { sentences, heard } = speakers;
  const before = sentences.map(({ role }) => role);
  const known = byRole(sentences);
  for (const { index, text, voice, weight } of added) {
    sentences.push({ index, text, voice, weight, role: 'unknown' });
  }
  speakers.heard += added.length;

  const learning = heard < LEARNING_SENTENCES;
  const due = speakers.heard % REVIEW_EVERY < added.length;
  const found =
    learning || due
      ? findRoles(sentences, !learning && known.size > 1)
      : undefined;
  if (found) label(sentences, 0, found);
  else if (learning) sentences.forEach((each) => (each.role = 'unknown'));
  else if (known.size > 1) label(sentences, before.length, known);

  const settled = (sentences.at(-1)?.index ?? 0) - SETTLED_AFTER;
  const changed = sentences.filter(
    ({ index, role }, i) => index > settled && role !== before[i],
  );
  forgetOldest(speakers);
  return new Map(changed.map(({ index, role }) => [index, role]));
}
