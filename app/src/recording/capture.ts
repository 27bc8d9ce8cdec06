import { AppState, Platform } from 'react-native';
import Sound, {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { androidAudio, iosAudio } from './phoneAudio';
import { SpoolFile } from './spoolFile';
import type { Capture, CaptureEvent, SegmentPlace } from './types';

const TICK_MS = 100;
const STALL_MS = 2_000;
const CALL_SILENCE_MS = 1_000;
const SILENCE_DB = -120;

// WAV and ADTS can be read while they grow, and need no closing after a kill.
const SETTINGS: AudioSet = {
  AudioQuality: 'low',
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AVFormatIDKeyIOS: 'lpcm',
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
};
const AAC_BIT_RATE = { AudioEncodingBitRate: 48_000 };

/**
 * One run of the microphone. A call stops iOS's recorder, and its ticks with
 * it (`stalled`); Android's goes on, and is fed zeros (`silenced`).
 */
class PhoneCapture {
  private readonly isIos = Platform.OS === 'ios';
  private readonly system = this.isIos ? iosAudio : androidAudio;
  private state: 'capturing' | 'silenced' | 'stalled' = 'capturing';
  private spool?: SpoolFile;
  private tickedAt = 0;
  private silentMs = 0;
  private stopWatching?: () => void;

  constructor(private readonly listener: (event: CaptureEvent) => void) {}

  async start(place: SegmentPlace): Promise<SpoolFile> {
    await SpoolFile.remove(place.id);
    const spool = (this.spool = await SpoolFile.create(place));
    const settings = this.isIos ? SETTINGS : { ...SETTINGS, ...AAC_BIT_RATE };
    try {
      await this.system.beforeStart();
      Sound.setSubscriptionDuration(TICK_MS / 1000);
      await Sound.startRecorder(spool.path, settings, true);
      await this.system.afterStart();
    } catch (error) {
      await this.stop();
      await SpoolFile.remove(place.id);
      throw error;
    }
    this.state = 'capturing';
    this.watch();
    return spool;
  }

  async carryOn(place: SegmentPlace): Promise<SpoolFile> {
    if (this.state === 'stalled' || !this.spool) {
      await this.stop();
      return this.start(place);
    }
    return (this.spool = await this.spool.following(place));
  }

  /** Never fails: a recorder that the system has ended is stopped already. */
  async stop(): Promise<void> {
    this.stopWatching?.();
    await Sound.stopRecorder().catch(() => {});
    await this.system.afterStop().catch(() => {});
  }

  private watch(): void {
    this.tickedAt = performance.now();
    Sound.addRecordBackListener(({ currentMetering = SILENCE_DB }) =>
      this.tick(currentMetering),
    );
    const watchdog = setInterval(() => {
      if (performance.now() - this.tickedAt > STALL_MS) this.enter('stalled');
    }, STALL_MS / 2);
    // In the foreground a new recorder can be started, which always works.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void this.revive();
    });
    const stopListening = this.system.listen({
      interrupted: () => this.enter('stalled'),
      interruptionEnded: () => void this.revive(),
      inputChanged: () => this.listener({ type: 'inputChanged' }),
    });
    this.stopWatching = () => {
      Sound.removeRecordBackListener();
      clearInterval(watchdog);
      appState.remove();
      stopListening();
    };
  }

  /** While the call lasts this fails, and the next event tries again. */
  private async revive(): Promise<void> {
    if (this.state !== 'stalled') return;
    try {
      await this.system.reclaim();
      // It resolves even when it failed. Only a tick shows that it worked.
      if (AppState.currentState !== 'active') await Sound.resumeRecorder();
      else this.listener({ type: 'callEnded' });
    } catch {
      return;
    }
  }

  private tick(decibels: number): void {
    const now = performance.now();
    const ms = this.state === 'stalled' ? TICK_MS : now - this.tickedAt;
    const peak = decibels > SILENCE_DB ? Math.min(1, 10 ** (decibels / 20)) : 0;
    this.tickedAt = now;
    this.silentMs = peak > 0 ? 0 : this.silentMs + ms;
    const silenced = !this.isIos && this.silentMs >= CALL_SILENCE_MS;
    this.enter(silenced ? 'silenced' : 'capturing');
    this.listener({ type: 'tick', ms, peak });
  }

  private enter(state: PhoneCapture['state']): void {
    const was = this.state;
    this.state = state;
    if (was === state) return;
    if (was === 'capturing') this.listener({ type: 'callBegan' });
    if (state === 'capturing') this.listener({ type: 'callEnded' });
  }
}

let current: PhoneCapture | undefined;

export const capture: Capture = {
  start(place, listener) {
    current = new PhoneCapture(listener);
    return current.start(place);
  },

  carryOn: (place) =>
    current?.carryOn(place) ??
    Promise.reject(new Error('The microphone is off')),

  async stop() {
    await current?.stop();
    current = undefined;
  },

  findSpool: (id) => SpoolFile.find(id),
  removeSpool: (id) => SpoolFile.remove(id),
};
