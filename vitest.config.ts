import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;
const FOLDERS = '{core,scribe,server,training,dev,bench,test}';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [`${FOLDERS}/**/*.test.ts`],
          exclude: ['**/node_modules/**', '**/*.{models,services}.test.ts'],
          testTimeout: MINUTE,
          hookTimeout: MINUTE,
        },
      },
      {
        // These load the real models, which fill the machine: one at a time.
        test: {
          name: 'models',
          include: [`${FOLDERS}/**/*.models.test.ts`],
          fileParallelism: false,
          testTimeout: 10 * MINUTE,
          hookTimeout: 10 * MINUTE,
        },
      },
      {
        // These need other programs or data, which .ci/run provides.
        test: {
          name: 'services',
          include: [`${FOLDERS}/**/*.services.test.ts`],
          fileParallelism: false,
          testTimeout: 10 * MINUTE,
          hookTimeout: 15 * MINUTE,
        },
      },
    ],
  },
});
