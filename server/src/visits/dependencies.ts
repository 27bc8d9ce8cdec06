import type { Recordings } from '../recordings/recordings';
import type { Changes } from '../storage/changes';
import type { VisitLinks } from './links';
import type { Visits } from './visits';

/** What this folder's handlers are built from. */
export interface VisitDependencies {
  visits: Visits;
  recordings: Recordings;
  changes: Changes;
  links: VisitLinks;
}
