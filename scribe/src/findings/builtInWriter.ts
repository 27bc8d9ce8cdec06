import { basename } from 'node:path';
import pLimit from 'p-limit';
import { Answer, END } from './answer';
import { sourceText } from './format';
import { guessAhead } from './guessing';
import { loadNetwork, type Network } from './network';
import type { Stretch, Writer, Written } from './writer';

const START = '<pad>';
const MAX_SOURCE_TOKENS = 512;
const MAX_ANSWER_TOKENS = 256;

/** The answer ends with the same run of words three times over. */
function isLooping(pieces: string[]): boolean {
  return /(.{8,}?)\1\1$/.test(pieces.slice(-90).join(''));
}

export async function decode(
  network: Network,
  stretch: Stretch,
): Promise<Written> {
  const answer = new Answer(stretch);
  const ending = (complete: boolean) => ({
    findings: answer.findings,
    complete,
  });
  const source = network.split(sourceText(stretch));
  if (source.length > MAX_SOURCE_TOKENS) return ending(false);

  const decoding = await network.begin(source, MAX_ANSWER_TOKENS);
  const pieces = [START];
  while (pieces.length <= MAX_ANSWER_TOKENS && !isLooping(pieces)) {
    const room = MAX_ANSWER_TOKENS - pieces.length;
    const guesses = guessAhead(pieces, source, stretch).slice(0, room);
    const fed = [...pieces.slice(-1), ...guesses];
    const offers = await decoding.feed(pieces.length - 1, fed);
    for (const [index, choices] of offers.entries()) {
      const piece = answer.take(choices);
      if (piece === undefined || piece === END) return ending(piece === END);
      pieces.push(piece);
      if (piece !== guesses[index]) break;
    }
  }
  return ending(false);
}

/** `folder` is the writer's prepared folder. */
export async function loadWriter(options: {
  folder: string;
  threads: number;
}): Promise<Writer> {
  const network = await loadNetwork(options.folder, options.threads);
  // Passes cannot overlap anyway, and each open stretch holds about 60 MB.
  const inTurn = pLimit(1);
  return {
    id: basename(options.folder),
    write: (stretch) => inTurn(() => decode(network, stretch)),
  };
}
