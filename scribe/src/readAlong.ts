import type { Utterance } from '@chartwren/core';
import {
  FINDINGS_START,
  rewind,
  STEP_UTTERANCES,
  type Reader,
  type Reading,
} from './findings/step';

/** Reads a talk while it is still being heard, to the same end as `readAll`. */
export class ReadAlong {
  #talk: Utterance[] = [];
  #ended = false;
  /** The talk as the last step saw it. Speakers change as more is heard. */
  #seen: Utterance[] = [];
  #checkpoint = FINDINGS_START;
  #readings: Reading[] = [];
  readonly #known: Reading[] = [];
  #work = Promise.resolve();
  #onProgress?: (share: number) => void;

  constructor(private readonly reader: Reader) {}

  /** Takes all that has been heard so far. */
  follow(talk: Utterance[]): void {
    this.#talk = talk.map((utterance) => ({ ...utterance }));
    this.#work = this.#work.then(() => this.#catchUp());
    // A failure is thrown by `finish`.
    this.#work.catch(() => undefined);
  }

  async finish(
    talk: Utterance[],
    onProgress?: (share: number) => void,
  ): Promise<Reading[]> {
    this.#ended = true;
    this.#onProgress = onProgress;
    this.follow(talk);
    await this.#work;
    onProgress?.(1);
    return this.#readings;
  }

  async #catchUp(): Promise<void> {
    for (let more = this.#seen !== this.#talk; more;) more = await this.#step();
  }

  async #step(): Promise<boolean> {
    const talk = this.#talk;
    const changed = this.#seen.findIndex(
      ({ role }, i) => role !== talk[i]?.role,
    );
    this.#seen = talk;
    if (changed >= 0) {
      const { kept, dropped, checkpoint } = rewind(this.#readings, changed);
      this.#readings = kept;
      this.#known.push(...dropped);
      this.#checkpoint = checkpoint;
    }

    const from = this.#checkpoint.utterance;
    const isAll = from + STEP_UTTERANCES >= talk.length;
    this.#onProgress?.(from / talk.length);
    const { checkpoint, readings, more } = await this.reader.step({
      checkpoint: this.#checkpoint,
      utterances: talk.slice(from, from + STEP_UTTERANCES),
      final: this.#ended && isAll,
      known: this.#known,
    });
    this.#checkpoint = checkpoint;
    this.#readings.push(...readings);
    return more || !isAll;
  }
}
