/** What a command that failed tells the operator. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, path } = error as NodeJS.ErrnoException;
  // Root types the command, but the service's user runs it.
  return code === 'EACCES' && path
    ? `The user that Chartwren runs as may not use ${path}. Check who owns it and the folders above it.`
    : error.message;
}
