import { loadScribe } from '@chartwren/scribe/scribe';
import { scribeOptions } from './scribeOptions';
import { serveSteps } from './serveSteps';

serveSteps((settings, onProgress) =>
  loadScribe({ ...scribeOptions(settings), onProgress }),
);
