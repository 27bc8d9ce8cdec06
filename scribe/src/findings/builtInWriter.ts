import { basename } from 'node:path';
import pLimit from 'p-limit';
import { writeAnswer } from './answer';
import { fittedCritic } from './critic';
import { sourceText } from './format';
import { createGrounding } from './grounding';
import { guessAhead } from './guessing';
import { loadNetwork, type Network } from './network';
import { MAX_ANSWER_TOKENS, Tape } from './tape';
import type { Stretch, Writer, Written } from './writer';

const MAX_SOURCE_TOKENS = 512;

export function writerOn(
  network: Network,
  id: string,
  critic = fittedCritic,
): Writer {
  const grounding = createGrounding(network.split);

  async function write(stretch: Stretch): Promise<Written> {
    const source = network.split(sourceText(stretch));
    if (source.length > MAX_SOURCE_TOKENS)
      return { findings: [], complete: false };
    const decoding = await network.begin(source, MAX_ANSWER_TOKENS);
    const tape = new Tape(decoding, (pieces) =>
      guessAhead(pieces, source, stretch),
    );
    return writeAnswer(tape, stretch, grounding, critic);
  }

  // Passes cannot overlap anyway, and each open stretch holds about 60 MB.
  const inTurn = pLimit(1);
  return { id, write: (stretch) => inTurn(write, stretch) };
}

/** `folder` is the writer's prepared folder. */
export async function loadWriter(options: {
  folder: string;
  threads: number;
}): Promise<Writer> {
  const network = await loadNetwork(options.folder, options.threads);
  return writerOn(network, basename(options.folder));
}
