const BLOCK_SAMPLES = sampleRate / 10;
const FULL_SCALE = 32767;

/** Posts the microphone as 16-bit PCM, a tenth of a second at a time. */
class CaptureProcessor extends AudioWorkletProcessor {
  samples = new Int16Array(BLOCK_SAMPLES);
  filled = 0;
  peak = 0;

  constructor() {
    super();
    // The page asks for what is left when it stops.
    this.port.onmessage = () => this.post(true);
  }

  process([[channel = []]]) {
    for (const value of channel) {
      const sample = Math.round(Math.max(-1, Math.min(1, value)) * FULL_SCALE);
      this.samples[this.filled++] = sample;
      this.peak = Math.max(this.peak, Math.abs(sample) / FULL_SCALE);
      if (this.filled === BLOCK_SAMPLES) this.post(false);
    }
    return true;
  }

  post(last) {
    const samples = this.samples.slice(0, this.filled);
    this.port.postMessage({ samples, peak: this.peak, last }, [samples.buffer]);
    this.filled = 0;
    this.peak = 0;
  }
}

registerProcessor('capture', CaptureProcessor);
