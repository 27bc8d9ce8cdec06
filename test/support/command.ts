import { execFile } from 'node:child_process';

/** Runs `chartwren` from source, and reports how it ended. */
export function chartwren(args: string[], env: NodeJS.ProcessEnv = {}) {
  const command = ['--import', 'tsx', 'server/src/cli/main.ts', ...args];
  const options = {
    env: { ...process.env, CHARTWREN_CODES_DOWNLOAD: 'off', ...env },
  };
  return new Promise<{ status: unknown; stdout: string; stderr: string }>(
    (resolve) =>
      execFile(process.execPath, command, options, (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, stdout, stderr }),
      ),
  );
}
