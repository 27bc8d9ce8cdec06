import type { ChecklistItem } from '@chartwren/core';

export interface Task extends Omit<ChecklistItem, 'id' | 'done'> {
  /** What makes it the same task after a rebuild. By default, its text. */
  key?: string;
}
