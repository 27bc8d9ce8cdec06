import { fileURLToPath } from 'node:url';
import { scriptedAudio, SECOND } from './scriptedModels';
import { chunkOf } from './testUser';

/** Holds a folder for each release, with what that release stored. */
export const RELEASES = fileURLToPath(
  new URL('../fixtures/data', import.meta.url),
);

const audio = scriptedAudio(
  `patient: I have had a cough for 3 days. => reason: Presents with cough for 3 days.
   doctor: Your lungs are clear. => exam: Lungs are clear.`,
  6,
);

/** The visit that each fixture leaves under way, with audio waiting on disk. */
export const UNDER_WAY = {
  id: 'under-way',
  audio,
  chunk: (from: number, to: number) => ({
    params: { id: UNDER_WAY.id },
    ...chunkOf(audio.subarray(from * SECOND, to * SECOND), {
      start: from * SECOND,
    }),
  }),
};
