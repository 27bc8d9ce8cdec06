import { prepareReview } from '@chartwren/scribe/prepareReview';

/** After the first requests, and before any recording can be finished. */
const AFTER_MS = 3000;

export function reviewWarmUp() {
  let timer: NodeJS.Timeout | undefined;
  return {
    start: (): void => void (timer = setTimeout(prepareReview, AFTER_MS)),
    stop: (): void => clearTimeout(timer),
  };
}
