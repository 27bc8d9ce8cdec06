import { LIMITS, type ByteRange } from '@chartwren/core';
import { DeviceError } from '../services/deviceError';
import { files } from '../storage/files';
import { capture } from './capture';
import type { ChunkStore } from './chunkStore';
import { kindOf } from './kinds';
import { setWarning, useRecorderStore, type HaltCause } from './recorderState';
import { SegmentWriter } from './segmentWriter';
import type { CaptureEvent, Recording, SegmentPlace, Spool } from './types';

const DEAD_MICROPHONE_MS = 10_000;
const INPUT_NOTICE_MS = 15_000;
const METER_FLOOR_DB = -60;

/** Stopping takes a moment, and the whole recording must fit the limit. */
const LIMIT_MARGIN_MS = 1_000;

interface Host {
  onSaved(range: ByteRange): Promise<void>;
  /** Runs work in turn with the recorder's commands, unless it has ended. */
  inTurn(work: () => Promise<void>): void;
  halt(cause: HaltCause): Promise<void>;
}

function toLevel(peak: number): number {
  return Math.max(0, 1 - (20 * Math.log10(peak)) / METER_FLOOR_DB);
}

/**
 * One run of the microphone, from Start or Resume until it is turned off. Time
 * is the sum of the capture's ticks, so no change of clock can touch it.
 */
export class LiveRecording {
  private writer?: SegmentWriter;
  private stopped = false;
  private inCall = false;
  private elapsedMs = 0;
  private unsavedMs = 0;
  private sealedAtMs = 0;
  private silentMs = 0;
  private inputChangedAtMs = -Infinity;

  constructor(
    private readonly recording: Recording,
    private readonly chunks: ChunkStore,
    private readonly host: Host,
  ) {}

  async start(): Promise<void> {
    const stored = await this.chunks.list(this.recording.id);
    this.elapsedMs = stored.at(-1)?.elapsedMs ?? 0;
    if (this.leftMs() <= LIMIT_MARGIN_MS) throw new DeviceError('atLimit');
    await this.openSegment((place) =>
      capture.start(place, (event) => this.hear(event)),
    );
  }

  show(): void {
    useRecorderStore.setState({
      active: this.recording,
      phase: this.inCall ? 'call' : 'capturing',
      seconds: Math.floor(this.elapsedMs / 1000),
      halted: null,
      recovered: null,
    });
  }

  /** Can be called again if it failed to save. */
  async stop(): Promise<void> {
    if (!this.stopped) await capture.stop();
    this.stopped = true;
    useRecorderStore.setState({ phase: 'paused', level: 0 });
    setWarning('deadMicrophone', false);
    await this.closeSegment();
    await capture.removeSpool(this.recording.id);
  }

  /** Stops, and drops what was not saved yet. */
  abandon(): Promise<void> {
    this.writer = undefined;
    return this.stop();
  }

  private async openSegment(
    open: (place: SegmentPlace) => Promise<Spool>,
  ): Promise<void> {
    const { id } = this.recording;
    const last = (await this.chunks.list(id)).at(-1);
    const spool = await open({
      id,
      segment: last ? last.segment + 1 : 0,
    }).catch((error: unknown) => {
      throw new DeviceError('microphoneUnavailable', error);
    });
    this.writer = new SegmentWriter(this.chunks, spool, (range) =>
      this.host.onSaved(range),
    );
    this.sealedAtMs = this.elapsedMs;
    await this.checkDisk();
  }

  /** The last chunk stays in parts, since joining them would delay Finish. */
  private async closeSegment(): Promise<void> {
    await this.writer?.save(this.elapsedMs);
    this.writer = undefined;
  }

  private leftMs(): number {
    return kindOf(this.recording).limitSeconds * 1000 - this.elapsedMs;
  }

  private later(work: () => Promise<void>): void {
    this.host.inTurn(async () => {
      if (!this.stopped) await work();
    });
  }

  private hear(event: CaptureEvent): void {
    if (this.stopped) return;
    switch (event.type) {
      case 'tick':
        return this.tick(event.ms, event.peak);
      case 'callBegan':
        this.inCall = true;
        useRecorderStore.setState({ phase: 'call', level: 0 });
        return this.later(() => this.save());
      case 'callEnded':
        return this.later(() => this.carryOn());
      case 'inputChanged':
        this.inputChangedAtMs = this.elapsedMs;
        return setWarning('inputChanged', true);
      case 'inputLost':
        return this.later(() => this.host.halt('microphone'));
    }
  }

  private tick(ms: number, peak: number): void {
    if (!this.inCall) this.elapsedMs += ms;
    this.silentMs = peak > 0 ? 0 : this.silentMs + ms;
    this.unsavedMs += ms;
    const { elapsedMs } = this;
    const leftMs = this.leftMs();

    useRecorderStore.setState({
      seconds: Math.floor(elapsedMs / 1000),
      level: toLevel(peak),
    });
    setWarning('deadMicrophone', this.silentMs >= DEAD_MICROPHONE_MS);
    setWarning('nearLimit', leftMs <= LIMITS.recordingWarningSeconds * 1000);
    setWarning(
      'inputChanged',
      elapsedMs - this.inputChangedAtMs < INPUT_NOTICE_MS,
    );

    if (leftMs <= LIMIT_MARGIN_MS) {
      this.later(() => this.host.halt('limit'));
    } else if (this.unsavedMs >= kindOf(this.recording).saveEveryMs) {
      this.unsavedMs = 0;
      this.later(() => this.save());
    }
  }

  private async save(): Promise<void> {
    await this.writer?.save(this.elapsedMs);
    if (this.elapsedMs - this.sealedAtMs < LIMITS.chunkSeconds * 1000) return;
    this.sealedAtMs = this.elapsedMs;
    await this.writer?.seal();
    await this.checkDisk();
  }

  private async checkDisk(): Promise<void> {
    const free = await files.freeBytes().catch(() => Infinity);
    setWarning('lowDisk', free < LIMITS.lowDiskBytes);
  }

  private async carryOn(): Promise<void> {
    if (!this.inCall) return;
    await this.closeSegment();
    await this.openSegment((place) =>
      capture.carryOn({ ...place, after: 'call' }),
    );
    this.inCall = false;
    useRecorderStore.setState({ phase: 'capturing' });
  }
}
