// Runs every suite, even after one fails, and ends with one count for all.
// `--services` adds the tests that need other programs or the data folder.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

const folder = mkdtempSync(join(tmpdir(), 'chartwren-reports-'));
const report = join(folder, 'report.json');

const vitest = (project: string) =>
  `vitest run --project ${project} --reporter=default --reporter=json --outputFile.json="${report}"`;

const SUITES = [
  vitest('unit'),
  `npm exec --workspace app -- jest --json --outputFile="${report}"`,
  vitest('models'),
  'playwright test --reporter=list,json',
  ...(process.argv.includes('--services') ? [vitest('services')] : []),
];

const countsSchema = z.union([
  z
    .object({ numPassedTests: z.number(), numFailedTests: z.number() })
    .transform((counts) => [counts.numPassedTests, counts.numFailedTests]),
  z
    .object({
      stats: z.object({ expected: z.number(), unexpected: z.number() }),
    })
    .transform(({ stats }) => [stats.expected, stats.unexpected]),
]);

function succeeds(command: string): boolean {
  console.log(`\n> ${command}`);
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  return status === 0;
}

if (!succeeds('tsx scripts/prepareTests.ts')) process.exit(1);

const total = { passed: 0, failed: 0 };
for (const suite of SUITES) {
  rmSync(report, { force: true });
  const succeeded = succeeds(suite);
  const [passed = 0, failed = 0] = existsSync(report)
    ? countsSchema.parse(JSON.parse(readFileSync(report, 'utf8')))
    : [];
  total.passed += passed;
  // A suite can fail with no failed test, as when a file does not load.
  total.failed += succeeded ? 0 : Math.max(1, failed);
}
rmSync(folder, { recursive: true });

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
