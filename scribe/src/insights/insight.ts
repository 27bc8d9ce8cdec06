import type { Insight } from '@chartwren/core';
import type { HistoryItem } from '../history';

/** Where something is known from: this visit's talk, or the patient's record. */
export interface Sourced {
  evidence: number[];
  item?: HistoryItem;
}

/** What a rule raises. */
export interface Flag {
  kind:
    | 'allergy'
    | 'interaction'
    | 'condition'
    | 'duplicate'
    | 'dose'
    | 'redFlag'
    | 'contradiction'
    | 'monitoring'
    | 'result'
    | 'sideEffect'
    | 'cost'
    | 'question'
    | 'screening'
    | 'unknownDrug';
  severity: Insight['severity'];
  /** What it is about, however it is worded, so that a decision on it lasts. */
  subject: string;
  text: string;
  sources: Sourced[];
}

export function recordName({ source }: HistoryItem): string {
  return source === 'chart' ? 'the chart' : 'an earlier note';
}

/** Says so when something was not heard at this visit. */
export function withSource(name: string, { item }: Sourced): string {
  return item ? `${name} (from ${recordName(item)})` : name;
}

/** For a reader who has only the record in view. */
export function withoutSources(text: string): string {
  return text.replace(/ \(from (?:the chart|an earlier note)\)/g, '');
}
