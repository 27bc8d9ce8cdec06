import { Presets, SingleBar } from 'cli-progress';

export interface Progress {
  label: string;
  done: number;
  total: number;
}

/** A bar for each stage, on standard error. In a log it is a line now and then. */
export class ProgressBars {
  #bar: SingleBar | undefined;
  #label: string | undefined;

  show({ label, done, total }: Progress): void {
    if (label !== this.#label) {
      this.end();
      this.#label = label;
      this.#bar = new SingleBar(
        {
          format: '{bar} {percentage}% {label}',
          barsize: 24,
          noTTYOutput: true,
          notTTYSchedule: 10_000,
          // Or it turns wrapping off, and Ctrl-C leaves the terminal that way.
          linewrap: true,
        },
        Presets.shades_classic,
      );
      this.#bar.start(total, done, { label });
    }
    this.#bar?.update(done);
  }

  end(): void {
    this.#bar?.stop();
    this.#bar = this.#label = undefined;
  }
}
