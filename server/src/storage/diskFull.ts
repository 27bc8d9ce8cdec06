const CODES = new Set<unknown>(['ENOSPC', 'EDQUOT', 'SQLITE_FULL']);

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && CODES.has(error.code);
