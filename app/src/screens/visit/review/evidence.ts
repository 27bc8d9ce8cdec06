import { createContext, use } from 'react';

export interface Evidence {
  /** What the lines support: a sentence, a code or an insight. */
  title: string;
  /** Indexes into the transcript's utterances. */
  evidence: number[];
}

export const EvidenceContext = createContext({
  show: (_evidence: Evidence) => {},
});

/** Shows transcript lines: in a sheet, or in the pane beside the note. */
export function useEvidence() {
  return use(EvidenceContext);
}
