import { serveSteps } from '@chartwren/server/work/serveSteps';
import { setTimeout as sleep } from 'node:timers/promises';
import { scriptedListener, scriptedModels } from './scriptedModels';

const STEP_MS = Number(process.env.SCRIPTED_STEP_MS ?? 0);

// The model process, with scripted models that also misbehave when told to.
serveSteps(async () => ({
  ...scriptedModels(),
  listener: {
    async step(input, onHeard) {
      await sleep(STEP_MS);
      const output = await scriptedListener.step(input);
      const heard = output.utterances.map(({ text }) => text);
      if (heard.includes('The model hangs.')) {
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
      }
      while (heard.includes('The talk never ends.')) {
        onHeard?.([]);
        await sleep(10);
      }
      return output;
    },
  },
}));
