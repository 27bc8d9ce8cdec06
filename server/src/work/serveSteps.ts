import type { ModelProgress } from '@chartwren/scribe/models/prepareModels';
import type { Settings } from '../settings';
import type { FromChild, ToChild } from './childMessages';
import { outcomeOf } from './outcome';
import { rehearsal } from './rehearsal';
import { runStepsOn, type Models } from './runSteps';
import { StepInterrupted } from './steps';

type LoadModels = (
  settings: Settings,
  onProgress: (progress: ModelProgress) => void,
) => Promise<Models>;

/** Unlike exit(), this does not wait for a model that is in the midst of a run. */
const die = (): void => void process.kill(process.pid, 'SIGKILL');

function send(message: FromChild): void {
  process.send?.(message, (error: Error | null) => error && die());
}

/** The child's side of ChildRunner. It lives only as long as its parent. */
export function serveSteps(loadModels: LoadModels): void {
  let runStep: ReturnType<typeof runStepsOn>;
  const wanted = new Set<number>();

  async function load(settings: Settings): Promise<FromChild> {
    try {
      const models = await loadModels(settings, (progress) =>
        send({ type: 'progress', progress }),
      );
      runStep = runStepsOn(models);
      rehearsal();
      return { type: 'loaded' };
    } catch (error) {
      return { type: 'unavailable', reason: (error as Error).message };
    }
  }

  async function step({
    id,
    kind,
    input,
  }: Extract<ToChild, { type: 'step' }>): Promise<FromChild> {
    wanted.add(id);
    const outcome = await outcomeOf(() =>
      runStep(kind, input, () => {
        if (!wanted.has(id)) throw new StepInterrupted();
        send({ type: 'alive', id });
      }),
    );
    wanted.delete(id);
    return { type: 'done', id, outcome };
  }

  process.on('message', (message: ToChild) => {
    if (message.type === 'cancel') wanted.delete(message.id);
    else if (message.type === 'step') void step(message).then(send);
    else void load(message.settings).then(send);
  });
  process.on('disconnect', die);
  // A terminal or systemd signals the whole group; the parent decides when.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
}
