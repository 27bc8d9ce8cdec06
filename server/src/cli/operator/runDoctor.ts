import { examine } from '../../doctor/doctor';

const LEVELS = { ok: 'ok', warn: 'WARN', fail: 'FAIL' };
const TEXT_COLUMN = 20;

export async function runDoctor(options: { quick?: boolean }): Promise<void> {
  for await (const [subject, verdict] of examine(process.env, options)) {
    const label = `${LEVELS[verdict.level].padEnd(6)}${subject}`;
    const text = verdict.text.replaceAll('\n', `\n${' '.repeat(TEXT_COLUMN)}`);
    console.log(label.padEnd(TEXT_COLUMN) + text);
    if (verdict.level === 'fail') process.exitCode = 1;
  }
}
