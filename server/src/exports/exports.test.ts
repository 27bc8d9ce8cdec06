import { afterAll, beforeAll, expect, test } from 'vitest';
import { startEmrSite } from '../../../test/support/emr';
import { fillAccount, readAccount } from '../../../test/support/fullAccount';
import { scriptedAudio } from '../../../test/support/server';

let site;
beforeAll(async () => (site = await startEmrSite()));
afterAll(() => site.stop());

test('an export holds every kind of record, and each enters the audit log', async () => {
  const user = await site.connectedUser();
  await fillAccount(user);
  const live = await user.startVisit();
  await user.upload(live.id, scriptedAudio('patient: My knee hurts.'));
  await user.call('getLiveTranscript', {
    params: live,
    query: { from: 0, wait: 25 },
  });

  const { templates, phrases, visits, dictations, briefs } =
    await readAccount(user);
  expect(templates.at(-1).name).toBe('Follow-up');
  expect(phrases).toMatchObject([{ trigger: '.lungs' }]);
  expect(dictations).toMatchObject([{ text: 'Called with the results.' }]);
  expect(briefs.map(({ origin }) => origin).sort()).toEqual(['chart', 'notes']);
  expect(visits.map(({ status }) => status)).toEqual([
    'synced',
    'final',
    'draft',
    'recording',
  ]);
  expect(visits[0]).toMatchObject({
    ...(await user.settled(visits[0].id)),
    versions: [{ cause: 'generated' }, { cause: 'finalised' }],
    documents: [{ kind: 'instructions' }],
    addenda: [{ text: 'Uric acid was 8.1.' }],
  });
  expect(visits[0].todos[0].done).toBe(true);
  expect(visits[3].transcript.text).toContain('My knee hurts.');

  const { entries } = await user.call('listAccessLog');
  expect(entries.filter(({ action }) => action === 'export')).toHaveLength(
    [...visits, ...dictations, ...briefs].length,
  );
});

test('briefs come a page at a time, each once', async () => {
  const user = await site.server.signUp();
  for (let patient = 0; patient < 21; patient += 1) {
    await user.call('buildBrief', { body: { patientKey: `local:${patient}` } });
  }
  const first = await user.call('exportBriefs');
  const last = await user.call('exportBriefs', {
    query: { cursor: first.nextCursor },
  });
  expect([last.briefs.length, last.nextCursor]).toEqual([1, null]);
  expect(
    new Set([...first.briefs, ...last.briefs].map(({ id }) => id)).size,
  ).toBe(21);
});
