import type { Utterance } from '@chartwren/core';

function clock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Tells the reader where talk is missing. A phone call is no part of the visit. */
export function gapNotices(utterances: Utterance[]): string[] {
  return utterances.flatMap(({ gap, start, end }) => {
    if (!gap || gap === 'call') return [];
    const length = Math.round(end - start);
    const amount = length > 0 ? `About ${length} s of audio` : 'Some audio';
    const fate = gap === 'lost' ? 'was lost' : 'could not be made out';
    return `${amount} ${fate} at ${clock(start)}; what was said then is not in this note.`;
  });
}
