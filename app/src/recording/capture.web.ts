import { joinBytes } from '../storage/bytes';
import type { Bytes } from '../storage/types';
import type { Capture, CaptureEvent, SegmentPlace, Spool } from './types';

const SAMPLE_RATE = 16_000;

// These filters are made for calls, and cost the recogniser words.
const UNFILTERED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

type Block = MessageEvent<{
  samples: Int16Array<ArrayBuffer>;
  peak: number;
  last: boolean;
}>;

/** One run of the microphone. Nothing in it is shared with the next. */
class BrowserCapture {
  private readonly context = new AudioContext({ sampleRate: SAMPLE_RATE });
  private readonly running = new AbortController();
  private stream?: MediaStream;
  private port?: MessagePort;
  private onLastBlock?: () => void;
  private unsaved: Bytes[] = [];

  constructor(private readonly listener: (event: CaptureEvent) => void) {}

  async start(): Promise<void> {
    await this.context.audioWorklet.addModule('/captureWorklet.js');
    const worklet = new AudioWorkletNode(this.context, 'capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    this.port = worklet.port;
    this.port.onmessage = ({ data: { samples, peak, last } }: Block) => {
      this.unsaved.push(new Uint8Array(samples.buffer));
      const ms = (samples.length * 1000) / SAMPLE_RATE;
      this.listener({ type: 'tick', ms, peak });
      if (last) this.onLastBlock?.();
    };
    await this.connect(worklet);
    await this.context.resume();
    this.watchInterruptions();
    this.keepPageAlive();
  }

  async stop(): Promise<void> {
    this.running.abort();
    const emptied = new Promise<void>((done) => (this.onLastBlock = done));
    this.port?.postMessage(null);
    this.releaseMicrophone();
    await Promise.race([emptied, this.context.close()]);
    this.port?.close();
  }

  spool(place: SegmentPlace): Spool {
    let wiped = 0;
    const from = (start: number) =>
      joinBytes(this.unsaved).slice(start - wiped);
    return {
      place,
      format: 'pcm',
      read: (start) => Promise.resolve(from(start)),
      wipe: (end) => {
        this.unsaved = [from(end)];
        wiped = end;
        return Promise.resolve();
      },
    };
  }

  /** When a headset drops, the browser's default microphone takes over. */
  private async connect(worklet: AudioWorkletNode): Promise<void> {
    const { signal } = this.running;
    this.stream = await navigator.mediaDevices.getUserMedia({
      audio: UNFILTERED,
    });
    if (signal.aborted) return this.releaseMicrophone();
    const source = this.context.createMediaStreamSource(this.stream);
    source.connect(worklet);
    const reconnect = () => {
      source.disconnect();
      this.connect(worklet).then(
        () => this.listener({ type: 'inputChanged' }),
        () => this.listener({ type: 'inputLost' }),
      );
    };
    this.stream
      .getTracks()[0]
      ?.addEventListener('ended', reconnect, { signal });
  }

  private releaseMicrophone(): void {
    this.stream?.getTracks().forEach((track) => track.stop());
  }

  /** A tablet's browser suspends the audio for a call. */
  private watchInterruptions(): void {
    const { context } = this;
    const changed = () => {
      const running = context.state === 'running';
      this.listener({ type: running ? 'callEnded' : 'callBegan' });
      if (context.state === 'suspended') void context.resume();
    };
    context.addEventListener('statechange', changed, {
      signal: this.running.signal,
    });
  }

  /** Asks not to be closed, put to sleep or evicted. Each may be refused. */
  private keepPageAlive(): void {
    const { signal } = this.running;
    const keepAwake = async () => {
      const lock = await navigator.wakeLock.request('screen');
      if (signal.aborted) await lock.release();
      signal.addEventListener('abort', () => void lock.release());
    };
    const tryKeepAwake = () => void keepAwake().catch(() => {});
    tryKeepAwake();
    document.addEventListener('visibilitychange', tryKeepAwake, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), {
      signal,
    });
    void navigator.storage.persist();
  }
}

let current: BrowserCapture | undefined;

export const capture: Capture = {
  async start(place, listener) {
    const run = new BrowserCapture(listener);
    await run.start().catch(async (error: unknown) => {
      await run.stop();
      throw error;
    });
    current = run;
    return run.spool(place);
  },

  carryOn: (place) =>
    current
      ? Promise.resolve(current.spool(place))
      : Promise.reject(new Error('The microphone is off')),

  async stop() {
    await current?.stop();
    current = undefined;
  },

  // A browser's spool lives in memory, and goes with its page.
  findSpool: () => Promise.resolve(undefined),
  removeSpool: () => Promise.resolve(),
};
