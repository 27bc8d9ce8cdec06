import type { Role } from '@chartwren/core';
import { sum } from '../sum';
import { splitVoices, type Split, type Voiced } from './voices';

/** The separation, and the sentences of each voice, that prove a new voice. */
const SECOND_VOICE = { separation: 4.5, sentences: 4 };
const ANSWERING_VOICE = { separation: 2, sentences: 2 };
const THIRD_VOICE = { separation: 6, sentences: 8 };
const ANSWERS = { least: 2, byOtherVoice: 0.75 };

const OF_THE_LISTENER = /\b(?:your|you(?! know)|let's|let me)\b|\?$/gi;
const OF_ONESELF = /\b(?:my|i(?:'ve| have| had| feel| felt| was| take))\b/gi;

export interface Spoken extends Voiced {
  text: string;
}

const isQuestion = ({ text }: Spoken) => text.endsWith('?');

const count = (voice: Spoken[], pattern: RegExp) =>
  sum(voice.map(({ text }) => text.match(pattern)?.length ?? 0));

/** Voices that sound alike still show themselves by answering each other. */
function takeTurns<T extends Spoken>(talk: T[], { groups }: Split<T>): boolean {
  const first = new Set(groups[0]);
  const answers = talk.flatMap((answer, i) => {
    const asked = talk[i - 1];
    if (!asked || !isQuestion(asked) || isQuestion(answer)) return [];
    return [Number(first.has(asked) !== first.has(answer))];
  });
  return (
    answers.length >= ANSWERS.least &&
    sum(answers) >= ANSWERS.byOtherVoice * answers.length
  );
}

function twoVoices<T extends Spoken>(talk: T[], known: boolean) {
  const clear = splitVoices(talk, SECOND_VOICE.sentences);
  if (clear && (known || clear.separation >= SECOND_VOICE.separation)) {
    return clear;
  }
  // A patient who only says yes and no has no long sentence to go by.
  const faint = [clear, splitVoices(talk, ANSWERING_VOICE.sentences, Boolean)];
  return faint.find(
    (split) =>
      split &&
      split.separation >= ANSWERING_VOICE.separation &&
      takeTurns(talk, split),
  );
}

function withThirdVoice<T extends Spoken>(voice: T[]): T[][] {
  const split = splitVoices(voice, THIRD_VOICE.sentences);
  const isClear = split && split.separation >= THIRD_VOICE.separation;
  return isClear ? split.groups : [voice];
}

/**
 * The sentences of each role, or undefined when only one voice is heard. The
 * clinician asks, and speaks of the other; the patient speaks most of themself.
 */
export function findRoles<T extends Spoken>(
  talk: T[],
  twoVoicesKnown: boolean,
): Map<Role, T[]> | undefined {
  const voices = twoVoices(talk, twoVoicesKnown)?.groups.flatMap(
    withThirdVoice,
  );
  if (!voices) return undefined;
  const leading = (voice: T[]) =>
    count(voice, OF_THE_LISTENER) - count(voice, OF_ONESELF);
  const [clinician = [], ...rest] = voices.sort(
    (a, b) => leading(b) - leading(a),
  );
  const [patient = [], ...others] = rest.sort(
    (a, b) => count(b, OF_ONESELF) - count(a, OF_ONESELF),
  );
  // A further voice that leads the talk is a colleague, not a companion.
  const isColleague = (voice: T[]) => leading(voice) > voice.length / 2;
  return new Map([
    ['clinician', [clinician, ...others.filter(isColleague)].flat()],
    ['patient', patient],
    ['other', others.filter((voice) => !isColleague(voice)).flat()],
  ]);
}
