import { ChartwrenError } from '@chartwren/core';
import { AsyncLocalStorage } from 'node:async_hooks';
import {
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type Logger,
} from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** Lines written while a request is served carry its id. */
export const requestIds = new AsyncLocalStorage<string>();

/**
 * Where an error arose and of what kind it is. Its message is left out, since
 * parsers and libraries quote their input, and ours is patient data.
 */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause } = error;
  const { code, syscall } = error as NodeJS.ErrnoException;
  const frames = stack.replace(message, '').match(/(?<=^ +at ).*/gm);
  return {
    type: name,
    code,
    syscall,
    at: error instanceof ChartwrenError ? undefined : frames,
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** Log an error under `err`, and always with a message of your own. */
export function createLog(
  level: Settings['logLevel'],
  destination?: DestinationStream,
): Log {
  return pino(
    {
      level,
      base: null,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
      mixin: () => ({ requestId: requestIds.getStore() }),
    },
    destination,
  );
}
