import { splitSentences, type Utterance } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { tokensOf, type Token } from './vocabulary';

/** The words of a text that are stated of the patient, as fact. */
export function assertedTokens(text: string, tokens = tokensOf(text)): Token[] {
  return tokens.filter(({ start, end }) => {
    const { past, ...doubts } = contextAt(text, start, end);
    return !Object.values(doubts).includes(true);
  });
}

export function isClinician({ role }: Utterance): boolean {
  return role === 'clinician' || role === 'unknown';
}

/** The clinician's sentences in the cited utterances. */
export function citedSentences(
  evidence: number[],
  utterances: Utterance[],
): string[] {
  return evidence
    .flatMap((index) => utterances[index] ?? [])
    .filter(isClinician)
    .flatMap(({ text }) => splitSentences(text));
}
