import type { Choice } from './format';
import type { Decoding } from './network';

export const MAX_ANSWER_TOKENS = 256;

/** It ends with the same run of tokens three times over. */
function isLooping(pieces: string[]): boolean {
  for (let size = 3; 3 * size <= pieces.length; size++) {
    const tail = pieces.slice(-3 * size);
    if (tail.every((piece, i) => piece === tail[i % size])) return true;
  }
  return false;
}

/** An answer as it is written, with the decoder running ahead on guesses. */
export class Tape {
  readonly #pieces: string[] = [];
  #ahead: { piece: string | undefined; following: Choice[] }[] = [];

  constructor(
    private readonly decoding: Decoding,
    private readonly guess: (pieces: string[]) => string[],
  ) {}

  get length(): number {
    return this.#pieces.length;
  }

  /** Gives what may follow the piece: nothing once the answer is full or loops. */
  async write(piece: string): Promise<Choice[]> {
    const position = this.#pieces.push(piece) - 1;
    const room = MAX_ANSWER_TOKENS - position;
    if (room <= 0 || isLooping(this.#pieces)) return [];
    if (this.#ahead[0]?.piece !== piece) {
      const fed = [piece, ...this.guess(this.#pieces)].slice(0, room);
      const offers = await this.decoding.feed(position, fed);
      this.#ahead = offers.map((following, i) => ({
        piece: fed[i],
        following,
      }));
    }
    return this.#ahead.shift()?.following ?? [];
  }

  /** A layer's state at each piece from a position on. */
  states(layer: number, from: number): Float32Array[] {
    return Array.from({ length: this.length - from }, (_, at) =>
      this.decoding.state(layer, from + at),
    );
  }

  rewind(length: number): void {
    this.#pieces.length = length;
    this.#ahead = [];
  }
}
