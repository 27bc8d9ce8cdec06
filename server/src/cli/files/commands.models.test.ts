import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PCM_LAYOUT, wavFile } from '@chartwren/scribe/audio/wav';
import { afterAll, describe, expect, test } from 'vitest';
import { chartwren } from '../../../../test/support/command';
import {
  VISIT_FACTS,
  VISIT_SCRIPT,
} from '../../../../test/support/visitScript';
import { speechFile } from '../../../../test/support/voice';

const folder = mkdtempSync(join(tmpdir(), 'chartwren-files-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const TRANSCRIPT = `doctor: What brings you in?
patient: My left ear has hurt for three days.
doctor: You have an ear infection. Start amoxicillin five hundred milligrams twice daily.`;

const jsonLines = (text) => text.trim().split('\n').map(JSON.parse);

describe('chartwren note', () => {
  test('turns a recording into a SOAP note with evidence', async () => {
    const file = await speechFile(VISIT_SCRIPT);
    const { status, stdout } = await chartwren(['note', file, '--json']);
    const [{ note, transcript, codes }] = jsonLines(stdout);
    expect(status).toBe(0);
    expect(note.sections.map(({ title }) => title)).toEqual([
      'Subjective',
      'Objective',
      'Assessment & Plan',
    ]);
    const text = note.sections.map(({ body }) => body).join('\n');
    for (const fact of VISIT_FACTS) expect(text).toMatch(fact);
    const { evidence } = note.sections[1].sentences.find((sentence) =>
      sentence.text.includes('140/90'),
    );
    const cited = evidence.map((index) => transcript.utterances[index].text);
    expect(cited.join(' ')).toContain('140/90');
    expect(note.allergies.join()).toMatch(/penicillin/i);
    expect(codes.map(({ code }) => code)).toContain('J18.9');
  });

  test('names what is wrong with each bad file, and goes on', async () => {
    const files = {
      file_not_found: join(folder, 'missing.mp3'),
      empty_file: saved('empty.wav', ''),
      unsupported_format: saved('photo.mp3', 'GIF89a and so on'),
      damaged_audio: saved('cut.flac', 'fLaC\0\0\0"\x10\0\x10\0'),
      too_short: saved('quiet.wav', wavFile(PCM_LAYOUT, Buffer.alloc(1e6))),
    };
    const paths = [...Object.values(files), saved('ear.txt', TRANSCRIPT)];
    const { status, stdout } = await chartwren(['note', '--json', ...paths]);
    const lines = jsonLines(stdout);
    expect(status).toBe(1);
    expect(lines.map(({ file }) => file)).toEqual(paths);
    expect(lines.pop().note.assessmentPlan).toMatch(/amoxicillin 500 mg/);
    expect(lines.map(({ error }) => error.code)).toEqual(Object.keys(files));
  });

  test("prints a draft in the template's order", async () => {
    const sections = [{ title: 'Assessment & Plan' }, { title: 'Subjective' }];
    const template = saved('t.json', JSON.stringify({ name: 'AS', sections }));
    const file = saved('ear.txt', TRANSCRIPT);
    const { stdout } = await chartwren(['note', file, '--template', template]);
    expect(stdout).toMatch(
      /DRAFT.*Assessment & Plan.*amoxicillin.*Subjective/is,
    );
  });
});

test('chartwren transcribe prints timed turns, and progress apart', async () => {
  const file = await speechFile(VISIT_SCRIPT.slice(0, 10));
  const { stdout, stderr } = await chartwren(['transcribe', file]);
  expect(stdout).toMatch(/^\[00:00\] Clinician: Good morning/m);
  expect(stdout).toMatch(/^\[00:\d\d\] Patient: .*101\.4/m);
  expect(stderr).toContain('100% Transcribing');
});
