import { Platform } from 'react-native';
import { disk } from './disk';

// A simulation, written from the libraries' source: it proves our logic, and
// not how a phone behaves. Each tenth of a second of speech is one frame filled
// with its own number, so a test can tell exactly what was kept, and where.

const TICK_MS = 100;
const FRAME_BYTES = { ios: 3200, android: 600 };
const WAV_HEADER_BYTES = 4096;
const ADTS_HEADER = [0xff, 0xf1, 0x60, 0x40, 600 >> 3, 0x1f, 0xfc];

export function wavHeader() {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF\0\0\0\0WAVEfmt ');
  header.write('1000000001000100803e0000007d000002001000', 16, 'hex');
  header.write('FLLR', 36);
  header.writeUInt32LE(WAV_HEADER_BYTES - 52, 40);
  header.write('data', WAV_HEADER_BYTES - 8);
  return header;
}

export function frameOf(number, system = Platform.OS) {
  const word = Buffer.from(Uint32Array.of(number).buffer);
  const frame = Buffer.alloc(FRAME_BYTES[system], word);
  if (system === 'android') frame.set(ADTS_HEADER);
  return frame;
}

/** The speech in a segment. Throws unless the segment would decode alone. */
export function framesIn(bytes) {
  let audio = Buffer.from(bytes);
  if (Platform.OS === 'ios') {
    expect(audio.subarray(0, WAV_HEADER_BYTES).equals(wavHeader())).toBe(true);
    audio = audio.subarray(WAV_HEADER_BYTES);
  }
  const size = FRAME_BYTES[Platform.OS];
  const numbers = [];
  for (let at = 0; at < audio.length; at += size) {
    const number = audio.readUInt32LE(at + 8);
    if (!audio.subarray(at, at + size).equals(frameOf(number))) {
      throw new Error(`The frame at byte ${at} is torn`);
    }
    if (number > 0) numbers.push(number);
  }
  return numbers;
}

const idle = () => ({
  permission: 'granted',
  /** What the microphone picks up: `speech`, `quiet` or `nothing`. */
  input: 'speech',
  inputs: 2,
  /** Whether resuming after a call makes iOS start its file again. */
  restartsFile: false,
  /** The numbers of the frames captured, by recording id. */
  captured: new Map(),
  log: [],
  path: undefined,
  inCall: false,
  halted: false,
  frames: 0,
  onTick: undefined,
  listeners: new Map(),
});

let ticker;

function startFile() {
  const header = Platform.OS === 'ios' ? wavHeader() : Buffer.alloc(0);
  disk.files.set(microphone.path, header);
}

function tick() {
  const { path, input, inCall, halted, captured } = microphone;
  if (halted) return;
  const silent = inCall || input === 'nothing';
  const number = silent ? 0 : ++microphone.frames;
  disk.files.set(path, Buffer.concat([disk.files.get(path), frameOf(number)]));
  const id = path.split('/').at(-2);
  if (!captured.has(id)) captured.set(id, []);
  if (!silent) captured.get(id).push(number);
  const decibels = input === 'quiet' ? -75 : -20;
  microphone.onTick?.({ currentMetering: silent ? -160 : decibels });
}

export const microphone = {
  ...idle(),

  reset() {
    clearInterval(ticker);
    Object.assign(this, idle());
  },

  isOn: () => microphone.path !== undefined,

  beginCall() {
    this.inCall = true;
    this.halted = Platform.OS === 'ios';
    this.listeners.get('interruption')?.({ type: 'began' });
  },

  endCall({ announced = true } = {}) {
    this.inCall = false;
    if (announced) this.listeners.get('interruption')?.({ type: 'ended' });
  },

  dropHeadset() {
    this.inputs -= 1;
    this.listeners.get('routeChange')?.({ reason: 'OldDeviceUnavailable' });
  },
};

export const soundModule = {
  __esModule: true,
  AudioSourceAndroidType: { VOICE_RECOGNITION: 6 },
  OutputFormatAndroidType: { AAC_ADTS: 6 },
  AudioEncoderAndroidType: { AAC: 3 },
  default: {
    setSubscriptionDuration() {},
    addRecordBackListener: (listener) => (microphone.onTick = listener),
    removeRecordBackListener: () => (microphone.onTick = undefined),

    async startRecorder(path) {
      const busy = microphone.inCall && Platform.OS === 'ios';
      if (microphone.permission !== 'granted' || busy || microphone.isOn()) {
        throw new Error('The recorder did not start');
      }
      microphone.log.push('recorder started');
      Object.assign(microphone, { path, halted: false });
      startFile();
      ticker = setInterval(tick, TICK_MS);
    },

    async resumeRecorder() {
      microphone.halted = microphone.inCall;
      if (microphone.restartsFile) startFile();
    },

    async stopRecorder() {
      clearInterval(ticker);
      microphone.log.push('recorder stopped');
      microphone.path = undefined;
    },
  },
};

export const audioApiModule = {
  AudioManager: {
    setAudioSessionOptions() {},
    observeAudioInterruptions() {},
    getDevicesInfo: async () => ({ availableInputs: Array(microphone.inputs) }),

    async setAudioSessionActivity(active) {
      if (active && microphone.inCall) throw new Error('A call has the audio');
    },

    addSystemEventListener(name, listener) {
      microphone.listeners.set(name, listener);
      return { remove: () => microphone.listeners.delete(name) };
    },
  },
};

export const backgroundActionsModule = {
  start: async (_task, { foregroundServiceType }) =>
    microphone.log.push(`${foregroundServiceType} service started`),
  stop: async () => microphone.log.push('service stopped'),
};

export const permissionsModule = {
  PERMISSIONS: { IOS: {}, ANDROID: {} },
  check: async () => microphone.permission,
  request: async () => microphone.permission,
  requestNotifications: async () => {},
};
