import { fileURLToPath } from 'node:url';

// `chartwren serve` or `chartwren worker`, with the scripted models.
const program = {
  file: fileURLToPath(new URL('scriptedProcess.ts', import.meta.url)),
  execArgv: process.execArgv,
};

if (process.argv[2] === 'worker') {
  const { runWorker } = await import('@chartwren/server/cli/runWorker');
  await runWorker({ program });
} else {
  const { runServer } = await import('@chartwren/server/cli/runServer');
  await runServer({ program });
}
