import { survivesMutations } from '../../../test/support/mutations';
import { frameOf, wavHeader } from '../../test/device/microphone';
import { wavLayout, wholeAdtsBytes } from './audioFrames';

const ADTS = Buffer.concat([frameOf(1, 'android'), frameOf(2, 'android')]);

test("finds a WAV's samples past its padding, once the header is whole", () => {
  expect(wavLayout(wavHeader())).toEqual({ headerBytes: 4096, frameBytes: 2 });
  expect(wavLayout(wavHeader().subarray(0, 4090))).toBeUndefined();
});

test.each([
  [3, 0],
  [599, 0],
  [604, 600],
  [1200, 1200],
])('of %i bytes of ADTS, %i are whole frames', (length, whole) => {
  expect(wholeAdtsBytes(ADTS.subarray(0, length))).toBe(whole);
});

test('damaged audio is never read past its end', async () => {
  const header = wavHeader();
  const unpadded = Buffer.concat([header.subarray(0, 36), header.subarray(-8)]);
  const { refused } = await survivesMutations([unpadded, ADTS], (bytes) => {
    const ends = [wavLayout(bytes)?.headerBytes, wholeAdtsBytes(bytes)];
    if (ends.some((end) => end > bytes.length)) throw new RangeError();
  });
  expect(refused).toBe(0);
});
