import { LIMITS, type PhraseFields } from '@chartwren/core';
import { toDigits } from '../text/numbers';
import { BEFORE_VERB, commandAt } from './commands';
import { wordsBefore, type SpokenWord } from './spokenWords';

const MOST_WORDS = LIMITS.trigger.max / 2;

/** Speech has no spelling: "follow-up", "Follow up" and ".followup" are one. */
function soundKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export class SpokenTriggers {
  private readonly phrases = new Map<string, PhraseFields>();

  constructor(phrases: readonly PhraseFields[]) {
    for (const phrase of phrases) {
      this.phrases.set(soundKey(toDigits(phrase.trigger)), phrase);
    }
    for (const phrase of phrases)
      this.phrases.set(soundKey(phrase.trigger), phrase);
    this.phrases.delete('');
  }

  /**
   * The phrase called for at `words[at]`: after "insert", or by its trigger
   * said on its own where a sentence could start.
   */
  at(words: SpokenWord[], at: number, startsSentence: boolean) {
    const asked =
      words[at]?.text.toLowerCase() === 'insert' &&
      !BEFORE_VERB.test(wordsBefore(words, at)) &&
      this.longest(words, at + 1);
    if (asked) return { ...asked, length: asked.length + 1 };

    const alone = startsSentence && this.longest(words, at);
    if (!alone) return undefined;
    const end = at + alone.length;
    const ended =
      words[end - 1]?.closes ||
      /^[.\n]/.test(commandAt(words, end)?.text ?? '');
    return ended ? alone : undefined;
  }

  private longest(words: SpokenWord[], from: number) {
    let found: { phrase: PhraseFields; length: number } | undefined;
    let key = '';
    for (const [index, { text }] of words
      .slice(from, from + MOST_WORDS)
      .entries()) {
      key += soundKey(text);
      const phrase = this.phrases.get(key);
      if (phrase) found = { phrase, length: index + 1 };
    }
    return found;
  }
}
