import { loadScribe } from '@chartwren/scribe/scribe';
import { rehearsal } from './rehearsal';
import { scribeOptions } from './scribeOptions';
import { serveSteps } from './serveSteps';

serveSteps((settings, onProgress) => {
  rehearsal();
  return loadScribe({ ...scribeOptions(settings), onProgress });
});
