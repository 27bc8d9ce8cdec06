import type { ByteRange } from '@chartwren/core';
import { Mutex } from 'async-mutex';
import type { Outbox } from '../outbox/outbox';
import { queueAudio } from '../outbox/sender';
import { DeviceError } from '../services/deviceError';
import { vibrate } from '../services/haptics';
import { tabs } from '../storage/tabs';
import type { Channel } from '../storage/types';
import type { Vault } from '../storage/vault';
import { capture } from './capture';
import type { ChunkStore } from './chunkStore';
import { Journal } from './journal';
import { kindOf } from './kinds';
import { LiveRecording } from './liveRecording';
import {
  NOT_RECORDING,
  useRecorderStore,
  type HaltCause,
} from './recorderState';
import { salvageSpool } from './salvage';
import type { Recording, Take } from './types';

type Named = Pick<Recording, 'kind' | 'id'>;

/** The recording that this tab has to itself: live, paused or recovered. */
interface Held {
  recording: Recording;
  release: () => void;
  live?: LiveRecording;
}

const claim = (id: string) => tabs.claim(`recording:${id}`);

/** Owns the microphone, apart from any screen. Commands run one at a time. */
export class Recorder {
  private held?: Held;
  private closed = false;
  private readonly turn = new Mutex();
  private readonly journal: Journal;
  private readonly otherTabs: Channel<{ started: true } | { erased: string }>;

  constructor(
    vault: Vault,
    private readonly chunks: ChunkStore,
    private readonly outbox: Outbox,
  ) {
    this.journal = new Journal(vault, outbox);
    this.otherTabs = tabs.join(`recorder:${vault.userId}`, (message) => {
      void ('erased' in message ? this.erase(message.erased) : this.park());
    });
  }

  start(recording: Recording, create?: () => Promise<void>): Promise<void> {
    return this.turn.runExclusive(() => this.begin(recording, create));
  }

  resume(): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.held) await this.begin(this.held.recording);
    });
  }

  pause(): Promise<void> {
    return this.orHalt(async () => {
      const { held } = this;
      if (!held?.live) return;
      const { id } = held.recording;
      await held.live.stop();
      held.live = undefined;
      vibrate('tap');
      await kindOf(held.recording).onPause?.(id, await this.chunks.take(id));
    });
  }

  park(): Promise<void> {
    return this.orHalt(() => this.parkHeld());
  }

  /** Works on a parked recording too. If it fails, the recording is parked. */
  finish(recording: Named): Promise<Take> {
    return this.turn.runExclusive(async () => {
      const isHeld = this.held?.recording.id === recording.id;
      const release = isHeld ? undefined : await this.requireClaim(recording);
      try {
        return await this.end(recording, 'onFinish');
      } catch (error) {
        if (isHeld) await this.halt('storage');
        throw asDeviceError(error);
      } finally {
        release?.();
      }
    });
  }

  discard(recording: Named): Promise<void> {
    return this.turn.runExclusive(async () => {
      // The audio goes first, so that deleting works on a full disk.
      await this.removeAudio(recording.id);
      this.otherTabs.tell({ erased: recording.id });
      await kindOf(recording).onDiscard(recording.id);
    });
  }

  /** Removes a recording's audio from this device, and queues nothing. */
  erase(id: string): Promise<void> {
    return this.turn.runExclusive(async () => {
      const { active } = useRecorderStore.getState();
      if (active?.id === id) {
        useRecorderStore.setState({
          halted: { id, kind: active.kind, cause: 'deleted' },
        });
        vibrate('warning');
      }
      await this.removeAudio(id);
    });
  }

  /** Finds what a kill left open. A living tab still has its claim. */
  async recover(): Promise<void> {
    for (const id of await this.journal.openIds()) {
      const release = await claim(id);
      if (release) await this.turn.runExclusive(() => this.adopt(id, release));
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.otherTabs.leave();
    await this.park();
    useRecorderStore.setState({ halted: null });
  }

  private async begin(recording: Recording, create?: () => Promise<void>) {
    const { id } = recording;
    if (this.held?.recording.id !== id) {
      await this.parkHeld().catch(() => this.halt('storage'));
    }
    if (this.held?.live || this.closed) return;
    const isNew = !this.held;
    this.held ??= { recording, release: await this.requireClaim(recording) };
    const { held } = this;
    const live = new LiveRecording(recording, this.chunks, {
      onSaved: this.sender(recording),
      inTurn: (work) => void this.orHalt(work),
      halt: (cause) => this.halt(cause),
    });

    try {
      await this.journal.reserveSpace();
      await salvageSpool(id, this.chunks, this.sender(recording));
      await live.start();
      held.live = live;
      if (isNew) {
        await (create ?? kindOf(recording).onResume)?.(id);
        await this.journal.open(recording);
      }
    } catch (error) {
      if (isNew) await this.abandon();
      throw asDeviceError(error);
    }
    this.otherTabs.tell({ started: true });
    live.show();
    vibrate('tap');
  }

  private async adopt(id: string, release: () => void): Promise<void> {
    try {
      const recording = this.closed ? undefined : await this.journal.reopen(id);
      if (!recording) return;
      if (this.held || !kindOf(recording).asksToRecover) {
        await this.end(recording, 'onPark');
        return;
      }
      // On a full disk the spool stays, and Continue or Finish tries again.
      await salvageSpool(id, this.chunks, this.sender(recording)).catch(
        () => {},
      );
      const { durationSec: seconds } = await this.chunks.take(id);
      this.held = { recording, release };
      useRecorderStore.setState({ recovered: { ...recording, seconds } });
    } finally {
      if (this.held?.release !== release) release();
    }
  }

  private async parkHeld(): Promise<void> {
    if (this.held) await this.end(this.held.recording, 'onPark');
  }

  private async end(
    recording: Named,
    how: 'onPark' | 'onFinish',
  ): Promise<Take> {
    const { id } = recording;
    const held = this.held?.recording.id === id ? this.held : undefined;
    await held?.live?.stop();
    await salvageSpool(id, this.chunks, this.sender(recording));
    const take = await this.chunks.take(id);
    await kindOf(recording)[how](id, take);
    await this.journal.close(id);
    if (held) this.letGo();
    return take;
  }

  /** Parks, whatever stands in the way, and tells the clinician why. */
  private async halt(cause: HaltCause): Promise<void> {
    if (!this.held) return;
    const { id, kind } = this.held.recording;
    try {
      if (cause === 'storage') await this.journal.releaseSpace();
      await this.parkHeld();
    } catch {
      // It stays in the journal, so the next launch recovers it.
      this.letGo();
    }
    useRecorderStore.setState({ halted: { id, kind, cause } });
    vibrate('warning');
  }

  private orHalt(work: () => Promise<void>): Promise<void> {
    return this.turn.runExclusive(() =>
      work().catch((error: unknown) => {
        const { code } = asDeviceError(error);
        return this.halt(code === 'storageFull' ? 'storage' : 'microphone');
      }),
    );
  }

  private async removeAudio(id: string): Promise<void> {
    if (this.held?.recording.id === id) await this.abandon();
    await capture.removeSpool(id);
    await this.chunks.removeAll(id);
    await this.journal.close(id);
  }

  private async abandon(): Promise<void> {
    await this.held?.live?.abandon();
    this.letGo();
  }

  private letGo(): void {
    this.held?.release();
    this.held = undefined;
    useRecorderStore.setState(NOT_RECORDING);
  }

  private async requireClaim({ id }: Named): Promise<() => void> {
    const release = await claim(id);
    if (!release) throw new DeviceError('recordingInOtherTab');
    return release;
  }

  private sender(recording: Named): (range: ByteRange) => Promise<void> {
    const { audioRoute } = kindOf(recording);
    return (range) => queueAudio(this.outbox, audioRoute, recording.id, range);
  }
}

/** Apart from the microphone, all that can fail here is a write. */
function asDeviceError(error: unknown): DeviceError {
  return error instanceof DeviceError
    ? error
    : new DeviceError('storageFull', error);
}
