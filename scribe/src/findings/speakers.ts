import type { Line } from './finding';

export type Speaker = 'doctor' | 'patient' | 'other';

const NAMES = {
  clinician: 'doctor',
  patient: 'patient',
  other: 'other',
} as const;

const OWN_STORY =
  /\b(?:my (?!exam|assessment|plan|impression|concern|advice|nurse|patient|office)|i(?:'ve| have| had| was| get| got| feel| felt| take| took| tried| noticed| smoke| drink| live| work| can't| couldn't| haven't|'m (?:allergic|taking|on))\b|hurts\b)/i;
const CLINICIANS_TALK =
  /\b(?:you(?! know)|your|let's|let me|we'll|patient|exam|plan|sounds like|looks like|this is|(?:i'll|i'm (?:going to|gonna)|i'd like to) (?:order|start|prescribe|refer|send|check))\b/i;

function guess(text: string, before: Line | undefined, last: Speaker): Speaker {
  if (text.endsWith('?')) {
    const isOwn = /\b(?:(?:can|should|do|will|am) i|my)\b/i.test(text);
    return isOwn && !/\byour?\b/i.test(text) ? 'patient' : 'doctor';
  }
  if (before?.text.endsWith('?'))
    return last === 'doctor' ? 'patient' : 'doctor';
  if (CLINICIANS_TALK.test(text)) return 'doctor';
  return OWN_STORY.test(text) ? 'patient' : last;
}

/**
 * Who says each line. Where voices were not told apart the wording decides, so
 * that a dictation is all the clinician's and a question is still answered.
 */
export function speakersOf(lines: Line[]): Speaker[] {
  let last: Speaker = 'doctor';
  return lines.map(({ role, text }, index) => {
    last =
      role === 'unknown' ? guess(text, lines[index - 1], last) : NAMES[role];
    return last;
  });
}
