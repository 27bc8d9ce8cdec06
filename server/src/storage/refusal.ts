import { ChartwrenError } from '@chartwren/core';

/** For the operator, when a start or a command stops before its first change. */
export const refusal = (message: string): ChartwrenError =>
  new ChartwrenError('conflict', `${message} Nothing was changed.`);
