import { refuseTooLong } from '../audio/length';
import { resample } from '../audio/resample';
import { RATE } from '../audio/samples';
import { openCheckpoint, storeCheckpoint } from './checkpoint';
import { loadDetector, type Detector } from './detector';
import { hearWindow } from './hearWindow';
import { readPieces } from './pieces';
import { loadRecogniser, type Recogniser } from './recogniser';
import { timesOf, toSentences, type Sentence } from './sentences';
import type { Listener } from './step';
import { TranscriptPart, type Gap, type Mender } from './talk';
import { closeWindow, extendWindow, type Window } from './windows';

/** Enough that the encoder never waits while another window is decoded. */
const WINDOWS_AT_ONCE = 4;

interface Parts {
  detect: Detector;
  recognise: Recogniser;
  mender?: Mender;
}

async function hear(recognise: Recogniser, window: Window) {
  const { words, unclear } = await hearWindow(recognise, window);
  const gaps = unclear.map((span): Gap => ({
    gap: 'unclear',
    ...timesOf(span, window.start),
  }));
  return [...toSentences(words, window.start), ...gaps].sort(
    (a, b) => a.start - b.start,
  );
}

export function createListener({ detect, recognise, mender }: Parts): Listener {
  return {
    async step(input, onHeard) {
      const state = openCheckpoint(input.checkpoint);
      const { window: open } = state;
      const transcript = new TranscriptPart(state.talk, input, mender);
      const underWay: Promise<(Sentence | Gap)[]>[] = [];

      async function collectUntil(left: number) {
        while (underWay.length > left) transcript.add(await underWay.shift()!);
      }
      async function begin(window: Window) {
        const hearing = hear(recognise, window);
        // A failure is thrown when this window's turn comes to be collected.
        hearing.catch(() => undefined);
        underWay.push(hearing);
        await collectUntil(WINDOWS_AT_ONCE - 1);
        onHeard?.(transcript.result().utterances);
      }

      let more = false;
      for await (const heard of readPieces(state, input)) {
        if (heard === 'more') more = true;
        else if (typeof heard === 'string') {
          await begin(closeWindow(open));
          const times = timesOf({ from: 0, to: 0 }, open.start);
          underWay.push(Promise.resolve([{ gap: heard, ...times }]));
        } else {
          const samples = resample(state.resampler, heard);
          const closed = await extendWindow(open, samples, detect, input.mode);
          for (const window of closed) await begin(window);
        }
        refuseTooLong(open.start);
      }
      if (input.final && !more) await begin(closeWindow(open));
      await collectUntil(0);

      return {
        ...transcript.result(),
        checkpoint: storeCheckpoint(state),
        audioSeconds: open.start + open.samples.length / RATE,
        more,
      };
    },
  };
}

/** `folder` is the prepared speech model. */
export async function loadListener(options: {
  folder: string;
  threads: number;
  mender?: Mender;
}): Promise<Listener> {
  const [recognise, detect] = await Promise.all([
    loadRecogniser(options.folder, options.threads),
    loadDetector(),
  ]);
  return createListener({ detect, recognise, mender: options.mender });
}
