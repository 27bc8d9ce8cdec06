export interface Verdict {
  /** A warning needs attention. A failure stops some part of Chartwren now. */
  level: 'ok' | 'warn' | 'fail';
  text: string;
}

export const ok = (text: string): Verdict => ({ level: 'ok', text });
export const warn = (text: string): Verdict => ({ level: 'warn', text });
export const fail = (text: string): Verdict => ({ level: 'fail', text });

export const NOT_USED = ok('Not set up.');
