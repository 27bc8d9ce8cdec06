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
const ROUND_MS = 1_000;
const STALL_ROUNDS = 2;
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
  private roundsSinceTick = 0;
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
    this.roundsSinceTick = 0;
    Sound.addRecordBackListener(({ currentMetering = SILENCE_DB }) =>
      this.tick(currentMetering),
    );
    // Rounds are counted, not time, so a busy JavaScript thread is no stall.
    const watchdog = setInterval(() => {
      if (++this.roundsSinceTick <= STALL_ROUNDS) return;
      this.enter('stalled');
      void this.revive('same recorder');
    }, ROUND_MS);
    // In the foreground a new recorder can be started, which is surer.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void this.revive('new recorder');
    });
    const stopListening = this.system.listen({
      interrupted: () => this.enter('stalled'),
      interruptionEnded: () => void this.revive('same recorder'),
      inputChanged: () => this.listener({ type: 'inputChanged' }),
    });
    this.stopWatching = () => {
      Sound.removeRecordBackListener();
      clearInterval(watchdog);
      appState.remove();
      stopListening();
    };
  }

  private async revive(using: 'same recorder' | 'new recorder') {
    if (this.state !== 'stalled') return;
    try {
      await this.system.reclaim();
      if (using === 'new recorder') this.listener({ type: 'callEnded' });
      // It resolves even when it failed. Only a tick shows that it worked.
      else await Sound.resumeRecorder();
    } catch {
      // The call still has the microphone, and the watchdog tries again.
    }
  }

  private tick(decibels: number): void {
    const now = performance.now();
    const ms = this.state === 'stalled' ? TICK_MS : now - this.tickedAt;
    const peak = decibels > SILENCE_DB ? Math.min(1, 10 ** (decibels / 20)) : 0;
    this.tickedAt = now;
    this.roundsSinceTick = 0;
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
