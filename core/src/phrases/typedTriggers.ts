import { LIMITS } from '../limits';
import { triggerKey, type Insertion, type PhraseFields } from './phrase';

const ENDS_WORD = /[\s.,;:!?)]/g;
const IN_WORD = /[\p{L}\p{M}\p{N}'’_@/-]/u;
/** Room for a trigger and for the word that shows it to be finished. */
const LOOK_BACK = 3 * LIMITS.trigger.max;

export interface Expansion {
  text: string;
  caret: number;
  insertion: Insertion;
}

function wordEnds(text: string): number[] {
  return [...text.matchAll(ENDS_WORD)].map(({ index }) => index);
}

/** Where the caret is after some typing. A deletion or a paste has none. */
function caretAfterTyping(before: string, after: string): number | undefined {
  const shared = Math.min(before.length, after.length);
  let head = 0;
  while (head < shared && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shared && before.at(-1 - tail) === after.at(-1 - tail)) {
    tail++;
  }
  const typed = after.length - head - tail;
  return typed > 0 && typed <= LIMITS.trigger.max + 1
    ? head + typed
    : undefined;
}

/** Finds triggers as they are typed, in a time that no count of them slows. */
export class TypedTriggers {
  private readonly bodies = new Map<string, string>();
  /** Each start of a trigger that ends with a word's end: "normal ". */
  private readonly openings = new Set<string>();

  constructor(phrases: readonly PhraseFields[]) {
    for (const { trigger, body } of phrases) {
      const key = triggerKey(trigger);
      this.bodies.set(key, body);
      for (const end of wordEnds(key)) this.openings.add(key.slice(0, end + 1));
    }
  }

  /** Expands a trigger once the key that ends its last word is typed. */
  expand(before: string, after: string): Expansion | undefined {
    const caret = caretAfterTyping(before, after);
    if (!caret || wordEnds(after.charAt(caret - 1)).length === 0)
      return undefined;

    for (
      let start = Math.max(0, caret - LOOK_BACK);
      start < caret - 1;
      start++
    ) {
      if (IN_WORD.test(after.charAt(start - 1))) continue;
      const typed = after.slice(start, caret);
      // "normal" waits to see whether it becomes "normal exam".
      if (this.openings.has(triggerKey(typed))) return undefined;
      const trigger = this.finishedTrigger(typed);
      const body = trigger && this.bodies.get(triggerKey(trigger));
      if (!trigger || !body) continue;
      return {
        text:
          after.slice(0, start) + body + after.slice(start + trigger.length),
        caret: caret + body.length - trigger.length,
        insertion: { trigger, start, end: start + body.length },
      };
    }
    return undefined;
  }

  /** The longest trigger that opens `typed`, and has not had its turn yet. */
  private finishedTrigger(typed: string): string | undefined {
    const ends = wordEnds(typed).reverse();
    const untilLastWord = typed.slice(0, (ends[1] ?? -1) + 1);
    const waited = this.openings.has(triggerKey(untilLastWord));
    return (waited ? ends : ends.slice(0, 1))
      .map((end) => typed.slice(0, end))
      .find((words) => this.bodies.has(triggerKey(words)));
  }
}

/** Puts back the words that a phrase replaced. */
export function undoInsertion(text: string, insertion: Insertion): string {
  const { trigger, start, end } = insertion;
  return text.slice(0, start) + trigger + text.slice(end);
}
