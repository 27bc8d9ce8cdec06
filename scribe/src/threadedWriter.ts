import type { loadWriter } from './findings/builtInWriter';
import type { Stretch, Written } from './findings/writer';
import { openThread } from './thread';

/** The writer on a thread of its own, with half the cores, to run beside speech. */
export const loadThreadedWriter: typeof loadWriter = async (options) => {
  const { greeting: id, ask: write } = await openThread<
    Stretch,
    Written,
    string
  >('writerThread', { ...options, threads: Math.ceil(options.threads / 2) });
  return { id, write };
};
